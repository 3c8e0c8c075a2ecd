{# These macros take WTForms fields. Other keywords become attributes of the control. #}
{% from "macros/components.html" import icon, notice %}

{% macro field_error(form_field) -%}
  {% if form_field.errors %}
    <p class="field__error" id="{{ form_field.id }}-error">{{ icon("alert-circle") }}{{ form_field.errors[0] }}</p>
  {% endif %}
{%- endmacro %}

{% macro field(form_field, is_label_hidden=false, is_optional_marked=true) -%}
  {% set description_ids = [
    form_field.id ~ "-hint" if form_field.description,
    form_field.id ~ "-error" if form_field.errors,
  ]|select|join(" ") %}
  <div class="field">
    <label class="{{ 'visually-hidden' if is_label_hidden else 'field__label' }}" for="{{ form_field.id }}">
      {{- form_field.label.text }}
      {%- if form_field.flags.optional and is_optional_marked %} <span class="secondary">(optional)</span>{% endif -%}
    </label>
    {{ form_field(
      class="input",
      aria_describedby=description_ids or false,
      aria_invalid="true" if form_field.errors else false,
      **kwargs
    ) }}
    {{ field_error(form_field) }}
    {% if form_field.description %}
      <p class="secondary" id="{{ form_field.id }}-hint">{{ form_field.description }}</p>
    {% endif %}
  </div>
{%- endmacro %}

{% macro checkbox(form_field) -%}
  <label class="choice">{{ form_field(**kwargs) }}{{ form_field.label.text }}</label>
{%- endmacro %}

{# Takes the focus on load, and links to each invalid field. #}
{% macro error_summary(form) -%}
  {% if form.errors %}
    {% call notice("negative", role="alert", tabindex="-1", autofocus="") %}
      {% for message in form.form_errors %}
        <p><strong>{{ message }}</strong></p>
      {% else %}
        <p><strong>Check what you entered.</strong></p>
      {% endfor %}
      {% for form_field in form if form_field.errors %}
        <p><a href="#{{ form_field.id }}">{{ form_field.label.text }}: {{ form_field.errors[0] }}</a></p>
      {% endfor %}
    {% endcall %}
  {% endif %}
{%- endmacro %}
