"""Moderators' changes to places. No other module writes `certified`.

Each function locks the place, records history, increments `version` and refreshes the derived
columns. With `expected_version`, it raises `StalePlaceError` if the place has changed since.
"""

from collections.abc import Mapping, Sequence
from dataclasses import asdict, dataclass, fields
from datetime import date, datetime
from zoneinfo import ZoneInfo

from waywell.accounts.models import User
from waywell.database import db
from waywell.errors import ConflictError, InvalidInputError, NotFoundError
from waywell.places.criteria import CriterionValue
from waywell.places.derived import refresh_criteria_masks, refresh_derived_columns
from waywell.places.history import ChangeKind, PlaceModeration, record_change
from waywell.places.lookup import NOT_FOUND_MESSAGE
from waywell.places.models import Category, FactSource, Place, PlaceCriterion, PlaceStatus

POSITION_FIELD_NAMES = {"lat", "lon"}


class StalePlaceError(ConflictError):
    default_code = "stale_version"


@dataclass(frozen=True)
class PlaceDetails:
    name: str
    category: Category
    lat: float
    lon: float
    subcategory: str | None = None
    address: str | None = None
    city: str | None = None
    postal_code: str | None = None
    opening_hours: str | None = None


DETAIL_FIELD_NAMES = tuple(field.name for field in fields(PlaceDetails))


@dataclass(frozen=True)
class CriterionEntry:
    criterion_id: str
    value: CriterionValue
    note: str | None = None


def lock_place(place_id: int, expected_version: int | None = None) -> Place:
    # FOR NO KEY UPDATE does not block reviews and saved items that reference the place.
    place = db.session.get(
        Place, place_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if place is None:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    if expected_version is not None and place.version != expected_version:
        raise StalePlaceError("Someone else changed this place while you had it open.")
    return place


def get_local_date(place: Place) -> date:
    return datetime.now(ZoneInfo(place.time_zone)).date()


def increment_version(place: Place) -> None:
    place.version += 1
    db.session.flush()


def create_place(
    details: PlaceDetails, *, author: User, source: FactSource = FactSource.MODERATOR
) -> Place:
    values = asdict(details)
    place = Place(**values)
    refresh_derived_columns(place)
    db.session.add(place)
    db.session.flush()
    field_names = [name for name, value in values.items() if value is not None]
    db.session.add(
        PlaceModeration(place_id=place.id, field_names=field_names, is_moderator_created=True)
    )
    record_change(place.id, ChangeKind.CREATION, author=author, source=source, new_value=place.name)
    db.session.flush()
    return place


def update_place(
    place_id: int,
    values: Mapping[str, object],
    *,
    author: User,
    expected_version: int | None = None,
) -> Place:
    """Set the `PlaceDetails` fields in `values`. Those that differ survive later imports."""
    if unknown_names := values.keys() - DETAIL_FIELD_NAMES:
        raise ValueError(f"values has keys that are not PlaceDetails fields: {unknown_names}")
    place = lock_place(place_id, expected_version)
    changes = {name: value for name, value in values.items() if value != getattr(place, name)}
    if not changes:
        return place
    for name, value in changes.items():
        record_change(
            place_id,
            ChangeKind.DETAIL,
            author=author,
            subject=name,
            old_value=getattr(place, name),
            new_value=value,
        )
        setattr(place, name, value)
    protect_fields(place_id, set(changes))
    refresh_derived_columns(place)
    increment_version(place)
    return place


def protect_fields(place_id: int, field_names: set[str]) -> None:
    # A latitude from a moderator with a longitude from an import would be nobody's position.
    if field_names & POSITION_FIELD_NAMES:
        field_names = field_names | POSITION_FIELD_NAMES
    moderation = db.session.get(PlaceModeration, place_id) or PlaceModeration(
        place_id=place_id, field_names=[]
    )
    moderation.field_names = sorted({*moderation.field_names, *field_names})
    db.session.add(moderation)


def set_criterion_values(
    place_id: int,
    entries: Sequence[CriterionEntry],
    *,
    author: User,
    source: FactSource = FactSource.MODERATOR,
    expected_version: int | None = None,
) -> Place:
    """Record each entry as checked today, also when it only confirms the current value."""
    place = lock_place(place_id, expected_version)
    if not entries:
        return place
    today = get_local_date(place)
    for entry in entries:
        fact = db.session.get(
            PlaceCriterion, (place_id, entry.criterion_id), populate_existing=True
        ) or PlaceCriterion(
            place_id=place_id, criterion_id=entry.criterion_id, value=CriterionValue.UNKNOWN
        )
        record_change(
            place_id,
            ChangeKind.CRITERION,
            author=author,
            source=source,
            subject=entry.criterion_id,
            old_value=fact.value,
            new_value=entry.value,
            old_note=fact.note,
            new_note=entry.note,
        )
        fact.value, fact.note, fact.source = entry.value, entry.note, source
        fact.checked_at = fact.recorded_at = today
        db.session.add(fact)
    increment_version(place)
    refresh_criteria_masks([place_id])
    db.session.expire(place, ["yes_mask", "no_mask"])
    return place


def set_criterion_value(
    place_id: int,
    criterion_id: str,
    value: CriterionValue,
    note: str | None = None,
    *,
    author: User,
    source: FactSource = FactSource.MODERATOR,
) -> Place:
    entry = CriterionEntry(criterion_id, value, note)
    return set_criterion_values(place_id, [entry], author=author, source=source)


def close_place(
    place_id: int,
    *,
    author: User,
    source: FactSource = FactSource.MODERATOR,
    expected_version: int | None = None,
) -> Place:
    place = lock_place(place_id, expected_version)
    return set_status(place, PlaceStatus.CLOSED, author, source)


def reopen_place(place_id: int, *, author: User, expected_version: int | None = None) -> Place:
    """List a closed or unlisted place again."""
    place = lock_place(place_id, expected_version)
    return set_status(place, PlaceStatus.LISTED, author, FactSource.MODERATOR)


def set_status(place: Place, status: PlaceStatus, author: User, source: FactSource) -> Place:
    if place.status != status:
        record_change(
            place.id,
            ChangeKind.STATUS,
            author=author,
            source=source,
            old_value=place.status,
            new_value=status,
        )
        place.status = status
        increment_version(place)
    return place


def certify_place(
    place_id: int,
    *,
    author: User,
    certified_at: date | None = None,
    expected_version: int | None = None,
) -> Place:
    """Certify the place or renew its certification. `certified_at` defaults to its local date."""
    place = lock_place(place_id, expected_version)
    if place.status != PlaceStatus.LISTED:
        raise ConflictError("This place is not listed. Reopen it before you certify it.")
    today = get_local_date(place)
    if certified_at is not None and certified_at > today:
        raise InvalidInputError.for_field("certified_at", "The date cannot be in the future.")
    return set_certification(place, certified_at or today, author)


def withdraw_certification(
    place_id: int, *, author: User, expected_version: int | None = None
) -> Place:
    return set_certification(lock_place(place_id, expected_version), None, author)


def set_certification(place: Place, certified_at: date | None, author: User) -> Place:
    if place.certified_at != certified_at:
        record_change(
            place.id,
            ChangeKind.CERTIFICATION,
            author=author,
            old_value=place.certified_at,
            new_value=certified_at,
        )
        place.certified, place.certified_at = certified_at is not None, certified_at
        increment_version(place)
    return place
