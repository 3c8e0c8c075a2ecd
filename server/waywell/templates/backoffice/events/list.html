{% extends "backoffice/layout.html" %}
{% from "backoffice/events/macros.html" import date_tile, event_summary %}
{% set section = "Events" %}
{% block title %}Events{% endblock %}

{% block content %}
  {{ parts.page_heading("Events", "Approved events that have not ended. Open one to take it down. New proposals wait in the app, under Moderation.") }}
  <div class="stack">
    {{ parts.search_form(url_for(".list_events"), "Find an event", "Event title", search_text) }}
    {% if page.items %}
      <ul class="divided-list" aria-label="Events">
        {% for event in page.items %}
          {{ parts.link_row(date_tile(event), event.title, event_summary(event), url_for(".show_event", event_id=event.id)) }}
        {% endfor %}
      </ul>
    {% else %}
      {{ ui.empty_state("calendar-blank-outline", "No event found", "Try fewer words." if search_text else "Events show here once a moderator approves them.") }}
    {% endif %}
    {{ parts.pager(page) }}
  </div>
{% endblock %}
