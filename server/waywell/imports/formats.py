"""Chooses the reader for a file, by its suffix and header."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace
from pathlib import Path

from waywell.imports.acceslibre.reader import is_acceslibre_header, read_acceslibre
from waywell.imports.code_pages import check_code_page, choose_code_page
from waywell.imports.encodings import AUTOMATIC_ENCODING, find_unicode_encoding
from waywell.imports.osm.reader import read_osm_file
from waywell.imports.records import ImportFileError, RecordStream
from waywell.imports.spreadsheet.columns import COLUMNS_BY_HEADING, fold_heading
from waywell.imports.spreadsheet.reader import read_spreadsheet
from waywell.imports.tables import Table, open_xlsx, read_csv

OSM_SUFFIXES = (".pbf", ".osm")
CSV_SUFFIXES = (".csv", ".tsv", ".txt")


@contextmanager
def open_records(path: Path, encoding: str = AUTOMATIC_ENCODING) -> Iterator[RecordStream]:
    """`encoding` applies to a CSV file that is not Unicode."""
    suffix = path.suffix.lower()
    if suffix not in (*OSM_SUFFIXES, *CSV_SUFFIXES, ".xlsx"):
        raise ImportFileError("Choose a .csv, .xlsx, .osm or .osm.pbf file.")
    if path.stat().st_size == 0:
        raise ImportFileError("This file is empty.")
    if suffix in OSM_SUFFIXES:
        yield read_osm_file(path)
    elif suffix in CSV_SUFFIXES:
        yield read_csv_records(path, encoding)
    else:
        with open_xlsx(path, count_known_headings) as table:
            yield read_table(table)


def read_csv_records(path: Path, encoding: str) -> RecordStream:
    def read_records(codec_name: str) -> RecordStream:
        return read_table(read_csv(path, count_known_headings, codec_name))

    if unicode_encoding := find_unicode_encoding(path):
        return read_records(unicode_encoding)
    if encoding != AUTOMATIC_ENCODING:
        return replace(read_records(encoding), legacy_encoding=encoding)
    # Latin-1 decodes any byte, which is enough to read a position.
    code_page = choose_code_page(read_records("latin-1").items)
    stream = read_records(code_page)
    items = check_code_page(stream.items, code_page)
    return replace(stream, items=items, legacy_encoding=code_page)


def read_table(table: Table) -> RecordStream:
    return read_acceslibre(table) if is_acceslibre_header(table.header) else read_spreadsheet(table)


def count_known_headings(cells: list[str]) -> int:
    """Acceslibre shares `id`, `name`, `latitude` and `longitude` with the spreadsheet format."""
    return len(COLUMNS_BY_HEADING.keys() & map(fold_heading, cells))
