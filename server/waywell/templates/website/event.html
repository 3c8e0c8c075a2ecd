{% extends "website/layout.html" %}
{% from "macros/components.html" import badge, icon, link_button, notice %}
{% from "website/macros/metadata.html" import open_graph %}
{% set section = "events" %}
{% set app_path = "events/" ~ event.id %}

{% block title %}{{ event.title }}{% endblock %}
{% block metadata %}
  {{ open_graph(event.title, event|format_event_time ~ " · " ~ event|format_venue, event.web_url, event.photo_url) }}
{% endblock %}

{% block main %}
  <div class="stack gap-lg">
    <div class="stack gap-sm">
      <p class="row">
        {{ badge(CATEGORY_LABELS[event.category], "info") }}
        {{ badge("Happens every year", "neutral", "repeat") if event.is_yearly }}
        {{ badge("This event has ended", "warning") if has_ended }}
      </p>
      <h1>{{ event.title }}</h1>
    </div>
    <div class="detail-columns">
      <section class="card stack" aria-label="When and where">
        <p class="info-line">
          {{ icon("calendar-blank-outline") }}
          <span>{{ event|format_event_time }}<br><span class="secondary">Local time in {{ event.city }}</span></span>
        </p>
        <p class="info-line">
          {{ icon("map-marker-outline") }}
          <span>
            {% if event.place_id %}
              <a href="{{ url_for('website.show_place', place_id=event.place_id) }}">{{ event.place_name }}</a><br>
            {% endif %}
            {{ [event.address, event.city]|select|join(", ") }}
          </span>
        </p>
        {{ link_button("Add to calendar", url_for("website.download_event", event_id=event.id), icon_name="calendar-plus") }}
      </section>
      <div class="stack gap-lg">
        {% if event.photo_url %}
          <img class="wide-picture" src="{{ event.photo_url }}" alt="{{ event.photo_description or '' }}">
        {% endif %}
        <section class="stack gap-sm">
          <h2>Accessibility</h2>
          {% call notice() %}<p class="multiline">{{ event.accessibility_notes }}</p>{% endcall %}
        </section>
        <section class="stack gap-sm">
          <h2>About this event</h2>
          <p class="multiline">{{ event.description }}</p>
        </section>
        {% include "website/reviews.html" %}
      </div>
    </div>
  </div>
{% endblock %}
