{% extends "backoffice/places/layout.html" %}
{% set tab = "Certification" %}
{% set answered_facts = facts|rejectattr("value", "eq", "unknown")|list %}
{% set imported_count = answered_facts|rejectattr("source", "in", ("moderator", "member"))|list|length %}

{% block tab_content %}
  <div class="stack reading">
    {{ forms.error_summary(form) }}
    {% call parts.post_form(class="card stack") %}
      {{ form.version(id=false) }}
      <div class="row row--spread">
        <h2>{{ "Certified" if place.certified else "Not certified" }}</h2>
        {{ ui.certified_badge(place.certified_at) if place.certified }}
      </div>
      <p>Certifying means that Waywell vouches for this information, not that the place meets every need. A certified place comes first in search, and imports cannot change it.</p>
      <div class="row">
        {{ ui.badge(facts|selectattr("value", "eq", "yes")|list|length ~ " Yes", "positive", "check") }}
        {{ ui.badge(facts|selectattr("value", "eq", "no")|list|length ~ " No", "negative", "close") }}
        {{ ui.badge((CRITERIA_BY_ID|length - answered_facts|length) ~ " Unknown", "neutral", "help-circle-outline") }}
      </div>
      {% if imported_count or not answered_facts %}
        {% call ui.notice("warning") %}
          <p>
            {{ imported_count|format_count("answer comes", "answers come") ~ " from an import, with no check by a moderator." if imported_count else "No need has an answer yet." }}
            <a href="{{ url_for('backoffice.places.edit_criteria', place_id=place.id) }}">Check the needs</a> first.
          </p>
        {% endcall %}
      {% endif %}
      {% if place.status == "listed" %}
        <div class="short-field">{{ forms.field(form.certified_at, max=today) }}</div>
      {% else %}
        <p>Reopen this place before you certify it.</p>
      {% endif %}
      <div class="row">
        {% if place.status == "listed" %}
          {{ ui.button("Renew certification" if place.certified else "Certify place", icon_name="check-decagram", name="action", value="certify") }}
        {% endif %}
        {% if place.certified %}
          {{ ui.button("Withdraw certification", "danger", name="action", value="withdraw", formnovalidate="") }}
        {% endif %}
      </div>
    {% endcall %}

    {% call parts.post_form(class="card stack") %}
      {{ form.version(id=false) }}
      {% if place.status == "listed" %}
        <h2>Has it closed for good?</h2>
        <p>A closed place leaves search, and no import brings it back. Its reviews stay, and you can reopen it here.</p>
        <div>{{ ui.button("Close place", "danger", "map-marker-off-outline", name="action", value="close") }}</div>
      {% else %}
        <h2>{{ "This place is closed" if place.status == "closed" else "No source lists this place any more" }}</h2>
        <p>It does not appear in search. Its page and reviews are still there.</p>
        <div>{{ ui.button("Reopen place", "secondary", "map-marker-outline", name="action", value="reopen") }}</div>
      {% endif %}
    {% endcall %}
  </div>
{% endblock %}
