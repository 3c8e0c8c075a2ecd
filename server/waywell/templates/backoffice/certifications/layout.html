{# It sets `tab` to its label. #}
{% extends "backoffice/layout.html" %}
{% set section = "Certifications" %}
{% block title %}{{ tab }}{% endblock %}

{% block content %}
  <div class="stack">
    {{ parts.page_heading("Certifications", "Waywell vouches for these places, so their facts must stay true.") }}
    {{ parts.tabs("Certifications", [
      ("Due for a new check", url_for(".list_old_certifications")),
      ("Import differences", url_for(".list_import_differences")),
    ], tab) }}
    {% block tab_content %}{% endblock %}
    {{ parts.pager(page) }}
  </div>
{% endblock %}
