"""Request and response bodies of the saved-item routes."""

from datetime import datetime

from pydantic import Field

from waywell.events.schemas import EventDetail, UnlistedEvent
from waywell.pagination import PageQuery
from waywell.places.schemas import PlaceDetail
from waywell.schemas import Id, Schema
from waywell.targets import TargetReference

MAX_SAVED_ITEM_COUNT = 1000


class SavedItemsQuery(PageQuery):
    limit: int = Field(
        default=20,
        ge=1,
        le=MAX_SAVED_ITEM_COUNT,
        description="The maximum returns every saved item, for offline use.",
    )
    # Opt-in: an app that predates it discards its offline copy if an item has no `event`.
    include_unlisted_events: bool = Field(
        default=False, description="Also return the events that a moderator has taken down."
    )


class SavedItemDetail(TargetReference):
    id: Id
    saved_at: datetime
    place: PlaceDetail | None
    event: EventDetail | None
    unlisted_event: UnlistedEvent | None = Field(
        default=None, description="Replaces `event` once a moderator has taken it down."
    )


class SavedItemPage(Schema):
    items: list[SavedItemDetail]
    next_cursor: str | None
