"""Writes the planned changes to places, their criteria, derived columns and history."""

from collections.abc import Iterator, Sequence
from functools import cache
from typing import Any

from sqlalchemy import Row, text

from waywell.bulk_copy import copy_rows
from waywell.cities.near_city import load_near_city_index
from waywell.database import db
from waywell.imports.pipeline.sql import DETAIL_COLUMNS, ImportRun, join_columns
from waywell.places.derived import build_search_text, find_time_zone, refresh_search_words

BATCH_SIZE = 20_000
PLANNED_COLUMNS = (*DETAIL_COLUMNS, "status")
COMPUTED_COLUMNS = (*PLANNED_COLUMNS, "yes_mask", "no_mask")
WRITTEN_COLUMNS = (*COMPUTED_COLUMNS, "near_city", "time_zone", "search_text")

# The masks are computed before the insert: a later update would rewrite every row and index.
MASK = """
    coalesce(place.{0}_mask, 0) & ~coalesce(changed_bits, 0) | coalesce({0}_bits, 0) AS {0}_mask
"""
CHANGED_PLACES = f"""
    WITH mask_change AS (
        SELECT
            place_id, bit_or(criterion_bit) AS changed_bits,
            bit_or(criterion_bit) FILTER (WHERE value = 'yes') AS yes_bits,
            bit_or(criterion_bit) FILTER (WHERE value = 'no') AS no_bits
        FROM applicable_change JOIN (
            SELECT id AS criterion_id, CAST(1 AS bigint) << bit_index AS criterion_bit
            FROM criterion
        ) AS criterion USING (criterion_id)
        GROUP BY place_id
    )
    SELECT
        place_id, is_new, {join_columns("planned.{0}", PLANNED_COLUMNS)},
        {join_columns(MASK, ("yes", "no"))}
    FROM planned_place AS planned
    LEFT JOIN mask_change USING (place_id)
    LEFT JOIN place ON place.id = place_id
    WHERE NOT planned.certified AND (
        changed_bits IS NOT NULL
        OR ({join_columns("planned.{0}", PLANNED_COLUMNS)})
           IS DISTINCT FROM ({join_columns("place.{0}", PLANNED_COLUMNS)})
    )
"""
SELECT_CHANGED_PLACES = f"""
    SELECT place_id, {join_columns(columns=COMPUTED_COLUMNS)}
    FROM changed_place WHERE {{0}} ORDER BY place_id
"""
CREATE_UPDATED_PLACE = f"""
    CREATE TEMPORARY TABLE updated_place AS
    SELECT id, {join_columns(columns=WRITTEN_COLUMNS)} FROM place LIMIT 0
"""
DETAIL_COMPARISON = "('{0}', CAST(place.{0} AS text), CAST(changed.{0} AS text))"
INSERT_HISTORY = f"""
    INSERT INTO place_change (
        place_id, source, kind, subject, old_value, new_value, old_note, new_note
    )
    SELECT
        place_id, :source, CASE subject WHEN 'status' THEN 'status' ELSE 'detail' END,
        nullif(subject, 'status'), old_value, new_value, NULL, NULL
    FROM changed_place AS changed JOIN place ON place.id = place_id,
    LATERAL (
        VALUES {join_columns(DETAIL_COMPARISON, PLANNED_COLUMNS)}
    ) AS detail (subject, old_value, new_value)
    WHERE old_value IS DISTINCT FROM new_value
    UNION ALL
    SELECT
        place_id, :source, 'criterion', criterion_id,
        coalesce(old_value, 'unknown'), coalesce(value, 'unknown'), old_note, note
    FROM applicable_change JOIN changed_place USING (place_id)
    WHERE NOT is_new AND (value, note) IS DISTINCT FROM (old_value, old_note)
"""
UPDATE_PLACES = f"""
    UPDATE place SET {join_columns("{0} = updated.{0}", WRITTEN_COLUMNS)}, version = version + 1
    FROM updated_place AS updated WHERE place.id = updated.id
"""
DELETE_CRITERIA = """
    DELETE FROM place_criterion AS stored USING applicable_change AS change
    WHERE old_value IS NOT NULL
      AND (stored.place_id, stored.criterion_id) = (change.place_id, change.criterion_id)
"""
INSERT_CRITERIA = """
    INSERT INTO place_criterion (
        place_id, criterion_id, value, note, source, checked_at, recorded_at
    )
    SELECT place_id, criterion_id, value, note, source, checked_at, recorded_at
    FROM applicable_change WHERE value IS NOT NULL
    ORDER BY place_id
"""
# Every search would otherwise scan the entries that are still waiting to be indexed.
FLUSH_TRIGRAM_INDEXES = """
    SELECT gin_clean_pending_list('ix_place_search_text'),
           gin_clean_pending_list('ix_search_word_word')
"""


def write_places(run: ImportRun) -> None:
    run.create_table("changed_place", CHANGED_PLACES)
    if not run.count_rows("changed_place"):
        return
    run.execute(INSERT_HISTORY)
    run.execute(CREATE_UPDATED_PLACE)
    get_near_city_index = cache(load_near_city_index)
    # COPY overlaps the two processes: PostgreSQL indexes one row while Python derives the next.
    for table_name, condition in (("place", "is_new"), ("updated_place", "NOT is_new")):
        query = text(SELECT_CHANGED_PLACES.format(condition))
        result = db.session.execute(query, execution_options={"stream_results": True})
        for places in result.partitions(BATCH_SIZE):
            positions = [(place.lat, place.lon) for place in places if not place.city]
            near_cities = get_near_city_index().find_names(positions) if positions else []
            copy_rows(
                f"{table_name} (id, {join_columns(columns=WRITTEN_COLUMNS)})",
                append_derived_columns(places, iter(near_cities)),
            )
    for statement in (UPDATE_PLACES, DELETE_CRITERIA, INSERT_CRITERIA):
        run.execute(statement)
    run.execute("SET LOCAL enable_nestloop TO DEFAULT")
    refresh_search_words()
    run.execute(FLUSH_TRIGRAM_INDEXES)


def append_derived_columns(
    places: Sequence[Row[Any]], near_cities: Iterator[str | None]
) -> Iterator[tuple[object, ...]]:
    """`near_cities` has one name for each of the `places` without a city."""
    for place in places:
        near_city = None if place.city else next(near_cities)
        search_text = build_search_text(
            place.name, place.subcategory, place.address, place.city or near_city
        )
        yield (*place, near_city, find_time_zone(place.lat, place.lon), search_text)
