from apiflask import APIFlask

from waywell.events.routes import blueprint


def register_events(app: APIFlask) -> None:
    app.register_blueprint(blueprint)
