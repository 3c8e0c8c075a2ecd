from apiflask import APIFlask

from waywell.moderation.routes import blueprint


def register_moderation(app: APIFlask) -> None:
    app.register_blueprint(blueprint)
