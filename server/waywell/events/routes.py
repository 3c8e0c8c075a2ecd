from apiflask import APIBlueprint

from waywell.accounts.access import get_current_user, get_optional_user, require_member
from waywell.events import proposals, service
from waywell.events.schemas import (
    EventContent,
    EventDetail,
    EventDetailPage,
    EventPage,
    EventProposal,
    EventQuery,
)
from waywell.pagination import PageQuery

blueprint = APIBlueprint("events", __name__)


@blueprint.get("/events")
@blueprint.input(EventQuery, location="query", arg_name="query")
@blueprint.output(EventPage)
@blueprint.doc(operation_id="listEvents")
def list_events(query: EventQuery) -> EventPage:
    return service.list_events(query)


@blueprint.get("/events/mine")
@require_member
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(EventDetailPage)
@blueprint.doc(operation_id="listMyEvents", security="bearer")
def list_my_events(query: PageQuery) -> EventDetailPage:
    return service.list_proposed_events(get_current_user(), query)


@blueprint.get("/events/<id:event_id>")
@blueprint.output(EventDetail)
@blueprint.doc(operation_id="getEvent", security=[{"bearer": []}, {}])
def get_event(event_id: int) -> EventDetail:
    return EventDetail.model_validate(service.get_visible_event(event_id, get_optional_user()))


@blueprint.post("/events")
@require_member
@blueprint.input(EventProposal, arg_name="proposal")
@blueprint.output(EventDetail, status_code=201)
@blueprint.doc(operation_id="proposeEvent", security="bearer")
def propose_event(proposal: EventProposal) -> EventDetail:
    return EventDetail.model_validate(proposals.propose_event(get_current_user(), proposal))


@blueprint.put("/events/<id:event_id>")
@require_member
@blueprint.input(EventContent, arg_name="content")
@blueprint.output(EventDetail)
@blueprint.doc(operation_id="updateEvent", security="bearer")
def update_event(event_id: int, content: EventContent) -> EventDetail:
    return EventDetail.model_validate(proposals.update_event(get_current_user(), event_id, content))
