{# Edits the description of a photo or a tour. #}
{% extends "backoffice/places/layout.html" %}

{% block tab_content %}
  <div class="columns">
    {% if picture_url %}<img class="photo photo--whole" src="{{ picture_url }}" alt="">{% endif %}
    <div class="card stack">
      {% call parts.post_form(is_protected=true) %}
        <h2>Edit this {{ noun }}</h2>
        {{ forms.error_summary(form) }}
        {{ form.expected_description(value=saved_description) }}
        {{ forms.field(form.description, rows=10) }}
        {{ ui.button("Save description") }}
      {% endcall %}
      {{ parts.removal("Remove " ~ noun, "This cannot be undone.", removal_url) }}
    </div>
  </div>
{% endblock %}
