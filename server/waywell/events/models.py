"""Events."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waywell.accounts.models import User
from waywell.config import get_settings
from waywell.database import Base, CreationTime, PrimaryKey
from waywell.events.local_time import convert_to_wall_time
from waywell.media.models import Media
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
    photo_id: Mapped[int | None] = mapped_column(ForeignKey("media.id"), index=True)
    # The text alternative that screen readers announce.
    photo_description: Mapped[str | None]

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
    photo: Mapped[Media | None] = relationship()

    @property
    def local_start(self) -> datetime:
        return convert_to_wall_time(self.start_at, self.time_zone)

    @property
    def local_end(self) -> datetime:
        return convert_to_wall_time(self.end_at, self.time_zone)

    @property
    def place_name(self) -> str | None:
        return self.place.name if self.place else None

    @property
    def proposer_name(self) -> str | None:
        return self.proposer.display_name if self.proposer else None

    @property
    def photo_url(self) -> str | None:
        return self.photo.url if self.photo else None

    @property
    def thumbnail_url(self) -> str | None:
        return self.photo.thumbnail_url if self.photo else None

    @property
    def web_url(self) -> str:
        return f"{get_settings().public_url}/web/events/{self.id}"

    @property
    def is_position_approximate(self) -> bool:
        """A typed address has the position of its city's centre."""
        return self.city_id is not None
