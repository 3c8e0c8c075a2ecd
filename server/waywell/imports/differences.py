"""The changes that imports left out because the place is certified."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, Select, Text, and_, case, func, select

from waywell.database import db
from waywell.errors import NotFoundError
from waywell.imports.models import CertifiedDifference, Dataset
from waywell.imports.pipeline.certified import POSITION_SUBJECT
from waywell.imports.pipeline.sql import TEXT_COLUMNS
from waywell.places.criteria import CriterionValue
from waywell.places.models import MODERATED_SOURCES, Place, PlaceCriterion


@dataclass(frozen=True)
class Difference:
    id: int
    place_id: int
    place_name: str
    # A criterion id, a text column of `place`, "status" or "position".
    subject: str
    current_value: str | None
    current_note: str | None
    imported_value: str | None
    imported_note: str | None
    dataset_name: str
    found_at: datetime


def build_current_value() -> ColumnElement[str]:
    columns = {name: getattr(Place, name) for name in (*TEXT_COLUMNS, "status")}
    return case(
        columns | {POSITION_SUBJECT: func.concat(Place.lat, ", ", Place.lon)},
        value=CertifiedDifference.subject,
        else_=func.coalesce(PlaceCriterion.value, CriterionValue.UNKNOWN.value),
    ).cast(Text)


def select_open_differences() -> Select[*tuple[Any, ...]]:
    """A difference closes when it is dismissed, or when a moderator adopts the value."""
    current_value = build_current_value()
    return (
        select(
            CertifiedDifference.id,
            Place.id,
            Place.name,
            CertifiedDifference.subject,
            current_value,
            PlaceCriterion.note,
            CertifiedDifference.imported_value,
            CertifiedDifference.imported_note,
            Dataset.name,
            CertifiedDifference.found_at,
        )
        .join_from(CertifiedDifference, Place)
        .join(Dataset, Dataset.id == CertifiedDifference.dataset_id)
        .outerjoin(
            PlaceCriterion,
            and_(
                PlaceCriterion.place_id == Place.id,
                PlaceCriterion.criterion_id == CertifiedDifference.subject,
            ),
        )
        .where(
            Place.certified,
            ~CertifiedDifference.is_dismissed,
            current_value.is_distinct_from(CertifiedDifference.imported_value)
            | (
                PlaceCriterion.source.not_in(MODERATED_SOURCES)
                & PlaceCriterion.note.is_distinct_from(CertifiedDifference.imported_note)
            )
            | (PlaceCriterion.source.is_(None) & CertifiedDifference.imported_note.is_not(None)),
        )
    )


def list_differences(*, offset: int, limit: int) -> list[Difference]:
    """Open differences, oldest first."""
    query = select_open_differences().order_by(CertifiedDifference.id).offset(offset).limit(limit)
    return [Difference(*row) for row in db.session.execute(query)]


def count_differences() -> int:
    query = select(func.count()).select_from(select_open_differences().subquery())
    return db.session.execute(query).scalar_one()


def dismiss_difference(difference_id: int) -> None:
    difference = db.session.get(CertifiedDifference, difference_id)
    if difference is None:
        raise NotFoundError("A later import has replaced that difference.")
    difference.is_dismissed = True
    db.session.flush()
