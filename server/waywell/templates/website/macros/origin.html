{# Import with context. #}
{% from "macros/components.html" import button, icon %}

{% macro city_field(origin=none) -%}
  {% set is_position = origin and not origin.city %}
  {% set is_unmatched = request.args.get("city", "").strip() and not origin %}
  <div class="field">
    <label class="field__label" for="city">Town or city</label>
    <input class="input" id="city" name="city" value="{{ request.args.city }}" maxlength="200"
      autocomplete="address-level2" placeholder="{{ 'Your location' if is_position else 'Where are you going?' }}"
      {%- if is_unmatched %} aria-invalid="true" aria-describedby="city-error"{% endif %}>
    {% if is_unmatched %}
      <p class="field__error" id="city-error">{{ icon("alert-circle") }}We do not know that town. Check the spelling.</p>
    {% endif %}
    <p class="field__error" role="alert" data-near-me-error hidden></p>
    {% if is_position %}
      <input type="hidden" name="lat" value="{{ origin.lat }}">
      <input type="hidden" name="lon" value="{{ origin.lon }}">
    {% elif origin and origin.namesakes %}
      <input type="hidden" name="cityId" value="{{ origin.city.id }}">
    {% endif %}
  </div>
{%- endmacro %}

{% macro search_actions() -%}
  <div class="row search-actions">
    {{ button("Search", icon_name="magnify") }}
    {{ button("Near me", "secondary", "crosshairs-gps", type="button", hidden="", **{"data-near-me": ""}) }}
  </div>
{%- endmacro %}

{% macro namesakes(origin) -%}
  {% if origin.namesakes %}
    <details class="disclosure">
      <summary>Not {{ origin.city|format_city }}?{{ icon("chevron-down") }}</summary>
      <ul class="plain-list row">
        {% for city in origin.namesakes %}
          <li><a class="chip" href="{{ build_page_url(cityId=city.id) }}">{{ city|format_city }}</a></li>
        {% endfor %}
      </ul>
    </details>
  {% endif %}
{%- endmacro %}
