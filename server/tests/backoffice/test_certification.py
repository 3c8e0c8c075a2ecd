import re
from datetime import date, timedelta
from pathlib import Path

import waywell
from tests.accounts.factories import create_auth_headers, create_moderator
from tests.places.factories import create_place
from waywell.database import get_current_time
from waywell.places.models import PlaceStatus


def open_status(browser, place):
    return browser.open(f"/backoffice/places/{place.id}/certification")


def test_certified_place_has_its_date_in_the_api(browser, client):
    place = create_place()

    open_status(browser, place).submit("Certify place", {"certified_at": "2024-11-04"})

    detail = client.get(f"/places/{place.id}").json
    assert (detail["certified"], detail["certifiedAt"]) == (True, "2024-11-04")


def test_withdrawal_clears_the_flag_and_the_date(browser):
    place = create_place(certified=True)

    open_status(browser, place).submit("Withdraw certification")

    assert (place.certified, place.certified_at) == (False, None)


def test_future_date_is_refused(browser):
    place = create_place()

    page = open_status(browser, place).submit("Certify place", {"certified_at": "2999-01-01"})

    assert "The date cannot be in the future." in page.text
    assert not place.certified


def test_place_that_changed_after_it_was_opened_is_not_certified_unseen(browser, second_browser):
    place = create_place()
    stale_page = open_status(browser, place)
    needs_page = second_browser.open(f"/backoffice/places/{place.id}/needs")
    needs_page.submit("Save needs", {"wheelchair_access-value": "yes"})

    page = stale_page.submit("Certify place")

    assert (page.status, place.certified) == (409, False)
    assert "Place certified." in page.submit("Certify place").text


def test_closed_place_leaves_search_until_it_is_reopened(browser, client):
    page = open_status(browser, create_place())
    search_path = "/places?lat=51.4545&lon=-2.5879&radius=1"

    page = page.submit("Close place")
    assert client.get(search_path).json["items"] == []

    page.submit("Reopen place")
    assert len(client.get(search_path).json["items"]) == 1


def test_only_listed_places_certified_over_two_years_ago_are_due(browser):
    today = get_current_time().date()
    create_place(name="Old", certified=True, certified_at=today - timedelta(days=732))
    create_place(name="Recent", certified=True, certified_at=today - timedelta(days=729))
    create_place(
        name="Gone", certified=True, certified_at=date(2020, 1, 1), status=PlaceStatus.CLOSED
    )

    text = browser.open("/backoffice/certifications").text

    assert re.findall("Old|Recent|Gone", text) == ["Old"]


def test_no_api_route_changes_certified(app, client):
    places = [create_place(), create_place(certified=True)]
    headers = create_auth_headers(create_moderator())
    operations = [
        (method, rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods & {"POST", "PUT", "PATCH", "DELETE"}
        # These two would revoke the token that the other calls use.
        if not rule.rule.startswith(("/backoffice", "/account", "/auth/sign-out"))
    ]
    assert len(operations) > 10

    for place in places:
        body = {"placeId": str(place.id), "certified": not place.certified, "certifiedAt": None}
        for method, rule in operations:
            path = re.sub(r"<[^>]+>", str(place.id), rule)
            client.open(path, method=method, json=body, headers=headers)

    assert [place.certified for place in places] == [False, True]


def test_only_the_back_office_calls_the_certification_service():
    package_directory = Path(waywell.__file__).parent
    writer_pattern = re.compile(r"certify_place|(withdraw|set)_certification|\.certified *=[^=]")

    paths = {
        path.relative_to(package_directory).as_posix()
        for path in package_directory.rglob("*.py")
        if writer_pattern.search(path.read_text())
    }

    assert paths == {"places/editing.py", "backoffice/pages/place_status.py"}
