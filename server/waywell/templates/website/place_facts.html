{% from "macros/components.html" import icon, value_badge %}

{% macro fact_row(fact) -%}
  {% set experienced_count = reviews.summary.experienced_counts.get(fact.criterion_id) %}
  <li class="fact">
    {{ icon("criterion-" ~ fact.criterion_id) }}
    <strong>{{ CRITERIA_BY_ID[fact.criterion_id].label }}</strong>
    {{ value_badge(fact.value) }}
    <div class="secondary">
      {% if fact.note %}<p class="multiline">{{ fact.note }}</p>{% endif %}
      {% if fact.source_label %}
        <p>{{ fact.source_label }} · {{ "checked " ~ fact.checked_at|format_date if fact.checked_at else "undated, added " ~ fact.recorded_at|format_date }}</p>
      {% endif %}
      {% if experienced_count %}<p>{{ experienced_count|format_count("reviewer") }} experienced this</p>{% endif %}
    </div>
  </li>
{%- endmacro %}

<section class="stack">
  <h2>Accessibility</h2>
  {% if place.certified %}
    <p class="secondary">Certified means that Waywell vouches for this information. It does not mean that every need is met.</p>
  {% endif %}
  {% for group, group_label in GROUP_LABELS.items() %}
    {% set criterion_ids = CRITERIA_BY_ID.values()|selectattr("group", "eq", group)|map(attribute="id")|list %}
    {% set facts = place.criteria|selectattr("criterion_id", "in", criterion_ids)|list %}
    {% set unrecorded_facts = facts|selectattr("value", "eq", "unknown")|rejectattr("note")|list %}
    <div class="fact-group">
      <h3>{{ group_label }}</h3>
      {% if unrecorded_facts != facts %}
        <ul class="plain-list">
          {% for fact in facts if fact not in unrecorded_facts %}{{ fact_row(fact) }}{% endfor %}
        </ul>
      {% endif %}
      {% if unrecorded_facts %}
        <details class="disclosure">
          <summary>{{ unrecorded_facts|length }} unknown<span class="visually-hidden"> in {{ group_label }}</span>{{ icon("chevron-down") }}</summary>
          <ul class="plain-list">
            {% for fact in unrecorded_facts %}{{ fact_row(fact) }}{% endfor %}
          </ul>
        </details>
      {% endif %}
    </div>
  {% endfor %}
  {% for attribution in place.attributions %}
    <p class="secondary">
      {% if attribution.url %}<a href="{{ attribution.url }}">{{ attribution.text }}</a>{% else %}Source: {{ attribution.text }}{% endif %}
    </p>
  {% endfor %}
</section>
