"""The form that edits the text alternative of a photo or a tour."""

from collections.abc import Callable

from flask.typing import ResponseReturnValue
from wtforms import HiddenField, StringField

from waywell.backoffice.forms import BackOfficeForm, render_form_page
from waywell.places.lookup import get_place


class DescriptionForm(BackOfficeForm):
    """A subclass declares `description`, its place tab and the noun that users see."""

    tab: str
    noun: str
    description: StringField
    expected_description = HiddenField(default="")

    def save_edit(self, describe: Callable[[str, str], None]) -> bool:
        """Call `describe(description, expected_description)` on a valid submission.

        Return whether it was saved.
        """
        if self.validate_submission():
            with self.collect_errors():
                describe(str(self.description.data), str(self.expected_description.data))
                return True
        return False

    def render_page(
        self, place_id: int, saved_description: str, picture_url: str | None, removal_url: str
    ) -> ResponseReturnValue:
        # A refused submission keeps its own text.
        if not self.errors:
            self.description.data = saved_description
        return render_form_page(
            "places/description.html",
            self,
            place=get_place(place_id),
            tab=self.tab,
            noun=self.noun,
            saved_description=saved_description,
            picture_url=picture_url,
            removal_url=removal_url,
        )
