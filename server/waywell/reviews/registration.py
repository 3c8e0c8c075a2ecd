from apiflask import APIFlask

from waywell.reviews import models  # noqa: F401


def register_reviews(app: APIFlask) -> None:
    """Add this package's routes, commands and extensions to `app`."""
