"""Saved-item routes."""

from apiflask import APIBlueprint
from flask import Response

from waywell.accounts.access import get_current_user, require_member
from waywell.saved import service
from waywell.saved.schemas import SavedItemDetail, SavedItemPage, SavedItemsQuery
from waywell.targets import TargetReference

blueprint = APIBlueprint("saved", __name__)


@blueprint.get("/saved-items")
@require_member
@blueprint.input(SavedItemsQuery, location="query")
@blueprint.output(SavedItemPage)
@blueprint.doc(operation_id="listSavedItems", security="bearer")
def list_saved_items(query_data: SavedItemsQuery) -> Response:
    page = service.list_saved_items(get_current_user(), query_data)
    # APIFlask would first copy up to 5 MB into dictionaries, a third of the request's time.
    return Response(page.model_dump_json(), mimetype="application/json")


@blueprint.post("/saved-items")
@require_member
@blueprint.input(TargetReference)
@blueprint.output(SavedItemDetail)
@blueprint.doc(operation_id="saveItem", security="bearer")
def save_item(json_data: TargetReference) -> SavedItemDetail:
    """Save a place or an event. Saving it again returns the same item."""
    return service.save_item(get_current_user(), json_data.target)


@blueprint.delete("/saved-items")
@require_member
@blueprint.input(TargetReference, location="query")
@blueprint.output({}, status_code=204)
@blueprint.doc(operation_id="removeSavedItem", security="bearer")
def remove_saved_item(query_data: TargetReference) -> str:
    """Remove a place or an event. Succeeds if it was not saved."""
    service.remove_saved_item(get_current_user(), query_data.target)
    return ""
