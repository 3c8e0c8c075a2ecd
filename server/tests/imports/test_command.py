"""The command's output, and the import's isolation from other connections."""

import multiprocessing
import time
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select, text

from tests.cities.factories import create_city
from tests.imports.files import (
    CAFE,
    CAFE_ROW,
    LAT,
    LON,
    build_node,
    build_shop_nodes,
    get_place,
    list_places,
    search_places,
)
from waywell import create_app
from waywell.database import db
from waywell.errors import ConflictError
from waywell.imports.models import SourceRecord
from waywell.imports.service import import_file

PROCESS_TIMEOUT_SECONDS = 120
RENAMED_CAFE = build_node(1, CAFE | {"name": "Aurora"})


@pytest.fixture
def run_import(app):
    create_city(name="Paris", lat=LAT, lon=LON)
    db.session.commit()

    def invoke(path, *options):
        result = app.test_cli_runner().invoke(args=["places", "import", str(path), *options])
        db.session.rollback()
        return result

    return invoke


def test_summary_counts_skipped_records_by_reason(files, run_import):
    result = run_import(files.write_osm(build_node(1, CAFE), build_node(2, {"amenity": "cafe"})))
    assert "Added: 1\n" in result.output
    assert "Skipped: 1\n  No name: 1\n" in result.output


def test_place_without_a_city_is_near_one(files, run_import):
    run_import(files.write_osm(build_node(1, CAFE)))
    place = get_place()
    assert (place.city, place.near_city, place.time_zone) == (None, "Paris", "Europe/Paris")


def test_bad_row_is_printed_and_the_others_are_imported(files, run_import):
    result = run_import(files.write_csv(CAFE_ROW, CAFE_ROW | {"name": ""}))
    assert "Row 3, column “name”: It is empty." in result.output
    assert len(list_places()) == 1


def test_large_removal_asks_for_force(files, run_import):
    run_import(files.write_osm(*build_shop_nodes(2)))
    result = run_import(files.write_osm(*build_shop_nodes(1)))
    assert (result.exit_code, "--force" in result.output) == (1, True)


def test_truncated_file_leaves_the_database_as_it_was(files, run_import):
    run_import(files.write_osm(build_node(1, CAFE)))
    result = run_import(files.write("region.osm", f'<osm version="0.6">{RENAMED_CAFE}<node id='))

    assert (result.exit_code, "damaged or cut short" in result.output) == (1, True)
    assert [place.name for place in list_places()] == ["Café de l’Église"]


def test_import_without_cities_says_to_load_them(app, files):
    result = app.test_cli_runner().invoke(args=["places", "import", str(files.write_osm())])
    assert "flask cities load" in result.output


def call_on_another_connection(app, function):
    def call():
        with app.app_context():
            return function()

    with ThreadPoolExecutor(1) as executor:
        return executor.submit(call).result()


def test_search_answers_with_the_old_data_during_an_import(app, client, files):
    files.import_osm(build_node(1, CAFE))
    import_file(files.write_osm(RENAMED_CAFE))

    items = call_on_another_connection(app, lambda: search_places(client))
    assert [item["name"] for item in items] == ["Café de l’Église"]


def test_second_import_is_refused_while_one_is_running(app, files):
    path = files.write_osm(RENAMED_CAFE)
    import_file(path)
    with pytest.raises(ConflictError, match="Another import is running"):
        call_on_another_connection(app, lambda: import_file(path))


def test_command_waits_for_a_running_import(app, files, run_import):
    path = files.write_osm(RENAMED_CAFE)
    import_file(path)
    waiting_locks = text("""
        SELECT count(*) FROM pg_locks JOIN pg_database ON database = pg_database.oid
        WHERE NOT granted AND datname = current_database()
    """)
    with ThreadPoolExecutor(1) as executor:
        runner = app.test_cli_runner()
        command = executor.submit(runner.invoke, args=["places", "import", str(path)])
        while not (command.done() or db.session.scalar(waiting_locks)):
            time.sleep(0.05)
        db.session.commit()
    assert "Unchanged: 1" in command.result().output


def import_and_wait(settings, path, has_written):
    with create_app(settings).app_context():
        import_file(path)
        has_written.set()
        time.sleep(PROCESS_TIMEOUT_SECONDS)


def test_killed_import_changes_nothing(app, settings, files):
    files.import_osm(build_node(1, CAFE))
    context = multiprocessing.get_context("spawn")
    has_written = context.Event()
    path = files.write_osm(RENAMED_CAFE, *build_shop_nodes(3))
    process = context.Process(target=import_and_wait, args=(settings, path, has_written))
    process.start()
    assert has_written.wait(PROCESS_TIMEOUT_SECONDS)
    process.kill()
    process.join()

    assert [place.name for place in list_places()] == ["Café de l’Église"]
    assert db.session.scalar(select(func.count()).select_from(SourceRecord)) == 1


LEGACY_CSV = "name,category,lat,lon\nČerný kůň,shop,50.08,14.42\n".encode("windows-1250")


def test_undeclared_legacy_encoding_names_the_option(run_import, files):
    result = run_import(files.write("survey.csv", LEGACY_CSV))

    assert (result.exit_code, list_places()) == (1, [])
    assert "add --encoding NAME" in result.output


def test_encoding_option_decodes_a_legacy_file(run_import, files):
    run_import(files.write("survey.csv", LEGACY_CSV), "--encoding", "windows-1250")

    assert [place.name for place in list_places()] == ["Černý kůň"]


def test_summary_names_a_legacy_encoding(run_import, files):
    result = run_import(files.write("survey.csv", LEGACY_CSV), "--encoding", "windows-1250")

    assert "Text read as: Central European (Windows-1250)" in result.output
