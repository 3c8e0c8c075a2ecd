"""Calls every route as a visitor, the owner, another member and a moderator."""

from datetime import timedelta

import pytest

from tests.access.route_table import (
    BACKOFFICE_MODERATOR_ROUTES,
    BACKOFFICE_SIGN_IN_ROUTES,
    ROUTE_STATUSES,
    Statuses,
)
from tests.access.scenario import Scenario
from tests.accounts.factories import create_auth_headers
from tests.backoffice.browser import ORIGIN, Browser
from tests.smtp import receive_mail
from waywell.accounts.tokens import issue_token

pytestmark = pytest.mark.usefixtures("mail_server")

VISITOR_ROUTES = [route for route, statuses in ROUTE_STATUSES.items() if statuses.visitor == 200]


@pytest.fixture(scope="module")
def mail_server(settings):
    with pytest.MonkeyPatch.context() as monkeypatch, receive_mail(settings, monkeypatch):
        yield


def call_route(client, route, caller):
    scenario = Scenario()
    user = scenario.users[caller]
    headers = create_auth_headers(user) if user else {}
    with client.open(**scenario.build_request(route), headers=headers) as response:
        return response.status_code


def is_admitted_to_backoffice(app, scenario, route, caller):
    method, rule = route.split()
    browser = Browser(app, scenario.users[caller])
    csrf_values = browser.open("/backoffice/sign-in").get_form("Send code").values
    # The code page needs an address from the first page.
    if rule == "/backoffice/sign-in/code":
        browser.open("/backoffice/sign-in").submit("Send code", {"email": scenario.email})
    path = scenario.build_path(rule)
    with browser.client.open(path, base_url=ORIGIN, method=method, data=csrf_values) as response:
        is_sent_to_sign_in = method == "GET" and response.location == "/backoffice/sign-in"
        return response.status_code not in (401, 403) and not is_sent_to_sign_in


def test_every_route_is_listed(app):
    routes = {
        f"{method} {rule.rule}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == {*ROUTE_STATUSES, *BACKOFFICE_SIGN_IN_ROUTES, *BACKOFFICE_MODERATOR_ROUTES}


@pytest.mark.parametrize(("route", "expected_statuses"), ROUTE_STATUSES.items())
def test_route_answers_each_caller_as_listed(client, route, expected_statuses):
    statuses = Statuses(*(call_route(client, route, caller) for caller in Statuses._fields))

    assert statuses == expected_statuses


@pytest.mark.parametrize("route", VISITOR_ROUTES)
def test_expired_token_does_not_block_a_public_route(client, route):
    scenario = Scenario()
    token = issue_token(scenario.users["owner"], timedelta(seconds=-1))
    headers = {"Authorization": f"Bearer {token}"}

    with client.open(**scenario.build_request(route), headers=headers) as response:
        assert response.status_code == 200


@pytest.mark.parametrize(
    ("routes", "expected_callers"),
    [
        (BACKOFFICE_SIGN_IN_ROUTES, ["visitor", "owner", "other_member", "moderator"]),
        (BACKOFFICE_MODERATOR_ROUTES, ["moderator"]),
    ],
)
def test_backoffice_routes_admit_the_listed_callers(app, routes, expected_callers):
    scenario = Scenario()

    admitted_callers = {
        route: [
            caller
            for caller in Statuses._fields
            if is_admitted_to_backoffice(app, scenario, route, caller)
        ]
        for route in sorted(routes)
    }

    assert admitted_callers == dict.fromkeys(routes, expected_callers)
