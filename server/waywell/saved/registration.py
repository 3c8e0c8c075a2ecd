from apiflask import APIFlask

from waywell.saved import models  # noqa: F401


def register_saved(app: APIFlask) -> None:
    """Add this package's routes, commands and extensions to `app`."""
