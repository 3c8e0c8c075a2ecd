"""Great-circle geometry on a spherical Earth, in Python and in SQL."""

import math
from typing import NamedTuple

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func

EARTH_RADIUS_METERS = 6_371_008.8
# Keeps a point on the circle inside its bounding box despite rounding errors.
BOUNDING_BOX_MARGIN_DEGREES = 1e-7


class BoundingBox(NamedTuple):
    south: float
    north: float
    west: float
    east: float


def compute_bounding_box(lat: float, lon: float, radius_meters: float) -> BoundingBox:
    """Enclose a circle. One that holds a pole or crosses 180° spans every longitude."""
    angle = radius_meters / EARTH_RADIUS_METERS
    lat_delta = math.degrees(angle) + BOUNDING_BOX_MARGIN_DEGREES
    south, north = lat - lat_delta, lat + lat_delta
    if south > -90 and north < 90:
        lon_sine = math.sin(angle) / math.cos(math.radians(lat))
        lon_delta = math.degrees(math.asin(lon_sine)) + BOUNDING_BOX_MARGIN_DEGREES
        if abs(lon) + lon_delta < 180:
            return BoundingBox(south, north, lon - lon_delta, lon + lon_delta)
    return BoundingBox(south, north, -180.0, 180.0)


def build_box_condition(
    lat_column: SQLColumnExpression[float], lon_column: SQLColumnExpression[float], box: BoundingBox
) -> ColumnElement[bool]:
    return and_(lat_column.between(box.south, box.north), lon_column.between(box.west, box.east))


def build_circle_condition(
    lat_column: SQLColumnExpression[float],
    lon_column: SQLColumnExpression[float],
    lat: float,
    lon: float,
    radius_meters: float,
) -> ColumnElement[bool]:
    """Match rows within `radius_meters`, in a form that an index on (lat, lon) serves."""
    # Adding 360 rounds away angles so small that PostgreSQL would raise an underflow error.
    lat_term = func.pow(func.sind((lat_column - lat + 360) / 2), 2)
    lon_term = func.pow(func.sind((lon_column - lon + 360) / 2), 2)
    haversine = lat_term + func.cosd(lat) * func.cosd(lat_column) * lon_term
    return and_(
        build_box_condition(lat_column, lon_column, compute_bounding_box(lat, lon, radius_meters)),
        haversine <= math.sin(radius_meters / EARTH_RADIUS_METERS / 2) ** 2,
    )


def compute_unit_vector(lat: float, lon: float) -> tuple[float, float, float]:
    lat_radians, lon_radians = math.radians(lat), math.radians(lon)
    return (
        math.cos(lat_radians) * math.cos(lon_radians),
        math.cos(lat_radians) * math.sin(lon_radians),
        math.sin(lat_radians),
    )


def convert_meters_to_squared_chord(meters: float) -> float:
    """The squared distance between unit vectors, which sorts like great-circle distance."""
    return (2 * math.sin(meters / EARTH_RADIUS_METERS / 2)) ** 2


def convert_squared_chord_to_meters(squared_chord: float) -> float:
    return 2 * EARTH_RADIUS_METERS * math.asin(math.sqrt(squared_chord) / 2)
