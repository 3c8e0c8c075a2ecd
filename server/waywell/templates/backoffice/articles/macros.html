{% import "macros/components.html" as ui %}

{% macro status_badge(article) -%}
  {% if article.status == "published" %}
    {{ ui.badge("Published · " ~ article.published_at|format_date, "positive", "check") }}
  {% elif article.status == "scheduled" %}
    {{ ui.badge("Scheduled · " ~ article.published_at|format_date_time, "warning", "clock-outline") }}
  {% else %}
    {{ ui.badge("Draft", "neutral", "pencil-outline") }}
  {% endif %}
{%- endmacro %}

{% macro preview(label, title, body_html, image, image_description, has_focus=false) -%}
  <section class="card stack" aria-label="{{ label }}" tabindex="-1"{{ " autofocus" if has_focus }}>
    <div>{{ ui.badge(label, "info", "eye-outline") }}</div>
    {% if image %}<img class="photo photo--whole" src="{{ image.url }}" alt="{{ image_description or '' }}">{% endif %}
    <h2 class="article-title">{{ title }}</h2>
    <div class="prose">{{ body_html }}</div>
  </section>
{%- endmacro %}
