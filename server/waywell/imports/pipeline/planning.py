"""Compares the merged values with the places, leaving out what moderators have set."""

from waywell.imports.pipeline.sql import MODERATED_SOURCE_LIST, ImportRun, join_columns

PLANNED_DETAIL = """
    CASE
        WHEN '{0}' = ANY (moderation.field_names) THEN place.{0}
        WHEN merged.is_held THEN merged.{0}
        ELSE coalesce(merged.{0}, place.{0})
    END AS {0}
"""
IS_ORPHANED = """
    has_lost_record AND merged.is_held IS NOT TRUE AND moderation.is_moderator_created IS NOT TRUE
"""
PLANNED_PLACES = f"""
    SELECT
        place_id,
        place.id IS NULL AS is_new,
        place.certified IS TRUE AS certified,
        {IS_ORPHANED} AS is_orphaned,
        CASE
            WHEN place.status = 'closed' THEN 'closed'
            WHEN merged.is_held THEN 'listed'
            WHEN {IS_ORPHANED} THEN 'unlisted'
            ELSE place.status
        END AS status,
        {join_columns(PLANNED_DETAIL)}
    FROM affected_place
    LEFT JOIN merged_place AS merged USING (place_id)
    LEFT JOIN place_moderation AS moderation USING (place_id)
    LEFT JOIN place ON place.id = place_id
"""
# The page of a place that no source holds any longer keeps its last values.
CRITERION_CHANGES = f"""
    WITH stored AS (
        SELECT place_criterion.* FROM place_criterion JOIN affected_place USING (place_id)
    )
    SELECT
        place_id, criterion_id,
        merged.value, merged.note, merged.source, merged.checked_at, merged.recorded_at,
        stored.value AS old_value, stored.note AS old_note,
        coalesce(stored.source IN ({MODERATED_SOURCE_LIST}), false) AS is_moderated,
        place_id IN (SELECT place_id FROM planned_place WHERE certified) AS certified
    FROM merged_criterion AS merged FULL JOIN stored USING (place_id, criterion_id)
    WHERE (merged.value, merged.note, merged.source, merged.checked_at)
          IS DISTINCT FROM (stored.value, stored.note, stored.source, stored.checked_at)
      AND NOT EXISTS (
          SELECT FROM planned_place WHERE is_orphaned AND place_id = stored.place_id
      )
"""
CREATE_APPLICABLE_CHANGE = """
    CREATE TEMPORARY VIEW applicable_change AS
    SELECT * FROM criterion_change WHERE NOT is_moderated AND NOT certified
"""


def plan_changes(run: ImportRun) -> int:
    """Create `planned_place`, `criterion_change` and `applicable_change`.

    Return the number of imported values that lose to a moderator's.
    """
    run.create_table("planned_place", PLANNED_PLACES)
    run.create_table("criterion_change", CRITERION_CHANGES)
    run.execute(CREATE_APPLICABLE_CHANGE)
    return run.count_rows(
        "criterion_change WHERE is_moderated AND NOT certified AND value <> old_value"
    )
