{% extends "backoffice/places/layout.html" %}
{% from "backoffice/places/macros.html" import media_upload_form with context %}
{% set tab = "360° tour" %}
{% set is_processing = tours|selectattr("status", "eq", "processing")|list %}

{% block tab_content %}
  <div class="columns">
    <div class="stack" id="tours" aria-live="polite"{{ " data-pending"|safe if is_processing }}>
      {% for tour in tours|reverse %}
        <section class="card stack">
          {% if tour.status == "ready" %}
            <div class="row row--spread"><h2>Current tour</h2>{{ ui.badge("Published", "positive", "check") }}</div>
            <a href="{{ tour.video.url }}"><img class="photo photo--whole" src="{{ tour.video.thumbnail_url }}" alt="Play the video"></a>
          {% elif tour.status == "processing" %}
            <div class="row row--spread"><h2>New video</h2>{{ ui.badge("Processing", "warning", "clock-outline") }}</div>
            <p>The tour is published as soon as it is ready. A long video takes several minutes, and you can leave this page.</p>
            <a href="{{ url_for('.show_tours', place_id=place.id) }}">Check again</a>
          {% else %}
            <div class="row row--spread"><h2>New video</h2>{{ ui.badge("Failed", "negative", "close") }}</div>
            {% call ui.notice("negative") %}<p>{{ tour.failure_reason }}</p>{% endcall %}
          {% endif %}
          <p class="multiline secondary">{{ tour.description }}</p>
          <div class="row row--spread">
            {% if tour.status != "failed" %}
              {{ ui.link_button("Edit description", url_for(".edit_tour", place_id=place.id, tour_id=tour.id), "secondary", "pencil-outline") }}
            {% endif %}
            {{ parts.removal("Remove", "This cannot be undone.", url_for(".remove_tour", place_id=place.id, tour_id=tour.id)) }}
          </div>
        </section>
      {% else %}
        {{ ui.empty_state("rotate-360", "No tour yet", "A tour lets people look around before they travel.") }}
      {% endfor %}
    </div>
    {{ media_upload_form(form, "Replace the tour" if tours|selectattr("status", "eq", "ready")|list else "Upload a tour", "Upload tour") }}
  </div>
{% endblock %}
