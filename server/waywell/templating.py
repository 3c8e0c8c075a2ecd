"""Jinja globals and filters, and static file caching, for the back office and the public pages."""

import hashlib
from datetime import date, datetime
from functools import cache
from http import HTTPStatus
from pathlib import Path
from typing import Any
from xml.etree import ElementTree

from flask import Flask, Response, request

from waywell.places.criteria import CRITERIA_BY_ID
from waywell.places.labels import CATEGORY_LABELS, GROUP_LABELS, SOURCE_LABELS, VALUE_LABELS

STATIC_DIRECTORY = Path(__file__).parent / "static"
STATIC_MAX_AGE_SECONDS = 30 * 24 * 3600


def configure_templates(app: Flask) -> None:
    app.jinja_env.trim_blocks = app.jinja_env.lstrip_blocks = True
    app.jinja_env.globals.update(
        get_icon_path=get_icon_path,
        CATEGORY_LABELS=CATEGORY_LABELS,
        CRITERIA_BY_ID=CRITERIA_BY_ID,
        GROUP_LABELS=GROUP_LABELS,
        SOURCE_LABELS=SOURCE_LABELS,
        VALUE_LABELS=VALUE_LABELS,
    )
    app.add_template_filter(format_date)
    app.add_template_filter(format_date_time)
    app.add_template_filter(format_count)
    app.url_defaults(add_static_digest)
    app.after_request(cache_static_file)


@cache
def load_icon_paths() -> dict[str, str]:
    sprite = ElementTree.parse(STATIC_DIRECTORY / "icons.svg").getroot()
    return {symbol.attrib["id"]: symbol[0].attrib["d"] for symbol in sprite}


def get_icon_path(name: str) -> str:
    return load_icon_paths()[name]


def format_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"


def format_date_time(value: datetime) -> str:
    """Format `value` in its own time zone, which the text names."""
    return f"{format_date(value)}, {value:%H:%M %Z}"


def format_count(count: int, singular: str, plural: str | None = None) -> str:
    return f"{count:,} {singular if count == 1 else plural or singular + 's'}"


@cache
def compute_static_digest(filename: str) -> str:
    return hashlib.sha256((STATIC_DIRECTORY / filename).read_bytes()).hexdigest()[:10]


def add_static_digest(endpoint: str, values: dict[str, Any]) -> None:
    """Give a changed file a new URL, so that browsers can cache each version."""
    if endpoint == "static":
        values["v"] = compute_static_digest(values["filename"])


def cache_static_file(response: Response) -> Response:
    if request.endpoint == "static" and response.status_code < HTTPStatus.BAD_REQUEST:
        response.headers["Cache-Control"] = f"public, max-age={STATIC_MAX_AGE_SECONDS}"
    return response
