"""Ranks the places that match a search, reading `ix_place_search` alone."""

from collections.abc import Sequence
from functools import lru_cache
from typing import Annotated, NamedTuple

from pydantic import Field
from sqlalchemy import TextClause, text

from waywell.database import db
from waywell.geography import (
    compute_bounding_box,
    compute_unit_vector,
    convert_meters_to_squared_chord,
)
from waywell.pagination import CursorId
from waywell.places.criteria import CRITERIA, build_criteria_mask
from waywell.places.models import Category
from waywell.places.schemas import PlaceQuery

INNER_RADII_KM = (1, 5)
MIN_TRIGRAM_LENGTH = 3

# bit_count needs PostgreSQL 14 or later.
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
    ranks: list[Rank] = []
    if after is None or after.certified:
        ranks = scan_circle(query, words, True, query.radius, 0, after, limit)
        after = None
    if len(ranks) < limit and not query.certified_only:
        ranks += rank_uncertified_places(query, words, after, limit - len(ranks))
    return ranks


def rank_uncertified_places(
    query: PlaceQuery, words: Sequence[str], after: Rank | None, limit: int
) -> list[Rank]:
    """Scan growing circles, since a dense area usually fills the page close to the origin."""
    max_score = after.score if after else len(set(query.criteria))
    min_score = 0
    for radius_km in (radius for radius in INNER_RADII_KM if radius < query.radius):
        ranks = scan_circle(query, words, False, radius_km, min_score, after, limit)
        if len(ranks) == limit:
            min_score = ranks[-1].score
            # A more distant place would need a higher score to enter the page.
            if min_score == max_score:
                return ranks
    return scan_circle(query, words, False, query.radius, min_score, after, limit)


def scan_circle(
    query: PlaceQuery,
    words: Sequence[str],
    certified: bool,
    radius_km: float,
    min_score: int,
    after: Rank | None,
    limit: int,
) -> list[Rank]:
    # PostgreSQL raises an underflow error when it squares a difference as small as 1e-200.
    x, y, z = compute_unit_vector(round(query.lat, 12), round(query.lon, 12))
    conditions, parameters = build_filters(query.category, words)
    parameters |= {
        **compute_bounding_box(query.lat, query.lon, radius_km * 1000)._asdict(),
        "certified": certified,
        "x": x,
        "y": y,
        "z": z,
        "max_squared_chord": convert_meters_to_squared_chord(radius_km * 1000),
        "mask": build_criteria_mask(query.criteria),
        "limit": limit,
    }
    if query.match_all:
        conditions.append("yes_mask & :mask = :mask")
    elif min_score:
        conditions.append(f"{SCORE} >= :min_score")
        parameters["min_score"] = min_score
    if after:
        conditions.append(f"(-{SCORE}, {SQUARED_CHORD}, id) > (:negated_score, :chord, :id)")
        parameters.update(negated_score=-after.score, chord=after.squared_chord, id=after.place_id)
    rows = db.session.execute(build_scan_statement(tuple(conditions)), parameters)
    return [Rank(*row) for row in rows]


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


@lru_cache(maxsize=256)
def build_scan_statement(conditions: tuple[str, ...]) -> TextClause:
    return text(f"""
        SELECT certified, {SCORE} AS score, {SQUARED_CHORD} AS squared_chord, id
        FROM place
        WHERE status = 'listed' AND certified = :certified
            AND lat BETWEEN :south AND :north AND lon BETWEEN :west AND :east
            AND {" AND ".join([*conditions, f"{SQUARED_CHORD} <= :max_squared_chord"])}
        ORDER BY score DESC, squared_chord, id
        LIMIT :limit
    """)
