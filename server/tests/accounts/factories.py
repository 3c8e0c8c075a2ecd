from itertools import count

from waywell.accounts.models import Role, User
from waywell.accounts.tokens import issue_token
from waywell.database import db

user_numbers = count(1)


def create_user(**overrides):
    values = {"email": f"member{next(user_numbers)}@example.org", "display_name": "Sam"}
    user = User(**values | overrides)
    db.session.add(user)
    db.session.flush()
    return user


def create_moderator(**overrides):
    return create_user(**{"role": Role.MODERATOR, "display_name": "Morgan"} | overrides)


def create_auth_headers(user=None):
    """Bearer headers for `user`, or for a new member."""
    return {"Authorization": f"Bearer {issue_token(user or create_user())}"}
