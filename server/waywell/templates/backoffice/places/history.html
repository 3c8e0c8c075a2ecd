{% extends "backoffice/places/layout.html" %}
{% from "backoffice/changes.html" import change_row %}
{% set tab = "History" %}

{% block tab_content %}
  {% if page.items %}
    <ul class="divided-list" aria-label="Changes, newest first">
      {% for change in page.items %}{{ change_row(change) }}{% endfor %}
    </ul>
  {% else %}
    {{ ui.empty_state("history", "No changes yet", "This place is as it was first imported.") }}
  {% endif %}
  {{ parts.pager(page) }}
{% endblock %}
