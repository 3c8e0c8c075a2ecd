"""Find an approved event and take it down."""

from apiflask import APIBlueprint
from flask import render_template
from flask.typing import ResponseReturnValue

from waywell.backoffice.access import get_moderator
from waywell.backoffice.forms import (
    BackOfficeForm,
    build_text_field,
    redirect_with_confirmation,
    render_form_page,
)
from waywell.backoffice.paging import build_cursor_page, get_cursor_query, get_search_text
from waywell.events.schemas import EventDetail
from waywell.events.service import get_visible_event, search_upcoming_events
from waywell.moderation.event_queue import take_down_event
from waywell.moderation.schemas import MAX_REASON_LENGTH

blueprint = APIBlueprint("events", __name__, url_prefix="/events", enable_openapi=False)


class TakeDownForm(BackOfficeForm):
    reason = build_text_field(
        "Reason",
        MAX_REASON_LENGTH,
        required_message="Say why you are taking this event down.",
        description="The member who proposed the event gets this by e-mail and in the app.",
        is_multiline=True,
    )


@blueprint.get("")
def list_events() -> ResponseReturnValue:
    search_text = get_search_text()
    events = search_upcoming_events(search_text, get_cursor_query())
    return render_template(
        "backoffice/events/list.html",
        page=build_cursor_page(events.items, events.next_cursor),
        search_text=search_text,
    )


@blueprint.route("/<id:event_id>", methods=["GET", "POST"])
def show_event(event_id: int) -> ResponseReturnValue:
    form = TakeDownForm.from_request()
    if form.validate_submission():
        with form.collect_errors():
            event = take_down_event(event_id, get_moderator(), str(form.reason.data))
            return redirect_with_confirmation(f"“{event.title}” was taken down.", ".list_events")
    event_detail = EventDetail.model_validate(get_visible_event(event_id, get_moderator()))
    return render_form_page("events/event.html", form, event=event_detail)
