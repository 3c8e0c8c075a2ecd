from apiflask import APIFlask

from waywell.accounts import sign_in  # noqa: F401
from waywell.accounts.tokens import init_tokens
from waywell.mail import init_mail


def register_accounts(app: APIFlask) -> None:
    init_mail(app)
    init_tokens(app)
