from apiflask import APIBlueprint
from flask import Response

from waywell.database import db
from waywell.places.criteria import CRITERIA
from waywell.places.detail import get_place_detail
from waywell.places.schemas import (
    CriterionList,
    CriterionSummary,
    PlaceDetail,
    PlacePage,
    PlaceQuery,
)
from waywell.places.search import search_places

blueprint = APIBlueprint("places", __name__)


@blueprint.get("/places")
@blueprint.input(PlaceQuery, location="query", arg_name="query")
@blueprint.output(PlacePage)
@blueprint.doc(operation_id="searchPlaces")
def list_places(query: PlaceQuery) -> Response:
    """Certified places first, then by the number of criteria met, then by distance."""
    # The busiest route only reads, so it saves the round trips of BEGIN and COMMIT.
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
    return Response(search_places(query).model_dump_json(), mimetype="application/json")


@blueprint.get("/places/<id:place_id>")
@blueprint.output(PlaceDetail)
@blueprint.doc(operation_id="getPlace")
def get_place(place_id: int) -> PlaceDetail:
    return get_place_detail(place_id)


@blueprint.get("/criteria")
@blueprint.output(CriterionList)
@blueprint.doc(operation_id="listCriteria")
def list_criteria() -> CriterionList:
    items = [CriterionSummary.model_validate(criterion) for criterion in CRITERIA]
    return CriterionList(items=items, next_cursor=None)
