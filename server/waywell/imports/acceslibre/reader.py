"""Turns the rows of an Acceslibre export into records."""

from waywell.imports.acceslibre.activities import find_place_kind, infer_place_kind
from waywell.imports.acceslibre.answers import Answers
from waywell.imports.acceslibre.rules import build_statements
from waywell.imports.cells import RowReader, parse_code, parse_required_text, parse_text
from waywell.imports.records import (
    InvalidRow,
    PlaceRecord,
    ReaderItem,
    RecordStream,
    SkippedRecord,
    SkipReason,
)
from waywell.imports.spreadsheet.columns import fold_heading, index_columns
from waywell.imports.tables import Table
from waywell.places.models import Category, FactSource
from waywell.text import normalize_text

REQUIRED_COLUMNS = ("id", "name", "activite", "latitude", "longitude")
ADDRESS_COLUMNS = ("numero", "voie", "lieu_dit", "commune", "postal_code")
COLUMNS_BY_HEADING = {
    fold_heading(column): column for column in (*REQUIRED_COLUMNS, *ADDRESS_COLUMNS)
}
POSTAL_CODE_LENGTH = 5


def is_acceslibre_header(header: list[str]) -> bool:
    headings = set(map(fold_heading, header))
    return {"activite", "commune"} <= headings and "category" not in headings


def read_acceslibre(table: Table) -> RecordStream:
    indexes = index_columns(table.header, COLUMNS_BY_HEADING, REQUIRED_COLUMNS)
    columns = [normalize_text(heading).replace(" ", "_") for heading in table.header]
    return RecordStream(
        FactSource.ACCESLIBRE,
        (convert_row(RowReader(number, cells, columns), indexes) for number, cells in table.rows),
    )


def convert_row(row: RowReader, indexes: dict[str, int]) -> ReaderItem:
    if not row.check_width():
        return InvalidRow(row.problems, None)
    activity = row.read(indexes["activite"], parse_text)
    kind = find_place_kind(activity) if activity else None
    if activity and kind is None:
        return SkippedRecord(SkipReason.UNMAPPED, activity)

    source_id = row.read(indexes["id"], parse_required_text)
    name = row.read(indexes["name"], parse_required_text)
    position = row.read_position(indexes["latitude"], indexes["longitude"])
    number, street, locality, city, postal_code = (
        row.read(indexes.get(column), parse_code) for column in ADDRESS_COLUMNS
    )
    if source_id is None or name is None or position is None or row.problems:
        return InvalidRow(row.problems, source_id)

    kind = kind or infer_place_kind(name)
    answers = Answers(
        dict(zip(row.header, row.cells, strict=True)), is_lodging=kind.category == Category.LODGING
    )
    street_line = f"{number} {street}" if number and street else street
    return PlaceRecord(
        source_id,
        name,
        kind.category,
        *position,
        subcategory=kind.subcategory,
        address=", ".join(filter(None, (street_line, locality))) or None,
        city=city,
        postal_code=postal_code.zfill(POSTAL_CODE_LENGTH) if postal_code else None,
        statements=build_statements(answers),
        row_number=row.row_number,
    )
