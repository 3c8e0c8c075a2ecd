from datetime import UTC, datetime, timedelta

import pytest
from icalendar import Calendar

from tests.articles.factories import create_article
from tests.cities.factories import create_city
from tests.events.factories import create_event
from tests.places.factories import create_place
from tests.reviews.factories import create_review
from waywell.database import get_current_time
from waywell.events.models import EventStatus

MARKUP = '<script>alert("x")</script>'
ESCAPED_MARKUP = "&lt;script&gt;alert("


def test_markup_in_a_place_name_is_text(client):
    text = client.get(f"/web/places/{create_place(name=MARKUP).id}").text
    assert ESCAPED_MARKUP in text
    assert "<script>alert" not in text


def test_markup_in_a_review_is_text(client):
    review = create_review(place_id=create_place().id, text=MARKUP)
    text = client.get(f"/web/places/{review.place_id}").text
    assert ESCAPED_MARKUP in text
    assert "<script>alert" not in text


def test_markup_in_an_article_is_text(client):
    text = client.get(f"/web/articles/{create_article(title=MARKUP, body=MARKUP).id}").text
    assert ESCAPED_MARKUP in text
    assert "<script>alert" not in text


def test_javascript_link_in_an_article_is_inert(client):
    article = create_article(body="[Press](javascript:alert(1))")
    assert 'href="javascript' not in client.get(f"/web/articles/{article.id}").text


def test_place_page_has_an_open_graph_preview(client):
    place = create_place(name="The Linden Café")
    text = client.get(f"/web/places/{place.id}").text
    assert '<meta property="og:title" content="The Linden Café">' in text
    assert f'<meta property="og:url" content="https://waywell.test/web/places/{place.id}">' in text


def test_place_page_links_to_the_app(client):
    place = create_place()
    assert f'href="waywell://places/{place.id}"' in client.get(f"/web/places/{place.id}").text


def test_pages_forbid_foreign_content_and_referrers(client):
    headers = client.get("/web").headers
    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["Content-Security-Policy"].startswith("default-src 'none'; style-src 'self'")


def test_pending_event_has_no_page(client):
    event = create_event(status=EventStatus.PENDING)
    assert client.get(f"/web/events/{event.id}").status_code == 404


def test_pending_event_has_no_calendar_file(client):
    event = create_event(status=EventStatus.PENDING)
    assert client.get(f"/web/events/{event.id}.ics").status_code == 404


def test_future_article_has_no_page(client):
    article = create_article(published_at=get_current_time() + timedelta(days=1))
    assert client.get(f"/web/articles/{article.id}").status_code == 404


def test_event_page_shows_the_time_at_the_venue(client):
    event = create_event(start_at=datetime(2027, 7, 10, 18, tzinfo=UTC))
    assert "Sat 10 Jul 2027, 20:00 to 22:00" in client.get(f"/web/events/{event.id}").text


def test_calendar_file_holds_the_start_instant(client):
    event = create_event(start_at=datetime(2027, 7, 10, 18, tzinfo=UTC))
    assert "DTSTART:20270710T180000Z" in client.get(f"/web/events/{event.id}.ics").text


def test_line_break_in_a_title_stays_text_in_the_calendar_file(client):
    event = create_event(title="Fair\nEND:VEVENT")
    calendar = Calendar.from_ical(client.get(f"/web/events/{event.id}.ics").data)
    assert [entry["summary"] for entry in calendar.events] == ["Fair\nEND:VEVENT"]


def test_events_page_lists_the_events_of_a_city(client):
    event = create_event(title="Signed comedy night")
    create_city(name="Paris", lat=event.lat, lon=event.lon)
    assert "Signed comedy night" in client.get("/web/events?city=paris&from=&to=").text


def test_reversed_dates_keep_the_form(client):
    text = client.get("/web/events?lat=0&lon=0&from=2027-02-02&to=2027-02-01").text
    assert "The last day cannot be before the first." in text
    assert 'value="2027-02-02"' in text


@pytest.mark.parametrize("path", ["/web/missing", "/web/places/999999", "/missing"])
def test_unknown_address_gets_a_helpful_page(client, path):
    response = client.get(path, headers={"Accept": "text/html,*/*;q=0.8"})
    assert response.status_code == 404
    assert "Find a place" in response.text


@pytest.mark.parametrize(
    ("dates", "expected_heading"),
    [("from=&to=", "No upcoming events"), ("from=2100-01-01&to=", "No events on these dates")],
)
def test_empty_events_page_mentions_dates_only_if_some_were_given(client, dates, expected_heading):
    create_city(name="Paris")
    assert expected_heading in client.get(f"/web/events?city=paris&{dates}").text
