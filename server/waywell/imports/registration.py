from apiflask import APIFlask

from waywell.imports.commands import places_commands


def register_imports(app: APIFlask) -> None:
    app.cli.add_command(places_commands)
