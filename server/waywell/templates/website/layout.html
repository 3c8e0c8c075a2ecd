{% extends "base.html" %}
{% from "macros/assets.html" import stylesheets %}
{% from "macros/components.html" import wordmark %}

{% block head %}
  {{ stylesheets("website", ["frame", "search", "disclosure", "cards", "detail"]) }}
  <script type="module" src="{{ url_for('static', filename='near-me.js') }}"></script>
  {% block metadata %}{% endblock %}
{% endblock %}

{% block body_class %}website{% endblock %}
{% block main_class %}page page--padded{% endblock %}

{% block header %}
  <header class="site-header">
    <div class="page row">
      {{ wordmark(url_for("website.show_search")) }}
      <nav class="row gap-xs" aria-label="Main">
        {% for name, label, endpoint in [
          ("places", "Places", "website.show_search"),
          ("events", "Events", "website.show_events"),
          ("news", "News", "website.show_news"),
        ] %}
          <a href="{{ url_for(endpoint) }}"{{ ' aria-current="true"'|safe if name == section }}>{{ label }}</a>
        {% endfor %}
      </nav>
      <a class="site-header__app" href="waywell://{{ app_path }}">Open in the app</a>
    </div>
  </header>
{% endblock %}

{% block footer %}
  <footer class="site-footer">
    <div class="page stack gap-xs secondary">
      <p><strong>Know before you go.</strong> “Unknown” means that nobody has recorded it yet. If it matters, ask the place before you travel.</p>
      <p>
        Includes data © <a href="https://www.openstreetmap.org/copyright">OpenStreetMap contributors</a> (ODbL),
        from Acceslibre (Licence Ouverte 2.0) and from <a href="https://www.geonames.org">GeoNames</a> (CC BY 4.0).
      </p>
    </div>
  </footer>
{% endblock %}
