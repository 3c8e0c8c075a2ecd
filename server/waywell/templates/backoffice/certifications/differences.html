{% extends "backoffice/certifications/layout.html" %}
{% from "backoffice/changes.html" import fact_value %}
{% set tab = "Import differences" %}

{% block tab_content %}
  {% if page.items %}
    <p class="secondary">An import never changes a certified place. Find out who is right, then edit the place or dismiss the difference.</p>
  {% endif %}
  {% for place_id, differences in page.items|groupby("place_id") %}
    <section class="card">
      <h2>{{ differences[0].place_name }}</h2>
      <ul class="divided-list">
        {% for difference in differences %}
          {% set subject = difference.subject %}
          {% set endpoint = "places.edit_criteria" if subject in CRITERIA_BY_ID else "place_status.edit_status" if subject == "status" else "places.edit_details" %}
          {% set described_by = {"aria-describedby": "difference-" ~ difference.id} %}
          <li class="stack gap-sm">
            <h3 id="difference-{{ difference.id }}">{{ subject|format_subject }}</h3>
            <div class="grid">
              <div><p class="secondary">Waywell says</p>{{ fact_value(subject, difference.current_value, difference.current_note) }}</div>
              <div><p class="secondary">{{ difference.dataset_name }}, {{ difference.found_at|format_date }}</p>{{ fact_value(subject, difference.imported_value, difference.imported_note) }}</div>
              {% call parts.post_form(url_for(".dismiss_difference", difference_id=difference.id), class="row") %}
                {{ ui.link_button("Edit place", url_for("backoffice." ~ endpoint, place_id=place_id, _anchor=subject ~ "-value" if subject in CRITERIA_BY_ID else none), "secondary", **described_by) }}
                {{ ui.button("Dismiss", "text", **described_by) }}
              {% endcall %}
            </div>
          </li>
        {% endfor %}
      </ul>
    </section>
  {% else %}
    {{ ui.empty_state("compare-horizontal", "No differences", "When an import disagrees with a certified place, it shows here.") }}
  {% endfor %}
{% endblock %}
