from apiflask import APIFlask

from waywell.saved.routes import blueprint


def register_saved(app: APIFlask) -> None:
    app.register_blueprint(blueprint)
