"""Records what the sources would change on certified places, for a moderator to judge."""

from waywell.imports.pipeline.sql import (
    TEXT_COLUMNS,
    ImportRun,
    build_distance,
    join_columns,
)
from waywell.places.duplicates import SAME_PLACE_METERS

POSITION_SUBJECT = "position"

# The sources' value counts even where a moderator's would win, since either may be out of date.
DETAIL_COMPARISON = "('{0}', place.{0}, coalesce(merged.{0}, planned.{0}))"
FOUND_DIFFERENCES = f"""
    SELECT place_id, subject, imported_value, NULL AS imported_note
    FROM planned_place AS planned
    JOIN place ON place.id = planned.place_id
    LEFT JOIN merged_place AS merged USING (place_id),
    LATERAL (VALUES
        {join_columns(DETAIL_COMPARISON, TEXT_COLUMNS)},
        ('status', place.status, planned.status),
        ('{POSITION_SUBJECT}', NULL, CASE
            WHEN {build_distance("place", "merged")} > {SAME_PLACE_METERS}
            THEN merged.lat || ', ' || merged.lon
        END)
    ) AS detail (subject, current_value, imported_value)
    WHERE planned.certified AND current_value IS DISTINCT FROM imported_value
    UNION ALL
    SELECT place_id, criterion_id, coalesce(value, 'unknown'), note
    FROM criterion_change
    WHERE certified AND CASE
        WHEN is_moderated THEN value <> old_value
        ELSE (value, note) IS DISTINCT FROM (old_value, old_note)
    END
"""
DELETE_OUTDATED_DIFFERENCES = """
    DELETE FROM certified_difference AS stored USING affected_place
    WHERE stored.place_id = affected_place.place_id AND NOT EXISTS (
        SELECT FROM found_difference AS found
        WHERE (found.place_id, found.subject) = (stored.place_id, stored.subject)
          AND (found.imported_value, found.imported_note)
              IS NOT DISTINCT FROM (stored.imported_value, stored.imported_note)
    )
"""
INSERT_NEW_DIFFERENCES = """
    WITH inserted AS (
        INSERT INTO certified_difference (
            place_id, subject, imported_value, imported_note, dataset_id, found_at
        )
        SELECT place_id, subject, imported_value, imported_note, :dataset_id, :started_at
        FROM found_difference ORDER BY place_id, subject
        ON CONFLICT DO NOTHING
        RETURNING 1
    )
    SELECT count(*) FROM inserted
"""


def record_differences(run: ImportRun) -> int:
    """Return the number of differences that were not on record yet."""
    run.create_table("found_difference", FOUND_DIFFERENCES)
    run.execute(DELETE_OUTDATED_DIFFERENCES)
    return int(run.execute(INSERT_NEW_DIFFERENCES).scalar_one())
