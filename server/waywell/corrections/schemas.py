"""Request and response bodies of the correction routes."""

from datetime import datetime
from typing import Annotated

from pydantic import Field

from waywell.corrections.models import CorrectionKind, CorrectionStatus
from waywell.places.criteria import CriterionValue
from waywell.places.models import Category
from waywell.places.schemas import CriterionId
from waywell.schemas import Id, InputText, Latitude, Longitude, Schema, build_length_validator

Note = Annotated[InputText, build_length_validator(0, 500, "Use up to 500 characters.")]
PlaceName = Annotated[InputText, build_length_validator(2, 120, "Use 2 to 120 characters.")]
Address = Annotated[InputText, build_length_validator(0, 200, "Use up to 200 characters.")]


class PlacePosition(Schema):
    lat: Latitude
    lon: Longitude


class ClosureReport(Schema):
    place_id: Id
    note: Note | None = None


class ValueSuggestion(ClosureReport):
    criterion_id: CriterionId
    value: CriterionValue


class PlaceSuggestion(Schema):
    name: PlaceName
    category: Category
    position: PlacePosition | None = Field(
        default=None, description="Without it, `address` and `cityId` are required."
    )
    address: Address | None = None
    city_id: Id | None = None
    note: Note | None = None


class CorrectionApproval(Schema):
    is_certified_confirmed: bool = Field(
        default=False, description="Required for a certified place, which Waywell vouches for."
    )
    position: PlacePosition | None = Field(
        default=None, description="Of a new place. Required when its position is approximate."
    )


class CorrectionDetail(Schema):
    id: Id
    kind: CorrectionKind
    status: CorrectionStatus
    place_id: Id | None
    place_name: str
    criterion_id: str | None
    criterion_label: str | None
    value: CriterionValue | None
    note: str | None
    category: Category | None
    address: str | None
    city: str | None
    reject_reason: str | None
    created_at: datetime


class CorrectionPage(Schema):
    items: list[CorrectionDetail]
    next_cursor: str | None


class PendingCorrection(CorrectionDetail):
    author_name: str | None
    is_certified: bool
    current_value: CriterionValue
    current_note: str | None
    position: PlacePosition | None = Field(description="Of a new place.")
    is_position_approximate: bool = Field(description="The position is the centre of `city`.")


class PendingCorrectionPage(Schema):
    items: list[PendingCorrection]
    next_cursor: str | None
