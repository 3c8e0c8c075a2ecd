from apiflask import APIFlask

from waywell.articles.routes import blueprint


def register_articles(app: APIFlask) -> None:
    app.register_blueprint(blueprint)
