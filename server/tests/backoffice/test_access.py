import re
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tests.accounts.factories import create_auth_headers, create_moderator, create_user
from tests.backoffice.browser import ORIGIN, Browser
from tests.places.factories import create_place
from tests.smtp import receive_mail
from waywell.accounts.models import Role, User
from waywell.accounts.tokens import issue_token
from waywell.database import db

SIGN_IN_PATHS = {"/backoffice/sign-in", "/backoffice/sign-in/code"}


@pytest.fixture
def mailbox(settings, monkeypatch):
    with receive_mail(settings, monkeypatch) as messages:
        yield messages


def list_paths(app, method):
    """Every back office route that takes `method`, with 1 for each parameter."""
    paths = {
        re.sub(r"<[^>]+>", "1", rule.rule)
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith("/backoffice") and method in rule.methods
    }
    assert len(paths) > 15
    return paths


def collect_statuses(browser, paths, method, **options):
    return {
        browser.open(path, method=method, follow_redirects=False, **options).status
        for path in paths
    }


def get_csrf_values(browser):
    return browser.open("/backoffice/sign-in").get_form("Send code").values


def sign_in(browser, email, mailbox, path="/backoffice/"):
    page = browser.open(path).submit("Send code", {"email": email})
    return page.submit("Sign in", {"code": mailbox[-1]["Subject"][:6]})


def test_visitor_is_sent_to_sign_in_from_every_page(app):
    browser = Browser(app)

    final_paths = {browser.open(path).path for path in list_paths(app, "GET")}

    assert final_paths == {"/backoffice/sign-in"}


def test_visitor_is_refused_on_every_form(app):
    browser = Browser(app)
    paths = list_paths(app, "POST") - SIGN_IN_PATHS

    assert collect_statuses(browser, paths, "POST", data=get_csrf_values(browser)) == {401}


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_member_is_refused_on_every_route(app, method):
    browser = Browser(app, create_user())
    paths = list_paths(app, method) - SIGN_IN_PATHS

    assert collect_statuses(browser, paths, method, data=get_csrf_values(browser)) == {403}


def test_every_form_needs_a_csrf_token(app, browser):
    assert collect_statuses(browser, list_paths(app, "POST"), "POST") == {400}


def test_csrf_token_of_another_session_is_refused(browser, second_browser):
    page = browser.open("/backoffice/places/new")

    assert page.submit("Add place", get_csrf_values(second_browser)).status == 400


def test_bearer_token_does_not_open_the_back_office(app):
    page = Browser(app).open("/backoffice/", headers=create_auth_headers(create_moderator()))

    assert page.path == "/backoffice/sign-in"


def test_moderator_signs_in_with_the_mailed_code_and_reaches_the_requested_page(app, mailbox):
    page = sign_in(Browser(app), create_moderator().email, mailbox, "/backoffice/places")

    assert (page.status, page.path) == (200, "/backoffice/places")


def test_session_cookie_is_secure_and_limited_to_the_back_office(app, mailbox):
    browser = Browser(app)
    sign_in(browser, create_moderator().email, mailbox)

    cookie = browser.client.get_cookie("waywell_backoffice", "waywell.test", "/backoffice")

    assert (cookie.secure, cookie.http_only, cookie.same_site) == (True, True, "Lax")


def test_member_with_the_right_code_is_told_that_they_are_no_moderator(app, mailbox):
    browser = Browser(app)

    page = sign_in(browser, create_user().email, mailbox)

    assert page.status == 403
    assert "The back office is for moderators" in page.text
    assert browser.open("/backoffice/").path == "/backoffice/sign-in"


def test_sign_in_creates_no_account(app, mailbox):
    sign_in(Browser(app), "stranger@example.org", mailbox)

    assert db.session.scalar(select(func.count(User.id))) == 0


def test_wrong_code_is_reported_beside_the_field(app, mailbox):
    page = Browser(app).open("/backoffice/").submit("Send code", {"email": "a@example.org"})

    page = page.submit("Sign in", {"code": "wrong"})

    assert page.status == 401
    assert "Code: That code is not right." in page.text


def test_copied_cookie_stops_working_after_sign_out(app, browser):
    page = browser.open("/backoffice/")
    cookie = browser.client.get_cookie("waywell_backoffice", "waywell.test", "/backoffice")
    copying_browser = Browser(app)
    copying_browser.client.set_cookie(cookie.key, cookie.value, domain="waywell.test")
    assert copying_browser.open("/backoffice/").path == "/backoffice/"

    page.submit("Sign out")

    assert copying_browser.open("/backoffice/").path == "/backoffice/sign-in"


def test_demoted_moderator_is_refused_on_the_next_request(browser):
    browser.user.role = Role.MEMBER

    assert browser.open("/backoffice/").status == 403


def test_form_refused_after_expiry_can_be_resent_after_signing_in_again(browser, mailbox):
    place = create_place()
    page = browser.open(f"/backoffice/places/{place.id}")
    with browser.client.session_transaction("/backoffice/", base_url=ORIGIN) as session:
        session["token"] = issue_token(browser.user, timedelta(seconds=-1))
    assert page.submit("Save details", {"name": "Renamed"}).status == 401

    sign_in(browser, browser.user.email, mailbox)
    page.submit("Save details", {"name": "Renamed"})

    assert place.name == "Renamed"


@pytest.mark.parametrize("path", ["/backoffice/nowhere", "/backoffice/places/999"])
def test_unknown_address_gets_an_html_page(browser, path):
    page = browser.open(path)

    assert page.status == 404
    assert "Page not found" in page.text


def test_oversized_form_gets_a_page_that_names_the_limit(browser):
    page = browser.open("/backoffice/places/new").submit("Add place", {"name": "x" * 2**21})

    assert page.status == 413
    assert "The limit is 1 MB." in page.text
