"""Certify a place, withdraw its certification, close it and reopen it."""

from apiflask import APIBlueprint
from flask import request
from flask.typing import ResponseReturnValue
from wtforms import DateField
from wtforms.validators import DataRequired

from waywell.backoffice.access import get_moderator
from waywell.backoffice.forms import VersionedForm, redirect_with_confirmation, render_form_page
from waywell.backoffice.place_queries import get_facts
from waywell.errors import InvalidInputError
from waywell.places import editing
from waywell.places.lookup import get_place

blueprint = APIBlueprint(
    "place_status", __name__, url_prefix="/places/<id:place_id>", enable_openapi=False
)

# Each action that takes no input, with its confirmation.
STATUS_ACTIONS = {
    "withdraw": (editing.withdraw_certification, "Certification withdrawn."),
    "close": (editing.close_place, "Place closed. It no longer appears in search."),
    "reopen": (editing.reopen_place, "Place reopened. It appears in search again."),
}


class StatusForm(VersionedForm):
    certified_at = DateField(
        "Date of the check",
        [DataRequired("Enter the date of the check.")],
        description="The badge shows this date.",
    )


@blueprint.route("/certification", methods=["GET", "POST"])
def edit_status(place_id: int) -> ResponseReturnValue:
    place = get_place(place_id)
    today = editing.get_local_date(place)
    form = StatusForm.from_request(version=place.version, certified_at=today)
    action = request.form.get("action")
    if request.method == "POST" and (action != "certify" or form.validate()):
        with form.collect_errors():
            return redirect_with_confirmation(
                apply_action(place_id, action, form), ".edit_status", place_id=place_id
            )
    # This page shows the place as it is now, so the next submission is not stale.
    form.set_version(place.version)
    return render_form_page(
        "places/status.html",
        form,
        place=place,
        facts=list(get_facts(place_id).values()),
        today=today,
    )


def apply_action(place_id: int, action: str | None, form: StatusForm) -> str:
    """Return the confirmation to display."""
    author, version = get_moderator(), form.version.data
    if action == "certify":
        editing.certify_place(
            place_id, author=author, certified_at=form.certified_at.data, expected_version=version
        )
        return "Place certified."
    if action not in STATUS_ACTIONS:
        raise InvalidInputError("Choose what to do with this place.")
    change_place, confirmation = STATUS_ACTIONS[action]
    change_place(place_id, author=author, expected_version=version)
    return confirmation
