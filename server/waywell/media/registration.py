from apiflask import APIFlask

from waywell.media import models  # noqa: F401


def register_media(app: APIFlask) -> None:
    """Add this package's routes, commands and extensions to `app`."""
