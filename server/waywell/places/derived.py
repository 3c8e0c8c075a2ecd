"""Computes the derived columns of `place` and the spelling dictionary."""

from collections.abc import Collection

import tzfpy
from sqlalchemy import BigInteger, Select, any_, cast, func, literal, select, text, update
from sqlalchemy.dialects.postgresql import ARRAY, insert

from waywell.cities.near_city import load_near_city_index
from waywell.database import db
from waywell.places.criteria import CriterionValue
from waywell.places.models import Criterion, Place, PlaceCriterion, SearchWord
from waywell.text import normalize_text

# PostgreSQL limits the size of an index row, and `ix_place_search` holds the search text.
MAX_SEARCH_TEXT_LENGTH = 600
MAX_SEARCH_WORD_LENGTH = 40


def build_search_text(
    name: str, subcategory: str | None, address: str | None, city: str | None
) -> str:
    """Pass the near city as `city` when the source names none."""
    fields = filter(None, (name, subcategory, address, city))
    return normalize_text(" ".join(fields))[:MAX_SEARCH_TEXT_LENGTH]


def find_time_zone(lat: float, lon: float) -> str:
    return tzfpy.get_tz(lon, lat) or "UTC"


def refresh_derived_columns(place: Place) -> None:
    """Set one place's near city, time zone and search text. `place` need not be flushed yet."""
    position = (place.lat, place.lon)
    with db.session.no_autoflush:
        place.near_city = (
            None if place.city else load_near_city_index(position).find_names([position])[0]
        )
        place.time_zone = find_time_zone(*position)
        place.search_text = build_search_text(
            place.name, place.subcategory, place.address, place.city or place.near_city
        )
        add_search_words(place.search_text)


def refresh_criteria_masks(place_ids: Collection[int] | Select[int]) -> None:
    """Recompute `yes_mask` and `no_mask` in one statement that skips unchanged rows.

    Loaded `Place` instances keep their old masks until the caller expires them.
    """
    is_selected = (
        Place.id.in_(place_ids)
        if isinstance(place_ids, Select)
        else Place.id == any_(literal(list(place_ids), ARRAY(BigInteger)))
    )
    bit = cast(1, BigInteger).bitwise_lshift(Criterion.bit_index)
    yes_mask, no_mask = (
        func.coalesce(func.bit_or(bit).filter(PlaceCriterion.value == value), 0)
        for value in (CriterionValue.YES, CriterionValue.NO)
    )
    masks = (
        select(Place.id, yes_mask.label("yes_mask"), no_mask.label("no_mask"))
        .outerjoin(PlaceCriterion, PlaceCriterion.place_id == Place.id)
        .outerjoin(Criterion, Criterion.id == PlaceCriterion.criterion_id)
        .where(is_selected)
        .group_by(Place.id)
        .subquery()
    )
    db.session.execute(
        update(Place)
        .where(
            Place.id == masks.c.id,
            (Place.yes_mask != masks.c.yes_mask) | (Place.no_mask != masks.c.no_mask),
        )
        .values(yes_mask=masks.c.yes_mask, no_mask=masks.c.no_mask),
        execution_options={"synchronize_session": False},
    )


def add_search_words(search_text: str) -> None:
    words = sorted({word for word in search_text.split() if len(word) <= MAX_SEARCH_WORD_LENGTH})
    if words:
        rows = [{"word": word, "place_count": 1} for word in words]
        db.session.execute(insert(SearchWord).values(rows).on_conflict_do_nothing())


def refresh_search_words() -> None:
    """Rebuild the spelling dictionary from every listed place. Call it once after a bulk write."""
    db.session.execute(
        text("""
            WITH counted AS (
                SELECT word, count(*) AS place_count
                FROM place, string_to_table(search_text, ' ') AS word
                WHERE status = 'listed'
                GROUP BY word
                HAVING length(word) <= :max_length
            ), removed AS (
                DELETE FROM search_word
                WHERE NOT EXISTS (SELECT FROM counted WHERE counted.word = search_word.word)
            )
            INSERT INTO search_word (word, place_count)
            SELECT word, place_count FROM counted
            EXCEPT SELECT word, place_count FROM search_word
            ON CONFLICT (word) DO UPDATE SET place_count = excluded.place_count
        """),
        {"max_length": MAX_SEARCH_WORD_LENGTH},
    )
