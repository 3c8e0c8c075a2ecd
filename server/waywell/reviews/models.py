"""Reviews, their reports, and each target's rating summary."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Integer, Text, UniqueConstraint
from sqlalchemy import text as sql_text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waywell.accounts.models import User
from waywell.database import Base, CreationTime, PrimaryKey
from waywell.moderation.models import Decidable
from waywell.targets import TargetColumns, build_target_constraint


class ReviewStatus(StrEnum):
    PUBLISHED = "published"
    # Still visible and counted: a report alone silences nobody.
    REPORTED = "reported"
    HIDDEN = "hidden"
    # The replacement of a hidden review, which only its author sees until a moderator decides.
    PENDING = "pending"


VISIBLE_STATUSES = (ReviewStatus.PUBLISHED, ReviewStatus.REPORTED)
QUEUED_STATUSES = (ReviewStatus.REPORTED, ReviewStatus.PENDING)


class Review(TargetColumns, Decidable, Base):
    __tablename__ = "review"
    __table_args__ = (
        build_target_constraint(),
        CheckConstraint("rating BETWEEN 1 AND 5 AND access_rating BETWEEN 1 AND 5", name="ratings"),
        UniqueConstraint("user_id", "place_id"),
        UniqueConstraint("user_id", "event_id"),
        Index(None, "place_id", "id"),
        Index(None, "event_id", "id"),
        Index(
            "ix_review_queue", "id", postgresql_where=sql_text("status IN ('reported', 'pending')")
        ),
    )

    id: Mapped[PrimaryKey]
    # Null once the author has deleted their account.
    user_id: Mapped[int | None] = mapped_column(ForeignKey("account.id", ondelete="SET NULL"))
    rating: Mapped[int]
    access_rating: Mapped[int]
    text: Mapped[str]
    criteria_experienced: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    status: Mapped[ReviewStatus] = mapped_column(server_default="published")
    # Incremented by every edit, so that a moderator cannot keep unread text.
    version: Mapped[int] = mapped_column(server_default="1")
    created_at: Mapped[CreationTime]
    edited_at: Mapped[datetime | None]

    author: Mapped[User | None] = relationship(foreign_keys=[user_id])

    @property
    def author_name(self) -> str | None:
        return self.author.display_name if self.author else None


class ReviewReport(Base):
    """Outlives the decision, so that one member cannot report the same text again."""

    __tablename__ = "review_report"

    review_id: Mapped[int] = mapped_column(
        ForeignKey("review.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[int] = mapped_column(
        ForeignKey("account.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    review_version: Mapped[int]
    created_at: Mapped[CreationTime]


class ReviewHold(TargetColumns, Base):
    """Records that a member deleted a hidden or pending review, until they post another."""

    __tablename__ = "review_hold"
    __table_args__ = (
        build_target_constraint(),
        UniqueConstraint("place_id", "user_id"),
        UniqueConstraint("event_id", "user_id"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[int] = mapped_column(ForeignKey("account.id", ondelete="CASCADE"), index=True)


class RatingSummary(TargetColumns, Base):
    """Aggregates of a target's visible reviews. A target without a row has none."""

    __tablename__ = "rating_summary"
    __table_args__ = (
        build_target_constraint(),
        UniqueConstraint("place_id"),
        UniqueConstraint("event_id"),
    )

    id: Mapped[PrimaryKey]
    rating_count: Mapped[int] = mapped_column(server_default="0")
    # Both averages have two decimals, and are null while `rating_count` is 0.
    rating_avg: Mapped[float | None]
    accessibility_rating_avg: Mapped[float | None]
    # The number of overall ratings of 1, 2, 3, 4 and 5.
    rating_distribution: Mapped[list[int]] = mapped_column(
        ARRAY(Integer), server_default="{0,0,0,0,0}"
    )
    # Criterion id to the number of reviewers who experienced it.
    experienced_counts: Mapped[dict[str, int]] = mapped_column(JSONB, server_default="{}")
