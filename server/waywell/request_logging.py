"""One log line per request, with a request id and without any personal data."""

import logging
import time
import traceback
import uuid
from typing import Any

import psycopg
from flask import Flask, Response, g, has_request_context, request

logger = logging.getLogger("waywell.requests")

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s [%(request_id)s] %(message)s"


class RedactingFormatter(logging.Formatter):
    """Omits exception messages: they quote values, such as a rejected row or an address."""

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        exceptions: list[BaseException] = []
        exception = exc_info[1]
        while exception is not None and exception not in exceptions:
            exceptions.append(exception)
            exception = exception.__cause__ or exception.__context__
        return "\nCaused by ".join(map(format_redacted_exception, exceptions))


def format_redacted_exception(exception: BaseException) -> str:
    heading = f"{type(exception).__module__}.{type(exception).__qualname__}"
    if isinstance(exception, psycopg.Error) and exception.diag.constraint_name:
        heading += f" ({exception.diag.constraint_name})"
    return f"{heading}\n{''.join(traceback.format_tb(exception.__traceback__))}".rstrip()


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = g.get("request_id", "-") if has_request_context() else "-"
    return True


def configure_logging(app: Flask, log_level: str) -> None:
    package_logger = logging.getLogger("waywell")
    package_logger.setLevel(log_level)
    package_logger.propagate = False
    if not package_logger.handlers:
        handler = logging.StreamHandler()
        handler.setFormatter(RedactingFormatter(LOG_FORMAT))
        handler.addFilter(add_request_id)
        package_logger.addHandler(handler)
    app.before_request(start_request)
    app.after_request(log_request)


def start_request() -> None:
    g.request_id = uuid.uuid4().hex[:16]
    g.request_start_time = time.perf_counter()


def log_request(response: Response) -> Response:
    # The route pattern, not the URL: a query string holds a position and needs.
    route = request.url_rule.rule if request.url_rule else "(no route)"
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    logger.info("%s %s %d %.0f ms", request.method, route, response.status_code, duration_ms)
    response.headers["X-Request-Id"] = g.request_id
    return response
