{% extends "backoffice/layout.html" %}
{% from "backoffice/articles/macros.html" import status_badge %}
{% set section = "Articles" %}
{% block title %}Articles{% endblock %}

{% block content %}
  {% call parts.page_heading("Articles", "Published articles appear under News, in the app and on the web.") %}
    {{ ui.link_button("Write an article", url_for(".edit_article"), icon_name="plus") }}
  {% endcall %}
  {% if page.items %}
    <ul class="divided-list" aria-label="Articles">
      {% for article in page.items %}
        {% set picture %}
          {% if article.image %}<img class="icon-tile" src="{{ article.thumbnail_url }}" alt="" loading="lazy">{% else %}{{ ui.icon_tile("newspaper-variant-outline") }}{% endif %}
        {% endset %}
        {% call parts.link_row(picture, article.title, article.excerpt|truncate(90), url_for(".edit_article", article_id=article.id)) %}
          {{ status_badge(article) }}
        {% endcall %}
      {% endfor %}
    </ul>
  {% else %}
    {{ ui.empty_state("newspaper-variant-outline", "No articles yet", "Write the first one. It stays a draft until you publish it.") }}
  {% endif %}
  {{ parts.pager(page) }}
{% endblock %}
