from apiflask import APIFlask

from waywell.reviews.routes import blueprint


def register_reviews(app: APIFlask) -> None:
    app.register_blueprint(blueprint)
