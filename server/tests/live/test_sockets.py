from contextlib import ExitStack

import httpx
import pytest
from sqlalchemy import delete, func, select, text

from tests.accounts.factories import create_auth_headers, create_moderator, create_user
from tests.live.sockets import open_socket
from tests.places.factories import create_place
from tests.processes import run_web, wait_until
from waywell.accounts.models import Role, SessionToken
from waywell.accounts.tokens import issue_token
from waywell.database import db
from waywell.live.publish import MODERATORS_ROOM, Topic, get_user_room, publish_update

# Updates arrive in order, so receiving this one first proves that no earlier one was sent.
SENTINEL_UPDATE = {"room": "place:999", "topic": "reviews", "ids": ["1"]}


def list_listener_pids():
    db.session.rollback()
    return db.session.scalars(
        text(
            "SELECT pid FROM pg_stat_activity "
            "WHERE datname = current_database() AND state = 'idle' AND query LIKE 'LISTEN %'"
        )
    ).all()


@pytest.fixture(scope="module")
def web(session_app, settings):
    with run_web(settings) as process:
        with open_socket(process.url), session_app.app_context():
            wait_until(list_listener_pids)
        yield process


@pytest.fixture
def connect(app, web):
    with ExitStack() as stack:

        def connect_user(user=None, token=None):
            token = issue_token(user) if user else token
            db.session.commit()
            client = stack.enter_context(open_socket(web.url, token))
            client.watch_rooms([SENTINEL_UPDATE["room"]])
            return client

        yield connect_user


def commit_with_sentinel():
    publish_update(SENTINEL_UPDATE["room"], Topic.REVIEWS, [1])
    db.session.commit()


def test_moderator_receives_moderation_update_with_ids_only(connect):
    client = connect(create_moderator())

    publish_update(MODERATORS_ROOM, Topic.MODERATION, [7])
    db.session.commit()

    assert client.receive_update() == {"room": "moderators", "topic": "moderation", "ids": ["7"]}


def test_member_never_receives_moderation_update(connect):
    client = connect(create_user())

    publish_update(MODERATORS_ROOM, Topic.MODERATION, [7])
    commit_with_sentinel()

    assert client.receive_update() == SENTINEL_UPDATE


def test_user_update_reaches_only_that_user(connect):
    proposer = create_user()
    proposer_client, other_client = connect(proposer), connect(create_user())

    publish_update(get_user_room(proposer.id), Topic.MY_EVENTS, [7])
    commit_with_sentinel()

    assert proposer_client.receive_update()["topic"] == "myEvents"
    assert other_client.receive_update() == SENTINEL_UPDATE


@pytest.mark.parametrize(
    "room_names",
    [["moderators"], ["user:1"], ["place:1\n"], "place:1", None, [f"place:{n}" for n in range(21)]],
)
def test_only_a_short_list_of_public_rooms_can_be_watched(connect, room_names):
    assert connect(create_user()).watch_rooms(room_names) is False


def test_watching_replaces_the_previous_rooms(connect):
    client = connect()
    client.watch_rooms(["event:5"])
    client.watch_rooms([SENTINEL_UPDATE["room"]])

    publish_update("event:5", Topic.REVIEWS, [7])
    commit_with_sentinel()

    assert client.receive_update() == SENTINEL_UPDATE


@pytest.mark.parametrize("token", ["not-a-token", "", "\ud800", 7])
def test_unusable_token_connects_as_a_visitor(connect, token):
    client = connect(token=token)

    commit_with_sentinel()

    assert client.receive_update() == SENTINEL_UPDATE


def test_rolled_back_update_is_never_sent(connect):
    client = connect(create_moderator())

    publish_update(MODERATORS_ROOM, Topic.MODERATION, [7])
    db.session.rollback()
    commit_with_sentinel()

    assert client.receive_update() == SENTINEL_UPDATE


def test_demoted_moderator_is_disconnected_before_the_next_update(connect):
    moderator = create_moderator()
    client = connect(moderator)

    moderator.role = Role.MEMBER
    publish_update(MODERATORS_ROOM, Topic.MODERATION, [7])
    db.session.commit()

    with pytest.raises(ConnectionAbortedError):
        client.receive_update()


def test_revoked_token_is_disconnected_before_the_next_update(connect):
    user = create_user()
    client = connect(user)

    db.session.execute(delete(SessionToken))
    publish_update(get_user_room(user.id), Topic.MY_EVENTS, [7])
    db.session.commit()

    with pytest.raises(ConnectionAbortedError):
        client.receive_update()


def test_clients_are_told_to_refetch_after_the_listener_reconnects(connect):
    client = connect()

    db.session.execute(select(func.pg_terminate_backend(list_listener_pids()[0])))
    client.receive_event("resync")
    commit_with_sentinel()

    assert client.receive_update() == SENTINEL_UPDATE


def test_write_in_another_web_process_reaches_the_socket(connect, settings):
    place, headers = create_place(), create_auth_headers()
    client = connect()
    client.watch_rooms([f"place:{place.id}"])
    review = {"rating": 4, "accessRating": 5, "text": "Level all the way in."}

    with run_web(settings) as other_web:
        response = httpx.post(
            f"{other_web.url}/reviews",
            json={"targetType": "place", "targetId": str(place.id), **review},
            headers=headers,
            trust_env=False,
        )

    assert client.receive_update()["ids"] == [response.json()["id"]]
