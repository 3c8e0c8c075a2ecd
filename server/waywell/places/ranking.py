"""Ranks the places that match a search. docs/performance.md explains the strategy."""

import math
from collections.abc import Sequence
from functools import lru_cache
from typing import Annotated, NamedTuple

from pydantic import Field
from sqlalchemy import Executable, column, text

from waywell.database import db
from waywell.geography import (
    compute_bounding_box,
    compute_unit_vector,
    convert_meters_to_squared_chord,
)
from waywell.pagination import CursorId
from waywell.places.criteria import CRITERIA, build_criteria_mask
from waywell.places.models import LAT_BANDS_PER_DEGREE, MAX_YES_COUNT, Category
from waywell.places.schemas import PlaceQuery

INNER_RADII_KM = (1, 5)
MIN_TRIGRAM_LENGTH = 3

SCORE = "bit_count(CAST(yes_mask & :mask AS bit(64)))"
SQUARED_CHORD = "(x - :x) * (x - :x) + (y - :y) * (y - :y) + (z - :z) * (z - :z)"


class Rank(NamedTuple):
    """A place's sort key: certified first, then by descending score, distance and id."""

    certified: bool
    score: Annotated[int, Field(ge=0, le=len(CRITERIA))]
    squared_chord: Annotated[float, Field(ge=0, le=4)]
    place_id: CursorId


def rank_places(
    query: PlaceQuery, words: Sequence[str], after: Rank | None, limit: int
) -> list[Rank]:
    """List the first `limit` matches that sort after `after`. `words` are normalised."""
    min_score = len(set(query.criteria)) if query.match_all else 0
    ranks: list[Rank] = []
    if after is None or after.certified:
        ranks = scan_circle(query, words, True, query.radius, min_score, after, limit)
        after = None
    if len(ranks) < limit and not query.certified_only:
        ranks += rank_uncertified_places(query, words, min_score, after, limit - len(ranks))
    return ranks


def rank_uncertified_places(
    query: PlaceQuery, words: Sequence[str], min_score: int, after: Rank | None, limit: int
) -> list[Rank]:
    """Scan growing circles. Once the page is full, a more distant place needs a higher score."""
    max_score = after.score if after else len(set(query.criteria))
    inner_radii_km = [radius_km for radius_km in INNER_RADII_KM if radius_km < query.radius]
    ranks: list[Rank] = []
    for radius_km in (*inner_radii_km, query.radius):
        if len(ranks) == limit:
            min_score = ranks[-1].score + 1
        if min_score > max_score:
            break
        higher_ranks = scan_circle(query, words, False, radius_km, min_score, after, limit)
        lower_ranks = [rank for rank in ranks if rank.score < min_score]
        ranks = (higher_ranks + lower_ranks)[:limit]
    return ranks


def scan_circle(
    query: PlaceQuery,
    words: Sequence[str],
    certified: bool,
    radius_km: float,
    min_score: int,
    after: Rank | None,
    limit: int,
) -> list[Rank]:
    conditions, parameters = build_filters(query.category, words)
    parameters |= build_circle_parameters(query.lat, query.lon, radius_km * 1000)
    parameters |= {
        "certified": certified,
        # A place cannot score more than the number of criteria that it meets.
        "yes_counts": format_integer_array(min(min_score, MAX_YES_COUNT), MAX_YES_COUNT),
        "mask": build_criteria_mask(query.criteria),
        "limit": limit,
    }
    if min_score:
        conditions.append(f"{SCORE} >= :min_score")
        parameters["min_score"] = min_score
    if after:
        conditions.append(f"(-{SCORE}, {SQUARED_CHORD}, id) > (:negated_score, :chord, :id)")
        parameters.update(negated_score=-after.score, chord=after.squared_chord, id=after.place_id)
    rows = db.session.connection().execute(build_scan_statement(tuple(conditions)), parameters)
    return [Rank(*row) for row in rows.all()]


def build_filters(
    category: Category | None, words: Sequence[str]
) -> tuple[list[str], dict[str, object]]:
    """Return SQL conditions and their parameters."""
    conditions = []
    parameters: dict[str, object] = {}
    if category:
        conditions.append("category = :category")
        parameters["category"] = category.value
    for index, word in enumerate(words):
        # A shorter pattern has no trigram, and LIKE would read the whole trigram index.
        if len(word) < MIN_TRIGRAM_LENGTH:
            conditions.append(f"strpos(search_text, :word_{index}) > 0")
        else:
            conditions.append(f"search_text LIKE '%' || :word_{index} || '%'")
        parameters[f"word_{index}"] = word
    return conditions, parameters


def build_circle_parameters(lat: float, lon: float, radius_meters: float) -> dict[str, object]:
    box = compute_bounding_box(lat, lon, radius_meters)
    # PostgreSQL raises an underflow error when it squares a difference as small as 1e-200.
    x, y, z = compute_unit_vector(round(lat, 12), round(lon, 12))
    return {
        "lat_bands": format_integer_array(
            math.floor(box.south * LAT_BANDS_PER_DEGREE),
            math.floor(box.north * LAT_BANDS_PER_DEGREE),
        ),
        "west": box.west,
        "east": box.east,
        "x": x,
        "y": y,
        "z": z,
        "max_squared_chord": convert_meters_to_squared_chord(radius_meters),
    }


def format_integer_array(first: int, last: int) -> str:
    """An array literal, which psycopg sends several times faster than a list."""
    return "{" + ",".join(map(str, range(first, last + 1))) + "}"


@lru_cache(maxsize=256)
def build_scan_statement(conditions: tuple[str, ...]) -> Executable:
    # The index is searched once for each listed value; BETWEEN would not narrow its later columns.
    statement = text(f"""
        SELECT certified, {SCORE} AS score, {SQUARED_CHORD} AS squared_chord, id
        FROM place
        WHERE status = 'listed' AND certified = :certified AND yes_count = ANY(:yes_counts)
            AND lat_band = ANY(:lat_bands) AND lon BETWEEN :west AND :east
            AND {" AND ".join([*conditions, f"{SQUARED_CHORD} <= :max_squared_chord"])}
        ORDER BY score DESC, squared_chord, id
        LIMIT :limit
    """)
    # With declared columns, SQLAlchemy caches the description of the result.
    return statement.columns(*map(column, ("certified", "score", "squared_chord", "id")))
