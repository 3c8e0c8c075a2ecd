{# Links each file of static/css/`directory`, in cascade order. #}
{% macro stylesheets(directory, names) -%}
  {% for name in names %}
    <link rel="stylesheet" href="{{ url_for('static', filename='css/' ~ directory ~ '/' ~ name ~ '.css') }}">
  {% endfor %}
{%- endmacro %}
