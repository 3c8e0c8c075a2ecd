"""The place or event that a review or a saved item refers to."""

from dataclasses import dataclass
from enum import StrEnum

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from waywell.schemas import Id, Schema


class TargetType(StrEnum):
    PLACE = "place"
    EVENT = "event"

    @property
    def column_name(self) -> str:
        return f"{self.value}_id"


@dataclass(frozen=True)
class Target:
    type: TargetType
    id: int

    @property
    def column_values(self) -> dict[str, int]:
        return {self.type.column_name: self.id}


class TargetReference(Schema):
    target_type: TargetType
    target_id: Id

    @property
    def target(self) -> Target:
        return Target(self.target_type, self.target_id)


def build_target_constraint() -> CheckConstraint:
    return CheckConstraint("num_nonnulls(place_id, event_id) = 1", name="one_target")


class TargetColumns:
    """Model mixin. The table also needs `build_target_constraint()`."""

    place_id: Mapped[int | None] = mapped_column(ForeignKey("place.id", ondelete="CASCADE"))
    event_id: Mapped[int | None] = mapped_column(ForeignKey("event.id", ondelete="CASCADE"))

    @property
    def target(self) -> Target:
        if self.place_id is not None:
            return Target(TargetType.PLACE, self.place_id)
        assert self.event_id is not None
        return Target(TargetType.EVENT, self.event_id)

    @property
    def target_type(self) -> TargetType:
        return self.target.type

    @property
    def target_id(self) -> int:
        return self.target.id

    @classmethod
    def match_target(cls, target: Target) -> ColumnElement[bool]:
        column = cls.place_id if target.type == TargetType.PLACE else cls.event_id
        return column == target.id
