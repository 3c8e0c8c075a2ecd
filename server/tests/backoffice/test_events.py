from tests.events.factories import create_event
from tests.media.factories import build_image_file
from waywell.database import get_current_time
from waywell.media.service import delete_unattached_media, store_photo


def test_search_lists_matching_events(browser):
    create_event(title="Signed comedy night")
    create_event(title="Relaxed concert")

    text = browser.open("/backoffice/events?q=comedy").text

    assert "Signed comedy night" in text
    assert "Relaxed concert" not in text


def test_taken_down_event_is_hidden_and_keeps_the_reason(browser, client):
    event = create_event()

    browser.open(f"/backoffice/events/{event.id}").submit("Take down", {"reason": "Cancelled"})

    assert client.get(f"/events/{event.id}").status_code == 404
    assert event.reject_reason == "Cancelled"


def test_taken_down_events_photo_is_not_served_after_clean_up(browser, client):
    photo = store_photo(build_image_file(), owner_id=None)
    photo_path = f"/media/{photo.file_name}"
    event = create_event(photo_id=photo.id)
    browser.open(f"/backoffice/events/{event.id}").submit("Take down", {"reason": "Offensive"})

    delete_unattached_media(created_before=get_current_time())

    assert client.get(photo_path).status_code == 404


def test_take_down_needs_a_reason(browser):
    event = create_event()

    page = browser.open(f"/backoffice/events/{event.id}").submit("Take down")

    assert "Say why you are taking this event down." in page.text
    assert event.status == "approved"


def test_second_take_down_is_told_of_the_first(browser, second_browser):
    path = f"/backoffice/events/{create_event().id}"
    stale_page = second_browser.open(path)
    browser.open(path).submit("Take down", {"reason": "Cancelled"})

    page = stale_page.submit("Take down", {"reason": "Duplicate"})

    assert page.status == 409
    assert "Reason: Cancelled" in page.text
