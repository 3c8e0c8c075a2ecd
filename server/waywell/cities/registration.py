from apiflask import APIFlask

from waywell.cities.commands import cities_commands
from waywell.cities.routes import blueprint


def register_cities(app: APIFlask) -> None:
    app.register_blueprint(blueprint)
    app.cli.add_command(cities_commands)
