from datetime import timedelta

import jwt
import pytest

from tests.accounts.factories import create_auth_headers, create_user
from waywell.accounts.tokens import find_user_by_token, issue_token


def get_profile_status(client, token):
    return client.get("/profile", headers={"Authorization": f"Bearer {token}"}).status_code


def test_sign_out_revokes_only_its_own_token(client):
    user = create_user()
    phone_headers, tablet_headers = create_auth_headers(user), create_auth_headers(user)

    assert client.post("/auth/sign-out", headers=phone_headers).status_code == 204

    assert client.get("/profile", headers=phone_headers).status_code == 401
    assert client.get("/profile", headers=tablet_headers).status_code == 200


def test_expired_token_is_refused(client):
    assert get_profile_status(client, issue_token(create_user(), timedelta(seconds=-1))) == 401


@pytest.mark.parametrize("token", ["", "not-a-token", "a.b.c"])
def test_malformed_token_is_refused(client, token):
    assert get_profile_status(client, token) == 401


def test_token_signed_with_another_key_is_refused(client):
    claims = jwt.decode(issue_token(create_user()), options={"verify_signature": False})
    other_key = jwt.Key.from_secret("another-key" * 4, "HS256")

    assert get_profile_status(client, jwt.encode(claims, other_key, "HS256")) == 401


@pytest.mark.usefixtures("app")
def test_socket_token_resolves_to_its_user():
    user = create_user()

    assert find_user_by_token(issue_token(user)) is user
    assert find_user_by_token("not-a-token") is None
