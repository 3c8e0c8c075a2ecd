import pytest

from tests.accounts.database_dump import dump_database
from tests.accounts.factories import create_auth_headers, create_user
from tests.events.factories import create_event
from tests.places.factories import create_place
from tests.reviews.factories import create_review
from waywell.accounts.models import User
from waywell.database import db
from waywell.jobs.outgoing_mail import queue_mail
from waywell.saved.models import SavedItem

EMAIL = "ada@example.org"


@pytest.fixture
def user(app):
    return create_user(email=EMAIL, display_name="Ada King")


def delete_account(client, user):
    assert client.delete("/account", headers=create_auth_headers(user)).status_code == 204


def test_every_token_is_refused_after_deletion(client, user):
    other_device_headers = create_auth_headers(user)

    delete_account(client, user)

    assert client.get("/profile", headers=other_device_headers).status_code == 401


def test_no_table_holds_the_address_name_or_needs_after_deletion(client, user, receive_code):
    headers = create_auth_headers(user)
    place = create_place()
    receive_code(EMAIL)
    client.put("/profile", json={"criteriaIds": ["adult_changing_table"]}, headers=headers)
    db.session.add(SavedItem(user_id=user.id, place_id=place.id))
    create_review(user_id=user.id, place_id=place.id)
    create_event(proposer_id=user.id)
    queue_mail(user.id, "Your event", "Hello Ada King")
    private_values = [EMAIL, "Ada King", "adult_changing_table"]
    assert [value for value in private_values if value in dump_database()] == private_values

    delete_account(client, user)

    assert [value for value in private_values if value in dump_database()] == []


def test_reviews_remain_counted_without_an_author(client, user):
    place_id = create_place().id
    create_review(user_id=user.id, place_id=place_id, text="Level entrance.")

    delete_account(client, user)

    page = client.get(f"/reviews?targetType=place&targetId={place_id}").json
    assert [(item["text"], item["userId"], item["authorName"]) for item in page["items"]] == [
        ("Level entrance.", None, None)
    ]
    assert page["summary"]["ratingCount"] == 1


def test_events_remain_without_a_proposer(client, user):
    event = create_event(proposer_id=user.id)

    delete_account(client, user)

    db.session.refresh(event)
    assert event.proposer_id is None


@pytest.mark.usefixtures("app")
def test_no_foreign_key_can_block_deletion():
    blocking_columns = [
        str(key.parent)
        for table in db.metadata.sorted_tables
        for key in table.foreign_keys
        if key.references(User.__table__) and key.ondelete not in ("CASCADE", "SET NULL")
    ]

    assert blocking_columns == []
