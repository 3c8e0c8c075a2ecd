"""Request and response bodies of the moderation routes."""

from datetime import datetime
from typing import Annotated

from pydantic import Field

from waywell.events.schemas import EventDetail
from waywell.reviews.models import ReviewStatus
from waywell.schemas import Id, InputText, Schema, build_length_validator
from waywell.targets import TargetType

MAX_REASON_LENGTH = 500

RejectReason = Annotated[
    InputText,
    build_length_validator(
        1, MAX_REASON_LENGTH, f"Give a reason of up to {MAX_REASON_LENGTH} characters."
    ),
]


class Rejection(Schema):
    reason: RejectReason


class VersionedRejection(Rejection):
    version: int | None = Field(default=None, description="The version that the moderator read.")


class EventApproval(Schema):
    version: int = Field(description="The version that the moderator read.")


class ReviewApproval(Schema):
    version: int | None = Field(default=None, description="The version that the moderator read.")


class PendingEvent(EventDetail):
    proposer_name: str | None
    created_at: datetime


class PendingEventPage(Schema):
    items: list[PendingEvent]
    next_cursor: str | None


class QueuedReview(Schema):
    id: Id
    target_type: TargetType
    target_id: Id
    author_name: str | None
    rating: int
    access_rating: int
    text: str
    status: ReviewStatus
    version: int
    created_at: datetime


class ReportedReview(QueuedReview):
    target_name: str
    report_count: int


class ReportedReviewPage(Schema):
    items: list[ReportedReview]
    next_cursor: str | None


class ModerationCounts(Schema):
    events: int
    reviews: int
    corrections: int
