"""URLs that the pages link to."""

from urllib.parse import urlencode

from flask import request


def build_page_url(**changes: object) -> str:
    """The current URL on its first page, with `changes` applied. None removes a parameter."""
    parameters = request.args.to_dict(flat=False) | {"cursor": None} | changes
    query_string = urlencode({key: value for key, value in parameters.items() if value}, True)
    return f"{request.path}?{query_string}" if query_string else request.path


def build_directions_url(lat: float, lon: float) -> str:
    return f"https://www.openstreetmap.org/directions?{urlencode({'to': f'{lat},{lon}'})}"
