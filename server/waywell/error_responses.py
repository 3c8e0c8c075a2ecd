"""Turns every exception into a `ServiceError`, and that into `{code, message, fields?}`."""

import errno
import logging
from http import HTTPStatus

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify, request
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, MethodNotAllowed, RequestEntityTooLarge

from waywell.database import db
from waywell.errors import (
    InternalError,
    InvalidInputError,
    PayloadTooLargeError,
    ServiceError,
    UnavailableError,
)
from waywell.schemas import ErrorBody

logger = logging.getLogger(__name__)

HTTP_ERROR_MESSAGES = {
    HTTPStatus.NOT_FOUND: "We could not find that.",
    HTTPStatus.METHOD_NOT_ALLOWED: "That action is not available here.",
}


def convert_exception(exception: Exception) -> ServiceError:
    """Map `exception` to the error that users see. Logs it when the server is at fault."""
    match exception:
        case ServiceError():
            return exception
        case HTTPError(status_code=HTTPStatus.UNPROCESSABLE_ENTITY, detail=dict(detail)):
            return convert_validation_detail(detail)
        case RequestEntityTooLarge():
            limit = format_byte_count(request.max_content_length or 0)
            return PayloadTooLargeError(f"That is too large to send. The limit is {limit}.")
        case HTTPException(code=int(status_code)) | HTTPError(status_code=status_code):
            return convert_http_status(HTTPStatus(status_code))
        case OperationalError() | PoolTimeoutError():
            logger.error("Database unavailable: %s", type(getattr(exception, "orig", exception)))
            return UnavailableError("Waywell is unavailable just now. Try again in a moment.")
        case OSError(errno=errno.ENOSPC):
            logger.error("No space left on the device")
            return UnavailableError("We cannot store files just now. Try again later.")
        case _:
            logger.exception("Unhandled exception", exc_info=exception)
            return InternalError("Something went wrong on our side. Try again.")


def convert_http_status(status: HTTPStatus) -> ServiceError:
    message = HTTP_ERROR_MESSAGES.get(status, "We could not read that request.")
    error = ServiceError(message, code=status.name.lower())
    error.status = status
    return error


def convert_validation_detail(detail: dict[str, dict[str, list[str]]]) -> InvalidInputError:
    """`detail` maps a request location to the messages of each invalid field."""
    fields = {
        field_name: messages[0].removeprefix("Value error, ")
        for field_messages in detail.values()
        for field_name, messages in field_messages.items()
    }
    field_name, message = next(iter(fields.items()))
    # Our validators write whole sentences; pydantic's own messages need the field's name.
    summary = message if message.endswith(".") else f"Check “{field_name}”. {message}."
    return InvalidInputError(summary, fields=fields)


def format_byte_count(byte_count: int) -> str:
    for unit, unit_size in (("GB", 1024**3), ("MB", 1024**2)):
        if byte_count >= unit_size:
            return f"{byte_count // unit_size} {unit}"
    return f"{byte_count // 1024} KB"


def build_error_response(exception: Exception) -> Response:
    db.session.rollback()
    error = convert_exception(exception)
    body = ErrorBody.model_validate(error)
    response = jsonify(body.model_dump(mode="json", exclude_none=True))
    response.status_code = error.status
    if isinstance(exception, MethodNotAllowed):
        response.allow.update(exception.valid_methods or [])
    return response


def register_error_handlers(app: APIFlask) -> None:
    for exception_type in (Exception, HTTPException, HTTPError):
        app.register_error_handler(exception_type, build_error_response)
