"""Turns one element's tags and position into a record."""

from waywell.imports.osm.categories import Tags, find_place_kind
from waywell.imports.osm.statements import build_statements
from waywell.imports.records import PlaceRecord, SkippedRecord, SkipReason, clean_text

Position = tuple[float, float]

PLACE_KEYS = ("amenity", "shop", "tourism", "leisure", "healthcare", "office", "historic")
UNNAMED_AMENITIES = ("toilets", "parking")


def convert_element(
    source_id: str, tags: Tags, position: Position | None
) -> PlaceRecord | SkippedRecord | None:
    """Return `None` for an element that does not describe a place, such as a crossing."""
    kind = find_place_kind(tags)
    if kind is None:
        feature_tag = next((f"{key}={tags[key]}" for key in PLACE_KEYS if key in tags), None)
        return SkippedRecord(SkipReason.UNMAPPED, feature_tag) if feature_tag else None
    if reason := find_exclusion(tags):
        return SkippedRecord(reason)
    name = clean_text(tags.get("name"))
    if name is None and tags.get("amenity") in UNNAMED_AMENITIES:
        name = kind.subcategory
    if name is None:
        return SkippedRecord(SkipReason.NO_NAME)
    if position is None:
        return SkippedRecord(SkipReason.NO_POSITION)
    return PlaceRecord(
        source_id=source_id,
        name=name,
        category=kind.category,
        subcategory=kind.subcategory,
        lat=position[0],
        lon=position[1],
        address=build_address(tags),
        city=read_name(tags, "addr:city"),
        postal_code=clean_text(tags.get("addr:postcode")),
        opening_hours=clean_text(tags.get("opening_hours")),
        statements=build_statements(tags),
    )


def find_exclusion(tags: Tags) -> SkipReason | None:
    def has_value(key: str, *values: str) -> bool:
        return tags.get(key, "").strip().lower() in values

    if has_value("access", "private", "no"):
        return SkipReason.NOT_PUBLIC
    if has_value("shop", "vacant", "no") or has_value("disused", "yes"):
        return SkipReason.DISUSED
    if has_value("public_transport", "stop_position"):
        return SkipReason.UNMAPPED
    return None


def build_address(tags: Tags) -> str | None:
    street = read_name(tags, "addr:street") or read_name(tags, "addr:place")
    if street is None:
        return read_name(tags, "addr:full")
    return clean_text(f"{street} {tags.get('addr:housenumber', '')}")


def read_name(tags: Tags, key: str) -> str | None:
    """Read a tag that holds a name. A value without a letter, such as `7`, is a typing mistake."""
    text = clean_text(tags.get(key))
    return text if text and any(map(str.isalpha, text)) else None
