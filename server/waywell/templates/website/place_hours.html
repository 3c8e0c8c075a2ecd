{% from "macros/components.html" import icon %}

<div class="info-line">
  {{ icon("clock-outline") }}
  {% if place.schedule %}
    {% set status = place.schedule.status %}
    <details class="disclosure disclosure--inline">
      <summary>
        {% if status %}
          <span><strong class="opening-state tone-{{ 'positive' if status.state == 'open' else 'negative' }}">{{ status.state|capitalize }}</strong> {{ status.detail or "" }}</span>
        {% else %}
          <span>Opening hours</span>
        {% endif %}
        {{ icon("chevron-down") }}
      </summary>
      <dl class="opening-week">
        {% for day in place.schedule.week %}
          <div>
            <dt>{{ day.weekday }}</dt>
            <dd>{% for line in day.hours %}<div>{{ line }}</div>{% endfor %}</dd>
          </div>
        {% endfor %}
      </dl>
    </details>
  {% else %}
    <span>{{ place.opening_hours or "Opening hours unknown" }}</span>
  {% endif %}
</div>
