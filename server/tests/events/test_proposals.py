import pytest
from sqlalchemy import func, select

from tests.accounts.factories import create_auth_headers, create_user
from tests.concurrency import send_concurrently
from tests.events.factories import build_proposal, create_event, create_paris
from tests.media.factories import create_media
from tests.places.factories import create_place
from waywell.database import db
from waywell.events.models import Event, EventStatus
from waywell.places.models import PlaceStatus

pytestmark = pytest.mark.usefixtures("frozen_clock")


def post_proposal(client, proposer=None, **overrides):
    headers = create_auth_headers(proposer)
    return client.post("/events", json=build_proposal(**overrides), headers=headers)


def count_events():
    return db.session.scalar(select(func.count()).select_from(Event))


def test_proposal_is_pending(client):
    response = post_proposal(client, status="approved")

    assert (response.status_code, response.json["status"]) == (201, "pending")


def test_summer_event_entered_in_winter_uses_the_venues_summer_offset(client):
    event = post_proposal(client, startAt="2027-07-10T20:00").json

    assert event["startAt"] == "2027-07-10T18:00:00Z"
    assert (event["localStart"], event["timeZone"]) == ("2027-07-10T20:00", "Europe/Paris")


def test_time_with_an_offset_is_an_exact_instant(client):
    event = post_proposal(client, startAt="2027-07-10T14:00:00-04:00").json

    assert event["localStart"] == "2027-07-10T20:00"


def test_time_that_occurs_twice_is_its_first_occurrence(client):
    event = post_proposal(client, startAt="2027-10-31T02:30", endAt="2027-10-31T04:00").json

    assert event["startAt"] == "2027-10-31T00:30:00Z"


def test_time_in_a_daylight_saving_gap_is_refused(client):
    response = post_proposal(client, startAt="2027-03-28T02:30")

    assert response.json["fields"] == {
        "startAt": "The clocks go forward at the venue that day, so there is no 02:30. "
        "Choose another time."
    }


def test_acceptance_check_8_end_before_start_is_refused(client):
    response = post_proposal(client, endAt="2027-07-10T19:59")

    assert response.json["fields"] == {"endAt": "The end cannot be before the start."}
    assert count_events() == 0


def test_end_may_equal_start(client):
    assert post_proposal(client, endAt="2027-07-10T20:00").status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("title", " ab ", "Use 3 to 120 characters."),
        ("title", "a" * 121, "Use 3 to 120 characters."),
        ("description", " ", "Describe the event in up to 4,000 characters."),
        ("accessibilityNotes", "", "Describe the access in up to 1,000 characters."),
        ("startAt", "2027-01-15T12:59", "The start cannot be in the past."),
        ("startAt", "2072-07-10T20:00", "The start must be within five years."),
        ("startAt", "0001-01-01T00:00", "Check the year."),
        ("endAt", "2028-08-10T20:00", "An event can last up to a year."),
        ("address", " ", "Choose a place or type an address."),
    ],
)
def test_invalid_field_is_named(client, field_name, value, expected_message):
    response = post_proposal(client, **{field_name: value})

    assert (response.status_code, response.json["fields"]) == (422, {field_name: expected_message})


def test_typed_address_takes_the_citys_position_and_is_approximate(client):
    event = post_proposal(client).json

    assert (event["city"], event["lat"], event["lon"]) == ("Paris", 48.8566, 2.3522)
    assert event["isPositionApproximate"] is True


def test_unknown_city_is_refused(client):
    response = post_proposal(client, address="1 High Street", cityId="999999999")

    assert response.json["fields"] == {"cityId": "Choose the city."}


def test_place_supplies_the_venue_and_time_zone(client):
    event = post_proposal(client, placeId=str(create_place().id)).json

    assert (event["placeName"], event["city"]) == ("The Linden Café", "Bristol")
    assert (event["startAt"], event["isPositionApproximate"]) == ("2027-07-10T19:00:00Z", False)


def test_place_without_a_city_reads_as_near_one(client):
    create_paris()
    place = create_place(city=None, lat=48.86, lon=2.35)

    assert post_proposal(client, placeId=str(place.id)).json["city"] == "Near Paris"


def test_closed_place_is_refused_as_a_venue(client):
    place = create_place(status=PlaceStatus.CLOSED)

    assert list(post_proposal(client, placeId=str(place.id)).json["fields"]) == ["placeId"]


def test_own_upload_is_attached(client):
    proposer = create_user()
    photo = create_media(owner_id=proposer.id, storage_key="key")

    event = post_proposal(client, proposer, photoId=str(photo.id)).json

    assert event["photoUrl"] == "https://waywell.test/media/key.jpg"


def test_another_members_upload_is_refused(client):
    photo = create_media(owner_id=create_user().id)

    assert list(post_proposal(client, photoId=str(photo.id)).json["fields"]) == ["photoId"]


def test_simultaneous_retries_create_one_event(app):
    headers, proposal = create_auth_headers(), build_proposal(submissionKey="key")

    events = send_concurrently(
        app,
        lambda client, body: client.post("/events", json=body, headers=headers).json,
        [proposal] * 10,
    )

    assert count_events() == 1
    assert [event["version"] for event in events] == [1] * 10


def test_retry_keeps_changes_made_since_the_first_attempt(client):
    proposer = create_user()
    post_proposal(client, proposer, submissionKey="key")

    retry = post_proposal(client, proposer, submissionKey="key", title="Quiet concert")

    assert (retry.json["title"], count_events()) == ("Quiet concert", 1)


def test_submission_keys_are_per_member(client):
    post_proposal(client, submissionKey="key")
    post_proposal(client, submissionKey="key")

    assert count_events() == 2


def test_31st_proposal_in_a_day_is_refused(client):
    headers, proposal = create_auth_headers(), build_proposal()

    responses = [client.post("/events", json=proposal, headers=headers) for _ in range(31)]

    assert [response.status_code for response in responses] == [201] * 30 + [429]


def test_editing_a_pending_event_increments_its_version(client):
    event = create_event(proposer=create_user(), status=EventStatus.PENDING)
    content = build_proposal(placeId=str(create_place().id))

    response = client.put(
        f"/events/{event.id}", json=content, headers=create_auth_headers(event.proposer)
    )

    assert (response.json["placeName"], response.json["version"]) == ("The Linden Café", 2)


@pytest.mark.parametrize("status", [EventStatus.APPROVED, EventStatus.REJECTED])
def test_decided_event_cannot_be_edited(client, status):
    event = create_event(proposer=create_user(), status=status)

    response = client.put(
        f"/events/{event.id}", json=build_proposal(), headers=create_auth_headers(event.proposer)
    )

    assert (response.status_code, response.json["code"]) == (409, "already_decided")


def test_another_member_cannot_edit_an_event(client):
    event = create_event(proposer=create_user(), status=EventStatus.PENDING)

    response = client.put(
        f"/events/{event.id}", json=build_proposal(), headers=create_auth_headers()
    )

    assert response.status_code == 404
