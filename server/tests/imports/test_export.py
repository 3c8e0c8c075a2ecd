import csv

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.imports.files import (
    CAFE,
    build_node,
    commit_import,
    get_fact,
    get_place,
    list_places,
)
from tests.places.factories import create_place
from waywell.imports.cells import escape_text, parse_text
from waywell.imports.export import generate_export_csv
from waywell.places.editing import set_criterion_value

COOLED_CAFE = build_node(1, CAFE | {"air_conditioning": "yes", "wheelchair": "limited"})


def export_rows(city=None):
    text = b"".join(generate_export_csv(city)).decode("utf-8-sig")
    return list(csv.DictReader(text.splitlines()))


@pytest.fixture
def exported_row(app, files):
    files.import_osm(COOLED_CAFE)
    return export_rows()[0]


def test_export_imports_back_unchanged(files, moderator):
    files.import_osm(COOLED_CAFE, build_node(2, CAFE))
    place = create_place(name="=1+1", address="-", lat=51.123456789)
    set_criterion_value(place.id, "captions", "yes", "@desk,\r\n “ask”", author=moderator)
    content = b"".join(generate_export_csv())

    summary = commit_import(files.write("export.csv", content))

    assert (summary.unchanged_count, summary.problems) == (3, [])
    assert b"".join(generate_export_csv()) == content


def test_formula_like_text_is_escaped(app):
    create_place(name="=HYPERLINK(1)", address="@SUM(1)", city="+1", subcategory="\t-1")
    (row,) = export_rows()
    cells = (row["name"], row["address"], row["city"], row["subcategory"], row["lon"])
    assert cells == ("'=HYPERLINK(1)", "'@SUM(1)", "'+1", "'-1", "-2.5879000")


@given(st.text("=+-@'aNULé", min_size=1, max_size=5))
def test_escaped_text_reads_back_as_written(text):
    assert parse_text(escape_text(text)) == text


def test_export_of_a_city_leaves_out_the_others(app):
    create_place(name="Aurora", city="Lyon")
    create_place(name="Borealis", city="Bristol")
    assert [row["name"] for row in export_rows("lyon")] == ["Aurora"]


def test_edited_cells_change_the_exported_place(files, exported_row):
    place = get_place()
    files.import_csv(exported_row | {"name": "Aurora", "captions": "yes"})
    assert (list_places(), place.name) == ([place], "Aurora")
    assert get_fact(place, "captions").value == "yes"


def test_edited_export_can_be_imported_twice(files, exported_row):
    edited_row = exported_row | {"name": "Aurora", "captions": "yes"}
    files.import_csv(edited_row)
    assert files.import_csv(edited_row).unchanged_count == 1
    assert get_fact(get_place("Aurora"), "captions").value == "yes"


def test_unedited_cells_do_not_contradict_a_later_correction(files, exported_row):
    files.import_csv(exported_row | {"captions": "yes"})
    files.import_osm(build_node(1, CAFE | {"air_conditioning": "no"}))
    assert get_fact(get_place(), "air_conditioning").value == "no"


def test_id_from_another_database_does_not_change_an_unrelated_place(files, exported_row):
    files.import_csv(exported_row | {"name": "Aurora", "lat": "10.5"})
    assert [place.name for place in list_places()] == ["Café de l’Église", "Aurora"]


def test_fresh_export_keeps_an_earlier_edit_that_conflicts(files, exported_row):
    files.import_csv(exported_row | {"air_conditioning": "no"})
    files.import_csv(*export_rows())
    assert get_fact(get_place(), "air_conditioning").source == "multiple"


def test_edit_stays_when_its_row_is_absent_from_the_next_export(files, exported_row):
    files.import_csv(exported_row | {"captions": "yes"})
    create_place(name="Aurora", city="Lyon")
    files.import_csv(*export_rows("Lyon"))
    assert get_fact(get_place(), "captions").value == "yes"


def test_emptied_cell_withdraws_an_earlier_edit(files, exported_row):
    files.import_csv(exported_row | {"captions": "yes"})
    files.import_csv(exported_row | {"captions": ""})
    assert export_rows()[0]["captions"] == ""


def test_emptied_cell_leaves_the_value_of_another_source(files, exported_row):
    files.import_csv(exported_row | {"air_conditioning": ""})
    assert export_rows()[0]["air_conditioning"] == "yes"


def test_edit_stays_when_its_column_is_absent_from_the_next_export(files, exported_row):
    files.import_csv(exported_row | {"captions": "yes"})
    del exported_row["captions"]
    files.import_csv(exported_row)
    assert export_rows()[0]["captions"] == "yes"
