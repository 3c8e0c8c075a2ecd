"""Typed access to one row's answers. An absent column and an unlisted value are blank."""

import unicodedata
from collections.abc import Mapping

from pydantic import TypeAdapter, ValidationError

from waywell.imports.cells import parse_decimal

BOOLEANS = dict.fromkeys(("true", "vrai", "oui", "1", "1.0"), True) | dict.fromkeys(
    ("false", "faux", "non", "0", "0.0"), False
)
STRING_LIST = TypeAdapter(list[str])


class Answers:
    """Remembers the cells that were read, which become a statement's raw value."""

    def __init__(self, cells: Mapping[str, str], *, is_lodging: bool) -> None:
        self.cells = cells
        self.is_lodging = is_lodging
        self.read_cells: dict[str, str] = {}

    def get_text(self, column: str) -> str:
        text = self.cells.get(column, "").strip()
        if text:
            self.read_cells[column] = text
        return unicodedata.normalize("NFKC", text).lower().removesuffix(".")

    def get_flag(self, column: str) -> bool | None:
        return BOOLEANS.get(self.get_text(column))

    def get_number(self, column: str) -> float | None:
        return parse_decimal(self.get_text(column))

    def get_list(self, column: str) -> list[str]:
        try:
            return STRING_LIST.validate_json(self.get_text(column) or "[]")
        except ValidationError:
            return []

    def pop_raw_value(self) -> str:
        raw_value = "; ".join(f"{column}={text}" for column, text in self.read_cells.items())
        self.read_cells = {}
        return raw_value
