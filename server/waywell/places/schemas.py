from datetime import date, datetime
from typing import Annotated, Any, Literal

from pydantic import AfterValidator, BeforeValidator, Field, WithJsonSchema

from waywell.cities.schemas import SearchText
from waywell.pagination import PageQuery
from waywell.places.criteria import CRITERIA_BY_ID, CriterionGroup, CriterionValue
from waywell.places.models import Category, FactSource, PlaceStatus
from waywell.schemas import Id, Latitude, Longitude, Schema

RADII_KM = (1, 5, 20, 50)


def check_criterion_id(criterion_id: str) -> str:
    if criterion_id not in CRITERIA_BY_ID:
        raise ValueError("One of these needs is not on our list.")
    return criterion_id


def split_commas(value: Any) -> Any:
    return [part for part in value.split(",") if part] if isinstance(value, str) else value


CriterionId = Annotated[
    str,
    AfterValidator(check_criterion_id),
    WithJsonSchema({"type": "string", "examples": ["wheelchair_access"]}),
]


class PlaceQuery(PageQuery):
    lat: Latitude
    lon: Longitude
    radius: float = Field(default=5, gt=0, le=max(RADII_KM), description="In kilometres.")
    q: SearchText = ""
    category: Category | None = None
    criteria: Annotated[
        list[CriterionId], BeforeValidator(split_commas), WithJsonSchema({"type": "string"})
    ] = Field(default_factory=list, description="Criterion ids, separated by commas.")
    certified_only: bool = False
    match_all: bool = False


class PlaceOverview(Schema):
    id: Id
    name: str
    category: Category
    subcategory: str | None
    lat: float
    lon: float
    address: str | None
    city: str | None
    near_city: str | None = Field(description="Set when `city` is null. Not part of the address.")
    certified: bool
    rating_avg: float | None
    rating_count: int
    accessibility_rating_avg: float | None
    thumbnail_url: str | None


class PlaceSummary(PlaceOverview):
    distance_meters: int
    met_criteria_ids: list[str]
    unmet_criteria_ids: list[str]
    unknown_criteria_ids: list[str]
    highlight_criteria_ids: list[str] = Field(
        description="Up to three criteria that the place meets, requested or not."
    )
    barrier_criteria_ids: list[str] = Field(
        description="Up to three criteria whose value is no, requested or not."
    )


class PlacePage(Schema):
    items: list[PlaceSummary]
    next_cursor: str | None
    corrected_query: str | None = Field(
        description="The spelling that was searched instead, when `q` matched nothing."
    )


class PlaceFact(Schema):
    criterion_id: str
    value: CriterionValue
    note: str | None
    source: FactSource | None
    source_label: str | None
    checked_at: date | None = Field(description="The survey date, if the source gives one.")
    recorded_at: date | None = Field(description="The date when Waywell stored the value.")


class PlaceImage(Schema):
    url: str
    thumbnail_url: str
    description: str


class PlaceAttribution(Schema):
    source: FactSource
    text: str
    url: str | None


class OpeningDay(Schema):
    date: date
    weekday: str
    hours: list[str] = Field(description="Lines such as “09:00–14:00”, “Open 24 hours”, “Closed”.")


class OpeningStatus(Schema):
    state: Literal["open", "closed"]
    detail: str | None = Field(description="Follows the state: “until 18:00”, “24 hours”.")
    valid_until: datetime = Field(description="Make no open or closed claim after this instant.")


class OpeningSchedule(Schema):
    week: list[OpeningDay] = Field(description="Seven days from today at the place.")
    status: OpeningStatus | None


class PlaceDetail(PlaceOverview):
    status: PlaceStatus
    postal_code: str | None
    time_zone: str
    certified_at: date | None
    opening_hours: str | None = Field(description="As written. Show it when `schedule` is null.")
    schedule: OpeningSchedule | None
    photo_urls: list[str]
    photos: list[PlaceImage]
    tour_video_url: str | None
    tour_poster_url: str | None
    tour_description: str | None
    criteria: list[PlaceFact] = Field(description="Every criterion, in catalogue order.")
    attributions: list[PlaceAttribution]
    web_url: str = Field(description="The public page, for sharing.")


class CriterionSummary(Schema):
    id: str
    group: CriterionGroup
    label: str
    description: str


class CriterionList(Schema):
    items: list[CriterionSummary]
    next_cursor: str | None = Field(description="Always null: the list is complete.")
