import pytest

from tests.accounts.factories import create_auth_headers, create_user
from tests.events.factories import create_event
from tests.places.factories import create_place
from tests.reviews.factories import create_review
from waywell.reviews.models import ReviewStatus


@pytest.fixture
def place_id(app):
    return create_place(name="The Linden Café").id


def get_page(client, place_id, **query):
    query |= {"targetType": "place", "targetId": place_id}
    return client.get("/reviews", query_string=query).json


def test_pages_run_from_newest_to_oldest(client, place_id):
    for rating in (1, 2, 3):
        create_review(place_id=place_id, rating=rating)

    first_page = get_page(client, place_id, limit=2)
    last_page = get_page(client, place_id, limit=2, cursor=first_page["nextCursor"])

    assert [item["rating"] for item in first_page["items"] + last_page["items"]] == [3, 2, 1]
    assert last_page["nextCursor"] is None


def test_summary_has_averages_distribution_and_experienced_counts(client, place_id):
    create_review(place_id=place_id, rating=5, access_rating=5, criteria_experienced=["captions"])
    create_review(place_id=place_id, rating=5, access_rating=2, criteria_experienced=["captions"])
    create_review(place_id=place_id, rating=1, access_rating=1, criteria_experienced=["quiet_room"])

    assert get_page(client, place_id, limit=1)["summary"] == {
        "ratingCount": 3,
        "ratingAvg": 3.67,
        "accessibilityRatingAvg": 2.67,
        "ratingDistribution": [1, 0, 0, 0, 2],
        "experiencedCounts": {"captions": 2, "quiet_room": 1},
    }


def test_hidden_review_is_neither_listed_nor_counted(client, place_id):
    create_review(place_id=place_id, status=ReviewStatus.HIDDEN, criteria_experienced=["captions"])

    page = get_page(client, place_id)

    assert page["items"] == []
    assert (page["summary"]["ratingCount"], page["summary"]["experiencedCounts"]) == (0, {})


def test_public_review_holds_no_address(client, place_id):
    create_review(place_id=place_id, user_id=create_user(email="ada@example.org").id)

    assert "ada@example.org" not in str(get_page(client, place_id))


def test_unknown_target_gives_404(client):
    assert client.get("/reviews?targetType=place&targetId=999999").status_code == 404


def test_my_reviews_name_their_target_and_the_reason_for_hiding(client, place_id):
    user = create_user()
    create_review(place_id=place_id)
    create_review(
        user_id=user.id, place_id=place_id, status=ReviewStatus.HIDDEN, reject_reason="Off topic"
    )
    create_review(user_id=user.id, event_id=create_event(title="Signed comedy night").id)

    items = client.get("/reviews/mine", headers=create_auth_headers(user)).json["items"]

    assert [(item["targetName"], item["rejectReason"]) for item in items] == [
        ("Signed comedy night", None),
        ("The Linden Café", "Off topic"),
    ]


def test_my_reviews_can_select_one_target(client, place_id):
    user = create_user()
    create_review(user_id=user.id, place_id=place_id, rating=2)
    create_review(user_id=user.id, place_id=create_place().id, rating=5)

    response = client.get(
        f"/reviews/mine?targetType=place&targetId={place_id}", headers=create_auth_headers(user)
    )

    assert [item["rating"] for item in response.json["items"]] == [2]


def test_target_list_runs_three_statements(client, place_id, record_statements):
    for _ in range(25):
        create_review(place_id=place_id)

    with record_statements() as statements:
        get_page(client, place_id)

    assert len(statements) == 3


def test_my_reviews_run_three_statements(client, record_statements):
    user = create_user()
    headers = create_auth_headers(user)
    for _ in range(10):
        create_review(user_id=user.id, place_id=create_place().id)
        create_review(user_id=user.id, event_id=create_event().id)

    with record_statements() as statements:
        client.get("/reviews/mine", headers=headers)

    assert len(statements) == 3
