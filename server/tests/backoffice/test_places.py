from datetime import date

import pytest
from sqlalchemy import select

from tests.places.factories import create_place, create_place_criterion
from waywell.backoffice.place_queries import get_facts
from waywell.database import db
from waywell.places.history import PlaceModeration
from waywell.places.models import Place, PlaceStatus

NEW_PLACE = {"name": "Harbour Kitchen", "category": "food_drink", "lat": "51.45", "lon": "-2.59"}


def open_details(browser, place):
    return browser.open(f"/backoffice/places/{place.id}")


def open_needs(browser, place):
    return browser.open(f"/backoffice/places/{place.id}/needs")


def test_created_place_is_found_by_the_api(browser, client):
    browser.open("/backoffice/places/new").submit("Add place", NEW_PLACE)

    items = client.get("/places?lat=51.45&lon=-2.59&radius=1&q=harbour").json["items"]

    assert [item["name"] for item in items] == ["Harbour Kitchen"]


def test_place_that_is_submitted_twice_is_added_once(browser):
    page = browser.open("/backoffice/places/new")
    page.submit("Add place", NEW_PLACE)

    assert "is already listed at this position" in page.submit("Add place", NEW_PLACE).text
    assert db.session.scalars(select(Place.name)).all() == ["Harbour Kitchen"]


def test_position_takes_a_decimal_comma(browser):
    browser.open("/backoffice/places/new").submit("Add place", NEW_PLACE | {"lat": "51,45"})

    assert db.session.scalars(select(Place.lat)).one() == 51.45


@pytest.mark.parametrize(
    ("name", "value", "expected_error"),
    [
        ("name", " ", "Name: Enter the place’s name."),
        ("name", "a\x00b", "Name: This text has a character that we cannot store."),
        ("name", "x" * 201, "Name: Use at most 200 characters."),
        ("category", "", "Category: Choose a category."),
        ("category", "castle", "Category: Not a valid choice."),
        ("lat", "91", "Latitude: Enter a number from -90 to 90"),
        ("lat", "nan", "Latitude: Enter a number from -90 to 90"),
        ("lon", "west", "Longitude: Enter a number from -180 to 180"),
    ],
)
@pytest.mark.parametrize("is_new", [True, False])
def test_refused_place_form_names_the_error_and_keeps_what_was_typed(
    browser, is_new, name, value, expected_error
):
    page = (
        browser.open("/backoffice/places/new") if is_new else open_details(browser, create_place())
    )
    button_label = "Add place" if is_new else "Save details"

    page = page.submit(button_label, NEW_PLACE | {"address": "1 Quay Street", name: value})

    assert page.status == 422
    assert expected_error in page.text
    assert page.get_form(button_label).values["address"] == "1 Quay Street"


def test_search_finds_a_closed_place_without_its_accents(browser):
    create_place(name="Café Lumière", status=PlaceStatus.CLOSED)
    create_place(name="Corner Deli")

    text = browser.open("/backoffice/places?q=cafe lumi").text

    assert "Café Lumière" in text
    assert "Corner Deli" not in text


def test_list_continues_on_the_next_page(browser):
    for number in range(26):
        create_place(name=f"Stall {number:02}")

    assert "Stall 00" not in browser.open("/backoffice/places").text
    assert "Stall 00" in browser.open("/backoffice/places?page=2").text


def test_markup_in_a_name_is_displayed_as_text(browser):
    place = create_place(name="<script>alert(1)</script>")

    page = open_details(browser, place)

    assert "<script>alert(1)</script>" in page.text
    assert "<script>alert" not in page.html


def test_saving_details_protects_only_the_edited_fields_from_imports(browser):
    place = create_place(address="14  Linden Road", opening_hours="x" * 600)

    open_details(browser, place).submit("Save details", {"name": "Linden"})

    assert db.session.get(PlaceModeration, place.id).field_names == ["name"]


def test_saving_needs_makes_only_the_edited_ones_moderator_values(browser):
    place = create_place(criteria={"induction_loop": "yes"})
    create_place_criterion(place, "quiet_room", "no", note="Two  spaces. " * 50)

    open_needs(browser, place).submit(
        "Save needs", {"wheelchair_access-value": "yes", "wheelchair_access-note": "Level"}
    )

    assert {key: fact.source for key, fact in get_facts(place.id).items()} == {
        "induction_loop": "openstreetmap",
        "quiet_room": "openstreetmap",
        "wheelchair_access": "moderator",
    }


def test_confirming_an_imported_value_makes_it_a_moderator_value(browser):
    place = create_place(criteria={"induction_loop": "yes"})

    open_needs(browser, place).submit("Save needs", {"induction_loop-confirmed": "y"})

    fact = get_facts(place.id)["induction_loop"]
    assert (fact.value, fact.source) == ("yes", "moderator")


def test_saving_an_untouched_form_changes_nothing(browser):
    place = create_place(criteria={"induction_loop": "yes"})

    open_needs(browser, place).submit("Save needs")
    open_details(browser, place).submit("Save details")

    assert place.version == 1


def test_second_moderator_is_told_what_the_first_one_changed(browser, second_browser):
    place = create_place()
    stale_page = open_details(second_browser, place)
    open_details(browser, place).submit("Save details", {"name": "First name"})

    page = stale_page.submit("Save details", {"name": "Second name"})

    assert page.status == 409
    assert "Name is now “First name”." in page.text
    assert page.get_form("Save details").values["name"] == "Second name"
    assert place.name == "First name"


def test_saving_again_after_a_conflict_keeps_both_moderators_edits(browser, second_browser):
    place = create_place()
    stale_page = open_needs(second_browser, place)
    open_needs(browser, place).submit("Save needs", {"wheelchair_access-value": "no"})

    stale_page.submit("Save needs", {"induction_loop-value": "yes"}).submit("Save needs")

    assert {key: fact.value for key, fact in get_facts(place.id).items()} == {
        "wheelchair_access": "no",
        "induction_loop": "yes",
    }


def test_history_shows_who_changed_what_from_which_value(browser):
    place = create_place(criteria={"wheelchair_access": "yes"})
    open_details(browser, place).submit("Save details", {"category": "shop"})
    open_needs(browser, place).submit(
        "Save needs", {"wheelchair_access-value": "no", "wheelchair_access-note": "Two steps"}
    )

    text = browser.open(f"/backoffice/places/{place.id}/history").text

    assert "Wheelchair access From Yes to No Two steps Morgan ·" in text
    assert "Category From Eat and drink to Shops Morgan ·" in text


@pytest.mark.parametrize("path", ["/", "/places", "/places?q=linden", "/certifications"])
def test_statement_count_does_not_grow_with_the_list(browser, record_statements, path):
    def count_statements():
        place = create_place(certified=True, certified_at=date(2020, 1, 1))
        open_details(browser, place).submit("Save details", {"address": "1 Quay Street"})
        with record_statements() as statements:
            browser.open(f"/backoffice{path}")
        return len(statements)

    assert count_statements() == count_statements() == count_statements()
