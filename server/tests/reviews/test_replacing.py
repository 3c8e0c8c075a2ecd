"""A review that replaces a hidden one waits for a moderator."""

import pytest
from sqlalchemy import select

from tests.accounts.database_dump import dump_database
from tests.accounts.factories import create_auth_headers, create_moderator
from tests.places.factories import create_place
from tests.reviews.factories import create_review
from tests.reviews.posting import get_ratings, post_review
from waywell.database import db
from waywell.reviews.models import ReviewHold, ReviewStatus

HIDDEN_TEXT = "Visit my shop instead."


@pytest.fixture
def deleted_hidden_review(client, user, headers, place_id):
    review = create_review(
        user_id=user.id, place_id=place_id, status=ReviewStatus.HIDDEN, text=HIDDEN_TEXT
    )
    assert client.delete(f"/reviews/{review.id}", headers=headers).status_code == 204


@pytest.fixture
def replacement(client, headers, place_id, deleted_hidden_review):
    return post_review(client, headers, place_id).json


@pytest.fixture
def moderator_headers(app):
    return create_auth_headers(create_moderator())


@pytest.mark.usefixtures("deleted_hidden_review")
def test_deleted_text_is_not_stored():
    assert HIDDEN_TEXT not in dump_database()


@pytest.mark.usefixtures("replacement")
def test_replacement_is_neither_listed_nor_counted(client, place_id):
    page = client.get(f"/reviews?targetType=place&targetId={place_id}").json

    assert (page["items"], page["summary"]["ratingCount"]) == ([], 0)


@pytest.mark.usefixtures("replacement")
def test_author_sees_why_the_replacement_is_not_public(client, headers):
    (review,) = client.get("/reviews/mine", headers=headers).json["items"]

    assert (review["status"], review["rejectReason"]) == (
        "pending",
        "It replaces a hidden review, so a moderator checks it before it appears.",
    )


def test_replacement_does_not_exist_for_other_members(client, replacement):
    response = client.post(f"/reviews/{replacement['id']}/report", headers=create_auth_headers())

    assert response.status_code == 404


def test_replacement_joins_the_moderation_queue(client, replacement, moderator_headers):
    items = client.get("/moderation/reviews", headers=moderator_headers).json["items"]

    assert [(item["id"], item["status"]) for item in items] == [(replacement["id"], "pending")]
    assert client.get("/moderation/counts", headers=moderator_headers).json["reviews"] == 1


def test_approval_publishes_the_replacement(client, place_id, replacement, moderator_headers):
    client.post(
        f"/moderation/reviews/{replacement['id']}/approve", json={}, headers=moderator_headers
    )

    assert get_ratings(client, place_id) == (1, 4)


def test_approval_ends_the_hold(client, headers, place_id, replacement, moderator_headers):
    client.post(
        f"/moderation/reviews/{replacement['id']}/approve", json={}, headers=moderator_headers
    )
    client.delete(f"/reviews/{replacement['id']}", headers=headers)

    assert post_review(client, headers, place_id).json["status"] == "published"


def test_deleting_the_replacement_keeps_the_hold(client, headers, place_id, replacement):
    client.delete(f"/reviews/{replacement['id']}", headers=headers)

    assert post_review(client, headers, place_id).json["status"] == "pending"


@pytest.mark.usefixtures("deleted_hidden_review")
def test_hold_does_not_apply_to_another_place(client, headers):
    assert post_review(client, headers, create_place().id).json["status"] == "published"


@pytest.mark.usefixtures("deleted_hidden_review")
def test_hold_does_not_apply_to_another_member(client, place_id):
    assert post_review(client, create_auth_headers(), place_id).json["status"] == "published"


@pytest.mark.usefixtures("deleted_hidden_review")
def test_account_deletion_removes_the_hold(client, headers):
    client.delete("/account", headers=headers)

    assert db.session.scalars(select(ReviewHold)).all() == []
