{% from "macros/components.html" import icon %}
{% from "website/macros/paging.html" import cursor_pager with context %}

<section class="stack gap-sm" id="reviews">
  <h2>Reviews{{ " (" ~ reviews.summary.rating_count ~ ")" if reviews.summary.rating_count }}</h2>
  {% if reviews.items %}
    <ul class="divided-list">
      {% for review in reviews.items %}
        <li class="stack gap-xs">
          <p class="row row--spread">
            <strong>{{ review.author_name or "Former member" }}</strong>
            <span class="secondary">{{ review.created_at|format_date }}{{ " · edited" if review.edited_at }}</span>
          </p>
          <p class="secondary"><span class="rating">{{ icon("star") }}Overall {{ review.rating }}/5</span> · Access {{ review.access_rating }}/5</p>
          <p class="multiline">{{ review.text }}</p>
          {% if review.criteria_experienced %}
            <p class="secondary">Experienced: {{ review.criteria_experienced|format_needs }}</p>
          {% endif %}
        </li>
      {% endfor %}
    </ul>
    {{ cursor_pager(reviews, "More reviews", "#reviews") }}
  {% else %}
    <p>No reviews yet. Been here? Tell others how it was, in the Waywell app.</p>
  {% endif %}
</section>
