from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from tests.accounts.factories import create_auth_headers, create_moderator, create_user
from tests.cities.factories import create_city
from tests.concurrency import send_concurrently
from tests.places.factories import BRISTOL, create_place
from waywell.places.models import PlaceStatus

NEW_PLACE = {"name": "Quay Books", "category": "shop"}


@pytest.fixture
def member(app):
    return create_auth_headers(create_user(display_name="Asha"))


@pytest.fixture
def moderator(app):
    return create_auth_headers(create_moderator())


@pytest.fixture
def place(app):
    return create_place(criteria={"wheelchair_access": "yes"})


def suggest_value(client, headers, place, **fields):
    body = {"placeId": str(place.id), "criterionId": "wheelchair_access", "value": "no"}
    return client.post("/corrections/values", json=body | fields, headers=headers)


def suggest_place(client, headers, **fields):
    return client.post("/corrections/places", json=NEW_PLACE | fields, headers=headers)


def decide(client, headers, suggestion, decision="approve", **body):
    path = f"/moderation/corrections/{suggestion.json['id']}/{decision}"
    return client.post(path, json=body, headers=headers)


def get_fact(client, place):
    return client.get(f"/places/{place.id}").json["criteria"][0]


def list_own(client, headers):
    return client.get("/corrections/mine", headers=headers).json["items"]


def list_queue(client, headers):
    return client.get("/moderation/corrections", headers=headers).json["items"]


def test_pending_suggestion_does_not_change_the_place(client, member, place):
    assert suggest_value(client, member, place).json["status"] == "pending"
    assert get_fact(client, place)["value"] == "yes"


def test_approved_value_shows_its_note_source_and_date(client, member, moderator, place):
    decide(client, moderator, suggest_value(client, member, place, note="Two steps"))

    fact = get_fact(client, place)
    assert (fact["value"], fact["note"], fact["source"]) == ("no", "Two steps", "member")
    assert fact["checkedAt"] == datetime.now(ZoneInfo("Europe/London")).date().isoformat()


def test_queue_shows_the_current_value_beside_the_suggested_one(client, member, moderator, place):
    suggest_value(client, member, place)

    (item,) = list_queue(client, moderator)
    assert (item["placeName"], item["authorName"]) == ("The Linden Café", "Asha")
    assert (item["currentValue"], item["value"]) == ("yes", "no")


def test_author_sees_the_reason_for_a_rejection(client, member, moderator, place):
    decide(client, moderator, suggest_value(client, member, place), "reject", reason="Has a ramp")

    (item,) = list_own(client, member)
    assert (item["status"], item["rejectReason"]) == ("rejected", "Has a ramp")
    assert get_fact(client, place)["value"] == "yes"


def test_rejection_needs_a_reason(client, member, moderator, place):
    suggestion = suggest_value(client, member, place)
    assert decide(client, moderator, suggestion, "reject", reason=" ").status_code == 422


def test_second_decision_is_refused(client, member, moderator, place):
    suggestion = suggest_value(client, member, place)
    decide(client, moderator, suggestion, "reject", reason="Has a ramp")
    assert decide(client, moderator, suggestion).status_code == 409


def test_approval_on_a_certified_place_warns_and_stays_pending(client, member, moderator):
    response = decide(
        client, moderator, suggest_value(client, member, create_place(certified=True))
    )

    assert (response.status_code, response.json["code"]) == (409, "certified_place")
    assert [item["isCertified"] for item in list_queue(client, moderator)] == [True]


def test_confirmed_approval_changes_a_certified_place(client, member, moderator):
    place = create_place(certified=True)
    decide(client, moderator, suggest_value(client, member, place), isCertifiedConfirmed=True)
    assert get_fact(client, place)["value"] == "no"


def test_approved_closure_takes_the_place_out_of_search(client, member, moderator, place):
    report = client.post("/corrections/closures", json={"placeId": str(place.id)}, headers=member)
    decide(client, moderator, report)

    assert client.get("/places", query_string=BRISTOL).json["items"] == []
    assert client.get(f"/places/{place.id}").json["status"] == "closed"


def test_approved_place_is_found_at_the_device_position(client, member, moderator):
    approval = decide(client, moderator, suggest_place(client, member, position=BRISTOL))

    (item,) = client.get("/places", query_string=BRISTOL).json["items"]
    assert (item["id"], item["name"]) == (approval.json["placeId"], "Quay Books")


def test_typed_address_is_not_approved_at_the_city_centre(client, member, moderator):
    suggestion = suggest_place(client, member, address="4 Quay St", cityId=str(create_city().id))
    response = decide(client, moderator, suggestion)
    assert response.json["fields"] == {"position": "Give the position of this address."}


def test_moderator_sets_the_position_of_a_typed_address(client, member, moderator):
    suggestion = suggest_place(client, member, address="4 Quay St", cityId=str(create_city().id))
    approval = decide(client, moderator, suggestion, position={"lat": 51.45, "lon": -2.6})

    place = client.get(f"/places/{approval.json['placeId']}").json
    assert (place["lat"], place["lon"], place["address"]) == (51.45, -2.6, "4 Quay St")


def test_place_that_is_already_listed_is_not_created_twice(client, member, moderator):
    create_place(name="QUAY BOOKS", category="shop")
    response = decide(client, moderator, suggest_place(client, member, position=BRISTOL))
    assert response.json["code"] == "duplicate_place"


def test_place_without_a_position_needs_a_city(client, member):
    response = suggest_place(client, member, address="4 Quay St")
    assert response.json["fields"] == {"cityId": "Choose the city."}


def test_place_without_a_position_needs_an_address(client, member):
    response = suggest_place(client, member, cityId=str(create_city().id))
    assert response.json["fields"] == {"address": "Type the address."}


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [
        ({"criterionId": "teleporter"}, "criterionId"),
        ({"value": "maybe"}, "value"),
        ({"value": "unknown"}, "note"),
        ({"note": "x" * 501}, "note"),
        ({"note": "a\x00b"}, "note"),
    ],
)
def test_invalid_suggestion_names_its_field(client, member, place, fields, field_name):
    assert list(suggest_value(client, member, place, **fields).json["fields"]) == [field_name]


def test_suggestion_for_a_closed_place_is_refused(client, member):
    response = suggest_value(client, member, create_place(status=PlaceStatus.CLOSED))
    assert response.json["message"] == "This place is no longer listed."


def test_concurrent_retries_create_one_suggestion(app, client, member, place):
    send_concurrently(app, lambda client, _: suggest_value(client, member, place), range(5))
    assert len(list_own(client, member)) == 1


def test_thirty_first_suggestion_of_the_day_is_refused(client, member, place):
    responses = [suggest_value(client, member, place, note=f"Note {n}") for n in range(31)]
    assert [response.status_code for response in responses[-2:]] == [201, 429]


def test_visitor_cannot_suggest(client, place):
    assert suggest_value(client, {}, place).status_code == 401


def test_member_cannot_moderate(client, member, place):
    assert client.get("/moderation/corrections", headers=member).status_code == 403
    assert decide(client, member, suggest_value(client, member, place)).status_code == 403


def test_member_sees_only_their_own_suggestions(client, member, place):
    suggest_value(client, create_auth_headers(create_user()), place)
    assert list_own(client, member) == []


def test_deleted_account_leaves_an_anonymous_suggestion(client, member, moderator, place):
    suggest_value(client, member, place)
    client.delete("/account", headers=member)
    assert [item["authorName"] for item in list_queue(client, moderator)] == [None]


@pytest.mark.parametrize("path", ["/corrections/mine", "/moderation/corrections"])
def test_statement_count_does_not_grow_with_the_list(client, moderator, record_statements, path):
    statement_counts = []
    for suggestion_count in (1, 5):
        for _ in range(suggestion_count):
            suggest_value(client, moderator, create_place(criteria={"wheelchair_access": "yes"}))
        with record_statements() as statements:
            client.get(path, headers=moderator)
        statement_counts.append(len(statements))
    assert statement_counts[0] == statement_counts[1]
