"""The back office's cookie session, and the guard that runs before each of its requests."""

from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

from flask import Flask, current_app, g, redirect, request, session, url_for
from flask_jwt_extended import decode_token
from flask_wtf.csrf import CSRFError, CSRFProtect
from werkzeug import Response

from waywell.accounts.models import Role, User
from waywell.accounts.tokens import find_user_by_token, issue_token, revoke_token
from waywell.config import Settings
from waywell.database import db
from waywell.errors import ForbiddenError, ServiceError, UnauthorizedError

URL_PREFIX = "/backoffice"
SESSION_LIFETIME = timedelta(hours=12)
PUBLIC_ENDPOINTS = {"backoffice.sign_in.enter_email", "backoffice.sign_in.enter_code"}
MAX_FORM_BYTES = 1024**2
# For the other fields. Under 1 MB, so that the rounded limit in a 413 page is the file's own.
UPLOAD_OVERHEAD_BYTES = 512 * 1024

View = TypeVar("View", bound=Callable[..., object])

csrf = CSRFProtect()


def init_sessions(app: Flask, settings: Settings) -> None:
    app.config.update(
        SESSION_COOKIE_NAME="waywell_backoffice",
        SESSION_COOKIE_PATH=URL_PREFIX,
        SESSION_COOKIE_SECURE=settings.public_url.startswith("https://"),
        SESSION_COOKIE_HTTPONLY=True,
        SESSION_COOKIE_SAMESITE="Lax",
        MAX_FORM_MEMORY_SIZE=MAX_FORM_BYTES,
        # The API takes bearer tokens only, so `guard_request` makes the only CSRF check.
        WTF_CSRF_CHECK_DEFAULT=False,
        # This check needs a Referer header, which `Referrer-Policy: no-referrer` suppresses.
        WTF_CSRF_SSL_STRICT=False,
        # A token lasts as long as its session, so that a long edit can still be saved.
        WTF_CSRF_TIME_LIMIT=None,
    )
    csrf.init_app(app)


def allow_upload(max_file_bytes: int) -> Callable[[View], View]:
    """Raise a view's body limit. It must be known before the CSRF check parses the body."""

    def mark_view(view: View) -> View:
        view.__dict__["max_body_bytes"] = max_file_bytes + UPLOAD_OVERHEAD_BYTES
        return view

    return mark_view


def guard_request() -> Response | None:
    if request.endpoint not in PUBLIC_ENDPOINTS:
        user = find_user_by_token(session["token"]) if "token" in session else None
        # Returns the connection to the pool while a large body arrives.
        db.session.commit()
        if user is None:
            return refuse_visitor()
        check_role(user)
        g.moderator = user
        view = current_app.view_functions[str(request.endpoint)]
        request.max_content_length = getattr(view, "max_body_bytes", MAX_FORM_BYTES)
    try:
        csrf.protect()
    except CSRFError:
        raise ServiceError(
            "That form is out of date, so nothing was saved. Open the page again."
        ) from None
    return None


def refuse_visitor() -> Response:
    if request.method == "POST":
        raise UnauthorizedError(
            "Nothing was saved. Sign in again in a new tab, then reload this page to resend "
            "what you typed."
        )
    session["next_path"] = request.full_path.removesuffix("?")
    return redirect(url_for("backoffice.sign_in.enter_email"))


def check_role(user: User) -> None:
    if user.role != Role.MODERATOR:
        raise ForbiddenError("The back office is for moderators, and this account is not one.")


def get_moderator() -> User:
    moderator: User = g.moderator
    return moderator


def start_session(user: User) -> str:
    """Sign `user` in, and return the path that they first asked for."""
    check_role(user)
    next_path: str = session.pop("next_path", url_for("backoffice.overview.show_overview"))
    # Renewing an expired session keeps its CSRF token, so that a refused form can be resent.
    if "token" not in session:
        session.clear()
    session["token"] = issue_token(user, SESSION_LIFETIME)
    return next_path


def end_session() -> None:
    revoke_token(decode_token(session["token"])["jti"])
    session.clear()
