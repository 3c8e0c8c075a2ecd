"""The forms for a place's details and criteria."""

import json
from dataclasses import dataclass
from typing import Any, Self

from flask import request
from pydantic import TypeAdapter, ValidationError
from werkzeug.datastructures import MultiDict
from wtforms import BooleanField, FloatField, HiddenField, RadioField, SelectField
from wtforms.validators import InputRequired, NumberRange
from wtforms.widgets import TextInput

from waywell.backoffice.change_labels import DETAIL_LABELS
from waywell.backoffice.forms import (
    VersionedForm,
    build_choices,
    build_text_field,
    collapse_whitespace,
)
from waywell.errors import InvalidInputError
from waywell.places.criteria import CRITERIA, CriterionValue
from waywell.places.editing import DETAIL_FIELD_NAMES, CriterionEntry, StalePlaceError
from waywell.places.labels import CATEGORY_LABELS, VALUE_LABELS
from waywell.places.models import Category, Place, PlaceCriterion

# Field names with the text that each control holds.
FormValues = dict[str, str]
FORM_VALUES_ADAPTER = TypeAdapter(FormValues)
MAX_NOTE_LENGTH = 500


@dataclass(frozen=True)
class ConcurrentChange:
    label: str
    saved_text: str


class PlaceEditForm(VersionedForm):
    """Carries the values that it first displayed, to tell which ones the moderator edited."""

    baseline = HiddenField()
    concurrent_changes: tuple[ConcurrentChange, ...] = ()

    @classmethod
    def from_values(
        cls, place: Place, saved_values: FormValues, edits: FormValues | None = None
    ) -> Self:
        state = {"version": str(place.version), "baseline": json.dumps(saved_values)}
        return cls(MultiDict(saved_values | (edits or {}) | state))

    def get_baseline(self) -> FormValues:
        try:
            return FORM_VALUES_ADAPTER.validate_json(self.baseline.data or "")
        except ValidationError:
            raise InvalidInputError("We could not read that form. Open the page again.") from None

    def get_edits(self) -> FormValues:
        return {
            name: request.form.get(name, "")
            for name, text in self.get_baseline().items()
            if name in self
            and collapse_whitespace(request.form.get(name)) != collapse_whitespace(text)
        }

    def validate_edits(self) -> bool:
        """Skip untouched fields: an imported value may exceed this form's limits."""
        for name in self.get_edits():
            self[name].validate(self)
        return not self.errors

    def rebase(self, place: Place, saved_values: FormValues, error: StalePlaceError) -> Self:
        """A new form with this moderator's edits on top of the values that are saved now."""
        form = self.from_values(place, saved_values, self.get_edits())
        form.add_error(error)
        baseline = self.get_baseline()
        form.concurrent_changes = tuple(
            ConcurrentChange(str(self[name].label.text), self.format_value(name, text))
            for name, text in saved_values.items()
            if text != baseline.get(name)
        )
        return form

    def format_value(self, field_name: str, text: str) -> str:
        choices = getattr(self[field_name], "choices", [])
        return next((choice.label for choice in choices if choice.value == text), text)


class CoordinateField(FloatField):
    # In a number input, an arrow key or the scroll wheel moves the place by a whole degree.
    widget = TextInput()

    def process_formdata(self, valuelist: list[str]) -> None:
        try:
            self.data = float(valuelist[0].replace(",", ".")) if valuelist else None
        except ValueError:
            # `NumberRange` reports this, in the words of the field.
            self.data = None


def build_coordinate_field(label: str, max_degrees: int, example: str) -> CoordinateField:
    message = f"Enter a number from -{max_degrees} to {max_degrees}, like {example}."
    return CoordinateField(
        label,
        [InputRequired(message), NumberRange(-max_degrees, max_degrees, message)],
        description=f"In decimal degrees, like {example}.",
    )


class DetailsForm(PlaceEditForm):
    name = build_text_field(DETAIL_LABELS["name"], 200, required_message="Enter the place’s name.")
    category = SelectField(
        DETAIL_LABELS["category"],
        [InputRequired("Choose a category.")],
        choices=build_choices({"": "Choose…"} | CATEGORY_LABELS),
    )
    subcategory = build_text_field(
        DETAIL_LABELS["subcategory"], 100, description="Such as Café or Pharmacy."
    )
    address = build_text_field(DETAIL_LABELS["address"], 300)
    postal_code = build_text_field(DETAIL_LABELS["postal_code"], 20)
    city = build_text_field(DETAIL_LABELS["city"], 100)
    lat = build_coordinate_field(DETAIL_LABELS["lat"], 90, "51.4545")
    lon = build_coordinate_field(DETAIL_LABELS["lon"], 180, "-2.5879")
    opening_hours = build_text_field(
        DETAIL_LABELS["opening_hours"],
        500,
        description="Write them like “Mo-Fr 09:00-18:00; Sa 10:00-14:00”, and the app says when "
        "the place is open. It shows any other text as written.",
    )

    def get_details(self) -> dict[str, Any]:
        details = {name: self[name].data for name in DETAIL_FIELD_NAMES}
        return details | {"category": Category(self.category.data)}


def read_detail_values(place: Place) -> FormValues:
    values = {name: getattr(place, name) for name in DETAIL_FIELD_NAMES}
    return {name: "" if value is None else str(value) for name, value in values.items()}


class CriteriaForm(PlaceEditForm):
    """Has `<id>-value`, `<id>-note` and `<id>-confirmed` fields for each criterion."""

    def get_edited_entries(self) -> list[CriterionEntry]:
        edited_ids = {name.partition("-")[0] for name in self.get_edits()}
        return [
            CriterionEntry(
                criterion.id,
                CriterionValue(self[f"{criterion.id}-value"].data),
                self[f"{criterion.id}-note"].data,
            )
            for criterion in CRITERIA
            if criterion.id in edited_ids
        ]


for _criterion in CRITERIA:
    _fields = {
        "value": RadioField(_criterion.label, choices=build_choices(VALUE_LABELS)),
        "note": build_text_field(f"Note on {_criterion.label}", MAX_NOTE_LENGTH),
        "confirmed": BooleanField(f"{_criterion.label} is still right"),
    }
    for _suffix, _field in _fields.items():
        setattr(CriteriaForm, f"{_criterion.id}-{_suffix}", _field)


def read_criteria_values(facts: dict[str, PlaceCriterion]) -> FormValues:
    values = {}
    for criterion in CRITERIA:
        fact = facts.get(criterion.id)
        values[f"{criterion.id}-value"] = str(fact.value if fact else CriterionValue.UNKNOWN)
        values[f"{criterion.id}-note"] = fact.note if fact and fact.note else ""
        values[f"{criterion.id}-confirmed"] = ""
    return values
