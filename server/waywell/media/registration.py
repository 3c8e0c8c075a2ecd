from apiflask import APIFlask

from waywell.media.routes import file_blueprint, upload_blueprint


def register_media(app: APIFlask) -> None:
    app.register_blueprint(upload_blueprint)
    app.register_blueprint(file_blueprint)
