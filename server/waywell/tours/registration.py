from apiflask import APIFlask

from waywell.tours import models  # noqa: F401


def register_tours(app: APIFlask) -> None:
    """Add this package's routes, commands and extensions to `app`."""
