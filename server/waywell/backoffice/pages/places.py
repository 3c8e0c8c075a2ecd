"""Find, create and edit places, and read their history."""

from apiflask import APIBlueprint
from flask import render_template, request
from flask.typing import ResponseReturnValue

from waywell.backoffice.access import get_moderator
from waywell.backoffice.forms import redirect_with_confirmation, render_form_page
from waywell.backoffice.paging import get_search_text, select_page
from waywell.backoffice.place_forms import (
    CriteriaForm,
    DetailsForm,
    read_criteria_values,
    read_detail_values,
)
from waywell.backoffice.place_queries import PlaceFilter, get_facts, select_places
from waywell.places import editing
from waywell.places.duplicates import reject_duplicate_place
from waywell.places.history import select_changes
from waywell.places.lookup import get_place

blueprint = APIBlueprint("places", __name__, url_prefix="/places", enable_openapi=False)


@blueprint.get("")
def list_places() -> ResponseReturnValue:
    search_text = get_search_text()
    place_filter = request.args.get("show", PlaceFilter.ALL, type=PlaceFilter)
    return render_template(
        "backoffice/places/list.html",
        page=select_page(select_places(search_text, place_filter)),
        search_text=search_text,
        place_filter=place_filter,
    )


@blueprint.route("/new", methods=["GET", "POST"])
def create_place() -> ResponseReturnValue:
    form = DetailsForm.from_request()
    if form.validate_submission():
        with form.collect_errors():
            details = editing.PlaceDetails(**form.get_details())
            reject_duplicate_place(details)
            place = editing.create_place(details, author=get_moderator())
            return redirect_with_confirmation(
                "Place added. Now record which needs it meets.", ".edit_criteria", place_id=place.id
            )
    return render_form_page("places/new.html", form)


@blueprint.get("/<id:place_id>")
def edit_details(place_id: int) -> ResponseReturnValue:
    place = get_place(place_id)
    form = DetailsForm.from_values(place, read_detail_values(place))
    return render_form_page("places/details.html", form, place=place)


@blueprint.post("/<id:place_id>")
def save_details(place_id: int) -> ResponseReturnValue:
    place = get_place(place_id)
    form = DetailsForm.from_request()
    if form.validate_edits():
        edits = form.get_edits()
        values = {name: value for name, value in form.get_details().items() if name in edits}
        try:
            editing.update_place(
                place_id, values, author=get_moderator(), expected_version=form.version.data
            )
        except editing.StalePlaceError as error:
            form = form.rebase(place, read_detail_values(place), error)
        else:
            return redirect_with_confirmation(
                "Details saved." if values else "Nothing had changed.",
                ".edit_details",
                place_id=place_id,
            )
    return render_form_page("places/details.html", form, place=place)


@blueprint.get("/<id:place_id>/needs")
def edit_criteria(place_id: int) -> ResponseReturnValue:
    place = get_place(place_id)
    form = CriteriaForm.from_values(place, read_criteria_values(get_facts(place_id)))
    return render_criteria_page(form, place_id)


@blueprint.post("/<id:place_id>/needs")
def save_criteria(place_id: int) -> ResponseReturnValue:
    place = get_place(place_id)
    form = CriteriaForm.from_request()
    if form.validate_edits():
        entries = form.get_edited_entries()
        try:
            editing.set_criterion_values(
                place_id, entries, author=get_moderator(), expected_version=form.version.data
            )
        except editing.StalePlaceError as error:
            form = form.rebase(place, read_criteria_values(get_facts(place_id)), error)
        else:
            return redirect_with_confirmation(
                "Needs saved." if entries else "Nothing had changed.",
                ".edit_criteria",
                place_id=place_id,
            )
    return render_criteria_page(form, place_id)


def render_criteria_page(form: CriteriaForm, place_id: int) -> ResponseReturnValue:
    return render_form_page(
        "places/criteria.html",
        form,
        place=get_place(place_id),
        facts=get_facts(place_id),
    )


@blueprint.get("/<id:place_id>/history")
def show_history(place_id: int) -> ResponseReturnValue:
    return render_template(
        "backoffice/places/history.html",
        place=get_place(place_id),
        page=select_page(select_changes(place_id)),
    )
