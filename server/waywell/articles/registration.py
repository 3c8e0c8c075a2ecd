from apiflask import APIFlask

from waywell.articles import models  # noqa: F401


def register_articles(app: APIFlask) -> None:
    """Add this package's routes, commands and extensions to `app`."""
