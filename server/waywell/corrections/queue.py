"""The moderation queue of suggestions. Approval applies a suggestion to its place."""

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from waywell.accounts.models import User
from waywell.corrections.models import Correction, CorrectionKind, CorrectionStatus
from waywell.corrections.schemas import (
    CorrectionApproval,
    CorrectionDetail,
    PendingCorrection,
    PendingCorrectionPage,
    PlacePosition,
)
from waywell.corrections.service import publish_correction_change
from waywell.database import db
from waywell.errors import ConflictError, InvalidInputError
from waywell.moderation.decisions import record_decision
from waywell.pagination import PageQuery, fetch_page_by_id
from waywell.places import editing
from waywell.places.criteria import CriterionValue
from waywell.places.duplicates import reject_duplicate_place
from waywell.places.models import FactSource, Place


def list_pending_corrections(query: PageQuery) -> PendingCorrectionPage:
    """List pending corrections, longest waiting first."""
    relationships = (Correction.author, Correction.place, Correction.current_fact)
    statement = (
        select(Correction)
        .options(*map(joinedload, relationships))
        .where(Correction.status == CorrectionStatus.PENDING)
    )
    corrections, next_cursor = fetch_page_by_id(statement, Correction.id, query)
    return PendingCorrectionPage(
        items=[build_pending_correction(correction) for correction in corrections],
        next_cursor=next_cursor,
    )


def build_pending_correction(correction: Correction) -> PendingCorrection:
    place, fact = correction.place, correction.current_fact
    detail = dict(CorrectionDetail.model_validate(correction))
    if place:
        detail |= {"category": place.category, "address": place.address, "city": place.city}
    return PendingCorrection(
        **detail,
        author_name=correction.author.display_name if correction.author else None,
        is_certified=place is not None and place.certified,
        current_value=fact.value if fact else CriterionValue.UNKNOWN,
        current_note=fact.note if fact else None,
        position=None if place else PlacePosition.model_validate(correction),
        is_position_approximate=correction.is_position_approximate,
    )


def approve_correction(
    correction_id: int, moderator: User, approval: CorrectionApproval
) -> Correction:
    correction = decide_correction(correction_id, moderator, CorrectionStatus.APPROVED)
    if correction.place_id is None:
        correction.place = create_suggested_place(correction, moderator, approval.position)
        db.session.flush()
        return correction

    place = editing.lock_place(correction.place_id)
    if place.certified and not approval.is_certified_confirmed:
        raise ConflictError(
            "This place is certified, so Waywell vouches for what it says. Check this first.",
            code="certified_place",
        )
    if correction.kind == CorrectionKind.CLOSURE:
        editing.close_place(place.id, author=moderator, source=FactSource.MEMBER)
    else:
        assert correction.criterion_id is not None
        assert correction.value is not None
        editing.set_criterion_value(
            place.id,
            correction.criterion_id,
            correction.value,
            correction.note,
            author=moderator,
            source=FactSource.MEMBER,
        )
    return correction


def reject_correction(correction_id: int, moderator: User, reason: str) -> Correction:
    return decide_correction(correction_id, moderator, CorrectionStatus.REJECTED, reason)


def decide_correction(
    correction_id: int, moderator: User, status: CorrectionStatus, reject_reason: str | None = None
) -> Correction:
    correction = record_decision(
        Correction,
        correction_id,
        moderator,
        expected_statuses=[CorrectionStatus.PENDING],
        new_status=status,
        reject_reason=reject_reason,
    )
    publish_correction_change(correction)
    return correction


def create_suggested_place(
    correction: Correction, moderator: User, corrected_position: PlacePosition | None
) -> Place:
    """A city's centre is never used as the position: directions would lead to the wrong door."""
    if corrected_position is None and correction.is_position_approximate:
        raise InvalidInputError.for_field("position", "Give the position of this address.")
    position = corrected_position or PlacePosition.model_validate(correction)
    assert correction.name is not None
    assert correction.category is not None
    details = editing.PlaceDetails(
        correction.name,
        correction.category,
        position.lat,
        position.lon,
        address=correction.address,
        city=correction.city,
    )
    reject_duplicate_place(details)
    return editing.create_place(details, author=moderator, source=FactSource.MEMBER)
