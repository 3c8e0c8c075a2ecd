{% extends "backoffice/places/layout.html" %}
{% from "backoffice/places/macros.html" import description_fields %}
{% set tab = "360° tour" %}

{% block tab_content %}
  {% call parts.post_form(class="stack reading", is_protected=true) %}
    <h2>Edit the tour’s description</h2>
    {{ forms.error_summary(form) }}
    {% if tour.status == "ready" %}<img class="photo photo--whole" src="{{ tour.video.thumbnail_url }}" alt="">{% endif %}
    {{ description_fields(form, tour.description, 8) }}
    <div class="action-bar">{{ ui.button("Save description") }}</div>
  {% endcall %}
{% endblock %}
