from apiflask import APIFlask


def register_backoffice(app: APIFlask) -> None:
    """Add this package's routes, commands and extensions to `app`."""
