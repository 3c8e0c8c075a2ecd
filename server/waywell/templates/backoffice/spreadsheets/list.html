{% extends "backoffice/layout.html" %}
{% from "backoffice/spreadsheets/macros.html" import status_badge %}
{% set section = "Spreadsheets" %}
{% block title %}Spreadsheets{% endblock %}

{% block content %}
  {{ parts.page_heading("Spreadsheets", "Bring in a council’s or charity’s list of places. You see a preview before anything changes.") }}
  <div class="columns">
    <div class="stack gap-lg">
      {% call parts.post_form(has_file=true, class="card stack") %}
        <h2>Import</h2>
        {{ forms.error_summary(form) }}
        {{ forms.field(form.file) }}
        {{ forms.field(form.dataset_name, list="datasets") }}
        <datalist id="datasets">
          {% for dataset in datasets %}<option value="{{ dataset.name }}"></option>{% endfor %}
        </datalist>
        {{ forms.field(form.encoding) }}
        {{ parts.upload_button("Upload and preview") }}
      {% endcall %}
      {% if page.items %}
        <section aria-labelledby="uploads">
          <h2 id="uploads">Uploads of the last 30 days</h2>
          <ul class="divided-list">
            {% for upload in page.items %}
              {% set byline = (parts.person_name(upload.uploader) if upload.uploader else "A former moderator") + " · " + upload.dataset_name + " · " + upload.created_at|format_date %}
              {% call parts.link_row(ui.icon_tile("file-table-outline"), upload.file_name, byline, url_for(".show_upload", upload_id=upload.id)) %}
                {{ status_badge(upload) }}
              {% endcall %}
            {% endfor %}
          </ul>
        </section>
      {% endif %}
      {{ parts.pager(page) }}
    </div>
    <div class="stack">
      <section class="card stack" aria-labelledby="template">
        <h2 id="template">Template</h2>
        <p>Each row needs a name, a category, a latitude and a longitude. Answer each need with yes or no, or leave it blank.</p>
        <div class="row">
          {{ ui.link_button("Excel", url_for(".download_xlsx_template"), "secondary", "download", **{"aria-label": "Excel template"}) }}
          {{ ui.link_button("CSV", url_for(".download_csv_template"), "secondary", "download", **{"aria-label": "CSV template"}) }}
        </div>
      </section>
      <form class="card stack" action="{{ url_for('.download_export') }}">
        <h2>Export</h2>
        <p>The same columns as the template, so you can edit the file and import it again.</p>
        <div class="field">
          <label class="field__label" for="city">Town or city <span class="secondary">(blank for all)</span></label>
          <input class="input" id="city" name="q" maxlength="200">
        </div>
        {{ ui.button("Export places", "secondary", "download") }}
      </form>
    </div>
  </div>
{% endblock %}
