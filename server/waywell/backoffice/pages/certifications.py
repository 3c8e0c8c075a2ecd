"""Certified places that need a moderator's attention."""

from apiflask import APIBlueprint
from flask import render_template
from flask.typing import ResponseReturnValue

from waywell.backoffice.forms import redirect_with_confirmation
from waywell.backoffice.paging import load_page, select_page
from waywell.backoffice.place_queries import select_old_certifications
from waywell.imports import differences

blueprint = APIBlueprint(
    "certifications", __name__, url_prefix="/certifications", enable_openapi=False
)


@blueprint.get("")
def list_old_certifications() -> ResponseReturnValue:
    page = select_page(select_old_certifications())
    return render_template("backoffice/certifications/old.html", page=page)


@blueprint.get("/differences")
def list_import_differences() -> ResponseReturnValue:
    page = load_page(lambda offset, limit: differences.list_differences(offset=offset, limit=limit))
    return render_template("backoffice/certifications/differences.html", page=page)


@blueprint.post("/differences/<id:difference_id>/dismiss")
def dismiss_difference(difference_id: int) -> ResponseReturnValue:
    differences.dismiss_difference(difference_id)
    return redirect_with_confirmation(
        "Difference dismissed. It comes back only if the source changes again.",
        ".list_import_differences",
    )
