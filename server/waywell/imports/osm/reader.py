"""Streams the nodes, ways and relations of an extract, one pass over the file for each."""

from collections.abc import Iterable, Iterator
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any, NamedTuple

import osmium
from osmium.filter import IdFilter, KeyFilter
from osmium.index import LocationTable

from waywell.imports.osm.categories import Tags
from waywell.imports.osm.elements import PLACE_KEYS, Position, convert_element
from waywell.imports.records import ImportFileError, ReaderItem, RecordStream
from waywell.places.models import FactSource

FEATURE_KEYS = (*PLACE_KEYS, "railway", "public_transport", "aeroway")
# These relations follow a line or a network, so they have no single position.
LINEAR_RELATION_TYPES = {"route", "route_master", "network", "street", "associatedStreet"}


class Element(NamedTuple):
    source_id: str
    tags: Tags
    position: Position | None


class Relation(NamedTuple):
    id: int
    tags: Tags
    node_ids: list[int]
    way_ids: list[int]


def read_osm_file(path: Path) -> RecordStream:
    return RecordStream(FactSource.OPENSTREETMAP, generate_items(path))


def generate_items(path: Path) -> Iterator[ReaderItem]:
    file_format = "pbf" if path.suffix.lower() == ".pbf" else "osm"
    try:
        # A country has hundreds of millions of nodes, so their locations are kept on disk.
        with TemporaryDirectory() as directory:
            locations = osmium.index.create_map(f"sparse_file_array,{directory}/locations")
            extract = Extract(osmium.io.File(str(path), file_format), locations)
            for element in extract.generate_elements():
                if item := convert_element(*element):
                    yield item
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise ImportFileError(
            f"This OpenStreetMap file is damaged or cut short ({error}). Download it again."
        ) from error


class Extract:
    def __init__(self, file: osmium.io.File, locations: LocationTable) -> None:
        self.file = file
        self.locations = locations
        self.location_handler = osmium.NodeLocationsForWays(locations)
        # An extract clips the ways at its edge, so some of their nodes are missing.
        self.location_handler.ignore_errors()

    def scan(self, entities: osmium.osm.osm_entity_bits, *filters: Any) -> Iterable[Any]:
        processor = osmium.FileProcessor(self.file, entities)
        for element_filter in filters:
            processor.with_filter(element_filter)
        return processor

    def generate_elements(self) -> Iterator[Element]:
        # Only nodes are bus stops; on ways, `highway` would select every road.
        node_filter = KeyFilter(*FEATURE_KEYS, "highway")
        for node in self.scan(osmium.osm.NODE, self.location_handler, node_filter):
            position = find_centre(list_positions([node]))
            yield Element(f"node/{node.id}", dict(node.tags), position)
        for way in self.scan(osmium.osm.WAY, KeyFilter(*FEATURE_KEYS), self.location_handler):
            yield Element(f"way/{way.id}", dict(way.tags), find_centre(list_positions(way.nodes)))
        yield from self.generate_relation_elements()

    def generate_relation_elements(self) -> Iterator[Element]:
        relations = [
            copy_relation(relation)
            for relation in self.scan(osmium.osm.RELATION, KeyFilter(*FEATURE_KEYS))
        ]
        way_corners = self.load_way_corners(
            {way_id for relation in relations for way_id in relation.way_ids}
        )
        for relation in relations:
            positions = [
                *(corner for way_id in relation.way_ids for corner in way_corners.get(way_id, [])),
                *filter(None, map(self.find_node_position, relation.node_ids)),
            ]
            yield Element(f"relation/{relation.id}", relation.tags, find_centre(positions))

    def load_way_corners(self, way_ids: set[int]) -> dict[int, list[Position]]:
        if not way_ids:
            return {}
        ways = self.scan(osmium.osm.WAY, IdFilter(way_ids), self.location_handler)
        return {way.id: list_corners(list_positions(way.nodes)) for way in ways}

    def find_node_position(self, node_id: int) -> Position | None:
        try:
            location = self.locations.get(node_id)
        except KeyError:
            return None
        return location.lat, location.lon


def copy_relation(relation: osmium.osm.Relation) -> Relation:
    """Copy `relation` out of the reader's buffer. An editor's unsaved ids are negative."""
    is_linear = relation.tags.get("type") in LINEAR_RELATION_TYPES
    members = [] if is_linear else [member for member in relation.members if member.ref > 0]
    return Relation(
        relation.id,
        {tag.k: tag.v for tag in relation.tags},
        node_ids=[member.ref for member in members if member.type == "n"],
        way_ids=[member.ref for member in members if member.type == "w"],
    )


def list_positions(nodes: Iterable[osmium.osm.Node | osmium.osm.NodeRef]) -> list[Position]:
    return [(node.lat, node.lon) for node in nodes if node.location.valid()]


def list_corners(positions: list[Position]) -> list[Position]:
    """The south-west and north-east corners of the bounding box of `positions`, if any."""
    if not positions:
        return []
    latitudes, longitudes = zip(*positions, strict=True)
    return [(min(latitudes), min(longitudes)), (max(latitudes), max(longitudes))]


def find_centre(positions: list[Position]) -> Position | None:
    if not positions:
        return None
    (south, west), (north, east) = list_corners(positions)
    crosses_antimeridian = east - west > 180
    if crosses_antimeridian:
        return positions[0]
    return round((south + north) / 2, 7), round((west + east) / 2, 7)
