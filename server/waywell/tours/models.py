"""360° video tours."""

from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waywell.database import Base, CreationTime, PrimaryKey
from waywell.media.models import Media


class TourStatus(StrEnum):
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class Tour(Base):
    """A place has at most one ready tour, and one more that is to replace it."""

    __tablename__ = "tour"
    __table_args__ = (
        CheckConstraint("description <> ''", name="description_present"),
        CheckConstraint("(status = 'failed') = (failure_reason IS NOT NULL)", name="failure"),
        CheckConstraint("(status = 'failed') = (video_id IS NULL)", name="video"),
        Index("uq_tour_ready", "place_id", unique=True, postgresql_where=text("status = 'ready'")),
        Index(
            "uq_tour_unpublished",
            "place_id",
            unique=True,
            postgresql_where=text("status <> 'ready'"),
        ),
    )

    id: Mapped[PrimaryKey]
    place_id: Mapped[int] = mapped_column(ForeignKey("place.id", ondelete="CASCADE"), index=True)
    # The text alternative.
    description: Mapped[str]
    status: Mapped[TourStatus] = mapped_column(default=TourStatus.PROCESSING)
    # The upload while processing, then the rendition.
    video_id: Mapped[int | None] = mapped_column(ForeignKey("media.id"), index=True)
    # Shown to moderators.
    failure_reason: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]

    video: Mapped[Media | None] = relationship(lazy="joined")
