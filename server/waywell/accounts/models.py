"""Accounts."""

from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from waywell.database import Base, CreationTime, PrimaryKey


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
