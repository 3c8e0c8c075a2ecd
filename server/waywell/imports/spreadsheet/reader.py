"""Turns the rows of a Waywell spreadsheet into records."""

import re
from functools import lru_cache

from waywell.imports.cells import (
    CellError,
    RowReader,
    parse_code,
    parse_long_text,
    parse_required_text,
    parse_text,
    quote_cell,
)
from waywell.imports.records import InvalidRow, PlaceRecord, RecordStream, Statement
from waywell.imports.spreadsheet.columns import (
    COLUMNS_BY_HEADING,
    EXPORTED_ID_PREFIX,
    NOTE_COLUMNS,
    REQUIRED_COLUMNS,
    index_columns,
)
from waywell.imports.tables import Table
from waywell.places.criteria import CriterionValue
from waywell.places.labels import CATEGORY_LABELS
from waywell.places.models import Category, FactSource
from waywell.text import normalize_text

EXPORTED_ID = re.compile(f"{EXPORTED_ID_PREFIX}([0-9]{{1,18}})", re.IGNORECASE)
CATEGORIES = {
    normalize_text(spelling): category
    for category, label in CATEGORY_LABELS.items()
    for spelling in (category.value, label, label.replace(" and ", " "))
}
VALUES = (
    dict.fromkeys(("yes", "y", "true", "1", "1.0", "1,0"), CriterionValue.YES)
    | dict.fromkeys(("no", "n", "false", "0", "0.0", "0,0"), CriterionValue.NO)
    | dict.fromkeys(("", "unknown", "?"), CriterionValue.UNKNOWN)
)


def read_spreadsheet(table: Table) -> RecordStream:
    converter = RowConverter(table.header)
    return RecordStream(
        FactSource.SPREADSHEET,
        (converter.convert(row_number, cells) for row_number, cells in table.rows),
        ignored_columns=[
            heading.strip()
            for index, heading in enumerate(table.header)
            if heading.strip() and index not in converter.indexes.values()
        ],
        criterion_ids=[column for column in converter.indexes if column in NOTE_COLUMNS],
    )


class RowConverter:
    def __init__(self, header: list[str]) -> None:
        self.header = header
        self.indexes = index_columns(header, COLUMNS_BY_HEADING, REQUIRED_COLUMNS)
        self.criterion_indexes = [
            (criterion_id, self.indexes.get(criterion_id), self.indexes.get(note_column))
            for criterion_id, note_column in NOTE_COLUMNS.items()
            if criterion_id in self.indexes or note_column in self.indexes
        ]

    def convert(self, row_number: int, cells: list[str]) -> PlaceRecord | InvalidRow:
        row, indexes = RowReader(row_number, cells, self.header), self.indexes
        if not row.check_width():
            return InvalidRow(row.problems, None)
        source_id = row.read(indexes.get("id"), parse_code)
        name = row.read(indexes["name"], parse_required_text)
        category = row.read(indexes["category"], parse_category)
        position = row.read_position(indexes["lat"], indexes["lon"])
        if name is None or category is None or position is None:
            return InvalidRow(row.problems, source_id)

        exported_id = EXPORTED_ID.fullmatch(source_id or "")
        record = PlaceRecord(
            source_id or build_source_id(name, category, *position),
            name,
            category,
            *position,
            subcategory=row.read(indexes.get("subcategory"), parse_text),
            address=row.read(indexes.get("address"), parse_long_text),
            city=row.read(indexes.get("city"), parse_text),
            postal_code=row.read(indexes.get("postal_code"), parse_code),
            opening_hours=row.read(indexes.get("opening_hours"), parse_long_text),
            statements=self.read_statements(row),
            row_number=row_number,
            exported_place_id=int(exported_id[1]) if exported_id else None,
        )
        return InvalidRow(row.problems, record.source_id) if row.problems else record

    def read_statements(self, row: RowReader) -> list[Statement]:
        statements = []
        for criterion_id, value_index, note_index in self.criterion_indexes:
            raw_value = "" if value_index is None else row.cells[value_index]
            if not raw_value and (note_index is None or not row.cells[note_index]):
                continue
            value = row.read(value_index, parse_value) or CriterionValue.UNKNOWN
            note = row.read(note_index, parse_long_text)
            is_unknown = value == CriterionValue.UNKNOWN
            if note or not is_unknown:
                # A note without a value may name an obstacle, and a wrong "yes" does more harm.
                statements.append(Statement(criterion_id, value, note, is_unknown, raw_value))
        return statements


def build_source_id(name: str, category: Category, lat: float, lon: float) -> str:
    """Identify a row without an id. If its position is corrected, matching finds its place."""
    return f"{normalize_text(name) or name}|{category}|{lat:.5f}|{lon:.5f}"


@lru_cache(maxsize=256)
def parse_category(cell: str) -> Category:
    text = parse_required_text(cell)
    if category := CATEGORIES.get(normalize_text(text)):
        return category
    raise CellError(f"{quote_cell(text)} is not one of: {', '.join(CATEGORY_LABELS.values())}.")


@lru_cache(maxsize=256)
def parse_value(cell: str) -> CriterionValue:
    text = parse_text(cell) or ""
    if value := VALUES.get(text.lower()):
        return value
    raise CellError(f"{quote_cell(text)} is not yes, no or blank.")
