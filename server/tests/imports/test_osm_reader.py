import osmium
import pytest

from tests.imports.files import (
    CAFE,
    build_node,
    build_relation,
    build_way,
    list_places,
    read_items,
)
from waywell.imports.records import ImportFileError, SkippedRecord, SkipReason

MUSEUM = {"tourism": "museum", "name": "City Museum"}
CORNERS = [build_node(1, lat=10, lon=20), build_node(2, lat=10.002, lon=20.004)]


def read_item(files, *elements):
    (item,) = read_items(files.write_osm(*elements))
    return item


def write_pbf(files, name):
    path = files.directory / "converted.osm.pbf"
    with osmium.SimpleWriter(path) as writer:
        for element in osmium.FileProcessor(files.write_osm(build_node(1, CAFE))):
            writer.add(element)
    return path.rename(files.directory / name)


def test_node_and_relation_with_one_id_are_two_places(app, files):
    relation = build_relation(42, [("way", 5)], MUSEUM | {"type": "multipolygon"})
    files.import_osm(*CORNERS, build_node(42, CAFE), build_way(5, [1, 2]), relation)
    assert sorted(place.name for place in list_places()) == ["Café de l’Église", "City Museum"]


def test_clipped_way_is_positioned_from_its_present_nodes(files):
    record = read_item(files, *CORNERS, build_way(5, [1, 2, 999, 1], MUSEUM))
    assert (record.source_id, record.lat, record.lon) == ("way/5", 10.001, 20.002)


def test_way_may_precede_its_nodes(files):
    assert read_item(files, build_way(5, [1, 2], MUSEUM), *reversed(CORNERS)).lat == 10.001


def test_clipped_relation_is_positioned_from_its_present_members(files):
    relation = build_relation(7, [("way", 999), ("node", 998), ("node", 2)], MUSEUM)
    record = read_item(files, *CORNERS, relation)
    assert (record.lat, record.lon) == (10.002, 20.004)


def test_route_relation_has_no_single_position(files):
    relation = build_relation(7, [("node", 1)], MUSEUM | {"type": "route"})
    assert read_item(files, *CORNERS, relation) == SkippedRecord(SkipReason.NO_POSITION)


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"tourism": "hotel", "amenity": "restaurant"}, ("lodging", "Hotel")),
        ({"amenity": "pharmacy"}, ("service", "Pharmacy")),
        ({"highway": "bus_stop", "public_transport": "platform"}, ("transport", "Bus stop")),
        ({"tourism": "information", "information": "office"}, ("service", "Tourist information")),
        ({"shop": "hairdresser"}, ("service", "Hairdresser")),
        ({"shop": "mobile_phone;electronics"}, ("shop", "Mobile phone shop")),
    ],
)
def test_tags_give_a_category_and_a_plain_subcategory(files, tags, expected):
    record = read_item(files, build_node(1, tags | {"name": "Aurora"}))
    assert (record.category, record.subcategory) == expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        (CAFE | {"access": "private"}, SkippedRecord(SkipReason.NOT_PUBLIC)),
        ({"shop": "vacant", "name": "To let"}, SkippedRecord(SkipReason.DISUSED)),
        ({"amenity": "cafe"}, SkippedRecord(SkipReason.NO_NAME)),
        ({"amenity": "bench"}, SkippedRecord(SkipReason.UNMAPPED, "amenity=bench")),
    ],
)
def test_element_is_skipped_with_its_reason(files, tags, expected):
    assert read_item(files, build_node(1, tags)) == expected


def test_unnamed_toilets_take_their_kind_as_name(files):
    assert read_item(files, build_node(1, {"amenity": "toilets"})).name == "Public toilets"


def test_city_without_a_letter_is_dropped(files):
    assert read_item(files, build_node(1, CAFE | {"addr:city": "7"})).city is None


def test_pbf_with_an_upper_case_suffix_is_read(files):
    (record,) = read_items(write_pbf(files, "REGION.OSM.PBF"))
    assert record.name == "Café de l’Église"


def test_truncated_pbf_is_refused(files):
    content = write_pbf(files, "whole.osm.pbf").read_bytes()
    with pytest.raises(ImportFileError, match="damaged or cut short"):
        read_items(files.write("cut.osm.pbf", content[:-20]))
