{% extends "base.html" %}
{% from "macros/assets.html" import stylesheets %}
{% block site_name %}Waywell back office{% endblock %}
{% block head %}
  <meta name="robots" content="noindex">
  {{ stylesheets("backoffice", ["frame", "navigation", "lists", "forms", "pictures"]) }}
  <script type="module" src="{{ url_for('static', filename='backoffice.js') }}"></script>
{% endblock %}
