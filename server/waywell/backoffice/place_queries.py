"""Reads places for moderators, who also see closed and unlisted ones."""

from enum import StrEnum

from sqlalchemy import Select, func, select

from waywell.database import db
from waywell.places.models import Place, PlaceCriterion, PlaceStatus
from waywell.text import normalize_text
from waywell.tours.models import Tour, TourStatus

CERTIFICATION_REVIEW_YEARS = 2
MAX_FAILED_TOUR_COUNT = 10


class PlaceFilter(StrEnum):
    ALL = "all"
    CERTIFIED = "certified"
    CLOSED = "closed"
    UNLISTED = "unlisted"


def get_facts(place_id: int) -> dict[str, PlaceCriterion]:
    """The place's recorded values, by criterion id."""
    facts = db.session.scalars(select(PlaceCriterion).where(PlaceCriterion.place_id == place_id))
    return {fact.criterion_id: fact for fact in facts}


def select_places(search_text: str, place_filter: PlaceFilter) -> Select[Place]:
    """Newest first; with `search_text`, the shortest and so closest names first."""
    words = normalize_text(search_text).split()
    statement = select(Place).where(*(Place.search_text.contains(word) for word in words))
    if place_filter == PlaceFilter.CERTIFIED:
        statement = statement.where(Place.certified_at.is_not(None))
    elif place_filter != PlaceFilter.ALL:
        statement = statement.where(Place.status == PlaceStatus(place_filter))
    if words:
        statement = statement.order_by(func.length(Place.name))
    return statement.order_by(Place.id.desc())


def select_old_certifications() -> Select[Place]:
    cutoff = func.current_date() - func.make_interval(CERTIFICATION_REVIEW_YEARS)
    return (
        select(Place)
        .where(Place.status == PlaceStatus.LISTED, Place.certified, Place.certified_at < cutoff)
        .order_by(Place.certified_at, Place.id)
    )


def count_old_certifications() -> int:
    statement = select_old_certifications().with_only_columns(func.count()).order_by(None)
    return db.session.execute(statement).scalar_one()


def list_places_with_failed_tour() -> list[Place]:
    statement = select(Place).join(Tour).where(Tour.status == TourStatus.FAILED)
    return list(db.session.scalars(statement.order_by(Tour.id.desc()).limit(MAX_FAILED_TOUR_COUNT)))
