from apiflask import APIFlask

from waywell.places import models  # noqa: F401


def register_places(app: APIFlask) -> None:
    """Add this package's routes, commands and extensions to `app`."""
