{# A page without the menu: sign-in and errors. #}
{% extends "backoffice/document.html" %}
{% import "macros/components.html" as ui %}
{% import "macros/forms.html" as forms %}
{% import "backoffice/macros.html" as parts with context %}
{% block header %}
  <header class="banner hero">
    {{ ui.wordmark(url_for("backoffice.overview.show_overview")) }}
    <p>Back office</p>
  </header>
{% endblock %}
{% block main_class %}panel stack{% endblock %}
{% block main %}
  {{ parts.confirmations() }}
  {% block content %}{% endblock %}
{% endblock %}
