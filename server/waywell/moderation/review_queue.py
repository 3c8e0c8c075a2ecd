"""The queue of reported reviews, and of those that replace a hidden one."""

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from waywell.accounts.models import User
from waywell.database import db
from waywell.live.publish import MODERATORS_ROOM, Topic, publish_update
from waywell.moderation.decisions import record_decision
from waywell.moderation.schemas import QueuedReview, ReportedReview, ReportedReviewPage
from waywell.pagination import PageQuery, fetch_page_by_id
from waywell.reviews.models import QUEUED_STATUSES, Review, ReviewReport, ReviewStatus
from waywell.reviews.service import handle_review_change
from waywell.reviews.target_names import get_target_names


def list_reported_reviews(query: PageQuery) -> ReportedReviewPage:
    """List queued reviews, oldest first. The reporters are counted but never named."""
    statement = (
        select(Review).options(joinedload(Review.author)).where(Review.status.in_(QUEUED_STATUSES))
    )
    reviews, next_cursor = fetch_page_by_id(statement, Review.id, query)
    target_names = get_target_names(review.target for review in reviews)
    report_counts = count_reports([review.id for review in reviews])
    items = [
        ReportedReview(
            **dict(QueuedReview.model_validate(review)),
            target_name=target_names[review.target],
            report_count=report_counts.get(review.id, 0),
        )
        for review in reviews
    ]
    return ReportedReviewPage(items=items, next_cursor=next_cursor)


def count_reports(review_ids: list[int]) -> dict[int, int]:
    rows = db.session.execute(
        select(ReviewReport.review_id, func.count())
        .where(ReviewReport.review_id.in_(review_ids))
        .group_by(ReviewReport.review_id)
    )
    return dict(rows.all())


def decide_review(
    review_id: int, moderator: User, *, reject_reason: str | None, expected_version: int | None
) -> None:
    """Hide the review if `reject_reason` is given; otherwise publish it."""
    review = record_decision(
        Review,
        review_id,
        moderator,
        expected_statuses=QUEUED_STATUSES,
        new_status=ReviewStatus.PUBLISHED if reject_reason is None else ReviewStatus.HIDDEN,
        reject_reason=reject_reason,
        expected_version=expected_version,
    )
    handle_review_change(review)
    publish_update(MODERATORS_ROOM, Topic.MODERATION, [review.id])
