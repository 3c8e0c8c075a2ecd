from apiflask import APIFlask


def register_jobs(app: APIFlask) -> None:
    """Add this package's routes, commands and extensions to `app`."""
