{% extends "website/layout.html" %}
{% from "macros/components.html" import empty_state, notice %}
{% from "website/macros/cards.html" import event_card %}
{% from "website/macros/origin.html" import city_field, namesakes, search_actions with context %}
{% from "website/macros/paging.html" import cursor_pager with context %}
{% set section = "events" %}
{% set app_path = "events" %}
{% set heading = "Events near " ~ (origin.city.name if origin.city else "you") if origin else "Events" %}

{% block title %}{{ heading }}{% endblock %}

{% block main %}
  <div class="stack">
    <h1>{{ heading }}</h1>
    <form class="card search-bar" role="search">
      {{ city_field(origin) }}
      {% for name, label in [("from", "From"), ("to", "To")] %}
        <div class="field field--short">
          <label class="field__label" for="{{ name }}">{{ label }}</label>
          <input class="input" id="{{ name }}" name="{{ name }}" type="date" value="{{ request.args[name] }}">
        </div>
      {% endfor %}
      {{ search_actions() }}
    </form>
    {% if error %}
      {% call notice("negative", role="alert") %}<p>{{ error.message }}</p>{% endcall %}
    {% elif not origin %}
      {{ empty_state("calendar-blank-outline", "What’s on where you are going?", "Type a town or city to see the events within 30 km of it.") }}
    {% else %}
      {{ namesakes(origin) }}
      {% for month, events in months %}
        <h2>{{ month }}</h2>
        <ul class="plain-list event-cards">
          {% for event in events %}{{ event_card(event) }}{% endfor %}
        </ul>
      {% else %}
        {% set has_dates = request.args["from"] or request.args["to"] %}
        {% set advice = "Try other dates or another town." if has_dates else "Nothing is listed within 30 km. Try another town." %}
        {{ empty_state("calendar-blank-outline", "No events on these dates" if has_dates else "No upcoming events", advice ~ " You can propose an event in the Waywell app.") }}
      {% endfor %}
      {{ cursor_pager(page, "More events") }}
    {% endif %}
  </div>
{% endblock %}
