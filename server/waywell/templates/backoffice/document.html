{% extends "base.html" %}
{% block site_name %}Waywell back office{% endblock %}
{% block head %}
  <meta name="robots" content="noindex">
  <link rel="stylesheet" href="{{ url_for('static', filename='backoffice.css') }}">
  <script type="module" src="{{ url_for('static', filename='backoffice.js') }}"></script>
{% endblock %}
