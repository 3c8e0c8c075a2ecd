{% extends "website/layout.html" %}
{% from "macros/components.html" import icon %}
{% from "website/macros/cards.html" import article_cards %}
{% from "website/macros/origin.html" import city_field, search_actions with context %}
{% from "website/macros/search_fields.html" import text_field %}
{% set section = "places" %}

{% block title %}Find places that meet your needs{% endblock %}
{% block metadata %}
  <meta name="description" content="Find places and events that meet your access needs, visible or not.">
{% endblock %}
{% block main_class %}{% endblock %}

{% block main %}
  <div class="hero home-hero">
    <div class="page stack">
      <h1>Know before you go</h1>
      <p>Tell us what you need, visible or not. See which places have it, and which don’t.</p>
      <form class="card search-bar" role="search" id="search">
        {{ text_field() }}
        {{ city_field() }}
        {{ search_actions() }}
      </form>
    </div>
  </div>
  <div class="page page--padded stack gap-lg">
    <section class="stack">
      <h2>Where to?</h2>
      <div class="category-tiles">
        {% for category, label in CATEGORY_LABELS.items() %}
          <button class="category-tile category-{{ category }}" form="search" name="category" value="{{ category }}">
            {{- label }}{{ icon("category-" ~ category) -}}
          </button>
        {% endfor %}
      </div>
    </section>
    {% if articles %}
      <section class="stack">
        <h2>Latest news</h2>
        {{ article_cards(articles, 3) }}
      </section>
    {% endif %}
  </div>
{% endblock %}
