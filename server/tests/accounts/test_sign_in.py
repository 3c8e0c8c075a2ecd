from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from tests.accounts.database_dump import dump_database
from tests.accounts.factories import create_user
from tests.concurrency import send_concurrently
from tests.smtp import find_free_port, set_mail_port
from waywell.accounts import sign_in
from waywell.accounts.models import SessionToken, SignInCode
from waywell.accounts.sign_in import delete_expired_credentials
from waywell.database import db, get_current_time
from waywell.errors import UnavailableError
from waywell.rate_limits import RateLimitCounter

EMAIL = "ada@example.org"


def request_code(client, email=EMAIL, **options):
    return client.post("/auth/request-code", json={"email": email}, **options)


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def advance_expiry(model, elapsed):
    db.session.execute(update(model).values(expires_at=model.expires_at - elapsed))


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def test_code_gives_a_token_that_opens_the_profile(client, receive_code):
    token = verify_code(client, receive_code(EMAIL)).json["token"]

    response = client.get("/profile", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == "ada@example.org"


def test_first_sign_in_creates_a_member_without_a_display_name(client, receive_code):
    user = verify_code(client, receive_code(EMAIL)).json["user"]

    assert (user["role"], user["displayName"]) == ("member", None)


def test_address_case_and_spaces_select_the_same_account(client, receive_code):
    user = create_user(email=EMAIL)

    response = verify_code(client, receive_code(" ADA@Example.org "), email="Ada@example.ORG")

    assert response.json["user"]["id"] == str(user.id)


def test_pasted_code_may_contain_spaces(client, receive_code):
    code = receive_code(EMAIL)

    assert verify_code(client, f" {code[:3]} {code[3:]}\n").status_code == 200


@pytest.mark.usefixtures("mailbox")
def test_reply_is_the_same_for_known_and_unknown_addresses(client):
    create_user(email=EMAIL)

    responses = [request_code(client, email) for email in (EMAIL, "nobody@example.org")]

    assert [(response.status_code, response.json) for response in responses] == [
        (200, {"expiresInSeconds": 600}),
        (200, {"expiresInSeconds": 600}),
    ]


@pytest.mark.parametrize(
    "email", ["", "ada", "Ada <ada@example.org>", "ada@example.org\nBcc: eve@example.org"]
)
def test_invalid_address_is_refused_without_mail(client, mailbox, email):
    response = request_code(client, email)

    assert response.json["fields"] == {"email": "Enter an e-mail address, like name@example.org."}
    assert mailbox == []


def test_neither_address_nor_code_is_stored_before_verification(receive_code):
    code = receive_code(EMAIL)

    dump = dump_database()

    assert EMAIL not in dump
    assert f",{code}," not in dump


def test_wrong_code_gives_401(client, receive_code):
    response = verify_code(client, build_wrong_code(receive_code(EMAIL)))

    assert response.status_code == 401
    assert response.json["message"] == "That code is not right. Check it and try again."


def test_code_is_single_use(client, receive_code):
    code = receive_code(EMAIL)

    assert [verify_code(client, code).status_code for _ in range(2)] == [200, 401]


def test_code_is_bound_to_its_address(client, receive_code):
    code = receive_code(EMAIL)

    assert verify_code(client, code, email="eve@example.org").status_code == 401


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(570, 200), (600, 401)])
def test_code_is_valid_for_ten_minutes(client, receive_code, elapsed_seconds, expected_status):
    code = receive_code(EMAIL)
    advance_expiry(SignInCode, timedelta(seconds=elapsed_seconds))

    assert verify_code(client, code).status_code == expected_status


def test_fifth_attempt_may_succeed(client, receive_code):
    code = receive_code(EMAIL)
    for _ in range(4):
        verify_code(client, build_wrong_code(code))

    assert verify_code(client, code).status_code == 200


def test_sixth_wrong_attempt_locks_the_code(client, receive_code):
    code = receive_code(EMAIL)

    statuses = [verify_code(client, build_wrong_code(code)).status_code for _ in range(6)]

    assert statuses == [401, 401, 401, 401, 401, 429]
    assert verify_code(client, code).json["code"] == "code_locked"


def test_new_code_works_after_a_locked_one(client, receive_code):
    locked_code = receive_code(EMAIL)
    for _ in range(6):
        verify_code(client, build_wrong_code(locked_code))

    assert verify_code(client, receive_code(EMAIL)).status_code == 200


def test_twenty_simultaneous_verifications_give_one_token(app, receive_code):
    responses = send_concurrently(app, verify_code, [receive_code(EMAIL)] * 20)

    assert Counter(response.status_code for response in responses) == {200: 1, 401: 19}
    assert count_rows(SessionToken) == 1


def test_twenty_simultaneous_guesses_get_five_attempts(app, receive_code):
    responses = send_concurrently(app, verify_code, [build_wrong_code(receive_code(EMAIL))] * 20)

    assert Counter(response.status_code for response in responses) == {401: 5, 429: 15}


def test_sixth_code_in_an_hour_is_refused(client, mailbox):
    statuses = [request_code(client).status_code for _ in range(6)]

    assert statuses == [200, 200, 200, 200, 200, 429]
    assert len(mailbox) == 5


@pytest.mark.usefixtures("mailbox")
def test_address_limit_resets_after_an_hour(client):
    for _ in range(5):
        request_code(client)
    advance_expiry(RateLimitCounter, timedelta(hours=1))

    assert request_code(client).status_code == 200


@pytest.mark.usefixtures("mailbox")
def test_client_address_gets_sixty_codes_an_hour(client):
    statuses = [request_code(client, f"a{index}@example.org").status_code for index in range(61)]

    assert statuses == [200] * 60 + [429]
    assert request_code(client, environ_base={"REMOTE_ADDR": "192.0.2.7"}).status_code == 200


def test_mail_failure_is_reported_and_does_not_use_up_the_address_limit(
    client, settings, monkeypatch
):
    set_mail_port(settings, monkeypatch, find_free_port())

    responses = [request_code(client) for _ in range(6)]

    assert {(response.status_code, response.json["code"]) for response in responses} == {
        (503, "mail_unavailable")
    }


def test_undelivered_code_is_deleted(client, settings, monkeypatch):
    set_mail_port(settings, monkeypatch, find_free_port())

    request_code(client)

    assert count_rows(SignInCode) == 0


def test_undelivered_code_that_was_guessed_at_counts_towards_the_limit(client, monkeypatch):
    def guess_then_fail(*_arguments):
        verify_code(client, "wrong")
        raise UnavailableError("We could not send the e-mail.")

    monkeypatch.setattr(sign_in, "send_mail", guess_then_fail)

    assert [request_code(client).status_code for _ in range(6)] == [503] * 5 + [429]


def test_clean_up_deletes_only_expired_rows(client, receive_code):
    verify_code(client, receive_code(EMAIL))
    receive_code(EMAIL)
    for model in (SignInCode, RateLimitCounter):
        db.session.execute(update(model).values(expires_at=get_current_time()))

    delete_expired_credentials()

    assert [count_rows(model) for model in (SignInCode, RateLimitCounter, SessionToken)] == [
        0,
        0,
        1,
    ]
