"""Streams a reader's records into `staged_record`, one row for each source id."""

from collections.abc import Callable, Iterable, Iterator

from pydantic_core import to_json

from waywell.bulk_copy import copy_rows
from waywell.imports.pipeline.sql import ImportRun
from waywell.imports.records import (
    PlaceRecord,
    ReaderItem,
    RowProblem,
    SkippedRecord,
    SkipReason,
)
from waywell.imports.summary import MAX_REPORTED_PROBLEMS, SAMPLE_SIZE, ImportSummary
from waywell.text import normalize_text

PROGRESS_INTERVAL = 5000

CREATE_TABLES = (
    """
    CREATE TEMPORARY TABLE staged_record (
        source_id text COLLATE "C", row_number integer, exported_place_id bigint,
        normalized_name text, name text, category text, subcategory text,
        lat double precision, lon double precision, address text, city text, postal_code text,
        opening_hours text, statements jsonb
    )
    """,
    # A null `source_id` stands for rows too damaged to identify.
    'CREATE TEMPORARY TABLE invalid_record (source_id text COLLATE "C")',
)
# Rows were copied in file order, so the lowest ctid is the first occurrence.
DELETE_DUPLICATES = f"""
    WITH repeated AS (
        SELECT source_id, min(ctid) AS first_ctid, min(row_number) AS first_row_number
        FROM staged_record GROUP BY source_id HAVING count(*) > 1
    ), deleted AS (
        DELETE FROM staged_record AS staged USING repeated
        WHERE staged.source_id = repeated.source_id AND staged.ctid <> repeated.first_ctid
        RETURNING row_number, first_row_number
    )
    SELECT row_number, first_row_number, count(*) OVER () AS duplicate_count
    FROM deleted ORDER BY row_number LIMIT {MAX_REPORTED_PROBLEMS}
"""


def stage_records(
    run: ImportRun,
    items: Iterable[ReaderItem],
    summary: ImportSummary,
    report_count: Callable[[int], None],
) -> None:
    for statement in CREATE_TABLES:
        run.execute(statement)
    invalid_source_ids: set[str | None] = set()

    def generate_rows() -> Iterator[tuple[object, ...]]:
        for item_count, item in enumerate(items, start=1):
            if isinstance(item, PlaceRecord):
                if len(summary.sample) < SAMPLE_SIZE:
                    summary.sample.append(item)
                yield build_row(item)
            elif isinstance(item, SkippedRecord):
                summary.add_skipped_record(item)
            else:
                summary.skipped_counts[SkipReason.INVALID] += 1
                summary.add_problems(item.problems)
                invalid_source_ids.add(item.source_id)
            if item_count % PROGRESS_INTERVAL == 0:
                report_count(item_count)

    copy_rows("staged_record", generate_rows())
    copy_rows("invalid_record", ((source_id,) for source_id in invalid_source_ids))
    run.execute("ANALYZE staged_record, invalid_record")
    delete_duplicates(run, summary)


def build_row(record: PlaceRecord) -> tuple[object, ...]:
    return (
        record.source_id,
        record.row_number,
        record.exported_place_id,
        normalize_text(record.name),
        record.name,
        record.category.value,
        record.subcategory,
        record.lat,
        record.lon,
        record.address,
        record.city,
        record.postal_code,
        record.opening_hours,
        to_json(record.statements).decode(),
    )


def delete_duplicates(run: ImportRun, summary: ImportSummary) -> None:
    rows = run.execute(DELETE_DUPLICATES).all()
    if not rows:
        return
    summary.skipped_counts[SkipReason.DUPLICATE] = rows[0].duplicate_count
    summary.add_problems(
        [
            RowProblem(
                row.row_number, "id", f"This is the same place as row {row.first_row_number}."
            )
            for row in rows
            if row.row_number is not None
        ]
    )
