{% extends "backoffice/panel.html" %}
{% block title %}Enter your code{% endblock %}
{% block content %}
  {{ parts.page_heading("Enter your code", "We sent a 6-digit code to " ~ email ~ ".") }}
  {{ forms.error_summary(form) }}
  {% call parts.post_form() %}
    {{ forms.field(form.code, inputmode="numeric", autocomplete="one-time-code") }}
    {{ ui.button("Sign in", is_large=true) }}
  {% endcall %}
  {% call parts.post_form(url_for(".enter_email"), class="row") %}
    <input type="hidden" name="email" value="{{ email }}">
    {{ ui.button("Send a new code", "text") }}
    {{ ui.link_button("Use another address", url_for(".enter_email"), "text") }}
  {% endcall %}
{% endblock %}
