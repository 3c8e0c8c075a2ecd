from io import BytesIO

import pytest
from sqlalchemy import select

from tests.backoffice.browser import ORIGIN
from waywell.backoffice import spreadsheet_uploads
from waywell.backoffice.spreadsheet_uploads import process_uploads
from waywell.database import db
from waywell.places.editing import certify_place
from waywell.places.models import Place, PlaceStatus

HEADER = "id,name,category,lat,lon,wheelchair_access\n"
BAKERY = "1,Marlow Bakery,shop,51.45,-2.58,yes\n"
DELI = "2,Corner Deli,food_drink,51.46,-2.59,no\n"
LEGACY_CSV = f"{HEADER}1,Černý kůň,shop,50.08,14.42,yes\n".encode("windows-1250")


def upload_file(browser, content, file_name="survey.csv", dataset_name="Survey", **fields):
    file = BytesIO(content if isinstance(content, bytes) else content.encode())
    page = browser.open("/backoffice/spreadsheets")
    return page.submit(
        "Upload and preview", {"file": (file, file_name), "dataset_name": dataset_name} | fields
    )


def run_job(page):
    process_uploads()
    return page.browser.open(page.path)


def import_file(browser, content):
    return run_job(run_job(upload_file(browser, content)).submit("Import these places"))


def list_place_names():
    statement = select(Place.name).where(Place.status == PlaceStatus.LISTED).order_by(Place.name)
    return db.session.scalars(statement).all()


def test_preview_counts_the_places_and_writes_nothing(browser):
    page = run_job(upload_file(browser, HEADER + BAKERY + DELI))

    assert "2 New" in page.text
    assert "Yes: Wheelchair access" in page.text
    assert list_place_names() == []


def test_confirmed_preview_is_imported(browser):
    page = import_file(browser, HEADER + BAKERY + DELI)

    assert "Result Imported" in page.text
    assert list_place_names() == ["Corner Deli", "Marlow Bakery"]


def test_discarded_preview_is_never_imported(browser):
    page = run_job(upload_file(browser, HEADER + BAKERY))

    page.submit("Discard")

    assert page.submit("Import these places").status == 404


def test_bad_row_is_shown_with_its_number_and_column(browser):
    page = run_job(upload_file(browser, HEADER + BAKERY + "2,Deli,shop,51.46,-2.59,maybe\n"))

    assert "What is wrong 3 wheelchair_access" in page.text


def test_undeclared_legacy_encoding_is_refused(browser):
    assert "Row 2 has letters that we cannot" in run_job(upload_file(browser, LEGACY_CSV)).text


def test_preview_names_the_code_page_that_was_chosen_for_it(browser):
    content = f"{HEADER}1,Café,shop,51.45,-2.58,yes\n".encode("cp1252")

    assert "read as Western European (Windows-1252)" in run_job(upload_file(browser, content)).text


def test_chosen_encoding_applies_to_the_import(browser):
    preview_page = run_job(upload_file(browser, LEGACY_CSV, encoding="windows-1250"))

    run_job(preview_page.submit("Import these places"))

    assert list_place_names() == ["Černý kůň"]


def test_missing_column_is_named(browser):
    page = run_job(upload_file(browser, "name,lat,lon\nDeli,51.46,-2.59\n"))

    assert "category" in page.text.partition("This file was not imported.")[2]


@pytest.mark.parametrize(
    ("content", "file_name", "expected_error"),
    [
        ("text", "survey.pdf", "Choose a .csv or .xlsx file."),
        ("", "survey.csv", "That file is empty."),
        ("", "", "Choose a file."),
    ],
)
def test_unusable_file_is_refused_at_once(browser, content, file_name, expected_error):
    assert expected_error in upload_file(browser, content, file_name).text


def test_large_removal_needs_a_confirmation(browser):
    import_file(browser, HEADER + BAKERY + DELI)
    page = run_job(upload_file(browser, HEADER + BAKERY))

    assert page.submit("Import these places").status == 422
    run_job(page.submit("Import these places", {"is_forced": "y"}))

    assert list_place_names() == ["Marlow Bakery"]


def test_file_that_keeps_crashing_the_job_fails_with_a_reason(browser, monkeypatch):
    def raise_memory_error(*_arguments, **_options):
        raise MemoryError

    monkeypatch.setattr(spreadsheet_uploads, "import_file", raise_memory_error)
    page = upload_file(browser, HEADER + BAKERY)
    for _attempt in range(3):
        with pytest.raises(MemoryError):
            process_uploads()

    assert "Reading this file stopped several times." in run_job(page).text


def test_export_imports_back_unchanged(browser):
    import_file(browser, HEADER + BAKERY + DELI)
    export = browser.client.get("/backoffice/spreadsheets/export.csv", base_url=ORIGIN).data

    page = run_job(upload_file(browser, export, dataset_name="Export"))

    assert "0 New 0 Matched 0 Changed 2 Unchanged 0 Removed 0 Skipped" in page.text


@pytest.mark.parametrize("extension", ["csv", "xlsx"])
def test_template_downloads_as_a_file(browser, extension):
    path = f"/backoffice/spreadsheets/template.{extension}"

    response = browser.client.get(path, base_url=ORIGIN)

    expected_header = f'attachment; filename="waywell-template.{extension}"'
    assert response.headers["Content-Disposition"] == expected_header
    assert response.data


def test_moderators_edit_survives_a_re_import(browser):
    import_file(browser, HEADER + BAKERY)
    place = db.session.scalars(select(Place)).one()
    browser.open(f"/backoffice/places/{place.id}").submit("Save details", {"name": "Marlow’s"})

    import_file(browser, HEADER + "1,Marlow Bakery,food_drink,51.45,-2.58,yes\n")

    assert (place.name, place.category) == ("Marlow’s", "food_drink")


def test_import_appears_in_the_places_history(browser):
    import_file(browser, HEADER + BAKERY)
    import_file(browser, HEADER + BAKERY.replace("yes", "no"))

    place_id = db.session.scalars(select(Place.id)).one()
    text = browser.open(f"/backoffice/places/{place_id}/history").text

    assert "Wheelchair access From Yes to No Import:" in text


def test_difference_on_a_certified_place_is_listed_until_dismissed(browser):
    import_file(browser, HEADER + BAKERY)
    certify_place(db.session.scalars(select(Place.id)).one(), author=browser.user)
    import_file(browser, HEADER + BAKERY.replace("yes", "no"))

    page = browser.open("/backoffice/certifications/differences")

    assert "Wheelchair access Waywell says Yes Survey" in page.text
    assert "No differences" in page.submit("Dismiss").text
