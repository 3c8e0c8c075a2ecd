{# Import with context. #}
{% from "macros/components.html" import pager %}

{% macro cursor_pager(page, next_label, fragment="") -%}
  {{ pager(
    request.args.cursor and build_page_url() ~ fragment,
    page.next_cursor and build_page_url(cursor=page.next_cursor) ~ fragment,
    "Back to the start",
    next_label,
  ) }}
{%- endmacro %}
