from datetime import UTC, date, datetime

import pytest

from tests.media.factories import create_place_photo
from tests.places.factories import create_place, create_place_criterion
from tests.reviews.factories import create_review
from tests.tours.factories import create_tour
from waywell.places.detail import get_place_details
from waywell.places.models import PlaceStatus
from waywell.tours.models import TourStatus


def get_detail(client, place):
    return client.get(f"/places/{place.id}").json


def test_fact_has_its_note_source_and_dates(client):
    place = create_place()
    create_place_criterion(
        place, "wheelchair_access", "no", note="Three steps", checked_at=date(2025, 6, 1)
    )

    assert get_detail(client, place)["criteria"][0] == {
        "criterionId": "wheelchair_access",
        "value": "no",
        "note": "Three steps",
        "source": "openstreetmap",
        "sourceLabel": "OpenStreetMap",
        "checkedAt": "2025-06-01",
        "recordedAt": "2026-10-01",
    }


def test_criterion_without_a_record_is_unknown(client):
    facts = get_detail(client, create_place())["criteria"]

    assert [(fact["value"], fact["source"]) for fact in facts] == [("unknown", None)] * 32


def test_certified_place_has_its_date(client):
    detail = get_detail(client, create_place(certified=True, certified_at=date(2026, 3, 9)))

    assert (detail["certified"], detail["certifiedAt"]) == (True, "2026-03-09")


def test_photos_are_ordered_and_described(client):
    place = create_place()
    create_place_photo(place, "The toilet.", position=1)
    create_place_photo(place, "The entrance.", position=0)

    photos = get_detail(client, place)["photos"]

    assert [photo["description"] for photo in photos] == ["The entrance.", "The toilet."]


def test_ready_tour_has_its_video_and_description(client):
    place = create_place()
    tour = create_tour(place, "A level room.")

    detail = get_detail(client, place)

    assert (detail["tourVideoUrl"], detail["tourDescription"]) == (tour.video.url, "A level room.")


def test_tour_that_is_still_processing_is_absent(client):
    place = create_place()
    create_tour(place, status=TourStatus.PROCESSING)

    assert get_detail(client, place)["tourVideoUrl"] is None


def test_place_without_reviews_has_no_average(client):
    detail = get_detail(client, create_place())

    assert (detail["ratingAvg"], detail["ratingCount"]) == (None, 0)


def test_opening_hours_are_evaluated_in_the_time_zone_of_the_place(client, monkeypatch):
    monday_15_00_in_tokyo = datetime(2027, 1, 18, 6, 0, tzinfo=UTC)
    monkeypatch.setattr("waywell.places.detail.get_current_time", lambda: monday_15_00_in_tokyo)
    place = create_place(lat=35.68, lon=139.76, opening_hours="Mo-Fr 09:00-14:00,16:30-20:00")

    assert get_detail(client, place)["schedule"]["status"] == {
        "state": "closed",
        "detail": "until 16:30",
        "validUntil": "2027-01-18T07:30:00Z",
    }


def test_unparsed_opening_hours_are_served_as_written_with_no_claim(client):
    detail = get_detail(client, create_place(opening_hours="Summer only"))

    assert (detail["openingHours"], detail["schedule"]) == ("Summer only", None)


@pytest.mark.parametrize("status", [PlaceStatus.UNLISTED, PlaceStatus.CLOSED])
def test_place_that_is_not_listed_has_its_status_and_no_open_claim(client, status):
    detail = get_detail(client, create_place(status=status, opening_hours="24/7"))

    assert (detail["status"], detail["schedule"]) == (status, None)


def test_unknown_place_is_a_404(client):
    response = client.get("/places/999999")

    assert (response.status_code, response.json["message"]) == (
        404,
        "We could not find that place.",
    )


@pytest.mark.parametrize("place_count", [1, 10])
def test_details_take_five_statements(app, record_statements, place_count):
    places = [create_place(criteria={"captions": "yes"}) for _ in range(place_count)]
    for place in places:
        create_place_photo(place)
        create_tour(place)
        create_review(place_id=place.id)

    with record_statements() as statements:
        get_place_details([place.id for place in places])

    assert len(statements) == 5
