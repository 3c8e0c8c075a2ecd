"""Reading, writing and reporting reviews."""

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from waywell.accounts.models import User
from waywell.database import db, get_current_time
from waywell.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from waywell.live.publish import (
    MODERATORS_ROOM,
    Topic,
    get_target_room,
    get_user_room,
    publish_update,
)
from waywell.pagination import PageQuery, fetch_page_by_id
from waywell.rate_limits import build_daily_limit, consume_rate_limit
from waywell.reviews.models import (
    QUEUED_STATUSES,
    VISIBLE_STATUSES,
    Review,
    ReviewHold,
    ReviewReport,
    ReviewStatus,
)
from waywell.reviews.schemas import (
    MyReview,
    MyReviewPage,
    MyReviewsQuery,
    ReviewContent,
    ReviewDetail,
    ReviewPage,
    ReviewSummary,
)
from waywell.reviews.summaries import get_rating_summary, refresh_rating_summaries
from waywell.reviews.target_names import get_target_names, require_public_target
from waywell.targets import Target

REVIEW_LIMIT = build_daily_limit("reviews")
REPORT_LIMIT = build_daily_limit("reports")
# An app that predates the pending status shows this as the reason why the review is hidden.
PENDING_REASON = "It replaces a hidden review, so a moderator checks it before it appears."


def list_reviews(target: Target, page_query: PageQuery) -> ReviewPage:
    """The visible reviews of `target`, newest first, with its rating summary."""
    require_public_target(target)
    reviews, next_cursor = query_page(
        page_query, Review.match_target(target), Review.status.in_(VISIBLE_STATUSES)
    )
    return ReviewPage(
        items=[ReviewDetail.model_validate(review) for review in reviews],
        next_cursor=next_cursor,
        summary=ReviewSummary.model_validate(get_rating_summary(target)),
    )


def list_my_reviews(user: User, query: MyReviewsQuery) -> MyReviewPage:
    """The reviews that `user` wrote, hidden and pending ones included, newest first."""
    conditions = [Review.user_id == user.id]
    if query.target_type and query.target_id:
        conditions.append(Review.match_target(Target(query.target_type, query.target_id)))
    elif query.target_type or query.target_id:
        raise InvalidInputError("Give both “targetType” and “targetId”, or neither.")
    reviews, next_cursor = query_page(query, *conditions)
    return MyReviewPage(items=build_my_reviews(reviews), next_cursor=next_cursor)


def query_page(
    page_query: PageQuery, *conditions: ColumnElement[bool]
) -> tuple[list[Review], str | None]:
    statement = select(Review).options(joinedload(Review.author)).where(*conditions)
    return fetch_page_by_id(statement, Review.id, page_query, descending=True)


def build_my_reviews(reviews: list[Review]) -> list[MyReview]:
    target_names = get_target_names(review.target for review in reviews)
    return [
        MyReview(
            **dict(ReviewDetail.model_validate(review)),
            target_name=target_names[review.target],
            reject_reason=review.reject_reason,
        )
        for review in reviews
    ]


def create_review(user: User, target: Target, content: ReviewContent) -> MyReview:
    require_public_target(target)
    review = db.session.scalar(
        insert(Review)
        .values(user_id=user.id, **target.column_values, **get_content_values(content))
        .on_conflict_do_nothing()
        .returning(Review)
    )
    if review is None:
        raise ConflictError(
            f"You have already reviewed this {target.type}.",
            code="already_reviewed",
            existing_id=db.session.scalar(
                select(Review.id).where(Review.user_id == user.id, Review.match_target(target))
            ),
        )
    consume_rate_limit(REVIEW_LIMIT, user.id)
    # After the insert, which waits for a concurrent deletion and so for its hold.
    if delete_hold(user, target):
        review.status, review.reject_reason = ReviewStatus.PENDING, PENDING_REASON
    handle_review_change(review)
    return build_my_reviews([review])[0]


def delete_hold(user: User, target: Target) -> bool:
    """Return whether `user` had a hold on `target`."""
    statement = delete(ReviewHold).where(
        ReviewHold.user_id == user.id, ReviewHold.match_target(target)
    )
    return db.session.scalar(statement.returning(ReviewHold.id)) is not None


def update_review(user: User, review_id: int, content: ReviewContent) -> MyReview:
    """Replace the content. The status never changes, so an edit cannot undo a decision."""
    review = lock_own_review(user, review_id)
    values = get_content_values(content)
    if any(getattr(review, name) != value for name, value in values.items()):
        for name, value in values.items():
            setattr(review, name, value)
        review.version += 1
        review.edited_at = get_current_time()
        handle_review_change(review)
    return build_my_reviews([review])[0]


def delete_review(user: User, review_id: int) -> None:
    """A review that is not visible leaves a hold, so that reposting cannot undo a decision."""
    review = lock_own_review(user, review_id)
    if review.status not in VISIBLE_STATUSES:
        db.session.add(ReviewHold(user_id=user.id, **review.target.column_values))
    db.session.delete(review)
    handle_review_change(review)


def report_review(user: User, review_id: int) -> None:
    """Queue the review for moderation, unless `user` has already reported this version."""
    review = lock_review(user, review_id)
    report = db.session.get(ReviewReport, (review.id, user.id))
    if report and report.review_version == review.version:
        return
    consume_rate_limit(REPORT_LIMIT, user.id)
    db.session.merge(
        ReviewReport(review_id=review.id, user_id=user.id, review_version=review.version)
    )
    if review.status == ReviewStatus.PUBLISHED:
        review.status = ReviewStatus.REPORTED
        publish_update(MODERATORS_ROOM, Topic.MODERATION, [review.id])


def handle_review_change(review: Review) -> None:
    """Refresh the target's summary and notify open pages, after a write or a decision."""
    refresh_rating_summaries(review.target_type, [review.target_id])
    target_room = get_target_room(review.target_type, review.target_id)
    publish_update(target_room, Topic.REVIEWS, [review.id])
    if review.user_id is not None:
        publish_update(get_user_room(review.user_id), Topic.MY_REVIEWS, [review.id])
    if review.status in QUEUED_STATUSES:
        publish_update(MODERATORS_ROOM, Topic.MODERATION, [review.id])


def get_content_values(content: ReviewContent) -> dict[str, object]:
    return content.model_dump(by_alias=False, include=set(ReviewContent.model_fields))


def lock_review(user: User, review_id: int) -> Review:
    """A hidden or pending review exists only for its author."""
    review = db.session.get(Review, review_id, with_for_update=True, populate_existing=True)
    if review is None or (review.status not in VISIBLE_STATUSES and review.user_id != user.id):
        raise NotFoundError("This review has been removed.")
    return review


def lock_own_review(user: User, review_id: int) -> Review:
    review = lock_review(user, review_id)
    if review.user_id != user.id:
        raise ForbiddenError("You can only change your own review.")
    return review
