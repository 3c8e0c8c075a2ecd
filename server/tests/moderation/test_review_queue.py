from tests.accounts.factories import create_auth_headers, create_moderator
from tests.events.factories import create_event
from tests.places.factories import create_place
from tests.reviews.factories import create_review
from waywell.database import db
from waywell.events.models import EventStatus
from waywell.reviews.models import ReviewStatus


def create_reported_review(**overrides):
    return create_review(place_id=create_place().id, status=ReviewStatus.REPORTED, **overrides)


def post_decision(client, review, action, **body):
    headers = create_auth_headers(create_moderator())
    response = client.post(f"/moderation/reviews/{review.id}/{action}", json=body, headers=headers)
    db.session.refresh(review)
    return response


def test_queue_names_the_target_and_counts_the_reports(client):
    review = create_review(event_id=create_event().id)
    create_review(place_id=create_place().id)
    for _ in range(2):
        client.post(f"/reviews/{review.id}/report", headers=create_auth_headers())

    page = client.get("/moderation/reviews", headers=create_auth_headers(create_moderator())).json

    assert [(item["targetName"], item["reportCount"]) for item in page["items"]] == [
        ("Relaxed concert", 2)
    ]


def test_queue_runs_four_statements(client, record_statements):
    headers = create_auth_headers(create_moderator())
    for _ in range(5):
        create_reported_review()

    with record_statements() as statements:
        assert len(client.get("/moderation/reviews", headers=headers).json["items"]) == 5

    assert len(statements) == 4


def test_approval_publishes_the_review_again(client):
    review = create_reported_review()

    response = post_decision(client, review, "approve", version=1)

    assert (response.status_code, review.status) == (204, "published")


def test_rejection_hides_the_review_with_its_reason(client):
    review = create_reported_review()

    post_decision(client, review, "reject", reason="Advertising")

    assert (review.status, review.reject_reason) == ("hidden", "Advertising")


def test_hidden_review_leaves_the_rating(client):
    review = create_reported_review(rating=1)
    create_review(place_id=review.place_id, rating=5)

    post_decision(client, review, "reject", reason="Advertising")

    place = client.get(f"/places/{review.place_id}").json
    assert (place["ratingAvg"], place["ratingCount"]) == (5, 1)


def test_second_decision_is_refused(client):
    review = create_reported_review()
    post_decision(client, review, "approve")

    response = post_decision(client, review, "reject", reason="Advertising")

    assert (response.status_code, review.status) == (409, "published")


def test_review_edited_after_it_was_read_is_not_approved(client):
    review = create_reported_review(version=2)

    assert post_decision(client, review, "approve", version=1).json["code"] == "stale_version"


def test_counts_hold_each_queues_length(client):
    create_event()
    create_event(status=EventStatus.PENDING)
    create_reported_review()
    create_reported_review()

    counts = client.get("/moderation/counts", headers=create_auth_headers(create_moderator())).json

    assert counts == {"events": 1, "reviews": 2, "corrections": 0}
