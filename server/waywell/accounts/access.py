"""Who is calling an API route. Put the decorators above `@input`, so that 401 precedes 422."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

import flask_jwt_extended
from flask import g

from waywell.accounts.models import Role, User
from waywell.accounts.tokens import TOKEN_ERRORS
from waywell.errors import ForbiddenError, UnauthorizedError

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def get_optional_user() -> User | None:
    """The caller, or `None` for a visitor. An unusable token counts as no token."""
    if "current_user" not in g:
        try:
            flask_jwt_extended.verify_jwt_in_request()
            g.current_user = flask_jwt_extended.get_current_user()
        except TOKEN_ERRORS:
            g.current_user = None
    user: User | None = g.current_user
    return user


def get_current_user() -> User:
    user = get_optional_user()
    if user is None:
        raise UnauthorizedError("Sign in to continue.")
    return user


def require_member(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    @wraps(view)
    def guarded_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        get_current_user()
        return view(*args, **kwargs)

    return guarded_view


def require_moderator(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    @wraps(view)
    def guarded_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        if get_current_user().role != Role.MODERATOR:
            raise ForbiddenError("Only moderators can do this.")
        return view(*args, **kwargs)

    return guarded_view
