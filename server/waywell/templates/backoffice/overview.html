{% extends "backoffice/layout.html" %}
{% from "backoffice/changes.html" import change_row %}
{% set section = "Overview" %}
{% block title %}Overview{% endblock %}

{% block content %}
  {% call parts.page_heading("Overview") %}
    {{ ui.link_button("Add a place", url_for("backoffice.places.create_place"), icon_name="plus") }}
  {% endcall %}
  {{ parts.search_form(url_for("backoffice.places.list_places"), "Find a place", "Find a place") }}

  <section class="stack" aria-labelledby="attention">
    <h2 id="attention">To check</h2>
    <div class="grid">
      <a class="tile category-lodging" href="{{ url_for('backoffice.certifications.list_old_certifications') }}">
        {{ ui.icon("check-decagram-outline") }}
        <strong class="tile__count">{{ "{:,}".format(old_certification_count) }}</strong>
        <strong>Due for a new check</strong>
        <span>Certified over two years ago</span>
      </a>
      <a class="tile category-food_drink" href="{{ url_for('backoffice.certifications.list_import_differences') }}">
        {{ ui.icon("compare-horizontal") }}
        <strong class="tile__count">{{ "{:,}".format(difference_count) }}</strong>
        <strong>Import differences</strong>
        <span>On certified places</span>
      </a>
      <div class="tile category-outing">
        {{ ui.icon("cellphone") }}
        <strong class="tile__count">{{ "{:,}".format(waiting_count) }}</strong>
        <strong>Waiting in the app</strong>
        <span>Open Profile, then Moderation</span>
      </div>
    </div>
  </section>

  {% if failed_tour_places %}
    <section aria-labelledby="failed-tours">
      <h2 id="failed-tours">Tours that failed</h2>
      <ul class="divided-list">
        {% for place in failed_tour_places %}{{ parts.place_row(place, "backoffice.tours.show_tours") }}{% endfor %}
      </ul>
    </section>
  {% endif %}

  <section aria-labelledby="changes">
    <h2 id="changes">Latest changes</h2>
    {% if changes %}
      <ul class="divided-list">
        {% for change in changes %}{{ change_row(change, is_place_named=true) }}{% endfor %}
      </ul>
    {% else %}
      {{ ui.empty_state("history", "No changes yet", "When a moderator adds or edits a place, it shows here.", 3) }}
    {% endif %}
  </section>
{% endblock %}
