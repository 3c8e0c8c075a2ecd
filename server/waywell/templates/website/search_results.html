{% from "macros/components.html" import empty_state, icon, link_button, notice %}
{% from "website/macros/cards.html" import place_card %}
{% from "website/macros/origin.html" import namesakes with context %}
{% from "website/macros/paging.html" import cursor_pager with context %}

{% for city in named_cities %}
  <p><a class="chip" href="{{ build_page_url(q=none, city=city.name, cityId=city.id) }}">{{ icon("map-marker-outline") }}Places in {{ city|format_city }}</a></p>
{% endfor %}
{% if not origin %}
  {{ empty_state("map-marker-outline", "Where are you going?", "Type a town or city above to see its places.") }}
{% else %}
  {{ namesakes(origin) }}
  {% if page.corrected_query %}
    {% call notice() %}<p>Nothing matches “{{ query.q }}”. Showing places for <strong>{{ page.corrected_query }}</strong>.</p>{% endcall %}
  {% endif %}
  {% if page.items %}
    <p class="secondary">Within {{ "%g"|format(query.radius) }} km · certified first, then {{ "best match" if query.criteria else "nearest" }}</p>
    <ol class="divided-list" aria-label="Results">
      {% for place in page.items %}{{ place_card(place) }}{% endfor %}
    </ol>
    {{ cursor_pager(page, "More places") }}
  {% else %}
    {% set wider_radius = radii_km|select("gt", query.radius)|first %}
    {% call empty_state("map-marker-off-outline", "No place matches your criteria", "Try looking further, or with fewer filters." if wider_radius else "Try other words, or fewer filters.") %}
      {{ link_button("Widen radius", build_page_url(radius=wider_radius)) if wider_radius }}
    {% endcall %}
  {% endif %}
{% endif %}
