"""Keeps a person from adding a place twice, by the rule that imports use to merge records."""

from sqlalchemy import select

from waywell.database import db
from waywell.errors import ConflictError
from waywell.places.editing import PlaceDetails
from waywell.places.models import Place
from waywell.places.ranking import rank_places
from waywell.places.schemas import PlaceQuery
from waywell.text import normalize_text

SAME_PLACE_METERS = 50


def reject_duplicate_place(details: PlaceDetails) -> None:
    """Raise `ConflictError` if a listed place nearby has the same category and normalised name."""
    normalized_name = normalize_text(details.name)
    query = PlaceQuery(
        lat=details.lat, lon=details.lon, radius=SAME_PLACE_METERS / 1000, category=details.category
    )
    ranks = rank_places(query, normalized_name.split(), after=None, limit=query.limit)
    names = db.session.scalars(
        select(Place.name).where(Place.id.in_([rank.place_id for rank in ranks]))
    )
    if normalized_name in map(normalize_text, names):
        raise ConflictError(
            f"“{details.name}” is already listed at this position.", code="duplicate_place"
        )
