"""Review routes."""

from apiflask import APIBlueprint

from waywell.accounts.access import get_current_user, require_member
from waywell.reviews import service
from waywell.reviews.schemas import (
    MyReview,
    MyReviewPage,
    MyReviewsQuery,
    NewReview,
    ReviewContent,
    ReviewPage,
    ReviewsQuery,
)

blueprint = APIBlueprint("reviews", __name__)


@blueprint.get("/reviews")
@blueprint.input(ReviewsQuery, location="query")
@blueprint.output(ReviewPage)
@blueprint.doc(operation_id="listReviews")
def list_reviews(query_data: ReviewsQuery) -> ReviewPage:
    return service.list_reviews(query_data.target, query_data)


@blueprint.get("/reviews/mine")
@require_member
@blueprint.input(MyReviewsQuery, location="query")
@blueprint.output(MyReviewPage)
@blueprint.doc(operation_id="listMyReviews", security="bearer")
def list_my_reviews(query_data: MyReviewsQuery) -> MyReviewPage:
    """List the caller's reviews, or their review of one target."""
    return service.list_my_reviews(get_current_user(), query_data)


@blueprint.post("/reviews")
@require_member
@blueprint.input(NewReview)
@blueprint.output(MyReview, status_code=201)
@blueprint.doc(operation_id="createReview", security="bearer")
def create_review(json_data: NewReview) -> MyReview:
    """Post a review. A second one for the same target gives 409 with `existingId`."""
    return service.create_review(get_current_user(), json_data.target, json_data)


@blueprint.put("/reviews/<id:review_id>")
@require_member
@blueprint.input(ReviewContent)
@blueprint.output(MyReview)
@blueprint.doc(operation_id="updateReview", security="bearer")
def update_review(review_id: int, json_data: ReviewContent) -> MyReview:
    return service.update_review(get_current_user(), review_id, json_data)


@blueprint.delete("/reviews/<id:review_id>")
@require_member
@blueprint.output({}, status_code=204)
@blueprint.doc(operation_id="deleteReview", security="bearer")
def delete_review(review_id: int) -> str:
    service.delete_review(get_current_user(), review_id)
    return ""


@blueprint.post("/reviews/<id:review_id>/report")
@require_member
@blueprint.output({}, status_code=204)
@blueprint.doc(operation_id="reportReview", security="bearer")
def report_review(review_id: int) -> str:
    """Ask moderators to check a review. It stays visible until one hides it."""
    service.report_review(get_current_user(), review_id)
    return ""
