"""Accounts, their needs profiles, sign-in codes and session tokens."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from waywell.database import Base, CreationTime, PrimaryKey

DEFAULT_RADIUS_KM = 5


class Role(StrEnum):
    MEMBER = "member"
    MODERATOR = "moderator"


class User(Base):
    __tablename__ = "account"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    # Null until the member chooses one after the first sign-in.
    display_name: Mapped[str | None]
    role: Mapped[Role] = mapped_column(default=Role.MEMBER)
    created_at: Mapped[CreationTime]


class AccessibilityProfile(Base):
    """Health data: served to its owner only. A member without a row has the default profile."""

    __tablename__ = "accessibility_profile"
    __table_args__ = (CheckConstraint("default_radius_km IN (1, 5, 20, 50)", name="radius"),)

    user_id: Mapped[int] = mapped_column(
        ForeignKey("account.id", ondelete="CASCADE"), primary_key=True
    )
    criteria_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    default_radius_km: Mapped[int] = mapped_column(default=DEFAULT_RADIUS_KM)
    certified_only: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime]


class SignInCode(Base):
    """The latest code sent to an address. Using the code deletes the row."""

    __tablename__ = "sign_in_code"

    email_digest: Mapped[str] = mapped_column(primary_key=True)
    code_digest: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SessionToken(Base):
    """One row per valid token, keyed by its `jti` claim. Deleting the row revokes the token."""

    __tablename__ = "session_token"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[int] = mapped_column(ForeignKey("account.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
