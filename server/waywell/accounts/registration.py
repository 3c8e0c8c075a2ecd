from apiflask import APIFlask

from waywell.accounts.commands import users_group
from waywell.accounts.routes import blueprint
from waywell.accounts.tokens import init_tokens
from waywell.mail import init_mail


def register_accounts(app: APIFlask) -> None:
    init_mail(app)
    init_tokens(app)
    app.register_blueprint(blueprint)
    app.cli.add_command(users_group)
