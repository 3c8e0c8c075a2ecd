from datetime import date

from waywell.database import db
from waywell.places.criteria import CriterionValue
from waywell.places.derived import refresh_criteria_masks, refresh_derived_columns
from waywell.places.models import Category, FactSource, Place, PlaceCriterion

BRISTOL = {"lat": 51.4545, "lon": -2.5879}


def create_place(*, criteria=None, **columns):
    """`criteria` maps a criterion id to "yes", "no" or "unknown"."""
    defaults = {"name": "The Linden Café", "category": Category.FOOD_DRINK, "city": "Bristol"}
    if columns.get("certified"):
        defaults["certified_at"] = date(2026, 11, 4)
    place = Place(**defaults | BRISTOL | columns)
    refresh_derived_columns(place)
    db.session.add(place)
    db.session.flush()
    for criterion_id, value in (criteria or {}).items():
        create_place_criterion(place, criterion_id, value)
    return place


def create_place_criterion(place, criterion_id, value, **columns):
    defaults = {"source": FactSource.OPENSTREETMAP, "recorded_at": date(2026, 10, 1)}
    place_criterion = PlaceCriterion(
        place_id=place.id,
        criterion_id=criterion_id,
        value=CriterionValue(value),
        **defaults | columns,
    )
    db.session.add(place_criterion)
    refresh_criteria_masks([place.id])
    db.session.expire(place, ["yes_mask", "no_mask"])
    return place_criterion
