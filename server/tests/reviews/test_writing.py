from collections import Counter

import pytest

from tests.accounts.factories import create_auth_headers, create_user
from tests.concurrency import send_concurrently
from tests.events.factories import create_event
from tests.places.factories import create_place
from tests.reviews.factories import create_review
from tests.reviews.posting import CONTENT, get_ratings, post_review
from waywell.events.models import EventStatus
from waywell.reviews.models import ReviewStatus


def test_review_updates_the_place_ratings(client, headers, place_id):
    assert post_review(client, headers, place_id).status_code == 201

    place = client.get(f"/places/{place_id}").json
    assert (place["ratingCount"], place["ratingAvg"], place["accessibilityRatingAvg"]) == (1, 4, 5)


def test_acceptance_check_6_second_review_gives_409_with_the_existing_id(client, headers, place_id):
    first_id = post_review(client, headers, place_id).json["id"]

    response = post_review(client, headers, place_id, rating=1)

    assert (response.status_code, response.json["existingId"]) == (409, first_id)
    assert get_ratings(client, place_id) == (1, 4)


def test_acceptance_check_7_deletion_recalculates_the_average(client, headers, place_id):
    create_review(place_id=place_id, rating=1)
    review_id = post_review(client, headers, place_id).json["id"]
    assert get_ratings(client, place_id) == (2, 2.5)

    client.delete(f"/reviews/{review_id}", headers=headers)

    assert get_ratings(client, place_id) == (1, 1)


def test_deleting_the_last_review_leaves_no_average(client, headers, place_id):
    review_id = post_review(client, headers, place_id).json["id"]

    client.delete(f"/reviews/{review_id}", headers=headers)

    assert get_ratings(client, place_id) == (0, None)


def test_edit_recalculates_the_average_and_is_dated(client, headers, place_id):
    review_id = post_review(client, headers, place_id).json["id"]

    response = client.put(f"/reviews/{review_id}", json=CONTENT | {"rating": 2}, headers=headers)

    assert response.json["editedAt"] is not None
    assert get_ratings(client, place_id) == (1, 2)


def test_unchanged_content_is_not_an_edit(client, headers, place_id):
    review_id = post_review(client, headers, place_id).json["id"]

    assert (
        client.put(f"/reviews/{review_id}", json=CONTENT, headers=headers).json["editedAt"] is None
    )


@pytest.mark.parametrize(
    "status", [ReviewStatus.REPORTED, ReviewStatus.HIDDEN, ReviewStatus.PENDING]
)
def test_edit_never_changes_the_status(client, user, headers, place_id, status):
    review = create_review(user_id=user.id, place_id=place_id, status=status)

    response = client.put(f"/reviews/{review.id}", json=CONTENT, headers=headers)

    assert response.json["status"] == status


def test_review_never_changes_a_criterion_value(client, headers, place_id):
    criteria = client.get(f"/places/{place_id}").json["criteria"]

    post_review(client, headers, place_id, criteriaExperienced=["induction_loop"])

    assert client.get(f"/places/{place_id}").json["criteria"] == criteria


@pytest.mark.parametrize(
    ("status", "expected_status_code"),
    [(EventStatus.APPROVED, 201), (EventStatus.PENDING, 404), (EventStatus.REJECTED, 404)],
)
def test_only_approved_events_take_reviews(client, headers, status, expected_status_code):
    response = post_review(client, headers, create_event(status=status).id, targetType="event")

    assert response.status_code == expected_status_code


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("rating", 0),
        ("rating", 6),
        ("rating", True),
        ("accessRating", 3.5),
        ("text", "Too short"),
        ("text", " " * 20),
        ("text", "x" * 2001),
        ("criteriaExperienced", ["teleporter"]),
    ],
)
def test_invalid_value_is_refused_with_its_field(client, headers, place_id, field_name, value):
    response = post_review(client, headers, place_id, **{field_name: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])


def test_thirty_first_review_in_a_day_is_refused(client, headers):
    responses = [post_review(client, headers, create_place().id) for _ in range(31)]

    assert [response.status_code for response in responses] == [201] * 30 + [429]
    assert responses[-1].json["message"] == "You can send 30 reviews a day. Try again tomorrow."


def test_twenty_simultaneous_reviews_by_one_member_give_one_review(app, client, headers, place_id):
    responses = send_concurrently(
        app, lambda own_client, _: post_review(own_client, headers, place_id), range(20)
    )

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 19}
    assert get_ratings(client, place_id) == (1, 4)


def test_summary_stays_right_under_simultaneous_posts_edits_and_deletions(app, client, place_id):
    def build_request(method):
        author = create_user()
        request = {"method": method, "headers": create_auth_headers(author)}
        if method == "POST":
            body = CONTENT | {"targetType": "place", "targetId": str(place_id), "rating": 5}
            return request | {"path": "/reviews", "json": body}
        review = create_review(user_id=author.id, place_id=place_id, rating=1)
        return request | {"path": f"/reviews/{review.id}", "json": CONTENT | {"rating": 2}}

    requests = [build_request(method) for method in ["POST", "PUT", "DELETE"] * 6]

    send_concurrently(app, lambda own_client, request: own_client.open(**request), requests)

    assert get_ratings(client, place_id) == (12, 3.5)
