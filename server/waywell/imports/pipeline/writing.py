"""Writes the planned changes to places, their criteria, derived columns and history."""

from collections.abc import Iterator
from functools import cache

from sqlalchemy import text

from waywell.bulk_copy import copy_rows
from waywell.cities.near_city import load_near_city_index
from waywell.database import db
from waywell.imports.pipeline.sql import DETAIL_COLUMNS, ImportRun, join_columns
from waywell.places.derived import build_search_text, find_time_zone, refresh_search_words

BATCH_SIZE = 20_000
PLANNED_COLUMNS = (*DETAIL_COLUMNS, "status")
WRITTEN_COLUMNS = (*PLANNED_COLUMNS, "yes_mask", "no_mask", "near_city", "time_zone", "search_text")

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
CREATE_DERIVED_PLACE = """
    CREATE TEMPORARY TABLE derived_place (
        place_id bigint, near_city text, time_zone text, search_text text
    )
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
    UPDATE place SET {join_columns("{0} = changed.{0}", WRITTEN_COLUMNS)}, version = version + 1
    FROM (changed_place JOIN derived_place USING (place_id)) AS changed
    WHERE NOT is_new AND place.id = place_id
"""
INSERT_PLACES = f"""
    INSERT INTO place (id, {join_columns(columns=WRITTEN_COLUMNS)})
    SELECT place_id, {join_columns(columns=WRITTEN_COLUMNS)}
    FROM changed_place JOIN derived_place USING (place_id)
    WHERE is_new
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
"""


def write_places(run: ImportRun) -> None:
    run.create_table("changed_place", CHANGED_PLACES)
    if not run.count_rows("changed_place"):
        return
    run.execute(CREATE_DERIVED_PLACE)
    for rows in generate_derived_batches():
        copy_rows("derived_place", rows)
    run.execute("ANALYZE derived_place")
    for statement in (
        INSERT_HISTORY,
        UPDATE_PLACES,
        INSERT_PLACES,
        DELETE_CRITERIA,
        INSERT_CRITERIA,
    ):
        run.execute(statement)
    refresh_search_words()


def generate_derived_batches() -> Iterator[list[tuple[int, str | None, str, str]]]:
    get_near_city_index = cache(load_near_city_index)
    query = text("SELECT place_id, lat, lon, name, subcategory, address, city FROM changed_place")
    for places in db.session.execute(query.execution_options(yield_per=BATCH_SIZE)).partitions():
        positions = [(lat, lon) for _, lat, lon, _, _, _, city in places if not city]
        near_cities = iter(get_near_city_index().find_names(positions) if positions else [])
        rows = []
        for place_id, lat, lon, name, subcategory, address, city in places:
            near_city = None if city else next(near_cities)
            search_text = build_search_text(name, subcategory, address, city or near_city)
            rows.append((place_id, near_city, find_time_zone(lat, lon), search_text))
        yield rows
