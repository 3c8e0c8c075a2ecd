from apiflask import APIFlask


def register_corrections(app: APIFlask) -> None:
    """Add this package's routes, commands and extensions to `app`."""
