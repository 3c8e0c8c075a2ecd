{% extends "backoffice/places/layout.html" %}
{% from "backoffice/places/macros.html" import detail_fields, edit_errors %}
{% set tab = "Details" %}

{% block tab_content %}
  {% call parts.post_form(class="stack reading", is_protected=true) %}
    {{ edit_errors(form) }}
    {{ form.version }}{{ form.baseline }}
    {{ detail_fields(form) }}
    <div class="action-bar">
      {{ ui.button("Save details") }}
      <p class="secondary">Imports leave alone whatever you change here.</p>
    </div>
  {% endcall %}
{% endblock %}
