from tests.accounts.factories import create_user
from waywell.database import db
from waywell.reviews.models import Review
from waywell.reviews.summaries import refresh_rating_summaries


def create_review(**overrides):
    """Pass `place_id` or `event_id`. Refreshes the target's rating summary."""
    values = {"rating": 4, "access_rating": 5, "text": "Level entrance and helpful staff."}
    if "user_id" not in overrides:
        values["user_id"] = create_user().id
    review = Review(**values | overrides)
    db.session.add(review)
    refresh_rating_summaries(review.target_type, [review.target_id])
    return review
