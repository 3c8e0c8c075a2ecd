{% extends "backoffice/layout.html" %}
{% set section = "Places" %}
{% block title %}Places{% endblock %}

{% block content %}
  {% call parts.page_heading("Places") %}
    {{ ui.link_button("Add a place", url_for(".create_place"), icon_name="plus") }}
  {% endcall %}
  <div class="stack">
    {% call parts.search_form(url_for(".list_places"), "Find a place", "Name or address", search_text) %}
      <input type="hidden" name="show" value="{{ place_filter }}">
    {% endcall %}
    <nav class="row" aria-label="Filter">
      {% for value, label in [("all", "All"), ("certified", "Certified"), ("closed", "Closed"), ("unlisted", "No longer listed")] %}
        <a class="chip" href="{{ url_for('.list_places', q=search_text or none, show=value) }}"{% if value == place_filter %} aria-current="true"{% endif %}>
          {{- ui.icon("check") if value == place_filter }}{{ label -}}
        </a>
      {% endfor %}
    </nav>
    {% if page.items %}
      <ul class="divided-list" aria-label="Places">
        {% for place in page.items %}{{ parts.place_row(place) }}{% endfor %}
      </ul>
    {% else %}
      {{ ui.empty_state("magnify", "No place found", "Try fewer words or another filter. If the place is missing, add it.") }}
    {% endif %}
    {{ parts.pager(page) }}
  </div>
{% endblock %}
