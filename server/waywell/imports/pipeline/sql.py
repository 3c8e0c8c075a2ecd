"""Helpers for the pipeline's SQL. Interpolated fragments are constants, never input."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import Result, text

from waywell.database import db
from waywell.places.models import MODERATED_SOURCES, FactSource

DETAIL_COLUMNS = (
    *("name", "category", "subcategory", "lat", "lon"),
    *("address", "city", "postal_code", "opening_hours"),
)
TEXT_COLUMNS = tuple(column for column in DETAIL_COLUMNS if column not in ("lat", "lon"))
MODERATED_SOURCE_LIST = ", ".join(f"'{source}'" for source in MODERATED_SOURCES)


@dataclass(frozen=True)
class ImportRun:
    """One import. Its fields are the bound parameters that every statement may use."""

    dataset_id: int
    namespace: str
    source: FactSource
    started_at: datetime

    def execute(self, statement: str, **parameters: object) -> Result[Any]:
        parameters |= vars(self) | {"source": self.source.value}
        return db.session.execute(text(statement), parameters)

    def count_rows(self, relation: str) -> int:
        return int(self.execute(f"SELECT count(*) FROM {relation}").scalar_one())

    def create_table(self, table_name: str, query: str) -> None:
        self.execute(f"CREATE TEMPORARY TABLE {table_name} AS {query}")
        self.execute(f"ANALYZE {table_name}")


def join_columns(template: str = "{0}", columns: Iterable[str] = DETAIL_COLUMNS) -> str:
    """Format `template` with each of `columns` and join the results with commas."""
    return ", ".join(template.format(column) for column in columns)


def build_distance(first: str, second: str) -> str:
    """The haversine distance in metres between two aliases that have `lat` and `lon`, or null."""
    # `least` would hide a null, so a factor keeps rounding errors inside the domain of `asin`.
    return f"""12742000 * asin((1 - 1e-12) * sqrt(
        sind(({first}.lat - {second}.lat) / 2) ^ 2
        + cosd({first}.lat) * cosd({second}.lat) * sind(({first}.lon - {second}.lon) / 2) ^ 2
    ))"""
