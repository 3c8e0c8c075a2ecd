from io import BytesIO

from tests.media.factories import build_image_file, create_place_photo
from tests.places.factories import create_place
from tests.tours.factories import build_video_file, create_tour
from waywell.tours.processing import process_pending_tours


def open_photos(browser, place, suffix=""):
    return browser.open(f"/backoffice/places/{place.id}/photos{suffix}")


def open_tour(browser, place, suffix=""):
    return browser.open(f"/backoffice/places/{place.id}/tour{suffix}")


def upload_tour(browser, place, file):
    values = {"file": (file, "tour.mp4"), "description": "A level room."}
    return open_tour(browser, place).submit("Upload tour", values)


def list_descriptions(client, place):
    return [photo["description"] for photo in client.get(f"/places/{place.id}").json["photos"]]


def test_uploaded_photo_is_served_with_its_description(browser, client):
    place = create_place()
    values = {"file": (build_image_file(), "door.jpg"), "description": "A level door."}

    open_photos(browser, place).submit("Add photo", values)

    assert list_descriptions(client, place) == ["A level door."]


def test_photo_needs_a_description(browser):
    page = open_photos(browser, create_place())

    page = page.submit("Add photo", {"file": (build_image_file(), "door.jpg")})

    assert "Description: Describe the photo for people who cannot see it." in page.text


def test_text_file_named_jpg_is_refused_and_the_description_is_kept(browser):
    values = {"file": (BytesIO(b"text"), "door.jpg"), "description": "A level door."}

    page = open_photos(browser, create_place()).submit("Add photo", values)

    assert page.status == 422
    assert page.get_form("Add photo").values["description"] == "A level door."


def test_oversized_photo_is_refused_with_its_limit(browser):
    values = {"file": (BytesIO(bytes(26 * 1024**2)), "door.jpg"), "description": "A level door."}

    page = open_photos(browser, create_place()).submit("Add photo", values)

    assert page.status == 413
    assert "The limit is 25 MB." in page.text


def test_cover_photo_is_served_first(browser, client):
    place = create_place()
    create_place_photo(place, "Door", position=0)
    create_place_photo(place, "Counter", position=1)

    open_photos(browser, place).submit("Make cover")

    assert list_descriptions(client, place) == ["Counter", "Door"]


def test_removed_photo_stays_in_the_history(browser, client):
    place = create_place()
    photo = create_place_photo(place, "Door")

    open_photos(browser, place, f"/{photo.id}").submit("Yes, remove it")

    assert list_descriptions(client, place) == []
    assert (
        "Photo removed Door Morgan" in browser.open(f"/backoffice/places/{place.id}/history").text
    )


def test_description_is_not_overwritten_unseen(browser, second_browser):
    place = create_place()
    photo = create_place_photo(place)
    stale_page = open_photos(second_browser, place, f"/{photo.id}")
    open_photos(browser, place, f"/{photo.id}").submit("Save description", {"description": "One"})

    page = stale_page.submit("Save description", {"description": "Two"})
    assert (page.status, photo.description) == (409, "One")

    page.submit("Save description")
    assert photo.description == "Two"


def test_uploaded_tour_is_processing_then_published(browser, client):
    place = create_place()

    assert "Processing" in upload_tour(browser, place, build_video_file()).text
    process_pending_tours()

    assert "Published" in open_tour(browser, place).text
    assert client.get(f"/places/{place.id}").json["tourDescription"] == "A level room."


def test_video_that_is_not_two_to_one_fails_with_a_visible_reason(browser):
    place = create_place()

    upload_tour(browser, place, build_video_file(size=(640, 480)))
    process_pending_tours()

    page = open_tour(browser, place)
    assert "twice as wide" in page.text.partition("Upload a tour")[0]
    assert page.get_form("Upload tour").values["description"] == "A level room."


def test_tour_upload_may_exceed_the_limit_of_other_forms(browser):
    padded_file = BytesIO(build_video_file().read() + bytes(2 * 1024**2))

    assert "Video uploaded." in upload_tour(browser, create_place(), padded_file).text


def test_tour_description_can_be_edited(browser):
    place = create_place()
    tour = create_tour(place)

    page = open_tour(browser, place, f"/{tour.id}")
    page.submit("Save description", {"description": "First.\r\nSecond."})

    assert tour.description == "First.\nSecond."


def test_removed_tour_is_no_longer_served(browser, client):
    place = create_place()
    create_tour(place)

    open_tour(browser, place).submit("Yes, remove it")

    assert client.get(f"/places/{place.id}").json["tourVideoUrl"] is None
