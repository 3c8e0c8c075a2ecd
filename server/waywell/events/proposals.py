"""Creates and edits a member's proposed events."""

from dataclasses import asdict
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import select

from waywell.accounts.models import User
from waywell.database import db, get_current_time
from waywell.errors import ConflictError, InvalidInputError, NotFoundError
from waywell.events.local_time import NonexistentTimeError, convert_to_utc
from waywell.events.models import Event, EventStatus
from waywell.events.schemas import EventContent, EventProposal
from waywell.events.service import NOT_FOUND_MESSAGE
from waywell.events.venues import resolve_venue
from waywell.live.publish import MODERATORS_ROOM, Topic, get_user_room, publish_update
from waywell.media.service import claim_upload
from waywell.rate_limits import build_daily_limit, consume_rate_limit

PROPOSAL_LIMIT = build_daily_limit("proposals")
MAX_LEAD_TIME = timedelta(days=5 * 366)
MAX_DURATION = timedelta(days=366)


def propose_event(proposer: User, proposal: EventProposal) -> Event:
    """Create a pending event. A retry updates the event that its first attempt created."""
    earlier_attempt = find_earlier_attempt(proposer, proposal.submission_key)
    columns = build_columns(proposer, proposal)
    if earlier_attempt is not None:
        return apply_edit(earlier_attempt, columns)
    consume_rate_limit(PROPOSAL_LIMIT, proposer.id)
    event = Event(proposer_id=proposer.id, submission_key=proposal.submission_key, **columns)
    db.session.add(event)
    db.session.flush()
    publish_event_change(event)
    return event


def update_event(proposer: User, event_id: int, content: EventContent) -> Event:
    event = db.session.get(Event, event_id, with_for_update=True, populate_existing=True)
    if event is None or event.proposer_id != proposer.id:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    check_pending(event)
    return apply_edit(event, build_columns(proposer, content))


def find_earlier_attempt(proposer: User, submission_key: str | None) -> Event | None:
    if submission_key is None:
        return None
    # The account's row lock makes a retry wait for a first attempt that is still running.
    db.session.get(User, proposer.id, with_for_update={"key_share": True})
    return db.session.scalar(
        select(Event)
        .where(Event.proposer_id == proposer.id, Event.submission_key == submission_key)
        .with_for_update()
    )


def apply_edit(event: Event, columns: dict[str, Any]) -> Event:
    """Write `columns` to the locked `event`. Identical values leave its version unchanged."""
    if all(getattr(event, name) == value for name, value in columns.items()):
        return event
    check_pending(event)
    for name, value in columns.items():
        setattr(event, name, value)
    event.version += 1
    db.session.flush()
    db.session.expire(event, ["place", "photo"])
    publish_event_change(event)
    return event


def check_pending(event: Event) -> None:
    if event.status != EventStatus.PENDING:
        raise ConflictError(
            "A moderator has already decided on this event, so it can no longer be edited.",
            code="already_decided",
        )


def build_columns(proposer: User, content: EventContent) -> dict[str, Any]:
    """Validate `content` and convert it to the values of `Event`'s columns."""
    venue = resolve_venue(content)
    start_at = resolve_time(content.start_at, venue.time_zone, "startAt")
    end_at = resolve_time(content.end_at, venue.time_zone, "endAt")
    check_schedule(start_at, end_at)
    if content.photo_id is not None:
        claim_upload(content.photo_id, proposer.id, field_name="photoId")
    return asdict(venue) | {
        "title": " ".join(content.title.split()),
        "description": content.description,
        "category": content.category,
        "accessibility_notes": content.accessibility_notes,
        "is_yearly": content.is_yearly,
        "start_at": start_at,
        "end_at": end_at,
        "photo_id": content.photo_id,
        "photo_description": (content.photo_description or None) if content.photo_id else None,
    }


def resolve_time(value: datetime, time_zone: str, field_name: str) -> datetime:
    try:
        return convert_to_utc(value, time_zone)
    except NonexistentTimeError:
        raise InvalidInputError.for_field(
            field_name,
            f"The clocks go forward at the venue that day, so there is no {value:%H:%M}. "
            "Choose another time.",
        ) from None


def check_schedule(start_at: datetime, end_at: datetime) -> None:
    now = get_current_time()
    if start_at < now:
        raise InvalidInputError.for_field("startAt", "The start cannot be in the past.")
    if start_at > now + MAX_LEAD_TIME:
        raise InvalidInputError.for_field("startAt", "The start must be within five years.")
    if end_at < start_at:
        raise InvalidInputError.for_field("endAt", "The end cannot be before the start.")
    if end_at - start_at > MAX_DURATION:
        raise InvalidInputError.for_field("endAt", "An event can last up to a year.")


def publish_event_change(event: Event) -> None:
    publish_update(MODERATORS_ROOM, Topic.MODERATION, [event.id])
    if event.proposer_id is not None:
        publish_update(get_user_room(event.proposer_id), Topic.MY_EVENTS, [event.id])
