{% extends "backoffice/places/layout.html" %}
{% from "backoffice/places/macros.html" import description_fields %}
{% set tab = "Photos" %}

{% block tab_content %}
  <div class="columns">
    <img class="photo photo--whole" src="{{ photo.media.url }}" alt="{{ photo.description }}">
    <div class="card stack">
      {% call parts.post_form(is_protected=true) %}
        <h2>Edit this photo</h2>
        {{ forms.error_summary(form) }}
        {{ description_fields(form, photo.description, 4) }}
        {{ ui.button("Save description") }}
      {% endcall %}
      {{ parts.removal("Remove photo", "This cannot be undone.", url_for(".remove_photo", place_id=place.id, photo_id=photo.id)) }}
    </div>
  </div>
{% endblock %}
