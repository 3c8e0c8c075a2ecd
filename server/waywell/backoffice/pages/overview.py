"""The first page: what needs a moderator's attention, and what changed lately."""

from apiflask import APIBlueprint
from flask import render_template
from flask.typing import ResponseReturnValue

from waywell.backoffice.place_queries import count_old_certifications, list_places_with_failed_tour
from waywell.imports.differences import count_differences
from waywell.moderation.counts import count_queues
from waywell.places.history import list_recent_changes

RECENT_CHANGE_COUNT = 8

blueprint = APIBlueprint("overview", __name__, enable_openapi=False)


@blueprint.get("/")
def show_overview() -> ResponseReturnValue:
    return render_template(
        "backoffice/overview.html",
        old_certification_count=count_old_certifications(),
        difference_count=count_differences(),
        waiting_count=sum(count_queues().model_dump().values()),
        failed_tour_places=list_places_with_failed_tour(),
        changes=list_recent_changes(RECENT_CHANGE_COUNT),
    )
