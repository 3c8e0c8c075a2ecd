"""Jinja filters that put a stored change or difference into users' words."""

from datetime import date

from waywell.places.criteria import CRITERIA_BY_ID, CriterionValue
from waywell.places.labels import CATEGORY_LABELS, VALUE_LABELS
from waywell.places.models import Category
from waywell.templating import format_date

DETAIL_LABELS = {
    "name": "Name",
    "category": "Category",
    "subcategory": "Kind of place",
    "address": "Street address",
    "postal_code": "Postcode",
    "city": "Town or city",
    "lat": "Latitude",
    "lon": "Longitude",
    "opening_hours": "Opening hours",
    "position": "Position",
    "status": "Listing",
}
STATUS_LABELS = {"listed": "Listed", "unlisted": "No longer listed", "closed": "Closed"}


def format_subject(subject: str) -> str:
    """`subject` is a criterion id or a column of `place`."""
    return CRITERIA_BY_ID[subject].label if subject in CRITERIA_BY_ID else DETAIL_LABELS[subject]


def format_value(value: str | None, subject: str) -> str:
    if subject in CRITERIA_BY_ID:
        return VALUE_LABELS[CriterionValue(value or CriterionValue.UNKNOWN)]
    if subject == "certified_at":
        return format_date(date.fromisoformat(value)) if value else "Not certified"
    if value is None:
        return "Blank"
    if subject == "category":
        return CATEGORY_LABELS[Category(value)]
    return STATUS_LABELS[value] if subject == "status" else value
