import pytest

from tests.accounts.factories import create_auth_headers
from tests.places.factories import create_place
from tests.reviews.factories import create_review
from waywell.reviews.models import ReviewStatus


@pytest.fixture
def review(app):
    return create_review(place_id=create_place().id)


def report_review(client, review, headers):
    return client.post(f"/reviews/{review.id}/report", headers=headers)


def test_reported_review_stays_visible_and_counted(client, review):
    report_review(client, review, create_auth_headers())

    page = client.get(f"/reviews?targetType=place&targetId={review.place_id}").json

    assert [item["status"] for item in page["items"]] == ["reported"]
    assert page["summary"]["ratingCount"] == 1


def test_member_cannot_requeue_a_review_that_a_moderator_kept(client, review):
    headers = create_auth_headers()
    report_review(client, review, headers)
    review.status = ReviewStatus.PUBLISHED

    report_review(client, review, headers)

    assert review.status == "published"


def test_member_can_report_again_after_an_edit(client, review):
    headers = create_auth_headers()
    report_review(client, review, headers)
    review.status = ReviewStatus.PUBLISHED
    review.version = 2

    report_review(client, review, headers)

    assert review.status == "reported"


def test_report_does_not_reveal_a_hidden_review(client, review):
    review.status = ReviewStatus.HIDDEN

    assert report_review(client, review, create_auth_headers()).status_code == 404
    assert review.status == "hidden"


def test_thirty_first_report_in_a_day_is_refused(client, review):
    headers = create_auth_headers()
    reviews = [create_review(place_id=review.place_id) for _ in range(31)]

    statuses = [report_review(client, other, headers).status_code for other in reviews]

    assert statuses == [204] * 30 + [429]
