"""Chooses the reader for a file, by its suffix and header."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from waywell.imports.acceslibre.reader import is_acceslibre_header, read_acceslibre
from waywell.imports.encodings import DEFAULT_ENCODING
from waywell.imports.osm.reader import read_osm_file
from waywell.imports.records import ImportFileError, RecordStream
from waywell.imports.spreadsheet.columns import COLUMNS_BY_HEADING, fold_heading
from waywell.imports.spreadsheet.reader import read_spreadsheet
from waywell.imports.tables import open_csv, open_xlsx

OSM_SUFFIXES = (".pbf", ".osm")
CSV_SUFFIXES = (".csv", ".tsv", ".txt")


@contextmanager
def open_records(path: Path, encoding: str = DEFAULT_ENCODING) -> Iterator[RecordStream]:
    """`encoding` applies to CSV files: the other formats declare their own."""
    suffix = path.suffix.lower()
    if suffix not in (*OSM_SUFFIXES, *CSV_SUFFIXES, ".xlsx"):
        raise ImportFileError("Choose a .csv, .xlsx, .osm or .osm.pbf file.")
    if path.stat().st_size == 0:
        raise ImportFileError("This file is empty.")
    if suffix in OSM_SUFFIXES:
        yield read_osm_file(path)
        return
    with (
        open_csv(path, count_known_headings, encoding)
        if suffix in CSV_SUFFIXES
        else open_xlsx(path, count_known_headings)
    ) as table:
        read_table = read_acceslibre if is_acceslibre_header(table.header) else read_spreadsheet
        yield read_table(table)


def count_known_headings(cells: list[str]) -> int:
    """Acceslibre shares `id`, `name`, `latitude` and `longitude` with the spreadsheet format."""
    return len(COLUMNS_BY_HEADING.keys() & map(fold_heading, cells))
