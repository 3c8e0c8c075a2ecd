"""The queue of proposed events, and taking an approved event down."""

from sqlalchemy.orm import joinedload

from waywell.accounts.models import User
from waywell.events.models import Event, EventStatus
from waywell.events.proposals import publish_event_change
from waywell.events.service import select_events
from waywell.jobs.outgoing_mail import queue_mail
from waywell.moderation.decisions import record_decision
from waywell.moderation.schemas import PendingEvent, PendingEventPage
from waywell.pagination import PageQuery, fetch_page_by_id


def list_pending_events(query: PageQuery) -> PendingEventPage:
    """List pending events, longest waiting first."""
    statement = (
        select_events()
        .options(joinedload(Event.proposer))
        .where(Event.status == EventStatus.PENDING)
    )
    events, next_cursor = fetch_page_by_id(statement, Event.id, query)
    return PendingEventPage(
        items=[PendingEvent.model_validate(event) for event in events], next_cursor=next_cursor
    )


def approve_event(event_id: int, moderator: User, expected_version: int) -> Event:
    event = record_decision(
        Event,
        event_id,
        moderator,
        expected_statuses=[EventStatus.PENDING],
        new_status=EventStatus.APPROVED,
        expected_version=expected_version,
    )
    announce_decision(event, "was approved", f"Everyone can now see it:\n{event.web_url}")
    return event


def reject_event(
    event_id: int, moderator: User, reason: str, expected_version: int | None = None
) -> Event:
    event = record_decision(
        Event,
        event_id,
        moderator,
        expected_statuses=[EventStatus.PENDING],
        new_status=EventStatus.REJECTED,
        reject_reason=reason,
        expected_version=expected_version,
    )
    announce_decision(event, "was rejected", f"Reason: {reason}")
    return event


def take_down_event(event_id: int, moderator: User, reason: str) -> Event:
    """Hide an approved event. Its proposer sees it as rejected, with `reason`."""
    event = record_decision(
        Event,
        event_id,
        moderator,
        expected_statuses=[EventStatus.APPROVED],
        new_status=EventStatus.REJECTED,
        reject_reason=reason,
    )
    # The photo's URL has been public. Clean-up deletes the file once nothing refers to it.
    event.photo, event.photo_description = None, None
    announce_decision(event, "was taken down", f"Reason: {reason}")
    return event


def announce_decision(event: Event, outcome: str, explanation: str) -> None:
    publish_event_change(event)
    if event.proposer_id is None:
        return
    subject = f"Your event “{event.title}” {outcome}"
    body = (
        f"{subject}.\n\n{explanation}\n\n"
        "Your proposals are in Waywell under Profile, My proposed events.\n"
    )
    queue_mail(event.proposer_id, subject, body)
