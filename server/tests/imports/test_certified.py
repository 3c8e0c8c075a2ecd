import pytest
from sqlalchemy import select, update

from tests.imports.files import CAFE, build_node, build_shop_nodes, get_fact, get_place
from waywell.database import db
from waywell.imports.models import CertifiedDifference
from waywell.places.editing import certify_place, withdraw_certification

SHOPS = build_shop_nodes(4)
CHANGED_CAFE = CAFE | {"air_conditioning": "no", "name": "Aurora"}


@pytest.fixture
def place(files, moderator):
    files.import_osm(build_node(1, CAFE | {"air_conditioning": "yes"}), *SHOPS)
    return certify_place(get_place().id, author=moderator)


def list_open_differences():
    query = select(CertifiedDifference).filter_by(is_dismissed=False).order_by("subject")
    return [(row.subject, row.imported_value) for row in db.session.scalars(query)]


def test_import_leaves_a_certified_place_and_lists_the_differences(files, place):
    summary = files.import_osm(build_node(1, CHANGED_CAFE), *SHOPS)

    assert (place.name, get_fact(place, "air_conditioning").value) == ("Café de l’Église", "yes")
    assert list_open_differences() == [("air_conditioning", "no"), ("name", "Aurora")]
    assert summary.difference_count == 2


def test_move_of_a_certified_place_is_a_difference(files, place):
    files.import_osm(build_node(1, CAFE | {"air_conditioning": "yes"}, lat=48.9), *SHOPS)
    assert list_open_differences() == [("position", "48.9, 2.35")]


def test_absent_certified_place_stays_listed(files, place):
    files.import_osm(*SHOPS)
    assert (place.status, list_open_differences()) == ("listed", [("status", "unlisted")])


def test_dismissed_difference_returns_only_with_a_new_value(files, place):
    files.import_osm(build_node(1, CHANGED_CAFE), *SHOPS)
    db.session.execute(update(CertifiedDifference).values(is_dismissed=True))
    files.import_osm(build_node(1, CHANGED_CAFE | {"name": "Borealis"}), *SHOPS)
    assert list_open_differences() == [("name", "Borealis")]


def test_place_catches_up_after_its_certification_is_withdrawn(files, place, moderator):
    files.import_osm(build_node(1, CHANGED_CAFE), *SHOPS)
    withdraw_certification(place.id, author=moderator)
    files.import_osm(build_node(1, CHANGED_CAFE), *SHOPS)
    assert (place.name, list_open_differences()) == ("Aurora", [])
