from apiflask import APIBlueprint

from waywell.accounts.access import get_current_user, require_moderator
from waywell.events.schemas import EventDetail
from waywell.moderation import event_queue, review_queue
from waywell.moderation.counts import count_queues
from waywell.moderation.schemas import (
    EventApproval,
    ModerationCounts,
    PendingEventPage,
    ReportedReviewPage,
    ReviewApproval,
    VersionedRejection,
)
from waywell.pagination import PageQuery

blueprint = APIBlueprint("moderation", __name__, url_prefix="/moderation")


@blueprint.get("/events")
@require_moderator
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(PendingEventPage)
@blueprint.doc(operation_id="listPendingEvents", security="bearer")
def list_pending_events(query: PageQuery) -> PendingEventPage:
    return event_queue.list_pending_events(query)


@blueprint.post("/events/<id:event_id>/approve")
@require_moderator
@blueprint.input(EventApproval, arg_name="approval")
@blueprint.output(EventDetail)
@blueprint.doc(operation_id="approveEvent", security="bearer")
def approve_event(event_id: int, approval: EventApproval) -> EventDetail:
    event = event_queue.approve_event(event_id, get_current_user(), approval.version)
    return EventDetail.model_validate(event)


@blueprint.post("/events/<id:event_id>/reject")
@require_moderator
@blueprint.input(VersionedRejection, arg_name="rejection")
@blueprint.output(EventDetail)
@blueprint.doc(operation_id="rejectEvent", security="bearer")
def reject_event(event_id: int, rejection: VersionedRejection) -> EventDetail:
    event = event_queue.reject_event(
        event_id, get_current_user(), rejection.reason, rejection.version
    )
    return EventDetail.model_validate(event)


@blueprint.get("/reviews")
@require_moderator
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(ReportedReviewPage)
@blueprint.doc(operation_id="listReportedReviews", security="bearer")
def list_reported_reviews(query: PageQuery) -> ReportedReviewPage:
    return review_queue.list_reported_reviews(query)


@blueprint.post("/reviews/<id:review_id>/approve")
@require_moderator
@blueprint.input(ReviewApproval, arg_name="approval")
@blueprint.output({}, status_code=204)
@blueprint.doc(operation_id="approveReview", security="bearer")
def approve_review(review_id: int, approval: ReviewApproval) -> str:
    review_queue.decide_review(
        review_id, get_current_user(), reject_reason=None, expected_version=approval.version
    )
    return ""


@blueprint.post("/reviews/<id:review_id>/reject")
@require_moderator
@blueprint.input(VersionedRejection, arg_name="rejection")
@blueprint.output({}, status_code=204)
@blueprint.doc(operation_id="rejectReview", security="bearer")
def reject_review(review_id: int, rejection: VersionedRejection) -> str:
    review_queue.decide_review(
        review_id,
        get_current_user(),
        reject_reason=rejection.reason,
        expected_version=rejection.version,
    )
    return ""


@blueprint.get("/counts")
@require_moderator
@blueprint.output(ModerationCounts)
@blueprint.doc(operation_id="getModerationCounts", security="bearer")
def get_moderation_counts() -> ModerationCounts:
    return count_queues()
