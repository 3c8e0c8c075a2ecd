import pytest

from tests.imports.files import (
    ACCESLIBRE_ROW,
    CAFE,
    CAFE_ROW,
    DEGREES_PER_METER,
    LAT,
    LON,
    build_node,
    build_shop_nodes,
    get_fact,
    get_place,
    list_places,
    search_places,
)
from waywell.bulk_copy import copy_rows
from waywell.imports.pipeline import writing
from waywell.places.editing import PlaceDetails, create_place

pytestmark = pytest.mark.usefixtures("app")

STEPS = {
    "entree_plain_pied": "False",
    "entree_marches_rampe": "aucune",
    "entree_ascenseur": "False",
}


def test_names_that_differ_in_accents_15_m_apart_are_one_place(files):
    files.import_osm(build_node(1, CAFE))
    summary = files.import_csv(ACCESLIBRE_ROW | {"latitude": LAT + 15 * DEGREES_PER_METER})

    assert summary.merged_count == 1
    assert [place.name for place in list_places()] == ["Café de l’Église"]


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({"lat": LAT - 49 * DEGREES_PER_METER}, 1),
        ({"lat": LAT + 51 * DEGREES_PER_METER}, 2),
        ({"lon": LON + 0.001}, 2),
        ({"category": "shop"}, 2),
        ({"name": "Café de la Gare"}, 2),
    ],
)
def test_match_needs_the_same_name_and_category_within_50_m(files, cells, expected):
    files.import_osm(build_node(1, CAFE))
    files.import_csv(CAFE_ROW | cells)
    assert len(list_places()) == expected


def test_namesakes_from_one_source_stay_apart(files):
    files.import_osm(build_node(1, CAFE))
    files.import_osm(build_node(1, CAFE), build_node(2, CAFE))
    assert len(list_places()) == 2


def test_each_namesake_merges_with_its_nearest(files):
    other_lat = LAT + 30 * DEGREES_PER_METER
    files.import_osm(build_node(1, CAFE), build_node(2, CAFE, lat=other_lat))
    files.import_csv(CAFE_ROW | {"lat": other_lat, "city": "North"}, CAFE_ROW | {"city": "South"})

    places = sorted(list_places(), key=lambda place: place.lat)
    assert [place.city for place in places] == ["South", "North"]


def test_element_in_two_extracts_is_one_place_with_the_latest_value(files):
    files.import_osm(build_node(1, CAFE | {"wheelchair": "yes"}), name="city.osm")
    files.import_osm(build_node(1, CAFE | {"wheelchair": "no"}), name="country.osm")
    assert get_fact(get_place()).value == "no"


def test_record_merges_with_a_moderators_place(files, moderator):
    place = create_place(PlaceDetails("CAFE DE L'EGLISE", "food_drink", LAT, LON), author=moderator)
    files.import_osm(build_node(1, CAFE | {"opening_hours": "24/7"}))

    assert list_places() == [place]
    assert (place.name, place.opening_hours) == ("CAFE DE L'EGLISE", "24/7")


def test_yes_against_no_is_unknown_with_both_statements(client, files):
    files.import_osm(build_node(1, CAFE | {"wheelchair": "yes"}))
    files.import_csv(ACCESLIBRE_ROW | STEPS)

    fact = get_fact(get_place())
    assert (fact.value, fact.source) == ("unknown", "multiple")
    assert fact.note == (
        "OpenStreetMap: Yes. Acceslibre: No (Steps at the entrance, with no ramp or lift)."
    )
    assert search_places(client, criteria="wheelchair_access")[0]["metCriteriaIds"] == []


def test_yes_against_an_obstacle_is_unknown(files):
    files.import_osm(build_node(1, CAFE | {"toilets:wheelchair": "yes", "centralkey": "eurokey"}))
    files.import_csv(CAFE_ROW | {"accessible_toilet": "yes"}, dataset_name="Council")

    fact = get_fact(get_place(), "accessible_toilet")
    assert (fact.value, fact.note) == ("unknown", "OpenStreetMap: Key needed. Council: Yes.")


def test_value_against_missing_answers_is_kept(files):
    files.import_osm(build_node(1, CAFE | {"wheelchair": "yes"}))
    files.import_csv(ACCESLIBRE_ROW | {"entree_plain_pied": "True"})

    fact = get_fact(get_place())
    assert (fact.value, fact.note, fact.source) == ("yes", None, "openstreetmap")


def test_conflict_ends_when_a_source_is_corrected(files):
    files.import_osm(build_node(1, CAFE | {"wheelchair": "yes"}))
    files.import_csv(CAFE_ROW | {"wheelchair_access": "no"})
    files.import_osm(build_node(1, CAFE | {"wheelchair": "no"}))
    assert (get_fact(get_place()).value, get_place().no_mask) == ("no", 1)


def test_second_source_fills_gaps_and_becomes_searchable(client, files):
    files.import_osm(build_node(1, CAFE))
    files.import_csv(CAFE_ROW | {"address": "3 rue Haute"})
    assert [item["name"] for item in search_places(client, q="haute")] == ["Café de l’Église"]


def test_place_page_credits_every_source(client, files):
    files.import_osm(build_node(1, CAFE))
    files.import_csv(CAFE_ROW, dataset_name="Council survey")

    attributions = client.get(f"/places/{get_place().id}").json["attributions"]
    assert [attribution["text"] for attribution in attributions] == [
        "© OpenStreetMap contributors, Open Database Licence",
        "Council survey",
    ]


def test_places_are_written_in_batches(files, monkeypatch):
    batch_sizes = []

    def record_batch(table_and_columns, rows):
        batch = list(rows)
        batch_sizes.append(len(batch))
        copy_rows(table_and_columns, batch)

    monkeypatch.setattr(writing, "BATCH_SIZE", 2)
    monkeypatch.setattr(writing, "copy_rows", record_batch)
    files.import_osm(*build_shop_nodes(5))
    assert (batch_sizes, len(list_places())) == ([2, 2, 1], 5)
