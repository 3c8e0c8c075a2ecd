{# One entry of a place's history. #}
{% import "macros/components.html" as ui %}
{% from "backoffice/macros.html" import person_name %}

{% macro fact_value(subject, value, note=none) -%}
  <span class="fact-value">
    {% if subject in CRITERIA_BY_ID %}{{ ui.value_badge(value or "unknown") }}{% else %}<span>{{ value|format_value(subject) }}</span>{% endif %}
    {% if note %}<span>{{ note }}</span>{% endif %}
  </span>
{%- endmacro %}

{% macro transition(old_value, new_value) -%}
  <p class="transition">
    <span class="visually-hidden">From</span> {{ old_value }}
    {{ ui.icon("arrow-right") }}
    <span class="visually-hidden">to</span> {{ new_value }}
  </p>
{%- endmacro %}

{% macro change_title(change) -%}
  {% if change.kind == "creation" %}Place added
  {% elif change.kind == "status" %}{{ {"listed": "Listed again", "unlisted": "No longer listed", "closed": "Closed"}[change.new_value] }}
  {% elif change.kind == "certification" %}{{ "Certification withdrawn" if not change.new_value else "Certification renewed" if change.old_value else "Certified" }}
  {% elif change.kind in ("photo", "tour") %}{{ change.kind|capitalize }} {{ "removed" if not change.new_value else "description changed" if change.old_value else "added" }}
  {% else %}{{ change.subject|format_subject }}
  {% endif %}
{%- endmacro %}

{% macro change_values(change) -%}
  {% if change.kind == "criterion" and (change.old_value, change.old_note) == (change.new_value, change.new_note) %}
    <p class="transition">Confirmed as {{ fact_value(change.subject, change.new_value, change.new_note) }}</p>
  {% elif change.kind in ("criterion", "detail", "status") %}
    {% set subject = change.subject or "status" %}
    {{ transition(fact_value(subject, change.old_value, change.old_note), fact_value(subject, change.new_value, change.new_note)) }}
  {% elif change.kind == "certification" %}
    {{ transition(change.old_value|format_value("certified_at"), change.new_value|format_value("certified_at")) }}
  {% elif change.old_value and change.new_value %}
    {{ transition(change.old_value, change.new_value) }}
  {% else %}
    <p>{{ change.old_value or change.new_value }}</p>
  {% endif %}
{%- endmacro %}

{% macro change_author(change) -%}
  {% if change.source in ("moderator", "member") %}
    {{ person_name(change.author) if change.author else "A former moderator" }}{{ ", from a member’s suggestion" if change.source == "member" }}
  {% else %}
    Import: {{ SOURCE_LABELS[change.source] }}
  {% endif %}
{%- endmacro %}

{% macro change_row(change, is_place_named=false) -%}
  {% set icon_name = "criterion-" ~ change.subject if change.kind == "criterion" else {
    "creation": "plus",
    "detail": "pencil-outline",
    "status": "map-marker-outline",
    "certification": "check-decagram",
    "photo": "image-outline",
    "tour": "rotate-360",
  }[change.kind] %}
  <li class="change">
    {{ ui.icon_tile(icon_name, "info" if change.kind == "certification" else "neutral") }}
    <div class="stack gap-xs">
      <p>
        <strong>{{ change_title(change) }}</strong>
        {% if is_place_named %}
          · <a href="{{ url_for('backoffice.places.show_history', place_id=change.place_id) }}">{{ change.place.name }}</a>
        {% endif %}
      </p>
      {% if not is_place_named %}{{ change_values(change) }}{% endif %}
      <p class="secondary">
        {{ change_author(change) }} ·
        <time datetime="{{ change.changed_at.isoformat() }}">{{ change.changed_at|format_date_time }}</time>
      </p>
    </div>
  </li>
{%- endmacro %}
