from datetime import datetime, timedelta

import pytest

from tests.accounts.factories import create_auth_headers, create_moderator, create_user
from tests.events.factories import create_event
from tests.media.factories import create_media
from tests.places.factories import create_place
from waywell.database import get_current_time
from waywell.events.models import EventStatus
from waywell.events.schemas import EventDetail
from waywell.events.service import get_saved_events, search_upcoming_events
from waywell.pagination import PageQuery

PARIS = {"lat": 48.8566, "lon": 2.3522}


def list_titles(client, **parameters):
    response = client.get("/events", query_string=PARIS | parameters)
    return [item["title"] for item in response.json["items"]]


def create_event_between(start_text, end_text):
    return create_event(
        start_at=datetime.fromisoformat(start_text), end_at=datetime.fromisoformat(end_text)
    )


def test_events_are_listed_soonest_first(client):
    create_event(title="Later", start_at=get_current_time() + timedelta(days=9))
    create_event(title="Sooner", start_at=get_current_time() + timedelta(days=2))

    assert list_titles(client) == ["Sooner", "Later"]


def test_list_reaches_30_km(client):
    create_event(title="29.9 km north", lat=49.1255)
    create_event(title="30.1 km north", lat=49.1273)
    create_event(title="Corner of the bounding box", lat=49.1, lon=2.72)

    assert list_titles(client) == ["29.9 km north"]


def test_list_crosses_the_antimeridian(client):
    create_event(title="Taveuni", lat=-16.8, lon=-179.95)

    assert list_titles(client, lat=-16.8, lon=179.95) == ["Taveuni"]


def test_event_drops_from_the_list_once_it_has_ended(client):
    create_event(title="Ended", start_at=get_current_time() - timedelta(hours=3))
    create_event(title="In progress", start_at=get_current_time() - timedelta(hours=1))

    assert list_titles(client) == ["In progress"]


@pytest.mark.parametrize("status", [EventStatus.PENDING, EventStatus.REJECTED])
def test_list_omits_unapproved_events(client, status):
    create_event(status=status)

    assert list_titles(client) == []


@pytest.mark.usefixtures("frozen_clock")
@pytest.mark.parametrize(
    ("start_text", "end_text", "expected_count"),
    [
        pytest.param("2027-07-01T10:00+02", "2027-07-31T10:00+02", 1, id="spans the range"),
        pytest.param("2027-07-09T22:00+02", "2027-07-10T00:30+02", 1, id="ends on the first day"),
        pytest.param("2027-07-09T22:00+02", "2027-07-10T00:00+02", 0, id="ends at midnight"),
        pytest.param("2027-07-10T00:00+02", "2027-07-10T00:00+02", 1, id="instant at midnight"),
        pytest.param("2027-07-11T23:30+02", "2027-07-12T02:00+02", 1, id="starts on the last day"),
        pytest.param("2027-07-12T00:30+02", "2027-07-12T02:00+02", 0, id="last day only in UTC"),
    ],
)
def test_range_matches_overlapping_events_in_the_venue_time_zone(
    client, start_text, end_text, expected_count
):
    create_event_between(start_text, end_text)

    titles = list_titles(client, **{"from": "2027-07-10", "to": "2027-07-11"})

    assert len(titles) == expected_count


def test_reversed_range_is_refused(client):
    response = client.get(
        "/events", query_string=PARIS | {"from": "2027-07-02", "to": "2027-07-01"}
    )

    assert response.status_code == 422
    assert response.json["message"] == "The last day cannot be before the first."


def test_paging_returns_events_with_equal_starts_once_each(client):
    start_at = get_current_time() + timedelta(days=1)
    for title in ("One", "Two", "Three"):
        create_event(title=title, start_at=start_at)

    cursor = client.get("/events", query_string=PARIS | {"limit": 2}).json["nextCursor"]

    assert list_titles(client, limit=2, cursor=cursor) == ["Three"]


def test_list_runs_one_statement(client, record_statements):
    for _ in range(5):
        create_event(place_id=create_place().id, photo_id=create_media().id)

    with record_statements() as statements:
        assert len(list_titles(client)) == 5

    assert len(statements) == 1


@pytest.mark.parametrize("status", [EventStatus.PENDING, EventStatus.REJECTED])
def test_unapproved_event_is_visible_only_to_its_proposer_and_moderators(client, status):
    proposer = create_user()
    path = f"/events/{create_event(status=status, proposer_id=proposer.id).id}"
    headers_by_viewer = {
        "visitor": {},
        "other member": create_auth_headers(),
        "proposer": create_auth_headers(proposer),
        "moderator": create_auth_headers(create_moderator()),
    }

    status_codes = {
        viewer: client.get(path, headers=headers).status_code
        for viewer, headers in headers_by_viewer.items()
    }

    assert status_codes == {"visitor": 404, "other member": 404, "proposer": 200, "moderator": 200}


def test_my_events_lists_only_the_callers_newest_first(client):
    proposer = create_user()
    create_event(title="First", proposer_id=proposer.id, status=EventStatus.REJECTED)
    create_event(title="Second", proposer_id=proposer.id, status=EventStatus.PENDING)
    create_event(title="Another member's", proposer_id=create_user().id)

    items = client.get("/events/mine", headers=create_auth_headers(proposer)).json["items"]

    assert [(item["title"], item["status"], item["rejectReason"]) for item in items] == [
        ("Second", "pending", None),
        ("First", "rejected", "Duplicate"),
    ]


def test_my_events_runs_two_statements(client, record_statements):
    proposer = create_user()
    headers = create_auth_headers(proposer)
    for _ in range(5):
        create_event(proposer=proposer, place_id=create_place().id, photo_id=create_media().id)

    with record_statements() as statements:
        assert len(client.get("/events/mine", headers=headers).json["items"]) == 5

    assert len(statements) == 2


def test_saved_event_keeps_its_detail_after_it_ends(app):
    past_event = create_event(start_at=get_current_time() - timedelta(days=30))

    assert isinstance(get_saved_events([past_event.id])[past_event.id], EventDetail)


def test_title_search_treats_wildcards_as_text(app):
    create_event(title="100% Quiet hour")
    create_event(title="100 quiet songs")

    page = search_upcoming_events("100% quiet", PageQuery())

    assert [event.title for event in page.items] == ["100% Quiet hour"]
