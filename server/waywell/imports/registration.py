from apiflask import APIFlask


def register_imports(app: APIFlask) -> None:
    """Add this package's routes, commands and extensions to `app`."""
