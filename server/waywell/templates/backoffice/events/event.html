{% extends "backoffice/layout.html" %}
{% from "backoffice/events/macros.html" import event_summary %}
{% set section = "Events" %}
{% block title %}{{ event.title }}{% endblock %}

{% block content %}
  <div class="stack">
    {{ parts.back_link("All events", url_for(".list_events")) }}
    {{ parts.page_heading(event.title, event_summary(event)) }}
  </div>
  {{ forms.error_summary(form) }}
  <div class="columns">
    <div class="stack gap-lg">
      {% if event.photo_url %}<img class="photo photo--whole" src="{{ event.photo_url }}" alt="{{ event.photo_description or '' }}">{% endif %}
      <section class="stack gap-xs">
        <h2>About</h2>
        <p class="multiline">{{ event.description }}</p>
      </section>
      {% if event.accessibility_notes %}
        <section class="stack gap-xs">
          <h2>Accessibility</h2>
          <p class="multiline">{{ event.accessibility_notes }}</p>
        </section>
      {% endif %}
    </div>
    {% if event.status == "approved" %}
      {% call parts.post_form(class="card stack") %}
        <h2>Take this event down</h2>
        <p>It disappears from the app and the web. This cannot be undone.</p>
        {{ forms.field(form.reason, rows=4) }}
        {{ ui.button("Take down", "danger", "eye-off-outline") }}
      {% endcall %}
    {% else %}
      {% call ui.notice("warning") %}
        <p><strong>This event is not public.</strong></p>
        <p>{{ "Reason: " ~ event.reject_reason if event.reject_reason else "It is waiting for a decision in the app." }}</p>
      {% endcall %}
    {% endif %}
  </div>
{% endblock %}
