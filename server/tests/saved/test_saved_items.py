from datetime import UTC, datetime

import pytest

from tests.accounts.factories import create_auth_headers, create_moderator, create_user
from tests.concurrency import send_concurrently
from tests.events.factories import create_event
from tests.places.factories import create_place
from waywell.database import db
from waywell.events.models import EventStatus
from waywell.moderation.event_queue import take_down_event
from waywell.places.models import PlaceStatus
from waywell.saved import service
from waywell.saved.models import SavedItem


def save_item(client, headers, target_id, target_type="place"):
    body = {"targetType": target_type, "targetId": str(target_id)}
    return client.post("/saved-items", json=body, headers=headers)


def remove_place(client, headers, place_id):
    return client.delete(f"/saved-items?targetType=place&targetId={place_id}", headers=headers)


def list_items(client, headers, **query):
    response = client.get("/saved-items", query_string={"limit": 1000} | query, headers=headers)
    return response.json["items"]


@pytest.fixture
def unlisted_event(client, headers):
    """An event that the member saved and a moderator then took down."""
    event = create_event(
        start_at=datetime(2100, 7, 10, 18, tzinfo=UTC), end_at=datetime(2100, 7, 10, 20, tzinfo=UTC)
    )
    save_item(client, headers, event.id, "event")
    return take_down_event(event.id, create_moderator(), "Cancelled")


def test_saved_items_hold_the_same_detail_as_their_pages(client, headers):
    place_id, event_id = create_place(criteria={"captions": "yes"}).id, create_event().id
    save_item(client, headers, place_id)
    save_item(client, headers, event_id, "event")

    assert [(item["place"], item["event"]) for item in list_items(client, headers)] == [
        (None, client.get(f"/events/{event_id}").json),
        (client.get(f"/places/{place_id}").json, None),
    ]


def test_saving_twice_stores_one_item(client, headers):
    place_id = create_place().id

    item_ids = [save_item(client, headers, place_id).json["id"] for _ in range(2)]

    assert [item["id"] for item in list_items(client, headers)] * 2 == item_ids


def test_simultaneous_saves_store_one_item(app, client, headers):
    responses = send_concurrently(
        app,
        lambda own_client, place_id: save_item(own_client, headers, place_id),
        [create_place().id] * 10,
    )

    assert {response.status_code for response in responses} == {200}
    assert len(list_items(client, headers)) == 1


def test_removal_affects_only_the_caller(client, headers):
    place_id = create_place().id
    other_headers = create_auth_headers()
    save_item(client, headers, place_id)
    save_item(client, other_headers, place_id)

    remove_place(client, headers, place_id)

    assert [len(list_items(client, caller)) for caller in (headers, other_headers)] == [0, 1]


def test_removing_an_unsaved_item_succeeds(client, headers):
    assert remove_place(client, headers, create_place().id).status_code == 204


def test_place_that_left_its_source_stays_saved_as_unlisted(client, headers):
    place = create_place()
    save_item(client, headers, place.id)
    place.status = PlaceStatus.UNLISTED

    assert list_items(client, headers)[0]["place"]["status"] == "unlisted"


def test_pending_event_cannot_be_saved(client, headers):
    event = create_event(status=EventStatus.PENDING)

    assert save_item(client, headers, event.id, "event").status_code == 404


@pytest.mark.usefixtures("unlisted_event")
def test_unlisted_event_is_omitted_by_default(client, headers):
    assert list_items(client, headers) == []


@pytest.mark.usefixtures("unlisted_event")
def test_unlisted_event_exposes_only_its_title_and_times(client, headers):
    (item,) = list_items(client, headers, includeUnlistedEvents=True)

    assert item["event"] is None
    assert item["unlistedEvent"] == {
        "title": "Relaxed concert",
        "localStart": "2100-07-10T20:00",
        "localEnd": "2100-07-10T22:00",
        "startAt": "2100-07-10T18:00:00Z",
        "endAt": "2100-07-10T20:00:00Z",
    }


def test_unlisted_event_can_be_removed(client, headers, unlisted_event):
    client.delete(f"/saved-items?targetType=event&targetId={unlisted_event.id}", headers=headers)

    assert list_items(client, headers, includeUnlistedEvents=True) == []


def test_unlisted_event_cannot_be_saved(client, unlisted_event):
    assert save_item(client, create_auth_headers(), unlisted_event.id, "event").status_code == 404


def test_item_past_the_limit_is_refused_and_not_stored(client, headers, monkeypatch):
    monkeypatch.setattr(service, "MAX_SAVED_ITEM_COUNT", 2)

    responses = [save_item(client, headers, create_place().id) for _ in range(3)]

    assert responses[2].json["message"].startswith("You can save up to 2 places and events.")
    assert len(list_items(client, headers)) == 2


def test_pages_run_from_newest_to_oldest(client, headers):
    for name in ("First", "Second", "Third"):
        save_item(client, headers, create_place(name=name).id)

    first_page = client.get("/saved-items?limit=2", headers=headers).json
    query = {"cursor": first_page["nextCursor"]}
    last_page = client.get("/saved-items", query_string=query, headers=headers).json

    names = [item["place"]["name"] for item in first_page["items"] + last_page["items"]]
    assert names == ["Third", "Second", "First"]


def test_statement_count_is_the_same_for_2_and_500_items(client, record_statements):
    def count_statements(pair_count):
        member = create_user()
        member_headers = create_auth_headers(member)
        for _ in range(pair_count):
            db.session.add(SavedItem(user_id=member.id, place_id=create_place().id))
            db.session.add(SavedItem(user_id=member.id, event_id=create_event().id))
        with record_statements() as statements:
            assert len(list_items(client, member_headers)) == pair_count * 2
        return len(statements)

    assert count_statements(250) == count_statements(1)
