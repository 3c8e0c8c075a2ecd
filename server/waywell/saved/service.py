"""Saving places and events, and listing them with their full detail."""

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from waywell.accounts.models import User
from waywell.database import db
from waywell.errors import InvalidInputError
from waywell.events.schemas import EventDetail, UnlistedEvent
from waywell.events.service import get_saved_events
from waywell.pagination import fetch_page_by_id
from waywell.places.detail import get_place_details
from waywell.reviews.target_names import require_public_target
from waywell.saved.models import SavedItem
from waywell.saved.schemas import (
    MAX_SAVED_ITEM_COUNT,
    SavedItemDetail,
    SavedItemPage,
    SavedItemsQuery,
)
from waywell.targets import Target


def list_saved_items(user: User, query: SavedItemsQuery) -> SavedItemPage:
    """The items of `user`, newest first."""
    statement = select(SavedItem).where(SavedItem.user_id == user.id)
    items, next_cursor = fetch_page_by_id(statement, SavedItem.id, query, descending=True)
    details = build_details(items)
    if not query.include_unlisted_events:
        details = [detail for detail in details if detail.unlisted_event is None]
    return SavedItemPage(items=details, next_cursor=next_cursor)


def save_item(user: User, target: Target) -> SavedItemDetail:
    """Save `target`, or return the existing item."""
    require_public_target(target)
    # Serialises this member's saves, so that the count below includes concurrent ones.
    db.session.execute(select(User.id).where(User.id == user.id).with_for_update(key_share=True))
    item = db.session.scalars(
        insert(SavedItem)
        .values(user_id=user.id, **target.column_values)
        .on_conflict_do_update(
            index_elements=[target.type.column_name, "user_id"], set_={"user_id": user.id}
        )
        .returning(SavedItem)
    ).one()
    item_count = db.session.scalars(select(func.count()).where(SavedItem.user_id == user.id)).one()
    if item_count > MAX_SAVED_ITEM_COUNT:
        raise InvalidInputError(
            f"You can save up to {MAX_SAVED_ITEM_COUNT:,} places and events. Remove one first."
        )
    return build_details([item])[0]


def remove_saved_item(user: User, target: Target) -> None:
    db.session.execute(
        delete(SavedItem).where(SavedItem.user_id == user.id, SavedItem.match_target(target))
    )


def build_details(items: list[SavedItem]) -> list[SavedItemDetail]:
    places = get_place_details([item.place_id for item in items if item.place_id])
    events = get_saved_events([item.event_id for item in items if item.event_id])
    details = []
    for item in items:
        event = events[item.event_id] if item.event_id else None
        details.append(
            SavedItemDetail(
                id=item.id,
                target_type=item.target_type,
                target_id=item.target_id,
                saved_at=item.saved_at,
                place=places[item.place_id] if item.place_id else None,
                event=event if isinstance(event, EventDetail) else None,
                unlisted_event=event if isinstance(event, UnlistedEvent) else None,
            )
        )
    return details
