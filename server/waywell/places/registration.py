from apiflask import APIFlask

from waywell.places.routes import blueprint


def register_places(app: APIFlask) -> None:
    app.register_blueprint(blueprint)
