{# The preview of an upload, or the result of its import. #}
{% import "macros/components.html" as ui %}
{% import "macros/forms.html" as forms %}
{% import "backoffice/macros.html" as parts with context %}
{% from "backoffice/spreadsheets/macros.html" import count_tile, status_badge, table %}
{% set is_preview = upload.status == "previewed" %}

<section class="stack" aria-labelledby="outcome">
  <div class="row"><h2 id="outcome">{{ "Preview" if is_preview else "Result" }}</h2>{{ status_badge(upload) }}</div>
  <ul class="plain-list grid grid--counts">
    {{ count_tile(summary.added_count, "New", "positive") }}
    {{ count_tile(summary.merged_count, "Matched", "info") }}
    {{ count_tile(summary.updated_count, "Changed", "info") }}
    {{ count_tile(summary.unchanged_count, "Unchanged", "neutral") }}
    {{ count_tile(summary.removed_count, "Removed", "negative") }}
    {{ count_tile(summary.skipped_counts.total(), "Skipped", "warning") }}
  </ul>
  {% set remarks = [
    "Matched rows describe places that Waywell has from another source." if summary.merged_count,
    "Removed places were in this dataset’s last file and are not in this one." if summary.removed_count,
    summary.retained_count|format_count("place is", "places are") ~ " missing from this file but kept, because a row with a mistake could be one of them." if summary.retained_count,
    "The text was read as " ~ encoding_labels[summary.legacy_encoding] ~ ". Check the accents in the names." if summary.legacy_encoding,
    "Columns that are not read: " ~ summary.ignored_columns|join(", ") ~ "." if summary.ignored_columns,
    summary.overruled_count|format_count("answer differs", "answers differ") ~ " from a moderator’s, which stays." if summary.overruled_count,
    summary.difference_count|format_count("difference") ~ " on certified places, for you to judge under Certifications." if summary.difference_count,
  ]|select|list %}
  {% if remarks or summary.skipped_counts %}
    <ul>
      {% for remark in remarks %}<li>{{ remark }}</li>{% endfor %}
      {% for reason, count in summary.skipped_counts.items() %}<li>{{ count|format_count("row") }} skipped: {{ reason[0]|lower }}{{ reason[1:] }}.</li>{% endfor %}
    </ul>
  {% endif %}
  {% if is_preview %}
    {% call parts.post_form() %}
      {% if summary.exceeds_removal_limit %}
        {% call ui.notice("warning") %}
          <p><strong>This removes {{ "{:,}".format(summary.removed_count) }} of the dataset’s {{ summary.previous_record_count|format_count("place") }}.</strong> If the file is only part of the list, or another list, discard it and upload it under a new dataset name.</p>
          {{ forms.checkbox(form.is_forced, required=true) }}
        {% endcall %}
      {% endif %}
      <div class="row">
        {{ ui.button("Import these places", name="action", value="import") }}
        {{ ui.button("Discard", "secondary", name="action", value="discard", formnovalidate="") }}
      </div>
    {% endcall %}
  {% endif %}
</section>

{% if summary.problems %}
  <section class="stack gap-sm" aria-labelledby="problems" aria-live="off">
    <h2 id="problems">Rows with mistakes</h2>
    <p>These rows are left out. To include them, correct the file and upload it again.{{ " Only the first mistakes are listed." if summary.problems|length >= max_problem_count }}</p>
    {% call table("Mistakes", ["Row", "Column", "What is wrong"]) %}
      {% for problem in summary.problems %}
        <tr><td data-label="Row">{{ problem.row_number }}</td><td data-label="Column">{{ problem.column }}</td><td>{{ problem.cause }}</td></tr>
      {% endfor %}
    {% endcall %}
  </section>
{% endif %}

{% if is_preview and summary.sample %}
  <section class="stack gap-sm" aria-labelledby="sample" aria-live="off">
    <h2 id="sample">How the first rows were read</h2>
    {% call table("First rows", ["Name", "Category", "Position", "Needs"]) %}
      {% for record in summary.sample %}
        <tr>
          <td><strong>{{ record.name }}</strong><p class="secondary">{{ [record.address, record.city]|select|join(", ") }}</p></td>
          <td>{{ CATEGORY_LABELS[record.category] }}</td>
          <td>{{ record.lat }}, {{ record.lon }}</td>
          <td>
            <div class="row">
              {% for statement in record.statements if statement.value != "unknown" %}
                {{ ui.badge(VALUE_LABELS[statement.value] ~ ": " ~ statement.criterion_id|format_subject, "positive" if statement.value == "yes" else "negative") }}
              {% else %}
                <span class="secondary">None answered</span>
              {% endfor %}
            </div>
          </td>
        </tr>
      {% endfor %}
    {% endcall %}
  </section>
{% endif %}
