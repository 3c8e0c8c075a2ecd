"""Reduces rows of our own export to the cells that were edited.

A copied value would otherwise count as a second source, and contradict its origin after that
origin is corrected.
"""

from waywell.imports.pipeline.sql import (
    TEXT_COLUMNS,
    ImportRun,
    build_distance,
    join_columns,
)

# Collapses white space as the reader does.
CLEAN_TEXT = r"btrim(regexp_replace(coalesce({0}, ''), '[\s\u00a0\u2000-\u200a\u202f]+', ' ', 'g'))"
# An id from another Waywell database names an unrelated place here, or none.
CLEAR_FOREIGN_IDS = f"""
    UPDATE staged_record AS staged SET exported_place_id = NULL
    WHERE exported_place_id IS NOT NULL AND (
        NOT EXISTS (
            SELECT FROM place
            WHERE place.id = staged.exported_place_id
              AND {build_distance("place", "staged")}
                  <= CASE WHEN place.name = staged.name THEN 1000 ELSE 1 END
        ) OR EXISTS (
            SELECT FROM source_record
            WHERE namespace = :namespace AND source_id = staged.source_id AND NOT is_amendment
        )
    )
"""
# An unedited cell keeps this dataset's earlier edit, which the place may show by now.
KEEP_EDITED_TEXT = f"""
    {{0}} = CASE WHEN staged.{{0}} <> {CLEAN_TEXT.format("place.{0}")}
                 THEN staged.{{0}} ELSE previous.{{0}} END
"""
# Spreadsheet programs round coordinates, so a move of under a metre is not an edit.
KEEP_EDITED_POSITION = f"""
    {{0}} = CASE WHEN {build_distance("place", "staged")} > 1
                 THEN staged.{{0}} ELSE previous.{{0}} END
"""
# Emptying a criterion's cells withdraws the earlier edit, so that a wrong "yes" can be undone.
KEEP_EDITED_STATEMENTS = f"""
    SELECT DISTINCT ON (statement ->> 'criterion_id') statement
    FROM (
        SELECT statement, true AS is_edited
        FROM jsonb_array_elements(staged.statements) AS statement
        WHERE NOT EXISTS (
            SELECT FROM place_criterion AS fact
            WHERE fact.place_id = place.id
              AND fact.criterion_id = statement ->> 'criterion_id'
              AND fact.value = statement ->> 'value'
              AND {CLEAN_TEXT.format("fact.note")} = coalesce(statement ->> 'note', '')
        )
        UNION ALL
        SELECT earlier, false FROM jsonb_array_elements(previous.statements) AS earlier
        WHERE earlier ->> 'criterion_id' <> ALL (CAST(:criterion_ids AS text[]))
           OR staged.statements @> jsonb_build_array(
                  jsonb_build_object('criterion_id', earlier -> 'criterion_id')
              )
    ) AS candidate
    ORDER BY statement ->> 'criterion_id', is_edited DESC
"""
KEEP_EDITED_CELLS = f"""
    UPDATE staged_record AS staged SET
        {join_columns(KEEP_EDITED_TEXT, TEXT_COLUMNS)},
        {join_columns(KEEP_EDITED_POSITION, ("lat", "lon"))},
        statements = to_jsonb(ARRAY({KEEP_EDITED_STATEMENTS}))
    FROM place
    LEFT JOIN source_record AS previous
        ON previous.place_id = place.id AND previous.namespace = :namespace
       AND previous.is_amendment
    WHERE place.id = staged.exported_place_id
"""
DELETE_UNEDITED_ROWS = f"""
    WITH deleted AS (
        DELETE FROM staged_record AS staged
        WHERE exported_place_id IS NOT NULL
          AND num_nonnulls({join_columns()}) = 0 AND statements = '[]'
          AND NOT EXISTS (
              SELECT FROM source_record
              WHERE namespace = :namespace AND source_id = staged.source_id
          )
        RETURNING 1
    )
    SELECT count(*) FROM deleted
"""


def reduce_exported_rows(run: ImportRun, criterion_ids: list[str]) -> int:
    """Return the number of exported rows without an edit, which leave `staged_record`.

    `criterion_ids` are the criteria that the file has a value column for.
    """
    run.execute(CLEAR_FOREIGN_IDS)
    run.execute(KEEP_EDITED_CELLS, criterion_ids=criterion_ids)
    return int(run.execute(DELETE_UNEDITED_ROWS).scalar_one())
