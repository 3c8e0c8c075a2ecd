{% extends "backoffice/panel.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
  {{ parts.page_heading("Sign in", "We will send a code to the address of your moderator account.") }}
  {{ forms.error_summary(form) }}
  {% call parts.post_form() %}
    {{ forms.field(form.email, type="email", autocomplete="email") }}
    {{ ui.button("Send code", is_large=true) }}
  {% endcall %}
{% endblock %}
