from apiflask import APIFlask

from waywell.accounts import models  # noqa: F401


def register_accounts(app: APIFlask) -> None:
    """Add this package's routes, commands and extensions to `app`."""
