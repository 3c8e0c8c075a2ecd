"""The length of each queue."""

from sqlalchemy import ColumnElement, func, select

from waywell.corrections.service import count_pending_corrections
from waywell.database import db
from waywell.events.models import Event, EventStatus
from waywell.moderation.schemas import ModerationCounts
from waywell.reviews.models import QUEUED_STATUSES, Review


def count_queues() -> ModerationCounts:
    return ModerationCounts(
        events=count_rows(Event.status == EventStatus.PENDING),
        reviews=count_rows(Review.status.in_(QUEUED_STATUSES)),
        corrections=count_pending_corrections(),
    )


def count_rows(condition: ColumnElement[bool]) -> int:
    return db.session.execute(select(func.count()).where(condition)).scalar_one()
