{% macro open_graph(title, description, url, image_url=none, type="website") -%}
  {% set summary = description|truncate(200) %}
  <meta name="description" content="{{ summary }}">
  <link rel="canonical" href="{{ url }}">
  <meta property="og:site_name" content="Waywell">
  <meta property="og:type" content="{{ type }}">
  <meta property="og:title" content="{{ title }}">
  <meta property="og:description" content="{{ summary }}">
  <meta property="og:url" content="{{ url }}">
  {% if image_url %}
    <meta property="og:image" content="{{ image_url }}">
  {% endif %}
{%- endmacro %}
