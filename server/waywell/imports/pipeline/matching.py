"""Pairs new records with existing places: the same normalised name and category within 50 m."""

from sqlalchemy import exists, select

from waywell.bulk_copy import copy_rows
from waywell.database import db
from waywell.imports.models import SourceRecord
from waywell.imports.pipeline.sql import ImportRun, build_distance
from waywell.places.duplicates import SAME_PLACE_METERS
from waywell.places.history import PlaceModeration
from waywell.places.models import Place
from waywell.text import normalize_text

BATCH_SIZE = 20_000
# A band is 55 m tall, so a match is in the same band or the next. Joining on the band keeps a
# chain with thousands of namesake branches linear.
LATITUDE_BAND = "floor({0}.lat / 0.0005)"

CREATE_MODERATED_NAME = """
    CREATE TEMPORARY TABLE moderated_name (
        place_id bigint, normalized_name text, category text,
        lat double precision, lon double precision
    )
"""
# Two records of one source are two places, such as the stops on each side of a road, unless
# one is leaving as the other arrives, as when a mapper redraws a node as a building.
CANDIDATE_PAIRS = f"""
    WITH new_record AS (
        SELECT source_id, normalized_name, category, lat, lon
        FROM staged_record AS staged
        WHERE exported_place_id IS NULL AND NOT EXISTS (
            SELECT FROM source_record
            WHERE namespace = :namespace AND source_id = staged.source_id
        )
    ), target AS (
        SELECT place_id, normalized_name, category, lat, lon
        FROM source_record WHERE NOT is_amendment
        UNION ALL
        SELECT place_id, normalized_name, category, lat, lon FROM moderated_name
    ), banded_record AS MATERIALIZED (
        SELECT new_record.*, {LATITUDE_BAND.format("new_record")} + band_offset AS band
        FROM new_record, generate_series(-1, 1) AS band_offset
        WHERE EXISTS (SELECT FROM target)
    )
    SELECT source_id, place_id, min({build_distance("target", "banded_record")}) AS distance
    FROM banded_record JOIN target USING (normalized_name, category)
    WHERE band = {LATITUDE_BAND.format("target")}
      AND {build_distance("target", "banded_record")} <= {SAME_PLACE_METERS}
    GROUP BY source_id, place_id
"""
MUTUALLY_NEAREST_PAIRS = """
    WITH ranked_pair AS (
        SELECT
            source_id, place_id,
            row_number() OVER (PARTITION BY source_id ORDER BY distance, place_id) AS place_rank,
            row_number() OVER (PARTITION BY place_id ORDER BY distance, source_id) AS record_rank
        FROM candidate_pair
        WHERE NOT EXISTS (
            SELECT FROM source_record AS sibling
            LEFT JOIN missing_record USING (source_id)
            LEFT JOIN staged_record USING (source_id)
            WHERE sibling.place_id = candidate_pair.place_id AND sibling.namespace = :namespace
              AND missing_record.source_id IS NULL
              AND (sibling.dataset_ids <> '{}' OR staged_record.source_id IS NOT NULL)
        )
    )
    SELECT source_id, place_id FROM ranked_pair WHERE place_rank = 1 AND record_rank = 1
"""


def match_new_records(run: ImportRun) -> None:
    """Create `record_match`: (source_id, place_id), with each place at most once."""
    load_moderated_names(run)
    run.create_table("candidate_pair", CANDIDATE_PAIRS)
    run.create_table("record_match", MUTUALLY_NEAREST_PAIRS)


def load_moderated_names(run: ImportRun) -> None:
    """Load the places that no record describes as they now are."""
    run.execute(CREATE_MODERATED_NAME)
    columns = select(Place.id, Place.name, Place.category, Place.lat, Place.lon)
    query = columns.where(~exists().where(SourceRecord.place_id == Place.id)).union(
        columns.join(PlaceModeration)
    )
    for rows in db.session.execute(query.execution_options(yield_per=BATCH_SIZE)).partitions():
        copy_rows(
            "moderated_name",
            (
                (id_, normalize_text(name), kind.value, lat, lon)
                for id_, name, kind, lat, lon in rows
            ),
        )
    run.execute("ANALYZE moderated_name")
