{% macro event_summary(event) -%}
  {{ event.local_start|format_date }}, {{ event.local_start.strftime("%H:%M") }} ·
  {{ [event.place_name or event.address, event.city]|select|join(", ") }}
{%- endmacro %}

{% macro date_tile(event) -%}
  <span class="icon-tile date-tile tone-info" aria-hidden="true">
    <small>{{ event.local_start.strftime("%b") }}</small>{{ event.local_start.day }}
  </span>
{%- endmacro %}
