"""Announces changes to the Socket.IO clients of every web process."""

from collections.abc import Iterable
from enum import StrEnum

from sqlalchemy import func, select

from waywell.database import db
from waywell.schemas import Id, Schema

NOTIFICATION_CHANNEL = "waywell_live"
MODERATORS_ROOM = "moderators"
USER_ROOM_PREFIX = "user:"


class Topic(StrEnum):
    # To `MODERATORS_ROOM`: any queue changed.
    MODERATION = "moderation"
    # To a user's room.
    MY_EVENTS = "myEvents"
    MY_REVIEWS = "myReviews"
    MY_CORRECTIONS = "myCorrections"
    # To the room of a place or an event.
    REVIEWS = "reviews"


class LiveUpdate(Schema):
    room: str
    topic: Topic
    ids: list[Id]


def get_user_room(user_id: int) -> str:
    return f"{USER_ROOM_PREFIX}{user_id}"


def get_target_room(target_type: str, target_id: int) -> str:
    """The public room of a place or an event. `target_type` is "place" or "event"."""
    return f"{target_type}:{target_id}"


def publish_update(room: str, topic: Topic, ids: Iterable[int]) -> None:
    """PostgreSQL delivers the notification on commit and discards it on rollback."""
    payload = LiveUpdate(room=room, topic=topic, ids=list(ids)).model_dump_json()
    db.session.execute(select(func.pg_notify(NOTIFICATION_CHANNEL, payload)))
