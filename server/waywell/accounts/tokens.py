"""Revocable session tokens, issued and checked by Flask-JWT-Extended."""

from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from flask import Flask
from flask_jwt_extended import JWTManager, create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import Key, PyJWTError
from sqlalchemy import delete, select

from waywell.accounts.models import SessionToken, User
from waywell.database import db, get_current_time

TOKEN_LIFETIME = timedelta(days=90)
TOKEN_ERRORS = (JWTExtendedException, PyJWTError)


def init_tokens(app: Flask) -> None:
    # PyJWT deprecates a plain string as the key.
    app.config["JWT_SECRET_KEY"] = Key.from_secret(app.config["SECRET_KEY"], "HS256")
    JWTManager(app).user_lookup_loader(lambda _header, claims: find_user_by_claims(claims))


def issue_token(user: User, lifetime: timedelta = TOKEN_LIFETIME) -> str:
    token_id = uuid4()
    db.session.add(
        SessionToken(id=token_id, user_id=user.id, expires_at=get_current_time() + lifetime)
    )
    db.session.flush()
    token: str = create_access_token(
        str(user.id), expires_delta=lifetime, additional_claims={"jti": str(token_id)}
    )
    return token


def find_user_by_claims(claims: dict[str, Any]) -> User | None:
    """The token's user with their current role, or `None` if the token is revoked."""
    return db.session.scalar(
        select(User).join(SessionToken).where(SessionToken.id == UUID(claims["jti"]))
    )


def find_user_by_token(token: str) -> User | None:
    """For a token outside the Authorization header. `None` if malformed, expired or revoked."""
    try:
        return find_user_by_claims(decode_token(token))
    except TOKEN_ERRORS:
        return None


def revoke_token(token_id: str) -> None:
    """`token_id` is the token's `jti` claim."""
    db.session.execute(delete(SessionToken).where(SessionToken.id == UUID(token_id)))
