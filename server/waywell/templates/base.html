{% from "macros/assets.html" import stylesheets %}
<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · {% block site_name %}Waywell{% endblock %}</title>
    <link rel="icon" href="{{ url_for('static', filename='favicon.svg') }}" type="image/svg+xml">
    {{ stylesheets("shared", ["tokens", "elements", "layout", "components", "forms"]) }}
    {% block head %}{% endblock %}
  </head>
  <body class="{% block body_class %}{% endblock %}">
    <a class="skip-link" href="#main">Skip to main content</a>
    {% block header %}{% endblock %}
    <main id="main" tabindex="-1" class="{% block main_class %}{% endblock %}">
      {% block main %}{% endblock %}
    </main>
    {% block footer %}{% endblock %}
  </body>
</html>
