{% from "macros/components.html" import badge, category_tile, certified_badge, icon, icon_tile %}

{% macro rating(average, count) -%}
  <span class="rating">{{ icon("star") }}<span class="visually-hidden">Rated </span>{{ "%.1f"|format(average) }}<span class="visually-hidden"> out of 5</span> ({{ count }}<span class="visually-hidden"> {{ "review" if count == 1 else "reviews" }}</span>)</span>
{%- endmacro %}

{% macro need_line(tone, icon_name, text) -%}
  <p class="need-line tone-{{ tone }}">{{ icon(icon_name) }}<span>{{ text }}</span></p>
{%- endmacro %}

{% macro place_card(place) -%}
  {% set met_count = place.met_criteria_ids|length %}
  {% set need_count = met_count + place.unmet_criteria_ids|length + place.unknown_criteria_ids|length %}
  <li class="list-card">
    <div class="stack gap-xs">
      <h2><a href="{{ url_for('website.show_place', place_id=place.id) }}">{{ place.name }}</a></h2>
      {% if place.certified or need_count %}
        <p class="row list-card__badges">
          {{ certified_badge() if place.certified }}
          {% if need_count %}
            {{ badge(met_count ~ "/" ~ need_count ~ " needs met", "positive" if met_count == need_count else "warning" if met_count else "neutral") }}
          {% endif %}
        </p>
      {% endif %}
      <p class="secondary">
        {{ place.subcategory or CATEGORY_LABELS[place.category] }} · {{ place.distance_meters|format_distance }}
        {% if place.rating_count %} · {{ rating(place.rating_avg, place.rating_count) }}{% endif %}
        {% if place.address %} · {{ place.address }}{% endif %}
      </p>
      {% set unmet_ids = place.unmet_criteria_ids if need_count else place.barrier_criteria_ids %}
      {{ need_line("negative", "close-circle", "No: " ~ unmet_ids|format_needs) if unmet_ids }}
      {% if not need_count and place.highlight_criteria_ids %}
        {{ need_line("positive", "check-circle", "Yes: " ~ place.highlight_criteria_ids|format_needs) }}
      {% elif need_count and met_count == need_count %}
        {{ need_line("positive", "check-circle", "Meets all your needs") }}
      {% endif %}
      {{ need_line("neutral", "help-circle-outline", "Unknown: " ~ place.unknown_criteria_ids|format_needs) if place.unknown_criteria_ids }}
    </div>
    {% if place.thumbnail_url %}
      <img class="list-card__picture" src="{{ place.thumbnail_url }}" alt="" loading="lazy">
    {% else %}
      {{ category_tile(place.category) }}
    {% endif %}
  </li>
{%- endmacro %}

{% macro event_card(event) -%}
  <li class="list-card">
    <span class="date-tile" aria-hidden="true">{{ event.local_start.strftime("%a") }}<strong>{{ event.local_start.day }}</strong></span>
    <div class="stack gap-xs">
      <h3><a href="{{ url_for('website.show_event', event_id=event.id) }}">{{ event.title }}</a></h3>
      <p class="secondary">{{ event|format_event_time }} · {{ event|format_venue }}</p>
      {{ need_line("info", "information", event.accessibility_notes|truncate(160)) }}
    </div>
  </li>
{%- endmacro %}

{% macro article_cards(articles, heading_level) -%}
  <ul class="plain-list article-cards">
    {% for article in articles %}
      <li class="article-card stack gap-sm">
        {% if article.image_url %}
          <img src="{{ article.image_url }}" alt="" loading="lazy">
        {% else %}
          {{ icon_tile("newspaper-variant-outline") }}
        {% endif %}
        <h{{ heading_level }}><a href="{{ url_for('website.show_article', article_id=article.id) }}">{{ article.title }}</a></h{{ heading_level }}>
        <p>{{ article.excerpt }}</p>
        <p class="secondary">{{ article.published_at|format_date }}</p>
      </li>
    {% endfor %}
  </ul>
{%- endmacro %}
