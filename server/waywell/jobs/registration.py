from apiflask import APIFlask

from waywell.jobs import models  # noqa: F401
from waywell.jobs.queue import create_celery


def register_jobs(app: APIFlask) -> None:
    app.extensions["celery"] = create_celery(app.config["SETTINGS"])
