"""Opens a CSV or XLSX file as a header and numbered rows of text."""

import csv
import re
import zlib
from collections.abc import Callable, Iterable, Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import Any, NamedTuple
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile

import openpyxl

from waywell.imports.encodings import TextEncodingError
from waywell.imports.records import ImportFileError

HEADER_SEARCH_ROW_COUNT = 50
MIN_HEADER_SCORE = 4
DELIMITERS = ",;\t|"
ESCAPED_BYTE = re.compile("[\udc80-\udcff]")
WORKBOOK_ERRORS = (BadZipFile, zlib.error, ParseError, KeyError, ValueError, OSError)

# Counts the cells of a row that name a known column.
HeaderScorer = Callable[[list[str]], int]


@dataclass(frozen=True)
class Table:
    header: list[str]
    # Non-blank rows below the header, numbered as a spreadsheet program shows them.
    rows: Iterator[tuple[int, list[str]]]


class HeaderCandidate(NamedTuple):
    score: int
    row_number: int
    cells: list[str]


def find_header(rows: Iterable[list[str]], score_header: HeaderScorer) -> HeaderCandidate:
    candidates = (
        HeaderCandidate(score_header(cells), row_number, cells)
        for row_number, cells in enumerate(islice(rows, HEADER_SEARCH_ROW_COUNT), start=1)
    )
    return max(candidates, key=lambda row: row.score, default=HeaderCandidate(0, 0, []))


def build_table(header: HeaderCandidate, rows: Iterable[list[str]]) -> Table:
    """Files that were joined together repeat their header, which is left out too."""
    numbered_rows = (
        (row_number, cells)
        for row_number, cells in enumerate(rows, start=1)
        if row_number > header.row_number and cells != header.cells and any(map(str.strip, cells))
    )
    return Table(header.cells, numbered_rows)


def read_csv(path: Path, score_header: HeaderScorer, encoding: str) -> Table:
    headers = {
        delimiter: find_header(read_csv_rows(path, encoding, delimiter, strict=False), score_header)
        for delimiter in DELIMITERS
    }
    delimiter = max(headers, key=lambda delimiter: headers[delimiter].score)
    header = headers[delimiter]
    # UTF-16 without a byte order mark is valid UTF-8, with a NUL beside each letter.
    if "\0" in "".join(header.cells):
        raise TextEncodingError(header.row_number)
    return build_table(header, read_csv_rows(path, encoding, delimiter, strict=True))


def read_csv_rows(
    path: Path, encoding: str, delimiter: str, *, strict: bool
) -> Iterator[list[str]]:
    """Only `strict` reports bad bytes and bad quoting."""
    row_count = 0
    # The file is decoded in blocks, so an undecodable byte is escaped until its row is known.
    errors = "surrogateescape" if strict else "replace"
    with path.open(encoding=encoding, errors=errors, newline="") as file:
        lines = (line.removeprefix("\ufeff") for line in file)
        try:
            for cells in csv.reader(
                lines, delimiter=delimiter, skipinitialspace=True, strict=strict
            ):
                if ESCAPED_BYTE.search("".join(cells)):
                    raise TextEncodingError(row_count + 1)
                row_count += 1
                yield cells
        except UnicodeError as error:
            raise TextEncodingError(row_count + 1) from error
        except csv.Error as error:
            if strict:
                raise ImportFileError(
                    f"Row {row_count + 1} has a quotation mark that is not closed, or text after a "
                    "closing one. Fix it, or save the file again from a spreadsheet program."
                ) from error


@contextmanager
def open_xlsx(path: Path, score_header: HeaderScorer) -> Iterator[Table]:
    with translate_workbook_errors():
        workbook = openpyxl.load_workbook(path, read_only=True, data_only=True)
    with closing(workbook):
        headers = {
            sheet.title: find_header(read_sheet_rows(sheet), score_header)
            for sheet in workbook.worksheets
        }
        title = choose_sheet(headers)
        column_count = len(headers[title].cells)
        rows = (cells[:column_count] for cells in read_sheet_rows(workbook[title]))
        yield build_table(headers[title], rows)


def choose_sheet(headers: dict[str, HeaderCandidate]) -> str:
    titles = [title for title, header in headers.items() if header.score >= MIN_HEADER_SCORE]
    if len(titles) > 1:
        raise ImportFileError(
            f"The sheets “{titles[0]}” and “{titles[1]}” both list places. Put them on one sheet, "
            "or save each as its own file."
        )
    return max(headers, key=lambda title: headers[title].score)


def read_sheet_rows(sheet: Any) -> Iterator[list[str]]:
    with translate_workbook_errors():
        # Some programs record a wrong sheet size, which would cut the rows short.
        sheet.reset_dimensions()
        for cells in sheet.iter_rows():
            yield [format_cell(cell.value, cell.number_format) for cell in cells]


def format_cell(value: object, number_format: str | None) -> str:
    if value is None:
        return ""
    if isinstance(value, int | float) and not isinstance(value, bool) and value == int(value):
        # A postal code is often a number, with a format such as 00000 for its leading zeros.
        is_padded = number_format is not None and not number_format.strip("0")
        return str(int(value)).zfill(len(number_format or "") if is_padded else 0)
    return str(value)


@contextmanager
def translate_workbook_errors() -> Iterator[None]:
    try:
        yield
    except WORKBOOK_ERRORS as error:
        raise ImportFileError(
            "This is not an .xlsx workbook that we can open. It may be damaged or have a password."
        ) from error
