from apiflask import APIFlask

from waywell.places import history  # noqa: F401


def register_backoffice(app: APIFlask) -> None:
    """Add this package's routes, commands and extensions to `app`."""
