"""Request and response bodies of the event routes."""

from datetime import date, datetime
from typing import Annotated

from pydantic import AfterValidator, Field, PlainSerializer, WithJsonSchema

from waywell.events.models import EventStatus
from waywell.pagination import PageQuery
from waywell.places.models import Category
from waywell.schemas import Id, InputText, Latitude, Longitude, Schema, build_length_validator

# Far enough from the limits of `datetime` that no time zone conversion overflows.
SUPPORTED_YEARS = range(1970, 3000)


def check_year(value: datetime) -> datetime:
    if value.year not in SUPPORTED_YEARS:
        raise ValueError("Check the year.")
    return value


Title = Annotated[InputText, build_length_validator(3, 120, "Use 3 to 120 characters.")]
Description = Annotated[
    InputText, build_length_validator(1, 4000, "Describe the event in up to 4,000 characters.")
]
AccessibilityNotes = Annotated[
    InputText, build_length_validator(1, 1000, "Describe the access in up to 1,000 characters.")
]
ShortText = Annotated[InputText, build_length_validator(0, 200, "Use up to 200 characters.")]
ProposedTime = Annotated[
    datetime,
    AfterValidator(check_year),
    WithJsonSchema(
        {
            "type": "string",
            "description": "Wall time at the venue, or an exact instant if it has a UTC offset.",
            "examples": ["2030-07-10T20:00"],
        }
    ),
]
WallTime = Annotated[
    datetime,
    PlainSerializer(lambda value: value.isoformat(timespec="minutes"), str, when_used="json"),
    WithJsonSchema({"type": "string", "description": "Wall time at the venue: YYYY-MM-DDTHH:mm."}),
]


class EventQuery(PageQuery):
    lat: Latitude
    lon: Longitude
    from_date: date | None = Field(default=None, alias="from", description="A date at the venue.")
    to_date: date | None = Field(default=None, alias="to", description="Inclusive.")


class EventContent(Schema):
    title: Title
    description: Description
    category: Category
    accessibility_notes: AccessibilityNotes
    is_yearly: bool = False
    start_at: ProposedTime
    end_at: ProposedTime
    place_id: Id | None = None
    address: ShortText | None = Field(default=None, description="With `cityId`, not `placeId`.")
    city_id: Id | None = None
    photo_id: Id | None = None
    photo_description: ShortText | None = None


class EventProposal(EventContent):
    submission_key: InputText | None = Field(
        default=None, max_length=100, description="Requests with the same key create one event."
    )


class EventSummary(Schema):
    id: Id
    title: str
    category: Category
    accessibility_notes: str
    is_yearly: bool
    start_at: datetime
    end_at: datetime
    local_start: WallTime
    local_end: WallTime
    time_zone: str
    place_id: Id | None
    place_name: str | None
    address: str | None
    city: str
    lat: float
    lon: float
    is_position_approximate: bool
    thumbnail_url: str | None


class EventDetail(EventSummary):
    description: str
    city_id: Id | None
    photo_id: Id | None
    photo_url: str | None
    photo_description: str | None
    status: EventStatus
    reject_reason: str | None
    version: int
    web_url: str = Field(description="The public page, for sharing.")


class UnlistedEvent(Schema):
    """An event that was taken down: only enough for a member to recognise it."""

    title: str
    start_at: datetime
    end_at: datetime
    local_start: WallTime
    local_end: WallTime


class EventPage(Schema):
    items: list[EventSummary]
    next_cursor: str | None


class EventDetailPage(Schema):
    items: list[EventDetail]
    next_cursor: str | None
