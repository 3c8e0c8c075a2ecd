{# A page for a signed-in moderator. It sets `section` to its entry in the menu. #}
{% extends "backoffice/document.html" %}
{% import "macros/components.html" as ui %}
{% import "macros/forms.html" as forms %}
{% import "backoffice/macros.html" as parts with context %}
{% block body_class %}shell{% endblock %}

{% block header %}
  <header class="sidebar hero">
    <div class="sidebar__content">
      <div class="sidebar__brand">
        {{ ui.wordmark(url_for("backoffice.overview.show_overview")) }}
        <span>Back office</span>
      </div>
      <nav class="menu" aria-label="Sections">
        {% for label, icon_name, endpoint in [
          ("Overview", "view-dashboard-outline", "overview.show_overview"),
          ("Places", "map-marker-outline", "places.list_places"),
          ("Certifications", "check-decagram-outline", "certifications.list_old_certifications"),
          ("Spreadsheets", "file-table-outline", "spreadsheets.list_uploads"),
          ("Articles", "newspaper-variant-outline", "articles.list_articles"),
          ("Events", "calendar-blank-outline", "events.list_events"),
        ] %}
          <a class="menu__item" href="{{ url_for('backoffice.' ~ endpoint) }}"{% if label == section %} aria-current="true"{% endif %}>
            {{- ui.icon(icon_name) }}{{ label -}}
          </a>
        {% endfor %}
      </nav>
      {% call parts.post_form(url_for("backoffice.sign_in.sign_out"), class="sidebar__account") %}
        <span class="sidebar__name">{{ parts.person_name(g.moderator) }}</span>
        <button class="menu__item">{{ ui.icon("logout") }}Sign out</button>
      {% endcall %}
    </div>
  </header>
{% endblock %}

{% block main_class %}workspace{% endblock %}
{% block main %}
  {{ parts.confirmations() }}
  {% block content %}{% endblock %}
{% endblock %}
