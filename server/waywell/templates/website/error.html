{% extends "website/layout.html" %}
{% from "macros/components.html" import empty_state, link_button %}
{% set heading, icon_name, message = (
  ("Page not found", "map-marker-off-outline", "The address may be mistyped, or the page may have been removed.")
  if error.status == 404
  else ("We could not show this page", "alert-circle", error.message)
) %}

{% block title %}{{ heading }}{% endblock %}

{% block main %}
  {% call empty_state(icon_name, heading, message, heading_level=1) %}
    <div class="row">
      {{ link_button("Find a place", url_for("website.show_search"), icon_name="magnify") }}
      {{ link_button("See events", url_for("website.show_events"), "secondary") }}
    </div>
  {% endcall %}
{% endblock %}
