"""Members' suggestions about places."""

from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waywell.accounts.models import User
from waywell.database import Base, CreationTime, PrimaryKey
from waywell.moderation.models import Decidable
from waywell.places.criteria import CRITERIA_BY_ID, CriterionValue
from waywell.places.models import Category, Place, PlaceCriterion


class CorrectionKind(StrEnum):
    VALUE = "value"
    CLOSURE = "closure"
    NEW_PLACE = "new_place"


class CorrectionStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class Correction(Decidable, Base):
    __tablename__ = "correction"
    __table_args__ = (
        CheckConstraint("kind = 'new_place' OR place_id IS NOT NULL", name="place"),
        CheckConstraint("(kind = 'value') = (num_nulls(criterion_id, value) = 0)", name="value"),
        CheckConstraint(
            "(kind = 'new_place') = (num_nulls(name, category, lat, lon) = 0)", name="new_place"
        ),
        Index(None, "author_id", "id"),
        Index("ix_correction_pending", "id", postgresql_where=text("status = 'pending'")),
    )

    id: Mapped[PrimaryKey]
    kind: Mapped[CorrectionKind]
    status: Mapped[CorrectionStatus] = mapped_column(default=CorrectionStatus.PENDING)
    author_id: Mapped[int | None] = mapped_column(ForeignKey("account.id", ondelete="SET NULL"))
    # For a new place, set by its approval.
    place_id: Mapped[int | None] = mapped_column(
        ForeignKey("place.id", ondelete="CASCADE"), index=True
    )
    # Published with an approved value. For the other kinds, only moderators read it.
    note: Mapped[str | None]
    created_at: Mapped[CreationTime]

    criterion_id: Mapped[str | None] = mapped_column(ForeignKey("criterion.id"))
    value: Mapped[CriterionValue | None]

    name: Mapped[str | None]
    category: Mapped[Category | None]
    address: Mapped[str | None]
    city: Mapped[str | None]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    # The position is the centre of `city`.
    is_position_approximate: Mapped[bool] = mapped_column(default=False)

    author: Mapped[User | None] = relationship(foreign_keys=[author_id])
    place: Mapped[Place | None] = relationship()
    current_fact: Mapped[PlaceCriterion | None] = relationship(
        primaryjoin="and_(foreign(Correction.place_id) == PlaceCriterion.place_id, "
        "foreign(Correction.criterion_id) == PlaceCriterion.criterion_id)",
        viewonly=True,
    )

    @property
    def place_name(self) -> str | None:
        return self.place.name if self.place else self.name

    @property
    def criterion_label(self) -> str | None:
        return CRITERIA_BY_ID[self.criterion_id].label if self.criterion_id else None
