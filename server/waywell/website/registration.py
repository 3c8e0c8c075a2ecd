from http import HTTPStatus

from apiflask import APIBlueprint, APIFlask
from flask import redirect, url_for
from werkzeug import Response

from waywell.website import error_pages, event_pages, formatting, news_pages, place_pages
from waywell.website.links import build_directions_url, build_page_url

blueprint = APIBlueprint("website", __name__, enable_openapi=False)
blueprint.register_error_handler(Exception, error_pages.render_error_page)
blueprint.add_app_template_global(build_page_url)
blueprint.add_app_template_global(build_directions_url)
blueprint.add_app_template_filter(formatting.format_distance)
blueprint.add_app_template_filter(formatting.format_address)
blueprint.add_app_template_filter(formatting.format_city)
blueprint.add_app_template_filter(formatting.format_event_time)
blueprint.add_app_template_filter(formatting.format_venue)
blueprint.add_app_template_filter(formatting.format_needs)

blueprint.add_url_rule("/web", view_func=place_pages.show_search, strict_slashes=False)
blueprint.add_url_rule("/web/places/<id:place_id>", view_func=place_pages.show_place)
blueprint.add_url_rule("/web/events", view_func=event_pages.show_events)
blueprint.add_url_rule("/web/events/<id:event_id>", view_func=event_pages.show_event)
blueprint.add_url_rule("/web/events/<id:event_id>.ics", view_func=event_pages.download_event)
blueprint.add_url_rule("/web/news", view_func=news_pages.show_news)
blueprint.add_url_rule("/web/articles/<id:article_id>", view_func=news_pages.show_article)


@blueprint.get("/")
def redirect_to_search() -> Response:
    return redirect(url_for("website.show_search"))


def register_website(app: APIFlask) -> None:
    app.register_blueprint(blueprint)
    app.register_error_handler(HTTPStatus.NOT_FOUND, error_pages.handle_unknown_address)
