from apiflask import APIFlask

from waywell.corrections.routes import blueprint


def register_corrections(app: APIFlask) -> None:
    app.register_blueprint(blueprint)
