"""Sample reviews. The sample member has none, so that writing one can be tried anywhere."""

from datetime import timedelta

from dev.sample_data.accounts import SampleAccounts
from dev.sample_data.content_files import read_content

from waywell.database import db, get_current_time
from waywell.places.models import Place
from waywell.reviews.models import Review
from waywell.reviews.service import report_review
from waywell.reviews.summaries import refresh_rating_summaries
from waywell.targets import TargetType


def create_reviews(places: dict[str, Place], accounts: SampleAccounts) -> None:
    entries_by_place_name = read_content("reviews")
    for place_index, (place_name, entries) in enumerate(entries_by_place_name.items()):
        for index, entry in enumerate(entries):
            is_reported = entry.pop("is_reported", False)
            author = accounts.reviewers[(place_index * 5 + index) % len(accounts.reviewers)]
            review = Review(
                place_id=places[place_name].id,
                user_id=author.id,
                created_at=get_current_time() - timedelta(days=6 * (len(entries) - index) - 4),
                **entry,
            )
            db.session.add(review)
            if is_reported:
                db.session.flush()
                report_review(accounts.reviewers[0], review.id)
    place_ids = [places[place_name].id for place_name in entries_by_place_name]
    refresh_rating_summaries(TargetType.PLACE, place_ids)
