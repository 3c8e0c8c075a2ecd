import io

import openpyxl
import pytest

from tests.imports.files import CAFE_ROW, find_statement, read_items
from waywell.imports.export import build_template_xlsx, generate_template_csv
from waywell.imports.records import ImportFileError, RowProblem

HEADER = ["name", "category", "lat", "lon", "city", "postal_code", "induction_loop"]
ROW = ["Café de l’Église", "food_drink", "47.238", "-6.024", "Besançon", "01000", "yes"]
EXPECTED = ("Café de l’Église", "food_drink", 47.238, -6.024, "Besançon", "01000", "yes")


def format_csv(*rows, delimiter=",", line_end="\n"):
    return "".join(delimiter.join(row) + line_end for row in rows)


def build_workbook(*sheets):
    workbook = openpyxl.Workbook()
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
        sheet["F2"].number_format = "00000"
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def read_values(path):
    (record,) = read_items(path)
    details = (record.name, record.category, record.lat, record.lon, record.city)
    return (*details, record.postal_code, find_statement(record, "induction_loop")[0])


CLEAN = format_csv(HEADER, ROW)
SEMICOLONS = format_csv(HEADER, ROW, delimiter=";", line_end="\r\n")
SAVED_FORMS = {
    "clean": CLEAN,
    "byte order mark": CLEAN.encode("utf-8-sig"),
    "Windows-1252": SEMICOLONS.encode("cp1252"),
    "UTF-16 with tabs": format_csv(HEADER, ROW, delimiter="\t").encode("utf-16"),
    "decimal comma": SEMICOLONS.replace(".", ","),
    "separator hint": "sep=;\r\n" + SEMICOLONS,
    "carriage returns": format_csv(HEADER, ROW, line_end="\r"),
    "title and blank rows": "Survey; by name, 2026\n,,\n" + CLEAN.replace("\n", "\n,,,\n\n"),
    "column order": format_csv(HEADER[::-1], ROW[::-1]),
    "spaces around cells": format_csv(HEADER, ROW, delimiter=" , "),
    "no-break spaces": CLEAN.replace(" ", "\u00a0"),
    "repeated header": format_csv(HEADER, ROW, HEADER),
    "labels": format_csv(
        ["NAME", "Category", "Latitude", "Longitude", "City", "Postcode", "Induction loop"],
        [ROW[0], "Eat and drink", *ROW[2:-1], "Y"],
    ),
}


@pytest.mark.parametrize("form_name", SAVED_FORMS)
def test_way_of_saving_does_not_change_the_result(files, form_name):
    assert read_values(files.write("survey.csv", SAVED_FORMS[form_name])) == EXPECTED


def test_workbook_with_typed_cells_after_a_cover_sheet_is_read(files):
    row = [ROW[0], "food_drink", 47.238, -6.024, "Besançon", 1000, True]
    content = build_workbook([["Read me first"]], [HEADER, row])
    assert read_values(files.write("survey.XLSX", content)) == EXPECTED


def test_both_templates_give_the_same_records(files):
    csv_records = read_items(files.write("template.csv", b"".join(generate_template_csv())))
    assert [record.name for record in csv_records] == ["Example Café", "Example Library"]
    assert read_items(files.write("template.xlsx", build_template_xlsx())) == csv_records


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        (["yes", "Y", "TRUE", "1"], "yes"),
        (["No", "n", "false", "0"], "no"),
        (["", "unknown", "N/A", "NULL"], "unknown"),
    ],
)
def test_spellings_of_a_value(files, cells, expected):
    records = read_items(files.write_csv(*(CAFE_ROW | {"captions": cell} for cell in cells)))
    assert [find_statement(record, "captions")[0] for record in records] == [expected] * 4


@pytest.mark.parametrize(
    ("column", "cell", "cause"),
    [
        ("name", " ", "It is empty."),
        ("name", "x" * 256, "It is longer than 255 characters."),
        ("name", "a\x00b", "It has a character that cannot be read. Type the text again."),
        ("lat", "514.545", "“514.545” is not a number from -90 to 90, such as 51.4545."),
        ("lon", "inf", "“inf” is not a number from -180 to 180, such as -2.5879."),
        ("captions", "partly", "“partly” is not yes, no or blank."),
    ],
)
def test_bad_cell_is_reported_with_its_row_column_and_cause(files, column, cell, cause):
    _, invalid_row = read_items(files.write_csv(CAFE_ROW, CAFE_ROW | {column: cell}))
    assert invalid_row.problems == [RowProblem(3, column, cause)]


def test_unquoted_separator_does_not_shift_the_later_cells(files):
    text = "name,category,lat,lon,address,city\nAurora,shop,1.5,2.5,3, High Street,\n"
    (invalid_row,) = read_items(files.write("survey.csv", text))
    assert invalid_row.problems[0].cause.startswith("The row has 7 cells and the header has 6.")


@pytest.mark.parametrize(
    ("name", "content", "message"),
    [
        ("a.csv", "name,category,lat\nA,shop,1\n", "missing: lon."),
        ("a.csv", "CODE;RUE\n1;Allée\n".encode("cp1252"), "missing: name, category, lat, lon."),
        ("a.csv", "name,category,lat,lon,latitude\n", "“lat” and “latitude” mean the same"),
        ("a.csv", CLEAN + '"Aurora,shop,1,2\n', "Row 3 has a quotation mark that is not closed"),
        ("a.csv", "", "This file is empty."),
        ("a.xlsx", CLEAN, "not an .xlsx workbook"),
        ("a.ods", CLEAN, "Choose a .csv, .xlsx, .osm or .osm.pbf file."),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(files, name, content, message):
    with pytest.raises(ImportFileError, match=message):
        read_items(files.write(name, content))


def test_workbook_with_two_lists_is_refused(files):
    with pytest.raises(ImportFileError, match="both list places"):
        read_items(files.write("a.xlsx", build_workbook([HEADER, ROW], [HEADER, ROW])))


def test_misspelt_column_is_reported_as_not_read(app, files):
    assert files.import_csv(CAFE_ROW | {"wheelchiar": "yes"}).ignored_columns == ["wheelchiar"]


def test_repeated_id_keeps_the_first_row(app, files):
    summary = files.import_csv(CAFE_ROW | {"id": 1}, CAFE_ROW | {"id": 1, "name": "Other"})
    assert summary.added_count == 1
    assert summary.problems == [RowProblem(3, "id", "This is the same place as row 2.")]
