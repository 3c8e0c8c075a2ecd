from base64 import urlsafe_b64encode

import pytest

from tests.cities.factories import create_city
from tests.media.factories import create_place_photo
from tests.places.factories import BRISTOL, create_place
from tests.places.searching import create_place_at, search, search_all_pages, search_names
from tests.reviews.factories import create_review
from waywell.places.models import Category, PlaceStatus

TWO_CRITERIA = "wheelchair_access,induction_loop"


def test_acceptance_check_1_certified_place_is_listed_first(client):
    create_place_at(1, "Nearest")
    create_place_at(2, "Further")
    create_place_at(4, "Certified", certified=True)

    items = search(client, radius=5)["items"]

    assert [(item["name"], item["certified"]) for item in items] == [
        ("Certified", True),
        ("Nearest", False),
        ("Further", False),
    ]


def test_acceptance_check_2_certified_only_hides_other_places(client):
    create_place_at(1, "Uncertified")
    create_place_at(2, "Certified", certified=True)

    assert search_names(client, certifiedOnly="true") == ["Certified"]


def test_order_is_certified_then_score_then_distance(client):
    both = {"wheelchair_access": "yes", "induction_loop": "yes"}
    create_place_at(0.1, "0/2")
    create_place_at(3, "1/2 far", criteria={"induction_loop": "yes"})
    create_place_at(2, "1/2 near", criteria={"wheelchair_access": "yes"})
    create_place_at(19, "2/2", criteria=both)
    create_place_at(18, "0/2 certified", certified=True)

    names = search_names(client, radius=20, criteria=TWO_CRITERIA)

    assert names == ["0/2 certified", "2/2", "1/2 near", "1/2 far", "0/2"]


def test_distant_better_match_outranks_a_full_page_of_close_places(client):
    for index in range(3):
        create_place_at(0.1, f"Close {index}")
    create_place_at(40, "Distant", criteria={"wheelchair_access": "yes"})

    assert search_names(client, radius=50, limit=1, criteria="wheelchair_access") == ["Distant"]


def test_item_splits_requested_criteria_into_met_unmet_and_unknown(client):
    create_place(
        criteria={"wheelchair_access": "yes", "induction_loop": "no", "captions": "unknown"}
    )

    (item,) = search(client, criteria=f"{TWO_CRITERIA},captions,quiet_room")["items"]

    assert item["metCriteriaIds"] == ["wheelchair_access"]
    assert item["unmetCriteriaIds"] == ["induction_loop"]
    assert item["unknownCriteriaIds"] == ["captions", "quiet_room"]


def test_item_highlights_at_most_three_met_criteria(client):
    met_criteria = ["quiet_room", "captions", "wide_entrance", "induction_loop"]
    create_place(criteria={"wheelchair_access": "no"} | dict.fromkeys(met_criteria, "yes"))

    (item,) = search(client)["items"]

    assert item["highlightCriteriaIds"] == ["wide_entrance", "induction_loop", "captions"]


def test_item_names_a_known_barrier_that_was_not_requested(client):
    create_place(criteria={"wheelchair_access": "no", "captions": "yes"})

    (item,) = search(client)["items"]

    assert item["barrierCriteriaIds"] == ["wheelchair_access"]


def test_match_all_hides_a_place_with_an_unknown_criterion(client):
    create_place(name="Both", criteria={"wheelchair_access": "yes", "induction_loop": "yes"})
    create_place(name="One", criteria={"wheelchair_access": "yes", "induction_loop": "unknown"})

    assert search_names(client, criteria=TWO_CRITERIA, matchAll="true") == ["Both"]


def test_category_hides_other_categories(client):
    create_place(name="Hotel", category=Category.LODGING)
    create_place(name="Bakery", category=Category.SHOP)

    assert search_names(client, category="lodging") == ["Hotel"]


def test_radius_hides_a_place_just_outside_it(client):
    create_place_at(0.999, "Inside")
    create_place_at(1.001, "Outside")

    assert search_names(client, radius=1) == ["Inside"]


def test_distance_is_the_great_circle(client):
    create_place(lat=51.3811, lon=-2.3590)

    assert search(client, radius=20)["items"][0]["distanceMeters"] == 17_849


@pytest.mark.parametrize("status", [PlaceStatus.UNLISTED, PlaceStatus.CLOSED])
def test_place_that_is_not_listed_is_not_found(client, status):
    create_place(status=status)

    assert search_names(client) == []


def test_item_has_its_ratings(client):
    place = create_place()
    create_review(place_id=place.id, rating=5, access_rating=2)
    create_review(place_id=place.id, rating=4, access_rating=4)

    (item,) = search(client)["items"]

    assert (item["ratingAvg"], item["ratingCount"], item["accessibilityRatingAvg"]) == (4.5, 2, 3)


def test_item_has_the_list_sized_copy_of_its_first_photo(client):
    place = create_place()
    create_place_photo(place, position=1)
    cover = create_place_photo(place, position=0)

    (item,) = search(client)["items"]

    assert item["thumbnailUrl"] == cover.media.thumbnail_url


def test_place_without_a_city_is_near_one(client):
    create_city(name="Bristol")
    create_place(city=None)

    (item,) = search(client)["items"]

    assert (item["city"], item["nearCity"]) == (None, "Bristol")


def test_paging_keeps_places_at_the_same_position_apart(client):
    for name in "ABCDE":
        create_place(name=name, certified=name in "AB")

    pages = search_all_pages(client, limit=2)

    names = [[item["name"] for item in page["items"]] for page in pages]
    assert names == [["A", "B"], ["C", "D"], ["E"]]


@pytest.mark.parametrize(
    "parameters",
    [
        {"lat": "nan"},
        {"lat": 91},
        {"lon": "inf"},
        {"radius": 51},
        {"radius": 0},
        {"q": "a" * 201},
        {"q": "a\x00"},
        {"criteria": "teleport"},
        {"category": "spaceport"},
        {"limit": 101},
        {"cursor": "forged"},
        {"cursor": urlsafe_b64encode(b"[[true,0,NaN,1],false]").decode()},
        {"cursor": urlsafe_b64encode(b"[[true,0,0,99999999999999999999],false]").decode()},
    ],
)
def test_invalid_parameter_is_named_in_a_422(client, parameters):
    response = client.get("/places", query_string=BRISTOL | parameters)

    assert response.status_code == 422
    assert [name.partition(".")[0] for name in response.json["fields"]] == list(parameters)


@pytest.mark.parametrize("place_count", [2, 30])
def test_statement_count_does_not_grow_with_the_page(client, record_statements, place_count):
    for index in range(place_count):
        place = create_place_at(index + 6, "Café")
        create_place_photo(place)
        create_review(place_id=place.id)

    with record_statements() as statements:
        search(client, radius=50, criteria=TWO_CRITERIA)

    assert len(statements) <= 5
