"""Records members' suggestions and lists them for their authors."""

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from waywell.accounts.models import User
from waywell.cities.service import get_city
from waywell.corrections.models import Correction, CorrectionKind, CorrectionStatus
from waywell.corrections.schemas import (
    ClosureReport,
    CorrectionDetail,
    CorrectionPage,
    PlaceSuggestion,
    ValueSuggestion,
)
from waywell.database import db
from waywell.errors import ConflictError, InvalidInputError
from waywell.live.publish import MODERATORS_ROOM, Topic, get_user_room, publish_update
from waywell.pagination import PageQuery, fetch_page_by_id
from waywell.places.criteria import CriterionValue
from waywell.places.lookup import get_place
from waywell.places.models import PlaceStatus
from waywell.rate_limits import build_daily_limit, consume_rate_limit

CORRECTION_LIMIT = build_daily_limit("suggestions")


def suggest_value(author: User, suggestion: ValueSuggestion) -> Correction:
    check_listed(suggestion.place_id)
    if suggestion.value == CriterionValue.UNKNOWN and not suggestion.note:
        raise InvalidInputError.for_field("note", "Say what you found.")
    return submit_correction(
        author,
        kind=CorrectionKind.VALUE,
        place_id=suggestion.place_id,
        criterion_id=suggestion.criterion_id,
        value=suggestion.value,
        note=suggestion.note or None,
    )


def report_closure(author: User, report: ClosureReport) -> Correction:
    check_listed(report.place_id)
    return submit_correction(
        author, kind=CorrectionKind.CLOSURE, place_id=report.place_id, note=report.note or None
    )


def suggest_place(author: User, suggestion: PlaceSuggestion) -> Correction:
    city = get_city(suggestion.city_id) if suggestion.city_id else None
    position = suggestion.position or city
    if position is None:
        raise InvalidInputError.for_field("cityId", "Choose the city.")
    if suggestion.position is None and not suggestion.address:
        raise InvalidInputError.for_field("address", "Type the address.")
    return submit_correction(
        author,
        kind=CorrectionKind.NEW_PLACE,
        name=" ".join(suggestion.name.split()),
        category=suggestion.category,
        address=suggestion.address or None,
        city=city.name if city else None,
        lat=position.lat,
        lon=position.lon,
        is_position_approximate=suggestion.position is None,
        note=suggestion.note or None,
    )


def check_listed(place_id: int) -> None:
    if get_place(place_id).status != PlaceStatus.LISTED:
        raise ConflictError("This place is no longer listed.")


def submit_correction(author: User, **columns: object) -> Correction:
    """Create a pending correction. A retry returns the one that its first attempt created."""
    # The account's row lock makes a retry wait for a first attempt that is still running.
    db.session.get(User, author.id, with_for_update={"key_share": True})
    columns |= {"author_id": author.id, "status": CorrectionStatus.PENDING}
    if earlier_attempt := db.session.scalars(select(Correction).filter_by(**columns)).first():
        return earlier_attempt
    consume_rate_limit(CORRECTION_LIMIT, author.id)
    correction = Correction(**columns)
    db.session.add(correction)
    db.session.flush()
    publish_correction_change(correction)
    return correction


def list_own_corrections(author: User, query: PageQuery) -> CorrectionPage:
    statement = (
        select(Correction)
        .options(joinedload(Correction.place))
        .where(Correction.author_id == author.id)
    )
    corrections, next_cursor = fetch_page_by_id(statement, Correction.id, query, descending=True)
    return CorrectionPage(
        items=[CorrectionDetail.model_validate(correction) for correction in corrections],
        next_cursor=next_cursor,
    )


def count_pending_corrections() -> int:
    query = select(func.count()).where(Correction.status == CorrectionStatus.PENDING)
    return db.session.execute(query).scalar_one()


def publish_correction_change(correction: Correction) -> None:
    publish_update(MODERATORS_ROOM, Topic.MODERATION, [correction.id])
    if correction.author_id is not None:
        publish_update(get_user_room(correction.author_id), Topic.MY_CORRECTIONS, [correction.id])
