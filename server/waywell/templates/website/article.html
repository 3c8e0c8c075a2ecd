{% extends "website/layout.html" %}
{% from "website/macros/metadata.html" import open_graph %}
{% set section = "news" %}
{% set app_path = "articles/" ~ article.id %}

{% block title %}{{ article.title }}{% endblock %}
{% block metadata %}
  {{ open_graph(article.title, article.excerpt, article.web_url, article.image_url, "article") }}
{% endblock %}
{% block main_class %}page page--padded reading{% endblock %}

{% block main %}
  <article class="stack">
    <h1>{{ article.title }}</h1>
    <p class="secondary">{{ article.published_at|format_date }}</p>
    {% if article.image_url %}
      <img class="wide-picture" src="{{ article.image_url }}" alt="{{ article.image_description or '' }}">
    {% endif %}
    <div class="prose">{{ body }}</div>
  </article>
{% endblock %}
