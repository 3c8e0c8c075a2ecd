from apiflask import APIFlask

from waywell.imports import models  # noqa: F401


def register_imports(app: APIFlask) -> None:
    """Add this package's routes, commands and extensions to `app`."""
