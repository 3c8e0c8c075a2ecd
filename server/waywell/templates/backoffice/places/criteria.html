{% extends "backoffice/places/layout.html" %}
{% from "backoffice/places/macros.html" import edit_errors %}
{% set tab = "Needs" %}

{% block tab_content %}
  {% call parts.post_form(is_protected=true) %}
    {{ edit_errors(form) }}
    {{ form.version }}{{ form.baseline }}
    <p class="reading">Choose Yes only when you are sure: a wrong Yes strands someone at a door. If it is partly true, choose Unknown and explain in the note.</p>
    <nav class="row" aria-label="Groups of needs">
      {% for group, label in GROUP_LABELS.items() %}<a class="chip" href="#{{ group }}">{{ label }}</a>{% endfor %}
    </nav>
    {% for group, label in GROUP_LABELS.items() %}
      <h2 class="form-section" id="{{ group }}">{{ label }}</h2>
      <div class="divided-list">
        {% for criterion in CRITERIA_BY_ID.values() if criterion.group == group %}
          {% set value_field = form[criterion.id ~ "-value"] %}
          {% set fact = facts.get(criterion.id) %}
          <div class="need" id="{{ value_field.id }}" role="group" aria-labelledby="{{ criterion.id }}-label" aria-describedby="{{ criterion.id }}-description">
            <div class="need__text">
              {{ ui.icon("criterion-" ~ criterion.id) }}
              <div>
                <h3 id="{{ criterion.id }}-label">{{ criterion.label }}</h3>
                <p class="secondary" id="{{ criterion.id }}-description">{{ criterion.description }}</p>
                {% if fact %}
                  <div class="row need__source">
                    <p class="secondary">{{ SOURCE_LABELS[fact.source] }}, {{ "checked" if fact.checked_at else "imported" }} {{ (fact.checked_at or fact.recorded_at)|format_date }}</p>
                    <label class="choice">{{ form[criterion.id ~ "-confirmed"] }}Still right</label>
                  </div>
                {% endif %}
              </div>
            </div>
            <div class="stack gap-sm">
              <div class="segments">
                {% for option in value_field %}
                  <label class="tone-{{ {'yes': 'positive', 'no': 'negative'}.get(option.data, 'neutral') }}">{{ option }}{{ option.label.text }}</label>
                {% endfor %}
              </div>
              {{ forms.field_error(value_field) }}
              {{ forms.field(form[criterion.id ~ "-note"], is_label_hidden=true, placeholder="Note") }}
            </div>
          </div>
        {% endfor %}
      </div>
    {% endfor %}
    <div class="action-bar action-bar--sticky">
      {{ ui.button("Save needs") }}
      <p class="secondary">Only what you change or confirm is recorded as checked by Waywell.</p>
    </div>
  {% endcall %}
{% endblock %}
