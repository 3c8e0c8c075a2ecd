{% import "macros/components.html" as ui %}

{# Use with `call`. The browser asks before leaving unsaved edits in a protected form. #}
{% macro post_form(action=none, class="stack", has_file=false, is_protected=false) -%}
  <form method="post"{{ {
    "action": action,
    "class": class,
    "enctype": "multipart/form-data" if has_file else none,
    "data-unsaved": (request.method == "POST")|lower if is_protected else none,
  }|xmlattr }}>
    <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
    {{ caller() }}
  </form>
{%- endmacro %}

{# Focused, because a screen reader does not announce a live region that loads with the page. #}
{% macro confirmations() -%}
  {% for message in get_flashed_messages() %}
    {% call ui.notice("positive", role="status", tabindex="-1", autofocus="") %}<p><strong>{{ message }}</strong></p>{% endcall %}
  {% endfor %}
{%- endmacro %}

{# With `call`, the body holds the page's actions. #}
{% macro page_heading(title, summary=none) -%}
  <div class="row row--spread">
    <div class="stack gap-xs">
      <h1>{{ title }}</h1>
      {% if summary %}<p class="reading">{{ summary }}</p>{% endif %}
    </div>
    {{ caller() if caller }}
  </div>
{%- endmacro %}

{% macro back_link(label, url) -%}
  <a class="back-link" href="{{ url }}">{{ ui.icon("arrow-left") }}{{ label }}</a>
{%- endmacro %}

{# `entries` holds (label, url) pairs. #}
{% macro tabs(label, entries, current_label) -%}
  <nav class="tabs" aria-label="{{ label }}">
    {% for entry_label, url in entries %}
      <a href="{{ url }}"{% if entry_label == current_label %} aria-current="page"{% endif %}>{{ entry_label }}</a>
    {% endfor %}
  </nav>
{%- endmacro %}

{% macro search_form(action, label, placeholder, search_text="") -%}
  <form class="search" action="{{ action }}" role="search">
    {{ ui.icon("magnify") }}
    <input class="input" type="search" name="q" value="{{ search_text }}" maxlength="200" aria-label="{{ label }}" placeholder="{{ placeholder }}">
    {{ caller() if caller }}
    {{ ui.button("Search", "secondary") }}
  </form>
{%- endmacro %}

{% macro pager(page) -%}
  {{ ui.pager(page.previous_url, page.next_url, page.previous_label) }}
{%- endmacro %}

{# The second step of an action that cannot be undone. #}
{% macro removal(label, consequence, action) -%}
  <details class="removal">
    <summary class="button button--text">{{ ui.icon("delete-outline") }}{{ label }}</summary>
    {% call post_form(action, class="row") %}
      <p>{{ consequence }}</p>
      {{ ui.button("Yes, remove it", "danger") }}
    {% endcall %}
  </details>
{%- endmacro %}

{% macro person_name(user) %}{{ user.display_name or user.email }}{% endmacro %}

{% macro place_summary(place) -%}
  {{ [
    place.subcategory or CATEGORY_LABELS[place.category],
    [place.address, place.city]|select|join(", "),
    "Near " ~ place.near_city if place.near_city,
  ]|select|join(" · ") }}
{%- endmacro %}

{% macro place_badges(place) -%}
  {% if place.status != "listed" %}
    {{ ui.badge(place.status|format_value("status"), "negative" if place.status == "closed" else "neutral", "map-marker-off-outline") }}
  {% endif %}
  {% if place.certified %}
    {{ ui.badge("Certified · " ~ place.certified_at|format_date, "info", "check-decagram") }}
  {% endif %}
{%- endmacro %}

{# A list row whose title links the whole row. The `call` body holds its badges. #}
{% macro link_row(picture, title, summary, url) -%}
  <li class="link-row">
    {{ picture }}
    <div class="link-row__content">
      <div>
        <a href="{{ url }}">{{ title }}</a>
        <p class="secondary">{{ summary }}</p>
      </div>
      {% set badges = caller()|trim if caller %}
      {% if badges %}<div class="row">{{ badges }}</div>{% endif %}
    </div>
    {{ ui.icon("chevron-right") }}
  </li>
{%- endmacro %}

{% macro place_row(place, endpoint="backoffice.places.edit_details") -%}
  {% call link_row(ui.category_tile(place.category), place.name, place_summary(place), url_for(endpoint, place_id=place.id)) %}
    {{ place_badges(place) }}
  {% endcall %}
{%- endmacro %}

{% macro upload_button(label) -%}
  {{ ui.button(label, icon_name="upload") }}
  <p class="upload-status" role="status" data-upload-status></p>
{%- endmacro %}
