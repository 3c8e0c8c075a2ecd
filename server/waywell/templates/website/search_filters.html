{% from "macros/components.html" import button %}
{% from "website/macros/search_fields.html" import checkbox, need_groups %}

<section class="card stack filters" id="filters" aria-labelledby="filters-heading" tabindex="-1">
  <h2 id="filters-heading">My needs</h2>
  {{ need_groups(query.criteria) }}
  <div>
    {{ checkbox("matchAll", "true", "Only places that meet all my needs", query.match_all) }}
    {{ checkbox("certifiedOnly", "true", "Certified only", query.certified_only) }}
  </div>
  <div class="field">
    <label class="field__label" for="category">Category</label>
    <select class="input" id="category" name="category">
      <option value="">All places</option>
      {% for category, label in CATEGORY_LABELS.items() %}
        <option value="{{ category }}"{{ " selected" if category == query.category }}>{{ label }}</option>
      {% endfor %}
    </select>
  </div>
  <div class="field">
    <label class="field__label" for="radius">Distance</label>
    <select class="input" id="radius" name="radius">
      {% for radius in radii_km %}
        <option value="{{ radius }}"{{ " selected" if radius == query.radius }}>Within {{ radius }} km</option>
      {% endfor %}
    </select>
  </div>
  {{ button("Apply") }}
</section>
