{% extends "backoffice/places/layout.html" %}
{% from "backoffice/places/macros.html" import media_upload_form with context %}
{% set tab = "Photos" %}

{% block tab_content %}
  <div class="columns">
    {% if photos %}
      <ul class="plain-list photo-grid" aria-label="Photos">
        {% for photo in photos %}
          <li class="stack gap-sm">
            <img class="photo" src="{{ photo.media.thumbnail_url }}" alt="" loading="lazy">
            <p id="photo-{{ photo.id }}">{{ photo.description }}</p>
            <div class="row row--spread">
              {% if loop.first %}
                {{ ui.badge("Cover", "info", "star") }}
              {% else %}
                {% call parts.post_form(url_for(".make_cover", place_id=place.id, photo_id=photo.id)) %}
                  {{ ui.button("Make cover", "secondary", **{"aria-describedby": "photo-" ~ photo.id}) }}
                {% endcall %}
              {% endif %}
              {{ ui.link_button("Edit", url_for(".edit_photo", place_id=place.id, photo_id=photo.id), "text", "pencil-outline", **{"aria-describedby": "photo-" ~ photo.id}) }}
            </div>
          </li>
        {% endfor %}
      </ul>
    {% else %}
      {{ ui.empty_state("image-outline", "No photos yet", "Start with the entrance: it tells people the most.") }}
    {% endif %}
    {{ media_upload_form(form, "Add a photo", "Add photo") }}
  </div>
{% endblock %}
