{% extends "backoffice/layout.html" %}
{% from "backoffice/places/macros.html" import detail_fields %}
{% set section = "Places" %}
{% block title %}Add a place{% endblock %}

{% block content %}
  <div class="stack">
    {{ parts.back_link("All places", url_for(".list_places")) }}
    {{ parts.page_heading("Add a place", "Search first: it may be here already, closed or under another name.") }}
  </div>
  {% call parts.post_form(class="stack reading", is_protected=true) %}
    {{ forms.error_summary(form) }}
    {{ detail_fields(form) }}
    <div class="action-bar">{{ ui.button("Add place") }}</div>
  {% endcall %}
{% endblock %}
