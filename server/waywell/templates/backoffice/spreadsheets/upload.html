{% extends "backoffice/layout.html" %}
{% set section = "Spreadsheets" %}
{% block title %}{{ upload.file_name }}{% endblock %}

{% block content %}
  <div class="stack">
    {{ parts.back_link("All spreadsheets", url_for(".list_uploads")) }}
    {{ parts.page_heading(upload.file_name, "Dataset: " ~ upload.dataset_name) }}
  </div>
  {{ forms.error_summary(form) }}
  <div class="stack gap-lg" id="upload" aria-live="polite"{{ " data-pending" if upload.is_pending }}>
    {% if upload.is_pending %}
      {% call ui.empty_state("clock-outline", "Checking the file" if upload.status == "previewing" else "Importing", "A large file takes a few minutes. You can leave this page and come back.") %}
        {{ ui.link_button("Check again", url_for(".show_upload", upload_id=upload.id), "secondary", "refresh") }}
      {% endcall %}
    {% elif upload.status == "failed" %}
      {% call parts.post_form(class="stack reading") %}
        {% call ui.notice("negative") %}
          <p><strong>This file was not imported.</strong></p>
          <p>{{ upload.failure_reason }}</p>
        {% endcall %}
        <div class="row">
          {{ ui.link_button("Upload another file", url_for(".list_uploads")) }}
          {{ ui.button("Discard", "secondary", name="action", value="discard") }}
        </div>
      {% endcall %}
    {% else %}
      {% include "backoffice/spreadsheets/summary.html" %}
    {% endif %}
  </div>
{% endblock %}
