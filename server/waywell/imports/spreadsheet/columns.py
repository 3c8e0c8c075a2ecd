"""The columns of the spreadsheet format, and the spellings of their headings."""

from collections.abc import Iterable, Mapping

from waywell.imports.records import ImportFileError
from waywell.places.criteria import CRITERIA
from waywell.text import normalize_text

EXPORTED_ID_PREFIX = "waywell-"
REQUIRED_COLUMNS = ("name", "category", "lat", "lon")
DETAIL_COLUMNS = (
    *("id", *REQUIRED_COLUMNS),
    *("subcategory", "address", "city", "postal_code", "opening_hours"),
)
NOTE_COLUMNS = {criterion.id: f"{criterion.id}_note" for criterion in CRITERIA}
COLUMNS = (*DETAIL_COLUMNS, *(column for pair in NOTE_COLUMNS.items() for column in pair))


def fold_heading(heading: str) -> str:
    return normalize_text(heading).replace(" ", "")


COLUMNS_BY_HEADING = {
    fold_heading(heading): column
    for heading, column in (
        *((column, column) for column in COLUMNS),
        *((criterion.label, criterion.id) for criterion in CRITERIA),
        *((f"{criterion.label} note", NOTE_COLUMNS[criterion.id]) for criterion in CRITERIA),
        ("latitude", "lat"),
        ("longitude", "lon"),
        ("long", "lon"),
        ("lng", "lon"),
        ("postcode", "postal_code"),
    )
}


def index_columns(
    header: list[str], columns_by_heading: Mapping[str, str], required_columns: Iterable[str]
) -> dict[str, int]:
    """Map each column that `header` has to its index."""
    indexes: dict[str, int] = {}
    for index, heading in enumerate(header):
        column = columns_by_heading.get(fold_heading(heading))
        if column in indexes:
            raise ImportFileError(
                f"The columns “{header[indexes[column]].strip()}” and “{heading.strip()}” mean the "
                "same. Keep one of them."
            )
        if column:
            indexes[column] = index
    if missing_columns := [column for column in required_columns if column not in indexes]:
        raise ImportFileError(f"These required columns are missing: {', '.join(missing_columns)}.")
    return indexes
