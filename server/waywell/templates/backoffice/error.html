{% extends "backoffice/panel.html" %}
{% set title, icon_name = {
  401: ("You are signed out", "lock-outline"),
  403: ("Moderators only", "lock-outline"),
  404: ("Page not found", "map-marker-off-outline"),
  413: ("That is too large", "upload"),
}.get(error.status, ("That did not work", "alert-circle")) %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
  {% call ui.empty_state(icon_name, title, error.message, heading_level=1) %}
    {% if error.status == 401 %}
      {{ ui.link_button("Sign in in a new tab", url_for("backoffice.sign_in.enter_email"), target="_blank") }}
    {% elif error.status == 403 %}
      {{ ui.link_button("Use another account", url_for("backoffice.sign_in.enter_email")) }}
    {% else %}
      {{ ui.link_button("Go to the overview", url_for("backoffice.overview.show_overview")) }}
    {% endif %}
  {% endcall %}
{% endblock %}
