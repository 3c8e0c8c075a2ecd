from apiflask import APIFlask

from waywell.health.routes import blueprint


def register_health(app: APIFlask) -> None:
    app.register_blueprint(blueprint)
