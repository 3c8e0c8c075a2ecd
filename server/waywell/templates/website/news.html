{% extends "website/layout.html" %}
{% from "macros/components.html" import empty_state %}
{% from "website/macros/cards.html" import article_cards %}
{% from "website/macros/paging.html" import cursor_pager with context %}
{% set section = "news" %}
{% set app_path = "news" %}

{% block title %}News{% endblock %}

{% block main %}
  <div class="stack">
    <h1>News</h1>
    {% if page.items %}
      {{ article_cards(page.items, 2) }}
      {{ cursor_pager(page, "Older news") }}
    {% else %}
      {{ empty_state("newspaper-variant-outline", "No news yet", "Guides and updates will appear here.") }}
    {% endif %}
  </div>
{% endblock %}
