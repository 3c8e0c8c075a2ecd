"""Errors as pages, for people in a browser."""

from flask import Response, make_response, render_template, request

from waywell.database import db
from waywell.error_responses import build_error_response, convert_exception


def render_error_page(exception: Exception) -> Response:
    db.session.rollback()
    error = convert_exception(exception)
    return make_response(render_template("website/error.html", error=error), error.status)


def handle_unknown_address(exception: Exception) -> Response:
    preferred_type = request.accept_mimetypes.best_match(["application/json", "text/html"])
    if request.path.startswith("/web/") or preferred_type == "text/html":
        return render_error_page(exception)
    return build_error_response(exception)
