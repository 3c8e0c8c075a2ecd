{% extends "backoffice/layout.html" %}
{% from "backoffice/articles/macros.html" import preview, status_badge %}
{% set section = "Articles" %}
{% set heading = "Edit article" if article else "Write an article" %}
{% set status = article.status if article else "draft" %}
{% block title %}{{ heading }}{% endblock %}

{% block content %}
  <div class="stack">
    {{ parts.back_link("All articles", url_for(".list_articles")) }}
    {% call parts.page_heading(heading) %}{{ status_badge(article) if article }}{% endcall %}
  </div>
  {{ forms.error_summary(form) }}
  {% if is_stale %}
    {% call ui.notice("warning") %}<p>Your text is in the form, and is not saved yet. Compare it with their version, then save again to replace theirs.</p>{% endcall %}
    {{ preview("Their version", article.title, render_markdown(article.body), article.image, article.image_description) }}
  {% elif is_preview and not form.errors %}
    <div class="columns">
      {{ preview("Preview, not saved", form.title.data, render_markdown(form.body.data), image, form.image_description.data, has_focus=true) }}
    </div>
  {% endif %}
  {% call parts.post_form(has_file=true, class="columns", is_protected=true) %}
    <div class="stack">
      {{ form.version }}{{ form.image_id(value=image.id if image else "") }}
      {{ forms.field(form.title) }}
      {{ forms.field(form.body, rows=18) }}
      <div class="row">
        {{ ui.button("Save draft" if status == "draft" else "Save changes", "primary" if status == "published" else "secondary", name="action", value="save") }}
        {{ ui.button("Preview", "secondary", "eye-outline", name="action", value="preview") }}
      </div>
    </div>
    <div class="stack">
      <div class="card stack">
        {% if image %}
          <img class="photo" src="{{ image.thumbnail_url }}" alt="">
          {{ forms.checkbox(form.is_image_removed, checked=false) }}
        {% endif %}
        {{ forms.field(form.file) }}
        {{ forms.field(form.image_description, is_optional_marked=false) }}
      </div>
      <section class="card stack" aria-labelledby="publishing">
        <h2 id="publishing">Publishing</h2>
        {% if status == "published" %}
          <p>Everyone can read this article. Saving changes it at once.</p>
          <a href="/web/articles/{{ article.id }}">Open its public page</a>
        {% else %}
          {{ ui.button("Publish now", name="action", value="publish") }}
          <h3>Or publish later</h3>
          {{ forms.field(form.scheduled_time, is_optional_marked=false) }}
          {{ forms.field(form.time_zone, **{"data-local-time-zone": request.method == "GET"}) }}
          {{ ui.button("Reschedule" if status == "scheduled" else "Schedule", "secondary", "clock-outline", name="action", value="schedule") }}
        {% endif %}
        {% if status != "draft" %}
          {{ ui.button("Unpublish", "danger", "eye-off-outline", name="action", value="unpublish") }}
        {% endif %}
      </section>
    </div>
  {% endcall %}
{% endblock %}
