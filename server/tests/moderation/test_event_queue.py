import pytest
from sqlalchemy import select

from tests.accounts.factories import create_auth_headers, create_moderator, create_user
from tests.concurrency import send_concurrently
from tests.events.factories import create_event
from tests.media.factories import create_media
from tests.places.factories import create_place
from waywell.database import db
from waywell.events.models import EventStatus
from waywell.jobs.models import OutgoingMail
from waywell.moderation.event_queue import take_down_event


def create_pending_event(**overrides):
    return create_event(status=EventStatus.PENDING, **{"proposer": create_user()} | overrides)


def post_decision(client, event, action, moderator=None, **body):
    headers = create_auth_headers(moderator or create_moderator())
    return client.post(f"/moderation/events/{event.id}/{action}", json=body, headers=headers)


def list_mail():
    return db.session.scalars(select(OutgoingMail)).all()


def test_queue_holds_pending_events_longest_waiting_first(client):
    create_pending_event(title="First")
    create_event(title="Approved")
    create_pending_event(title="Second", proposer=None)

    page = client.get("/moderation/events", headers=create_auth_headers(create_moderator())).json

    assert [(item["title"], item["proposerName"]) for item in page["items"]] == [
        ("First", "Sam"),
        ("Second", None),
    ]


def test_queue_runs_two_statements(client, record_statements):
    headers = create_auth_headers(create_moderator())
    for _ in range(5):
        create_pending_event(place_id=create_place().id, photo_id=create_media().id)

    with record_statements() as statements:
        assert len(client.get("/moderation/events", headers=headers).json["items"]) == 5

    assert len(statements) == 2


def test_acceptance_check_9_approved_event_is_listed_in_its_city(client):
    post_decision(client, create_pending_event(), "approve", version=1)

    items = client.get("/events?lat=48.8566&lon=2.3522").json["items"]

    assert [item["title"] for item in items] == ["Relaxed concert"]


def test_acceptance_check_10_proposer_sees_the_rejection_and_its_reason(client):
    event = create_pending_event()
    post_decision(client, event, "reject", reason="Duplicate")

    item = client.get("/events/mine", headers=create_auth_headers(event.proposer)).json["items"][0]

    assert (item["status"], item["rejectReason"]) == ("rejected", "Duplicate")


def test_decision_records_who_and_when(client):
    event, moderator = create_pending_event(), create_moderator()

    post_decision(client, event, "approve", moderator, version=1)

    db.session.refresh(event)
    assert event.decided_by_id == moderator.id
    assert event.decided_at > event.created_at


def test_rejection_needs_a_reason(client):
    response = post_decision(client, create_pending_event(), "reject", reason="  ")

    assert response.json["fields"] == {"reason": "Give a reason of up to 500 characters."}


@pytest.mark.parametrize("action", ["approve", "reject"])
def test_event_edited_after_it_was_read_is_not_decided(client, action):
    event = create_pending_event(version=2)

    response = post_decision(client, event, action, version=1, reason="Duplicate")

    assert (response.status_code, response.json["code"]) == (409, "stale_version")


def test_member_cannot_decide(client):
    event = create_pending_event()

    assert post_decision(client, event, "approve", event.proposer, version=1).status_code == 403


def test_one_of_two_simultaneous_moderators_succeeds_and_the_other_is_told(app):
    path = f"/moderation/events/{create_pending_event().id}"
    headers_by_action = {
        action: create_auth_headers(create_moderator()) for action in ("approve", "reject")
    }

    def send_decision(client, action):
        body = {"version": 1, "reason": "Duplicate"}
        return client.post(f"{path}/{action}", json=body, headers=headers_by_action[action])

    responses = send_concurrently(app, send_decision, ["approve", "reject"])
    success, conflict = sorted(responses, key=lambda response: response.status_code)

    assert (success.status_code, conflict.status_code) == (200, 409)
    assert conflict.json["message"] == "A moderator has already decided on this."
    assert len(list_mail()) == 1


def test_proposer_is_mailed_the_rejection_reason(client):
    event = create_pending_event()

    post_decision(client, event, "reject", reason="Duplicate")

    (mail,) = list_mail()
    assert mail.user_id == event.proposer_id
    assert mail.subject == "Your event “Relaxed concert” was rejected"
    assert "Reason: Duplicate" in mail.body


def test_event_of_a_deleted_account_is_decided_without_mail(client):
    response = post_decision(client, create_pending_event(proposer=None), "approve", version=1)

    assert (response.status_code, list_mail()) == (200, [])


def test_taken_down_event_is_hidden_and_its_proposer_is_told(client):
    event = create_event(proposer=create_user())

    take_down_event(event.id, create_moderator(), "Cancelled")

    assert client.get(f"/events/{event.id}").status_code == 404
    assert [mail.subject for mail in list_mail()] == ["Your event “Relaxed concert” was taken down"]
