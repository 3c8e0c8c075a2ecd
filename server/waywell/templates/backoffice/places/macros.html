{% import "macros/components.html" as ui %}
{% import "macros/forms.html" as forms %}

{% macro detail_fields(form) -%}
  <h2>About</h2>
  {{ forms.field(form.name) }}
  <div class="grid">
    {{ forms.field(form.category) }}
    {{ forms.field(form.subcategory) }}
  </div>
  {{ forms.field(form.opening_hours) }}
  <h2 class="form-section">Location</h2>
  {{ forms.field(form.address) }}
  <div class="grid">
    {{ forms.field(form.city) }}
    {{ forms.field(form.postal_code) }}
  </div>
  <div class="grid">
    {{ forms.field(form.lat) }}
    {{ forms.field(form.lon) }}
  </div>
{%- endmacro %}

{# The errors, and after a conflict what the other change was. #}
{% macro edit_errors(form) -%}
  {{ forms.error_summary(form) }}
  {% if form.error_status == 409 %}
    {% call ui.notice("warning") %}
      {% for change in form.concurrent_changes %}
        <p><strong>{{ change.label }}</strong> is now {{ "“" ~ change.saved_text ~ "”" if change.saved_text else "blank" }}.</p>
      {% endfor %}
      <p>Your edits are not saved yet. The form below has them on top of the latest values: check it, then save again.</p>
    {% endcall %}
  {% endif %}
{%- endmacro %}

{% macro description_fields(form, saved_description, row_count) -%}
  {{ form.expected_description(value=saved_description) }}
  {{ forms.field(form.description, rows=row_count) }}
{%- endmacro %}
