import pytest

from tests.accounts.factories import create_auth_headers, create_user


@pytest.fixture
def headers(app):
    return create_auth_headers()


def get_preferences(client, headers):
    profile = client.get("/profile", headers=headers).json
    return profile["criteriaIds"], profile["defaultRadiusKm"], profile["certifiedOnly"]


def test_new_member_has_the_default_profile(client, headers):
    assert get_preferences(client, headers) == ([], 5, False)


def test_needs_are_stored_once_each_in_catalogue_order(client, headers):
    criteria_ids = ["induction_loop", "wheelchair_access", "induction_loop"]
    body = {"criteriaIds": criteria_ids, "defaultRadiusKm": 20, "certifiedOnly": True}

    client.put("/profile", json=body, headers=headers)

    assert get_preferences(client, headers) == (["wheelchair_access", "induction_loop"], 20, True)


def test_omitted_fields_keep_their_values(client, headers):
    client.put("/profile", json={"criteriaIds": ["captions"]}, headers=headers)

    response = client.put("/profile", json={"displayName": " Ada \n King "}, headers=headers)

    assert (response.json["displayName"], response.json["criteriaIds"]) == (
        "Ada King",
        ["captions"],
    )


def test_empty_list_clears_the_needs(client, headers):
    client.put("/profile", json={"criteriaIds": ["captions"]}, headers=headers)

    assert (
        client.put("/profile", json={"criteriaIds": []}, headers=headers).json["criteriaIds"] == []
    )


def test_profile_is_not_served_to_another_member(client, headers):
    client.put("/profile", json={"criteriaIds": ["captions"]}, headers=headers)

    assert get_preferences(client, create_auth_headers()) == ([], 5, False)


def test_member_cannot_set_their_own_role(client, headers):
    response = client.put("/profile", json={"role": "moderator"}, headers=headers)

    assert response.json["role"] == "member"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("displayName", "A"),
        ("displayName", "A" * 41),
        ("displayName", "\u200b\u200b"),
        ("displayName", "A\x00da"),
        ("criteriaIds", ["teleporter"]),
        ("defaultRadiusKm", 7),
    ],
)
def test_invalid_value_is_refused_with_its_field(client, headers, field_name, value):
    response = client.put("/profile", json={field_name: value}, headers=headers)

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])


def test_set_role_applies_to_an_existing_token(app, client):
    headers = create_auth_headers(create_user(email="ada@example.org"))

    app.test_cli_runner().invoke(args=["users", "set-role", "Ada@example.org", "moderator"])

    assert client.get("/profile", headers=headers).json["role"] == "moderator"


def test_set_role_creates_a_missing_account(app):
    result = app.test_cli_runner().invoke(args=["users", "set-role", "a@example.org", "moderator"])

    assert result.output == "a@example.org is now a moderator.\n"


def test_set_role_names_an_invalid_address(app):
    result = app.test_cli_runner().invoke(args=["users", "set-role", "ada", "moderator"])

    assert result.exit_code == 2
    assert "'ada' is not an e-mail address" in result.output
