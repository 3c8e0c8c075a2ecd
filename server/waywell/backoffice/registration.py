from apiflask import APIFlask

from waywell.places import history  # noqa: F401
from waywell.templating import configure_templates


def register_backoffice(app: APIFlask) -> None:
    configure_templates(app)
