"""Sample places, with their facts and pictures."""

from datetime import timedelta
from typing import Any

from dev.sample_data.content_files import read_content
from dev.sample_data.drawing.exteriors import Subject
from dev.sample_data.drawing.palettes import PALETTES
from dev.sample_data.drawing.scenes import render_scene

from waywell.accounts.models import User
from waywell.database import db
from waywell.media.place_photos import add_place_photo
from waywell.places.criteria import CriterionValue
from waywell.places.derived import refresh_criteria_masks
from waywell.places.editing import (
    DETAIL_FIELD_NAMES,
    PlaceDetails,
    certify_place,
    create_place,
    get_local_date,
)
from waywell.places.models import Category, FactSource, Place, PlaceCriterion

MAX_SIGN_LENGTH = 32


def create_places(moderator: User) -> dict[str, Place]:
    """Return the places by name."""
    places = {}
    for file_stem in ("bristol", "lyon"):
        content = read_content(file_stem)
        for entry in content["places"]:
            values = {name: entry.get(name) for name in DETAIL_FIELD_NAMES}
            # A place without an address shows how "Near Bristol" reads.
            values["city"] = content["city"] if "address" in entry else None
            values["category"] = Category(entry["category"])
            place = create_place(PlaceDetails(**values), author=moderator)
            add_facts(place, entry, moderator)
            add_pictures(place, entry)
            places[place.name] = place
    refresh_criteria_masks([place.id for place in places.values()])
    return places


def add_facts(place: Place, entry: dict[str, Any], moderator: User) -> None:
    """A criterion that has a note but is in neither list is unknown."""
    age_days = entry.get("certified_days_ago", 30 + len(place.name) * 17)
    checked_at = get_local_date(place) - timedelta(days=age_days)
    if "certified_days_ago" in entry:
        certify_place(place.id, author=moderator, certified_at=checked_at)
    notes = entry.get("notes", {})
    values = (
        dict.fromkeys(notes, CriterionValue.UNKNOWN)
        | dict.fromkeys(entry.get("yes", []), CriterionValue.YES)
        | dict.fromkeys(entry.get("no", []), CriterionValue.NO)
    )
    db.session.add_all(
        PlaceCriterion(
            place_id=place.id,
            criterion_id=criterion_id,
            value=value,
            note=notes.get(criterion_id),
            source=FactSource(entry.get("source", FactSource.MODERATOR)),
            checked_at=checked_at,
            recorded_at=checked_at,
        )
        for criterion_id, value in values.items()
    )
    db.session.flush()


def add_pictures(place: Place, entry: dict[str, Any]) -> None:
    for scene_name in entry.get("scenes", []):
        subject = Subject(
            PALETTES[entry["palette"]],
            sign_text=place.name if len(place.name) <= MAX_SIGN_LENGTH else entry["subcategory"],
            has_steps="step_free_entrance" in entry.get("no", []),
        )
        file, description = render_scene(scene_name, subject)
        add_place_photo(place.id, file, description, owner_id=None)
