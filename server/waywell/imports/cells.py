"""Reads and writes the cells of tabular sources."""

import re
from collections.abc import Callable
from typing import TypeVar

from waywell.imports.records import RowProblem, clean_text

Value = TypeVar("Value")

# What databases and statistics programs write for an empty cell.
NULL_MARKERS = {"null", "\\n", "na", "n/a", "#n/a", "nan", "none", "-", "–", "—"}
FORMULA_PREFIXES = ("=", "+", "-", "@", "'")
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\ufffd]")
DECIMAL_NUMBER = re.compile(r"[+-]?([0-9]+\.?[0-9]*|\.[0-9]+)(e[+-]?[0-9]+)?", re.IGNORECASE)
WHOLE_NUMBER_SUFFIX = re.compile(r"^([0-9]+)\.0$")
MAX_TEXT_LENGTH = 255
MAX_NOTE_LENGTH = 5000
MAX_QUOTED_LENGTH = 40


class CellError(ValueError):
    """The message is the cause, in users' words."""


class RowReader:
    """Parses a row's cells and collects their problems."""

    def __init__(self, row_number: int, cells: list[str], header: list[str]) -> None:
        self.row_number = row_number
        self.header = header
        self.cells = cells + [""] * (len(header) - len(cells))
        self.problems: list[RowProblem] = []

    def read(self, column_index: int | None, parse: Callable[[str], Value]) -> Value | None:
        """Return `None` for an absent column and for a cell with a problem."""
        if column_index is None:
            return None
        try:
            return parse(self.cells[column_index])
        except CellError as error:
            self.add_problem(column_index, str(error))
            return None

    def read_position(self, lat_index: int, lon_index: int) -> tuple[float, float] | None:
        lat, lon = self.read(lat_index, parse_latitude), self.read(lon_index, parse_longitude)
        if lat is None or lon is None:
            return None
        if lat == lon == 0:
            self.add_problem(lat_index, "0, 0 is in the ocean. Give the place’s position.")
            return None
        return lat, lon

    def check_width(self) -> bool:
        """An extra cell means an unquoted separator, which shifts the later cells."""
        if len(self.cells) <= len(self.header):
            return True
        self.add_problem(
            len(self.header) - 1,
            f"The row has {len(self.cells)} cells and the header has {len(self.header)}. Put "
            "quotation marks around any cell that contains the separator.",
        )
        return False

    def add_problem(self, column_index: int, cause: str) -> None:
        self.problems.append(RowProblem(self.row_number, self.header[column_index].strip(), cause))


def needs_escape(text: str) -> bool:
    return text.startswith(FORMULA_PREFIXES) or text.lower() in NULL_MARKERS


def escape_text(text: str | None) -> str:
    """Prefix an apostrophe to text that would be run as a formula or read as an empty cell."""
    line = clean_text(text) or ""
    return f"'{line}" if needs_escape(line) else line


def parse_text(cell: str, max_length: int = MAX_TEXT_LENGTH) -> str | None:
    text = clean_text(cell)
    if text is None or text.lower() in NULL_MARKERS:
        return None
    if CONTROL_CHARACTERS.search(text):
        raise CellError("It has a character that cannot be read. Type the text again.")
    if text[0] == "'" and needs_escape(text[1:]):
        text = text[1:]
    if len(text) > max_length:
        raise CellError(f"It is longer than {max_length:,} characters.")
    return text


def parse_long_text(cell: str) -> str | None:
    return parse_text(cell, MAX_NOTE_LENGTH)


def parse_code(cell: str) -> str | None:
    """Read an id or a postal code, which a data tool may have rewritten from 1000 to `1000.0`."""
    text = parse_text(cell)
    return text and WHOLE_NUMBER_SUFFIX.sub(r"\1", text)


def parse_required_text(cell: str) -> str:
    text = parse_text(cell)
    if text is None:
        raise CellError("It is empty.")
    return text


def parse_decimal(text: str) -> float | None:
    """Read a number with a decimal point or comma."""
    number = text.replace(",", ".").replace("−", "-")
    return float(number) if DECIMAL_NUMBER.fullmatch(number) else None


def parse_degrees(cell: str, limit: int, example: str) -> float:
    text = parse_required_text(cell)
    degrees = parse_decimal(text.removesuffix("°"))
    if degrees is None or abs(degrees) > limit:
        raise CellError(
            f"{quote_cell(text)} is not a number from -{limit} to {limit}, such as {example}."
        )
    return degrees


def parse_latitude(cell: str) -> float:
    return parse_degrees(cell, 90, "51.4545")


def parse_longitude(cell: str) -> float:
    return parse_degrees(cell, 180, "-2.5879")


def quote_cell(text: str) -> str:
    return f"“{text[:MAX_QUOTED_LENGTH]}…”" if len(text) > MAX_QUOTED_LENGTH else f"“{text}”"
