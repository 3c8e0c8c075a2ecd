"""Request and response bodies of the review routes."""

from datetime import datetime
from typing import Annotated

from pydantic import Field

from waywell.accounts.schemas import CriterionIdSet
from waywell.pagination import PageQuery
from waywell.reviews.models import ReviewStatus
from waywell.schemas import Id, InputText, Schema, build_length_validator
from waywell.targets import TargetReference, TargetType

Rating = Annotated[int, Field(ge=1, le=5, strict=True)]
ReviewText = Annotated[
    InputText, build_length_validator(10, 2000, "Write between 10 and 2,000 characters.")
]


class ReviewContent(Schema):
    rating: Rating
    access_rating: Rating
    text: ReviewText
    criteria_experienced: CriterionIdSet = Field(default_factory=list)


class NewReview(TargetReference, ReviewContent):
    pass


class ReviewsQuery(TargetReference, PageQuery):
    pass


class MyReviewsQuery(PageQuery):
    target_type: TargetType | None = None
    target_id: Id | None = None


class ReviewDetail(TargetReference):
    id: Id
    # Both are null once the author has deleted their account.
    user_id: Id | None
    author_name: str | None
    rating: int
    access_rating: int
    text: str
    criteria_experienced: list[str]
    status: ReviewStatus
    created_at: datetime
    edited_at: datetime | None


class ReviewSummary(Schema):
    rating_count: int
    rating_avg: float | None
    accessibility_rating_avg: float | None
    rating_distribution: list[int] = Field(description="The number of ratings of 1, 2, 3, 4 and 5.")
    experienced_counts: dict[str, int] = Field(description="Reviewers per criterion id.")


class ReviewPage(Schema):
    items: list[ReviewDetail]
    next_cursor: str | None
    summary: ReviewSummary


class MyReview(ReviewDetail):
    target_name: str
    reject_reason: str | None


class MyReviewPage(Schema):
    items: list[MyReview]
    next_cursor: str | None
