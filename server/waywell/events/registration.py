from apiflask import APIFlask

from waywell.events import models  # noqa: F401


def register_events(app: APIFlask) -> None:
    """Add this package's routes, commands and extensions to `app`."""
