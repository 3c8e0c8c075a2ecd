{% extends "website/layout.html" %}
{% from "macros/components.html" import icon %}
{% from "website/macros/origin.html" import city_field, search_actions with context %}
{% from "website/macros/search_fields.html" import text_field %}
{% set section = "places" %}
{% set heading = "Places near " ~ (origin.city.name if origin.city else "you") if origin else "Find a place" %}

{% block title %}{{ heading }}{% endblock %}
{% block metadata %}<meta name="robots" content="noindex">{% endblock %}

{% block main %}
  <form class="stack" role="search">
    <h1>{{ heading }}</h1>
    <div class="card search-bar">
      {{ text_field(query.q) }}
      {{ city_field(origin) }}
      {{ search_actions() }}
    </div>
    <div class="search-columns">
      <div class="stack gap-sm">
        <a class="chip filters-link" href="#filters">{{ icon("tune-variant") }}My needs and filters{{ " · " ~ query.criteria|length if query.criteria }}</a>
        {% include "website/search_results.html" %}
      </div>
      {% include "website/search_filters.html" %}
    </div>
  </form>
{% endblock %}
