"""The `flask users` commands."""

import click
from flask.cli import AppGroup

from waywell.accounts.models import Role
from waywell.accounts.service import set_role
from waywell.database import db
from waywell.errors import InvalidInputError

users_group = AppGroup("users", help="Manage accounts.")


@users_group.command("set-role")
@click.argument("email")
@click.argument("role", type=click.Choice([role.value for role in Role]))
def set_user_role(email: str, role: str) -> None:
    """Give EMAIL the ROLE, creating the account if it does not exist."""
    try:
        user = set_role(email, Role(role))
    except InvalidInputError:
        raise click.BadParameter(
            f"{email!r} is not an e-mail address", param_hint="EMAIL"
        ) from None
    db.session.commit()
    click.echo(f"{user.email} is now a {role}.")
