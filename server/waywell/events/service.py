"""Reads events, applying the visibility rules."""

from collections.abc import Collection
from datetime import datetime, time

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import ColumnElement, Date, Select, cast, func, or_, select, tuple_
from sqlalchemy.orm import joinedload

from waywell.accounts.models import Role, User
from waywell.database import db, get_current_time
from waywell.errors import InvalidInputError, NotFoundError
from waywell.events.models import Event, EventStatus
from waywell.events.schemas import (
    EventDetail,
    EventDetailPage,
    EventPage,
    EventQuery,
    EventSummary,
    UnlistedEvent,
)
from waywell.geography import build_circle_condition
from waywell.pagination import CursorId, PageQuery, decode_cursor, fetch_page_by_id, split_page
from waywell.places.models import Place

SEARCH_RADIUS_METERS = 30_000
NOT_FOUND_MESSAGE = "We could not find that event. It may have been taken down."

START_CURSOR = TypeAdapter(tuple[AwareDatetime, CursorId])


def select_events() -> Select[Event]:
    """Select events with every relation that `EventDetail` reads."""
    return select(Event).options(
        joinedload(Event.place).load_only(Place.name), joinedload(Event.photo)
    )


def list_events(query: EventQuery) -> EventPage:
    """List the approved events within 30 km that have not ended, soonest first."""
    is_nearby = build_circle_condition(
        Event.lat, Event.lon, query.lat, query.lon, SEARCH_RADIUS_METERS
    )
    return list_upcoming_events(query, is_nearby, *build_overlap_conditions(query))


def search_upcoming_events(title_text: str, query: PageQuery) -> EventPage:
    """List the approved events of every city whose title contains `title_text`."""
    return list_upcoming_events(query, Event.title.icontains(title_text, autoescape=True))


def list_upcoming_events(query: PageQuery, *conditions: ColumnElement[bool]) -> EventPage:
    page_ids = select(Event.id).where(
        Event.status == EventStatus.APPROVED, Event.end_at >= get_current_time(), *conditions
    )
    if query.cursor:
        sort_key = decode_cursor(query.cursor, START_CURSOR)
        page_ids = page_ids.where(tuple_(Event.start_at, Event.id) > sort_key)
    # The subquery limits first, so that only one page is joined.
    page_ids = page_ids.order_by(Event.start_at, Event.id).limit(query.limit + 1).correlate(None)
    rows = db.session.scalars(
        select_events().where(Event.id.in_(page_ids)).order_by(Event.start_at, Event.id)
    ).all()
    events, next_cursor = split_page(rows, query.limit, lambda event: (event.start_at, event.id))
    return EventPage(
        items=[EventSummary.model_validate(event) for event in events], next_cursor=next_cursor
    )


def build_overlap_conditions(query: EventQuery) -> list[ColumnElement[bool]]:
    """Match events that overlap the query's dates, in each venue's own time zone."""
    if query.from_date and query.to_date and query.to_date < query.from_date:
        raise InvalidInputError.for_field("to", "The last day cannot be before the first.")
    local_start_date = cast(func.timezone(Event.time_zone, Event.start_at), Date)
    conditions = []
    if query.to_date:
        conditions.append(local_start_date <= query.to_date)
    if query.from_date:
        # An event that ends at midnight does not occupy the day that follows.
        local_end = func.timezone(Event.time_zone, Event.end_at)
        midnight = datetime.combine(query.from_date, time.min)
        conditions.append(or_(local_end > midnight, local_start_date >= query.from_date))
    return conditions


def get_visible_event(event_id: int, viewer: User | None) -> Event:
    """An event that is not approved exists only for its proposer and for moderators."""
    event = db.session.scalar(select_events().where(Event.id == event_id))
    if event is None or not is_visible_to(event, viewer):
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return event


def is_visible_to(event: Event, viewer: User | None) -> bool:
    if event.status == EventStatus.APPROVED:
        return True
    return viewer is not None and (viewer.role == Role.MODERATOR or viewer.id == event.proposer_id)


def get_approved_event(event_id: int) -> Event:
    return get_visible_event(event_id, viewer=None)


def get_saved_events(event_ids: Collection[int]) -> dict[int, EventDetail | UnlistedEvent]:
    """Map `event_ids`, which were all approved when they were saved, to what a member may see."""
    events = db.session.scalars(select_events().where(Event.id.in_(event_ids)))
    return {
        event.id: EventDetail.model_validate(event)
        if event.status == EventStatus.APPROVED
        else UnlistedEvent.model_validate(event)
        for event in events
    }


def list_proposed_events(proposer: User, query: PageQuery) -> EventDetailPage:
    """List `proposer`'s events of every status, newest first."""
    statement = select_events().where(Event.proposer_id == proposer.id)
    events, next_cursor = fetch_page_by_id(statement, Event.id, query, descending=True)
    return EventDetailPage(
        items=[EventDetail.model_validate(event) for event in events], next_cursor=next_cursor
    )
