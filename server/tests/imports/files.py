"""Writes small source files, imports them and reads the result."""

import csv
from xml.sax.saxutils import quoteattr

from sqlalchemy import select

from waywell.database import db
from waywell.imports.formats import open_records
from waywell.imports.service import import_file
from waywell.places.models import Place, PlaceCriterion, PlaceStatus

LAT, LON = 48.85, 2.35
DEGREES_PER_METER = 1 / 111_195
CAFE = {"amenity": "cafe", "name": "Café de l’Église"}
CAFE_ROW = {"name": "Café de l’Église", "category": "food_drink", "lat": LAT, "lon": LON}
ACCESLIBRE_ROW = {
    "id": "a1",
    "name": "CAFE DE L'EGLISE",
    "commune": "Paris",
    "activite": "Café, bar, brasserie",
    "latitude": LAT,
    "longitude": LON,
}


def format_tags(tags):
    return "".join(f"<tag k={quoteattr(key)} v={quoteattr(value)}/>" for key, value in tags.items())


def build_node(node_id, tags=None, lat=LAT, lon=LON):
    return f'<node id="{node_id}" lat="{lat:.7f}" lon="{lon:.7f}">{format_tags(tags or {})}</node>'


def build_way(way_id, node_ids, tags=None):
    references = "".join(f'<nd ref="{node_id}"/>' for node_id in node_ids)
    return f'<way id="{way_id}">{references}{format_tags(tags or {})}</way>'


def build_relation(relation_id, members, tags):
    """`members` lists (type, id) pairs."""
    references = "".join(f'<member type="{kind}" ref="{ref}" role=""/>' for kind, ref in members)
    return f'<relation id="{relation_id}">{references}{format_tags(tags)}</relation>'


def build_shop_nodes(count):
    """Unrelated places, which keep a removal under the dataset's limit."""
    return [
        build_node(100 + index, {"shop": "books", "name": f"Shop {index}"}, lat=49)
        for index in range(count)
    ]


class SourceFiles:
    def __init__(self, directory):
        self.directory = directory

    def write(self, name, content):
        path = self.directory / name
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return path

    def write_osm(self, *elements, name="region.osm"):
        return self.write(name, f'<osm version="0.6">{"".join(elements)}</osm>')

    def write_csv(self, *rows, name="survey.csv"):
        path = self.directory / name
        with path.open("w", encoding="utf-8", newline="") as file:
            writer = csv.DictWriter(file, {column: None for row in rows for column in row})
            writer.writeheader()
            writer.writerows(rows)
        return path

    def import_osm(self, *elements, name="region.osm", **options):
        return commit_import(self.write_osm(*elements, name=name), **options)

    def import_csv(self, *rows, name="survey.csv", **options):
        return commit_import(self.write_csv(*rows, name=name), **options)


def commit_import(path, **options):
    summary = import_file(path, **options)
    db.session.commit()
    return summary


def read_items(path, **options):
    with open_records(path, **options) as stream:
        return list(stream.items)


def find_statement(record, criterion_id):
    """Return (value, note). A criterion without a statement is unknown."""
    statements = {item.criterion_id: (item.value, item.note) for item in record.statements}
    return statements.get(criterion_id, ("unknown", None))


def list_places(status=PlaceStatus.LISTED):
    return db.session.scalars(select(Place).where(Place.status == status).order_by(Place.id)).all()


def get_place(name="Café de l’Église"):
    return db.session.scalars(select(Place).where(Place.name == name)).one()


def get_fact(place, criterion_id="wheelchair_access"):
    return db.session.get(PlaceCriterion, (place.id, criterion_id))


def search_places(client, **query):
    return client.get("/places", query_string={"lat": LAT, "lon": LON} | query).json["items"]
