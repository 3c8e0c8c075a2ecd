{% from "macros/components.html" import button %}

<section class="stack" data-tour>
  <h2>360° tour</h2>
  <p class="multiline">{{ place.tour_description }}</p>
  <div class="tour-viewport">
    <video src="{{ place.tour_video_url }}" poster="{{ place.tour_poster_url }}" aria-label="360° tour of {{ place.name }}" controls loop playsinline preload="none"></video>
  </div>
  <div class="row" data-tour-controls hidden>
    {{ button("Play", type="button", name="play") }}
    {% for direction in ["left", "right", "up", "down"] %}
      {{ button("Look " ~ direction, "secondary", type="button", name=direction) }}
    {% endfor %}
  </div>
</section>
