"""Writes the spreadsheet format: the export and the template."""

import csv
import io
from codecs import BOM_UTF8
from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence

import openpyxl
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.datavalidation import DataValidation
from sqlalchemy import func, select

from waywell.database import db
from waywell.imports.cells import escape_text
from waywell.imports.spreadsheet.columns import COLUMNS, EXPORTED_ID_PREFIX, NOTE_COLUMNS
from waywell.places.criteria import CriterionValue
from waywell.places.labels import CATEGORY_LABELS
from waywell.places.models import Place, PlaceCriterion, PlaceStatus

BATCH_SIZE = 1000
TEXT_COLUMNS = ("name", "subcategory", "address", "city", "postal_code", "opening_hours")
MIN_COLUMN_WIDTH = 14
LAST_SHEET_ROW = 1_048_576
TEMPLATE_EXAMPLES = (
    {
        "id": "example-1",
        "name": "Example Café",
        "category": "Eat and drink",
        "lat": "51.4545",
        "lon": "-2.5879",
        "subcategory": "Café",
        "address": "1 Example Street",
        "city": "Bristol",
        "postal_code": "BS1 1AA",
        "opening_hours": "Mo-Fr 08:00-17:00; Sa 09:00-16:00",
        "wheelchair_access": "yes",
        "wheelchair_access_note": "Level from the street, with room between the tables",
        "accessible_toilet": "no",
        "induction_loop_note": "Ordered, but not fitted yet",
    },
    {
        "id": "example-2",
        "name": "Example Library",
        "category": "Go out",
        "lat": "51.4519",
        "lon": "-2.6021",
        "large_print": "yes",
        "quiet_room": "yes",
    },
)


def generate_export_csv(city: str | None = None) -> Iterator[bytes]:
    """Stream the listed places, or only those in or near `city`, as UTF-8 CSV."""
    query = select(Place).where(Place.status == PlaceStatus.LISTED).order_by(Place.id)
    if city:
        place_city = func.coalesce(Place.city, Place.near_city)
        query = query.where(func.lower(place_city) == func.lower(city))
    yield encode_header()
    last_id = 0
    while places := db.session.scalars(query.where(Place.id > last_id).limit(BATCH_SIZE)).all():
        yield encode_rows(build_export_rows(places))
        last_id = places[-1].id


def build_export_rows(places: Sequence[Place]) -> Iterator[dict[str, str]]:
    criterion_cells = load_criterion_cells([place.id for place in places])
    for place in places:
        yield {
            "id": f"{EXPORTED_ID_PREFIX}{place.id}",
            "category": CATEGORY_LABELS[place.category],
            "lat": f"{place.lat:.7f}",
            "lon": f"{place.lon:.7f}",
            **{column: escape_text(getattr(place, column)) for column in TEXT_COLUMNS},
            **criterion_cells[place.id],
        }


def load_criterion_cells(place_ids: list[int]) -> defaultdict[int, dict[str, str]]:
    cells: defaultdict[int, dict[str, str]] = defaultdict(dict)
    facts = db.session.execute(
        select(
            PlaceCriterion.place_id,
            PlaceCriterion.criterion_id,
            PlaceCriterion.value,
            PlaceCriterion.note,
        ).where(PlaceCriterion.place_id.in_(place_ids))
    )
    for place_id, criterion_id, value, note in facts:
        cells[place_id][criterion_id] = "" if value == CriterionValue.UNKNOWN else value
        cells[place_id][NOTE_COLUMNS[criterion_id]] = escape_text(note)
    return cells


def generate_template_csv() -> Iterator[bytes]:
    yield encode_header()
    yield encode_rows(TEMPLATE_EXAMPLES)


def encode_header() -> bytes:
    # Excel reads a file without the byte order mark in the system's legacy encoding.
    return BOM_UTF8 + encode_rows([{column: column for column in COLUMNS}])


def encode_rows(rows: Iterable[Mapping[str, str]]) -> bytes:
    output = io.StringIO()
    csv.DictWriter(output, COLUMNS).writerows(rows)
    return output.getvalue().encode()


def build_template_xlsx() -> bytes:
    """The template with a list of choices in each category and yes/no cell."""
    workbook = openpyxl.Workbook()
    sheet = workbook.worksheets[0]
    sheet.title, sheet.freeze_panes = "Places", "C2"
    sheet.append(COLUMNS)
    for example in TEMPLATE_EXAMPLES:
        sheet.append([example.get(column) for column in COLUMNS])

    categories = DataValidation("list", formula1=f'"{",".join(CATEGORY_LABELS.values())}"')
    values = DataValidation("list", formula1='"yes,no"', allow_blank=True)
    validations = {"category": categories} | dict.fromkeys(NOTE_COLUMNS, values)
    for column_number, column in enumerate(COLUMNS, start=1):
        letter = get_column_letter(column_number)
        sheet[f"{letter}1"].font = Font(bold=True)
        sheet.column_dimensions[letter].width = max(MIN_COLUMN_WIDTH, len(column) + 2)
        # Text cells keep a postal code's leading zero, and never turn "1-3" into a date.
        sheet.column_dimensions[letter].number_format = "@"
        if column in validations:
            validations[column].add(f"{letter}2:{letter}{LAST_SHEET_ROW}")
    sheet.add_data_validation(categories)
    sheet.add_data_validation(values)

    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
