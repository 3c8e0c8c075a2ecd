"""Columns shared by every row that a moderator decides on."""

from datetime import datetime
from typing import TYPE_CHECKING, Any

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column


class Decidable:
    """A model mixin. The model declares `status`, and `version` if its rows can be edited."""

    if TYPE_CHECKING:
        status: Mapped[Any]
        version: Mapped[int]

    decided_by_id: Mapped[int | None] = mapped_column(
        ForeignKey("account.id", ondelete="SET NULL"), index=True
    )
    decided_at: Mapped[datetime | None]
    reject_reason: Mapped[str | None]
