{# `tone` is one of info, positive, warning, negative and neutral. #}

{# Inline, because some browsers refuse an external <use> under `default-src 'none'`. #}
{% macro icon(name) -%}
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ get_icon_path(name) }}"/></svg>
{%- endmacro %}

{% macro icon_tile(name, tone="info") -%}
  <span class="icon-tile tone-{{ tone }}">{{ icon(name) }}</span>
{%- endmacro %}

{% macro category_tile(category) -%}
  <span class="icon-tile category-{{ category }}">{{ icon("category-" ~ category) }}</span>
{%- endmacro %}

{% macro wordmark(url) -%}
  <a class="wordmark" href="{{ url }}">{{ icon("map-marker-check") }}Waywell</a>
{%- endmacro %}

{# `variant` is one of primary, secondary, danger and text. Other keywords become attributes. #}
{% macro button(label, variant="primary", icon_name=none, is_large=false) -%}
  <button class="button button--{{ variant }}{{ ' button--large' if is_large }}"{{ kwargs|xmlattr }}>
    {{- icon(icon_name) if icon_name }}{{ label -}}
  </button>
{%- endmacro %}

{% macro link_button(label, url, variant="primary", icon_name=none, is_large=false) -%}
  <a class="button button--{{ variant }}{{ ' button--large' if is_large }}" href="{{ url }}"{{ kwargs|xmlattr }}>
    {{- icon(icon_name) if icon_name }}{{ label -}}
  </a>
{%- endmacro %}

{% macro badge(label, tone="neutral", icon_name=none) -%}
  <span class="badge tone-{{ tone }}">{{ icon(icon_name) if icon_name }}{{ label }}</span>
{%- endmacro %}

{% macro certified_badge(certified_at=none) -%}
  {% set label = "Certified Establishment · " ~ certified_at|format_date if certified_at else "Certified" %}
  {{- badge(label, "info", "check-decagram") }}
{%- endmacro %}

{% macro value_badge(value) -%}
  {% set tone, icon_name = {
    "yes": ("positive", "check"),
    "no": ("negative", "close"),
    "unknown": ("neutral", "help-circle-outline"),
  }[value] %}
  {{- badge(VALUE_LABELS[value], tone, icon_name) }}
{%- endmacro %}

{# Use with `call`. Other keywords, such as `role`, become attributes. #}
{% macro notice(tone="info") -%}
  {% set icon_name = {"positive": "check-circle", "warning": "alert", "negative": "alert-circle"}.get(tone, "information") %}
  <div class="notice tone-{{ tone }}"{{ kwargs|xmlattr }}>
    {{ icon(icon_name) }}
    <div class="stack gap-sm">{{ caller() }}</div>
  </div>
{%- endmacro %}

{# With `call`, the body holds the action. #}
{% macro empty_state(icon_name, title, message, heading_level=2) -%}
  <div class="empty-state">
    {{ icon_tile(icon_name) }}
    <h{{ heading_level }}>{{ title }}</h{{ heading_level }}>
    <p>{{ message }}</p>
    {{ caller() if caller }}
  </div>
{%- endmacro %}

{% macro pager(previous_url=none, next_url=none, previous_label="Previous", next_label="Next") -%}
  {% if previous_url or next_url %}
    <nav class="pager" aria-label="Pages">
      {% if previous_url %}
        {{ link_button(previous_label, previous_url, "secondary", "chevron-left", rel="prev") }}
      {% endif %}
      {% if next_url %}
        <a class="button button--secondary" href="{{ next_url }}" rel="next">{{ next_label }}{{ icon("chevron-right") }}</a>
      {% endif %}
    </nav>
  {% endif %}
{%- endmacro %}
