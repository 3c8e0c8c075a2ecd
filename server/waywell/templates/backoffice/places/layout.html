{# A page about one place. It sets `tab` to its label. #}
{% extends "backoffice/layout.html" %}
{% set section = "Places" %}
{% block title %}{{ tab }} · {{ place.name }}{% endblock %}

{% block content %}
  <div class="stack">
    <div class="row row--spread">
      {{ parts.back_link("All places", url_for("backoffice.places.list_places")) }}
      <a class="back-link" href="/web/places/{{ place.id }}">Public page{{ ui.icon("open-in-new") }}</a>
    </div>
    <div class="place-heading">
      {{ ui.category_tile(place.category) }}
      <div>
        <h1>{{ place.name }}</h1>
        <div class="row">
          <p>{{ parts.place_summary(place) }}</p>
          {{ parts.place_badges(place) }}
        </div>
      </div>
    </div>
    {{ parts.tabs("This place", [
      ("Details", url_for("backoffice.places.edit_details", place_id=place.id)),
      ("Needs", url_for("backoffice.places.edit_criteria", place_id=place.id)),
      ("Photos", url_for("backoffice.photos.list_photos", place_id=place.id)),
      ("360° tour", url_for("backoffice.tours.show_tours", place_id=place.id)),
      ("Certification", url_for("backoffice.place_status.edit_status", place_id=place.id)),
      ("History", url_for("backoffice.places.show_history", place_id=place.id)),
    ], tab) }}
  </div>
  {% block tab_content %}{% endblock %}
{% endblock %}
