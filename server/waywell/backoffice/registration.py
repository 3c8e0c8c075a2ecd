from http import HTTPStatus

from apiflask import APIBlueprint, APIFlask, HTTPError
from flask import abort, render_template
from flask.typing import ResponseReturnValue
from werkzeug.exceptions import HTTPException

from waywell.backoffice.access import URL_PREFIX, guard_request, init_sessions
from waywell.backoffice.change_labels import format_subject, format_value
from waywell.backoffice.pages import (
    articles,
    certifications,
    events,
    overview,
    photos,
    place_status,
    places,
    sign_in,
    spreadsheets,
    tours,
)
from waywell.database import db
from waywell.error_responses import convert_exception

SECTIONS = (
    articles,
    certifications,
    events,
    overview,
    photos,
    place_status,
    places,
    sign_in,
    spreadsheets,
    tours,
)


def register_backoffice(app: APIFlask) -> None:
    init_sessions(app, app.config["SETTINGS"])
    blueprint = APIBlueprint("backoffice", __name__, url_prefix=URL_PREFIX, enable_openapi=False)
    blueprint.before_request(guard_request)
    blueprint.add_app_template_filter(format_subject)
    blueprint.add_app_template_filter(format_value)
    # Flask prefers any handler for a status code, and the public pages have one for 404.
    for error_key in (Exception, HTTPException, HTTPError, HTTPStatus.NOT_FOUND):
        blueprint.register_error_handler(error_key, render_error_page)
    for section in SECTIONS:
        blueprint.register_blueprint(section.blueprint)
    # A blueprint's error handlers only see the requests that match one of its routes.
    blueprint.add_url_rule("/<path:path>", view_func=refuse_unknown_path, methods=["GET", "POST"])
    app.register_blueprint(blueprint)


def refuse_unknown_path(path: str) -> ResponseReturnValue:
    abort(HTTPStatus.NOT_FOUND)


def render_error_page(exception: Exception) -> ResponseReturnValue:
    error = convert_exception(exception)
    db.session.rollback()
    return render_template("backoffice/error.html", error=error), error.status
