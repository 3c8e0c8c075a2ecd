"""Who changed a place, when, and from what to what."""

from enum import StrEnum

from sqlalchemy import ForeignKey, Index, Select, Text, func, select, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, joinedload, mapped_column, relationship

from waywell.accounts.models import User
from waywell.database import Base, CreationTime, PrimaryKey, db
from waywell.places.models import FactSource, Place


class ChangeKind(StrEnum):
    CREATION = "creation"
    # `subject` is a column of `place`.
    DETAIL = "detail"
    # `subject` is a criterion id.
    CRITERION = "criterion"
    STATUS = "status"
    # The values are certification dates in ISO format.
    CERTIFICATION = "certification"
    # The values are the photo's or tour's description.
    PHOTO = "photo"
    TOUR = "tour"


class PlaceChange(Base):
    __tablename__ = "place_change"
    __table_args__ = (
        Index(None, "place_id", "id"),
        Index(
            "ix_place_change_by_moderators", "id", postgresql_where=text("author_id IS NOT NULL")
        ),
    )

    id: Mapped[PrimaryKey]
    place_id: Mapped[int] = mapped_column(ForeignKey("place.id", ondelete="CASCADE"))
    # Null for an import, and once the moderator's account is deleted.
    author_id: Mapped[int | None] = mapped_column(
        ForeignKey("account.id", ondelete="SET NULL"), index=True
    )
    source: Mapped[FactSource]
    kind: Mapped[ChangeKind]
    subject: Mapped[str | None]
    old_value: Mapped[str | None]
    new_value: Mapped[str | None]
    old_note: Mapped[str | None]
    new_note: Mapped[str | None]
    changed_at: Mapped[CreationTime] = mapped_column(server_default=func.now())

    author: Mapped[User | None] = relationship(lazy="raise")
    place: Mapped[Place] = relationship(lazy="raise")


class PlaceModeration(Base):
    """The parts of a place that moderators set, which an import must leave alone."""

    __tablename__ = "place_moderation"

    place_id: Mapped[int] = mapped_column(
        ForeignKey("place.id", ondelete="CASCADE"), primary_key=True
    )
    # Columns of `place`.
    field_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Such a place stays listed when no data set holds it.
    is_moderator_created: Mapped[bool] = mapped_column(server_default="false")


def record_change(
    place_id: int,
    kind: ChangeKind,
    *,
    author: User,
    source: FactSource = FactSource.MODERATOR,
    subject: str | None = None,
    old_value: object = None,
    new_value: object = None,
    old_note: str | None = None,
    new_note: str | None = None,
) -> None:
    db.session.add(
        PlaceChange(
            place_id=place_id,
            author_id=author.id,
            source=source,
            kind=kind,
            subject=subject,
            old_value=None if old_value is None else str(old_value),
            new_value=None if new_value is None else str(new_value),
            old_note=old_note,
            new_note=new_note,
        )
    )


def select_changes(place_id: int) -> Select[PlaceChange]:
    """The place's changes, newest first, with their authors."""
    return (
        select(PlaceChange)
        .options(joinedload(PlaceChange.author))
        .where(PlaceChange.place_id == place_id)
        .order_by(PlaceChange.id.desc())
    )


def list_recent_changes(limit: int) -> list[PlaceChange]:
    """Moderators' latest changes to any place, with their authors and places."""
    statement = (
        select(PlaceChange)
        .options(joinedload(PlaceChange.author), joinedload(PlaceChange.place))
        .where(PlaceChange.author_id.is_not(None))
        .order_by(PlaceChange.id.desc())
        .limit(limit)
    )
    return list(db.session.scalars(statement))
