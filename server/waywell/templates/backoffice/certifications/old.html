{% extends "backoffice/certifications/layout.html" %}
{% set tab = "Due for a new check" %}

{% block tab_content %}
  {% if page.items %}
    <p class="secondary">Certified over two years ago, oldest first. Check each place again, then renew or withdraw.</p>
    <ul class="divided-list" aria-label="Places">
      {% for place in page.items %}{{ parts.place_row(place, "backoffice.place_status.edit_status") }}{% endfor %}
    </ul>
  {% else %}
    {{ ui.empty_state("check-decagram", "All up to date", "No certification is older than two years.") }}
  {% endif %}
{% endblock %}
