{% from "macros/components.html" import badge, icon %}

{% macro text_field(value="") -%}
  <div class="field">
    <label class="field__label" for="q">What are you looking for?</label>
    <input class="input" id="q" name="q" type="search" value="{{ value }}" maxlength="200" placeholder="Café, museum, pharmacy…">
  </div>
{%- endmacro %}

{% macro checkbox(name, value, label, is_checked, icon_name=none) -%}
  <label class="choice">
    <input type="checkbox" name="{{ name }}" value="{{ value }}"{{ " checked" if is_checked }}>
    {{- icon(icon_name) if icon_name }}{{ label -}}
  </label>
{%- endmacro %}

{% macro need_groups(selected_ids) -%}
  <div>
    {% for group, group_label in GROUP_LABELS.items() %}
      {% set criteria = CRITERIA_BY_ID.values()|selectattr("group", "eq", group)|list %}
      {% set selected_count = criteria|selectattr("id", "in", selected_ids)|list|length %}
      <details class="disclosure disclosure--group">
        <summary>
          <span>{{ group_label }}</span>
          {{ badge(selected_count ~ " selected", "info") if selected_count }}{{ icon("chevron-down") }}
        </summary>
        <fieldset>
          <legend class="visually-hidden">{{ group_label }}</legend>
          {% for criterion in criteria %}
            {{ checkbox("criteria", criterion.id, criterion.label, criterion.id in selected_ids, "criterion-" ~ criterion.id) }}
          {% endfor %}
        </fieldset>
      </details>
    {% endfor %}
  </div>
{%- endmacro %}
