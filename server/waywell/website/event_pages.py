"""The events list, the event page and its calendar file."""

from itertools import groupby

from flask import Response, render_template

from waywell.database import get_current_time
from waywell.errors import InvalidInputError
from waywell.events.schemas import EventDetail, EventQuery
from waywell.events.service import get_approved_event, list_events
from waywell.pagination import PageQuery
from waywell.reviews.service import list_reviews
from waywell.targets import Target, TargetType
from waywell.website.calendar_file import build_calendar_file
from waywell.website.origin import resolve_origin
from waywell.website.parameters import parse_query


def show_events() -> tuple[str, int] | str:
    origin = resolve_origin()
    if origin is None:
        return render_template("website/events.html")
    try:
        page = list_events(parse_query(EventQuery, lat=origin.lat, lon=origin.lon))
    except InvalidInputError as error:
        return render_template("website/events.html", origin=origin, error=error), error.status
    months = groupby(page.items, lambda event: f"{event.local_start:%B %Y}")
    return render_template("website/events.html", origin=origin, page=page, months=months)


def show_event(event_id: int) -> str:
    event = EventDetail.model_validate(get_approved_event(event_id))
    return render_template(
        "website/event.html",
        event=event,
        has_ended=event.end_at < get_current_time(),
        reviews=list_reviews(Target(TargetType.EVENT, event_id), parse_query(PageQuery)),
    )


def download_event(event_id: int) -> Response:
    return Response(
        build_calendar_file(EventDetail.model_validate(get_approved_event(event_id))),
        mimetype="text/calendar",
        headers={"Content-Disposition": f"attachment; filename=waywell-event-{event_id}.ics"},
    )
