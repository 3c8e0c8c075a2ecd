"""Events."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waywell.accounts.models import User
from waywell.database import Base, CreationTime, PrimaryKey
from waywell.moderation.models import Decidable
from waywell.places.models import Category, Place


class EventStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class Event(Decidable, Base):
    __tablename__ = "event"
    __table_args__ = (
        CheckConstraint("end_at >= start_at", name="date_order"),
        CheckConstraint("(status = 'rejected') = (reject_reason IS NOT NULL)", name="reason"),
        UniqueConstraint("proposer_id", "submission_key"),
        # Led by `end_at`, so that the growing history of past events is never scanned.
        Index(
            "ix_event_upcoming",
            "end_at",
            "lat",
            "lon",
            postgresql_where=text("status = 'approved'"),
        ),
        Index(
            "ix_event_position",
            "lat",
            "lon",
            "end_at",
            postgresql_where=text("status = 'approved'"),
        ),
        Index("ix_event_queue", "id", postgresql_where=text("status = 'pending'")),
    )

    id: Mapped[PrimaryKey]
    proposer_id: Mapped[int | None] = mapped_column(ForeignKey("account.id", ondelete="SET NULL"))
    # The client's idempotency key: a retried submission finds its first attempt by it.
    submission_key: Mapped[str | None]
    title: Mapped[str]
    description: Mapped[str]
    category: Mapped[Category]
    accessibility_notes: Mapped[str]
    is_yearly: Mapped[bool] = mapped_column(default=False)

    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    time_zone: Mapped[str]

    place_id: Mapped[int | None] = mapped_column(
        ForeignKey("place.id", ondelete="SET NULL"), index=True
    )
    address: Mapped[str | None]
    # Set for a typed address. Not a foreign key, because the city list can be reloaded.
    city_id: Mapped[int | None] = mapped_column(BigInteger)
    city: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]

    status: Mapped[EventStatus] = mapped_column(default=EventStatus.PENDING)
    # Incremented by every edit, so that a moderator cannot approve unread content.
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[CreationTime]

    proposer: Mapped[User | None] = relationship(foreign_keys=[proposer_id])
    place: Mapped[Place | None] = relationship()

    @property
    def is_position_approximate(self) -> bool:
        """A typed address has the position of its city's centre."""
        return self.city_id is not None
