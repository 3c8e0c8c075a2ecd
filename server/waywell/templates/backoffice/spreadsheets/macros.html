{% import "macros/components.html" as ui %}

{% macro status_badge(upload) -%}
  {{ ui.badge(*{
    "previewing": ("Checking", "warning", "clock-outline"),
    "previewed": ("Not imported yet", "info", "eye-outline"),
    "importing": ("Importing", "warning", "clock-outline"),
    "imported": ("Imported", "positive", "check"),
    "failed": ("Refused", "negative", "close"),
  }[upload.status]) }}
{%- endmacro %}

{% macro count_tile(count, label, tone) -%}
  <li class="tile tone-{{ tone if count else 'neutral' }}">
    <strong class="tile__count">{{ "{:,}".format(count) }}</strong> {{ label }}
  </li>
{%- endmacro %}

{# Focusable, so that the keyboard can scroll it on a narrow screen. The `call` body holds the rows. #}
{% macro table(label, headings) -%}
  <div class="table-scroller" role="group" aria-label="{{ label }}" tabindex="0">
    <table>
      <thead><tr>{% for heading in headings %}<th scope="col">{{ heading }}</th>{% endfor %}</tr></thead>
      <tbody>{{ caller() }}</tbody>
    </table>
  </div>
{%- endmacro %}
