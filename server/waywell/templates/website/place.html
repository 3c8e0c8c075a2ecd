{% extends "website/layout.html" %}
{% from "macros/components.html" import category_tile, certified_badge, icon, link_button, notice %}
{% from "website/macros/cards.html" import rating %}
{% from "website/macros/metadata.html" import open_graph %}
{% set section = "places" %}
{% set app_path = "places/" ~ place.id %}
{% set subtitle = [place.subcategory or CATEGORY_LABELS[place.category], place|format_address]|select|join(" · ") %}

{% block title %}{{ place.name }}{% endblock %}
{% block metadata %}
  {{ open_graph(place.name, subtitle ~ ". See which access needs it meets.", place.web_url, place.photo_urls|first) }}
  {% if place.tour_video_url %}
    <script type="module" src="{{ url_for('static', filename='tour.js') }}"></script>
  {% endif %}
{% endblock %}

{% block main %}
  <div class="stack gap-lg">
    {% if place.status != "listed" %}
      {% call notice("warning") %}
        <p>
          <strong>{{ "This place has closed." if place.status == "closed" else "This place is no longer listed." }}</strong>
          What you see here may be out of date.
        </p>
      {% endcall %}
    {% endif %}
    <div class="detail-heading">
      {{ category_tile(place.category) if not place.photos }}
      <div class="stack gap-sm">
        {% if place.certified %}<p>{{ certified_badge(place.certified_at) }}</p>{% endif %}
        <h1>{{ place.name }}</h1>
        <p>
          {{ place.subcategory or CATEGORY_LABELS[place.category] }}
          {% if place.rating_count %}
            · {{ rating(place.rating_avg, place.rating_count) }} · Access {{ "%.1f"|format(place.accessibility_rating_avg) }}
          {% endif %}
        </p>
      </div>
    </div>
    {% if place.photos %}
      <div class="photo-strip" role="region" aria-label="Photos" tabindex="0">
        {% for photo in place.photos %}
          <img src="{{ photo.url }}" alt="{{ photo.description }}" loading="lazy">
        {% endfor %}
      </div>
    {% endif %}
    <div class="detail-columns">
      <section class="card stack" aria-label="Getting there">
        {% if place|format_address %}
          <p class="info-line">{{ icon("map-marker-outline") }}<span>{{ place|format_address }}</span></p>
        {% endif %}
        {% include "website/place_hours.html" %}
        {{ link_button("Directions", build_directions_url(place.lat, place.lon), icon_name="directions") }}
      </section>
      <div class="stack gap-lg">
        {% include "website/place_facts.html" %}
        {% if place.tour_video_url %}{% include "website/place_tour.html" %}{% endif %}
        {% include "website/reviews.html" %}
      </div>
    </div>
  </div>
{% endblock %}
