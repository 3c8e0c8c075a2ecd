"""Sign-in by a one-time code, shared by the API and the back office."""

import hmac
import secrets
from datetime import timedelta

from email_validator import EmailNotValidError, validate_email
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from waywell.accounts.models import SessionToken, SignInCode, User
from waywell.database import db, get_current_time
from waywell.digests import compute_digest
from waywell.errors import InvalidInputError, RateLimitError, UnauthorizedError, UnavailableError
from waywell.mail import send_mail
from waywell.rate_limits import (
    RateLimit,
    consume_rate_limit,
    delete_expired_counters,
    refund_rate_limit,
)

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
EMAIL_LIMIT = RateLimit(
    "codes per e-mail address",
    5,
    timedelta(hours=1),
    "You can ask for 5 codes an hour. Use the latest one, or try again later.",
)
CLIENT_LIMIT = RateLimit(
    "codes per client address",
    60,
    timedelta(hours=1),
    "We send up to 60 codes an hour to one network. Try again later.",
)


def normalize_email(email: str) -> str:
    """The lower-case ASCII form under which an address is stored and rate limited."""
    try:
        validated = validate_email(email.strip(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        raise InvalidInputError.for_field(
            "email", "Enter an e-mail address, like name@example.org."
        ) from None
    return (validated.ascii_email or validated.normalized).lower()


def request_code(email: str, client_address: str | None) -> None:
    """Mail a new code, which replaces any earlier one. Never reads the accounts.

    Commits before sending, so that a slow SMTP server holds no lock or pooled connection.
    """
    email = normalize_email(email)
    consume_rate_limit(CLIENT_LIMIT, client_address or "unknown")
    consume_rate_limit(EMAIL_LIMIT, email)
    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}d}"
    store_code(email, code)
    db.session.commit()
    try:
        send_mail(email, f"{code} is your Waywell code", build_code_message(code))
    except UnavailableError:
        withdraw_code(email, code)
        db.session.commit()
        raise


def store_code(email: str, code: str) -> None:
    values = {
        "code_digest": compute_digest("sign-in-code", email, code),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    db.session.execute(
        insert(SignInCode)
        .values(email_digest=compute_digest("sign-in-email", email), **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_digest], set_=values)
    )


def withdraw_code(email: str, code: str) -> None:
    """Delete an undelivered code and refund its request, unless it has been guessed at.

    An unconditional refund would allow unlimited guesses while the SMTP server is failing.
    """
    attempt_count = db.session.scalar(
        delete(SignInCode)
        .where(
            SignInCode.email_digest == compute_digest("sign-in-email", email),
            SignInCode.code_digest == compute_digest("sign-in-code", email, code),
        )
        .returning(SignInCode.attempt_count)
    )
    if attempt_count == 0:
        refund_rate_limit(EMAIL_LIMIT, email)


def build_code_message(code: str) -> str:
    return (
        f"Your Waywell sign-in code is {code}\n\n"
        f"It works once, for {CODE_LIFETIME_MINUTES} minutes.\n"
        "If you did not ask for it, you can ignore this e-mail.\n"
    )


def verify_code(email: str, code: str) -> User:
    """Use up `code` and return its account, created if new. Commits a failed attempt."""
    email = normalize_email(email)
    stored_code = db.session.scalar(
        select(SignInCode)
        .where(
            SignInCode.email_digest == compute_digest("sign-in-email", email),
            SignInCode.expires_at > get_current_time(),
        )
        .with_for_update()
    )
    if stored_code is None:
        raise build_code_error("That code has expired or has been used. Ask for a new one.")
    if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        message = f"That code is locked after {MAX_ATTEMPT_COUNT} wrong tries. Ask for a new one."
        raise RateLimitError(message, code="code_locked", fields={"code": message})

    code_digest = compute_digest("sign-in-code", email, "".join(code.split()))
    if not hmac.compare_digest(stored_code.code_digest, code_digest):
        stored_code.attempt_count += 1
        db.session.commit()
        raise build_code_error("That code is not right. Check it and try again.")

    db.session.delete(stored_code)
    return get_or_create_user(email)


def build_code_error(message: str) -> UnauthorizedError:
    return UnauthorizedError(message, code="invalid_code", fields={"code": message})


def get_or_create_user(normalized_email: str) -> User:
    db.session.execute(insert(User).values(email=normalized_email).on_conflict_do_nothing())
    return db.session.scalars(select(User).where(User.email == normalized_email)).one()


def delete_expired_credentials() -> None:
    """Delete expired codes, tokens and rate-limit counters."""
    now = get_current_time()
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    db.session.execute(delete(SessionToken).where(SessionToken.expires_at <= now))
    delete_expired_counters()
