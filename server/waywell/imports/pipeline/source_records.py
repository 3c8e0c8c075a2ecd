"""Compares the staged records with the dataset's previous import and stores the changes."""

from waywell.imports.pipeline.matching import match_new_records
from waywell.imports.pipeline.sql import DETAIL_COLUMNS, ImportRun, join_columns
from waywell.imports.summary import ImportSummary

CONTENT_COLUMNS = (*DETAIL_COLUMNS, "normalized_name", "statements")

# An export may cover one city, so an edit stays when its row is absent from the next one.
MISSING_RECORDS = """
    SELECT source_id, place_id
    FROM source_record AS stored
    WHERE namespace = :namespace AND :dataset_id = ANY (dataset_ids) AND NOT is_amendment
      AND NOT EXISTS (SELECT FROM staged_record WHERE source_id = stored.source_id)
      AND NOT EXISTS (SELECT FROM invalid_record WHERE source_id = stored.source_id)
"""
# A missing record whose place a new record has matched is replaced, not removed.
IS_NOT_REPLACED = "NOT EXISTS (SELECT FROM record_match WHERE place_id = missing_record.place_id)"
CHANGED_RECORDS = f"""
    SELECT
        source_id, {join_columns("staged.{0}", CONTENT_COLUMNS)},
        staged.exported_place_id IS NOT NULL AS is_amendment,
        stored.place_id IS NULL AS is_new,
        coalesce(
            stored.place_id, staged.exported_place_id, record_match.place_id,
            nextval((SELECT CAST(pg_get_serial_sequence('place', 'id') AS regclass)))
        ) AS place_id,
        CASE
            WHEN :dataset_id = ANY (stored.dataset_ids) OR staged.exported_place_id IS NOT NULL
                OR record_match.place_id IN (SELECT place_id FROM missing_record) THEN 'updated'
            WHEN stored.dataset_ids <> '{{}}' OR record_match.place_id IS NOT NULL THEN 'merged'
            ELSE 'added'
        END AS outcome
    FROM staged_record AS staged
    LEFT JOIN record_match USING (source_id)
    LEFT JOIN (SELECT * FROM source_record WHERE namespace = :namespace) AS stored USING (source_id)
    WHERE (:dataset_id = ANY (stored.dataset_ids)) IS NOT TRUE
       OR ({join_columns("staged.{0}", CONTENT_COLUMNS)})
          IS DISTINCT FROM ({join_columns("stored.{0}", CONTENT_COLUMNS)})
"""
RELEASE_MISSING_RECORDS = """
    UPDATE source_record AS stored SET dataset_ids = array_remove(dataset_ids, :dataset_id)
    FROM missing_record
    WHERE stored.namespace = :namespace AND stored.source_id = missing_record.source_id
"""
UPDATE_RECORDS = f"""
    UPDATE source_record AS stored SET
        {join_columns("{0} = changed.{0}", CONTENT_COLUMNS)},
        dataset_ids = array_append(array_remove(dataset_ids, :dataset_id), :dataset_id),
        recorded_at = :started_at
    FROM changed_record AS changed
    WHERE NOT changed.is_new AND stored.namespace = :namespace
      AND stored.source_id = changed.source_id
"""
INSERT_RECORDS = f"""
    INSERT INTO source_record (
        namespace, source_id, source, dataset_ids, place_id, is_amendment, created_at,
        recorded_at, {join_columns(columns=CONTENT_COLUMNS)}
    )
    SELECT
        :namespace, source_id, :source, ARRAY[:dataset_id], place_id, is_amendment, :started_at,
        :started_at, {join_columns(columns=CONTENT_COLUMNS)}
    FROM changed_record WHERE is_new
"""


def compare_records(run: ImportRun, summary: ImportSummary) -> None:
    """Create `changed_record` and `missing_record`, and count them in `summary`."""
    run.create_table("missing_record", MISSING_RECORDS)
    match_new_records(run)
    run.create_table("changed_record", CHANGED_RECORDS)

    missing_count = run.count_rows(f"missing_record WHERE {IS_NOT_REPLACED}")
    if run.count_rows("invalid_record WHERE source_id IS NULL"):
        run.execute(f"DELETE FROM missing_record WHERE {IS_NOT_REPLACED}")
        summary.retained_count = missing_count
    else:
        summary.removed_count = missing_count

    rows = run.execute("SELECT outcome, count(*) AS record_count FROM changed_record GROUP BY 1")
    counts = {row.outcome: row.record_count for row in rows}
    summary.added_count = counts.get("added", 0)
    summary.merged_count = counts.get("merged", 0)
    summary.updated_count = counts.get("updated", 0)
    summary.unchanged_count += run.count_rows("staged_record") - sum(counts.values())


def store_records(run: ImportRun) -> int:
    """Return the number of records that the dataset holds afterwards."""
    run.execute(RELEASE_MISSING_RECORDS)
    run.execute(UPDATE_RECORDS)
    run.execute(INSERT_RECORDS)
    return run.count_rows("source_record WHERE :dataset_id = ANY (dataset_ids)")
