{% import "macros/components.html" as ui %}
{% import "macros/forms.html" as forms %}
{% import "backoffice/macros.html" as parts with context %}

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

{# Uploads a photo or a tour with its description. Import with context. #}
{% macro media_upload_form(form, heading, button_label) -%}
  {% call parts.post_form(has_file=true, class="card stack", is_protected=true) %}
    <h2>{{ heading }}</h2>
    {{ forms.error_summary(form) }}
    {{ forms.field(form.file) }}
    {{ forms.field(form.description, rows=5) }}
    {{ parts.upload_button(button_label) }}
  {% endcall %}
{%- endmacro %}
