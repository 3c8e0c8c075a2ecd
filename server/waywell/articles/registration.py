from apiflask import APIFlask


def register_articles(app: APIFlask) -> None:
    """Add this package's routes, commands and extensions to `app`."""
