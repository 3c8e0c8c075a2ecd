"""Merges the records of each affected place into `merged_place` and `merged_criterion`."""

from waywell.imports.attributions import SPREADSHEET_NAMESPACE_PREFIX
from waywell.imports.pipeline.sql import ImportRun, join_columns
from waywell.places.labels import SOURCE_LABELS
from waywell.places.models import FactSource

# A place whose certification was withdrawn catches up with the changes that it was spared.
AFFECTED_PLACES = """
    SELECT place_id, bool_or(has_lost_record) AS has_lost_record
    FROM (
        SELECT place_id, false AS has_lost_record FROM changed_record
        UNION ALL
        SELECT place_id, true FROM missing_record
        UNION ALL
        SELECT place_id, subject = 'status'
        FROM certified_difference JOIN place ON place.id = place_id AND NOT certified
    ) AS cause
    GROUP BY place_id
"""
# A moderator's concurrent edit or certification waits, instead of being overwritten.
LOCK_PLACES = """
    SELECT count(*) FROM (
        SELECT FROM place JOIN affected_place ON place_id = id FOR NO KEY UPDATE OF place
    ) AS locked_place
"""
ACTIVE_RECORDS = f"""
    SELECT
        place_id, namespace, source, is_amendment, recorded_at, statements, {join_columns()},
        count(*) OVER (PARTITION BY place_id) AS record_count,
        row_number() OVER (
            PARTITION BY place_id
            ORDER BY CASE WHEN is_amendment THEN created_at END DESC NULLS LAST, created_at
        ) AS precedence
    FROM source_record JOIN affected_place USING (place_id)
    WHERE dataset_ids <> '{{}}'
"""
FIRST_VALUE = "(array_agg({0} ORDER BY precedence) FILTER (WHERE {0} IS NOT NULL))[1]"
# Most places have one record. Both queries pass those through, since aggregating is far slower.
MERGED_PLACES = f"""
    SELECT place_id, NOT is_amendment AS is_held, {join_columns()}
    FROM active_record WHERE record_count = 1
    UNION ALL
    SELECT place_id, bool_or(NOT is_amendment), {join_columns(FIRST_VALUE)}
    FROM active_record WHERE record_count > 1
    GROUP BY place_id
"""
SOURCE_NAME = f"""
    CASE source
        WHEN '{FactSource.OPENSTREETMAP}' THEN '{SOURCE_LABELS[FactSource.OPENSTREETMAP]}'
        WHEN '{FactSource.ACCESLIBRE}' THEN '{SOURCE_LABELS[FactSource.ACCESLIBRE]}'
        ELSE substr(namespace, {len(SPREADSHEET_NAMESPACE_PREFIX) + 1})
    END
"""
# For example "Acceslibre: No (2 steps)." or "OpenStreetMap: Key needed."
QUOTED_STATEMENT = f"""
    {SOURCE_NAME} || ': ' || CASE
        WHEN value = 'unknown' THEN rtrim(note, '.')
        ELSE initcap(value) || coalesce(' (' || rtrim(note, '.') || ')', '')
    END || '.'
"""
MERGED_CRITERIA = f"""
    WITH statement AS NOT MATERIALIZED (
        SELECT place_id, namespace, source, recorded_at, record_count, precedence, item.*
        FROM active_record, jsonb_to_recordset(statements) AS item (
            criterion_id text, value text, note text, is_obstacle boolean, checked_at date
        )
    ), judged_statement AS (
        SELECT
            *,
            bool_or(value = 'yes') OVER fact
                AND bool_or(value = 'no' OR is_obstacle) OVER fact AS is_conflict,
            bool_or(value <> 'unknown') OVER fact AS has_value
        FROM statement WHERE record_count > 1
        WINDOW fact AS (PARTITION BY place_id, criterion_id)
    )
    SELECT place_id, criterion_id, value, note, source, checked_at, recorded_at
    FROM statement WHERE record_count = 1
    UNION ALL
    SELECT
        place_id, criterion_id, 'unknown', string_agg({QUOTED_STATEMENT}, ' ' ORDER BY precedence),
        '{FactSource.MULTIPLE}', NULL, max(recorded_at)
    FROM judged_statement WHERE is_conflict AND (value <> 'unknown' OR is_obstacle)
    GROUP BY place_id, criterion_id
    UNION ALL
    SELECT
        place_id, criterion_id, min(value), string_agg(DISTINCT note, '. '),
        (array_agg(source ORDER BY checked_at DESC NULLS LAST, precedence))[1],
        max(checked_at), max(recorded_at)
    FROM judged_statement WHERE NOT is_conflict AND has_value = (value <> 'unknown')
    GROUP BY place_id, criterion_id
"""


def merge_records(run: ImportRun) -> None:
    run.create_table("affected_place", AFFECTED_PLACES)
    run.execute(LOCK_PLACES)
    run.create_table("active_record", ACTIVE_RECORDS)
    run.create_table("merged_place", MERGED_PLACES)
    run.create_table("merged_criterion", MERGED_CRITERIA)
