"""What every reader yields, and the pipeline consumes."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from typing import NamedTuple

from waywell.errors import InvalidInputError
from waywell.places.criteria import CriterionValue
from waywell.places.models import Category, FactSource


class ImportFileError(InvalidInputError):
    """The file as a whole cannot be imported."""

    default_code = "invalid_file"


class PlaceKind(NamedTuple):
    category: Category
    subcategory: str | None


class Finding(NamedTuple):
    """The outcome of one mapping rule."""

    value: CriterionValue
    note: str | None = None
    # An unknown value whose note names an obstacle. It contradicts another source's "yes".
    is_obstacle: bool = False


YES = Finding(CriterionValue.YES)
NO = Finding(CriterionValue.NO)


def build_yes(note: str | None) -> Finding:
    return Finding(CriterionValue.YES, note)


def build_obstacle(note: str) -> Finding:
    return Finding(CriterionValue.UNKNOWN, note, is_obstacle=True)


def build_remark(note: str) -> Finding:
    return Finding(CriterionValue.UNKNOWN, note)


@dataclass(slots=True)
class Statement:
    """What one source says about one criterion."""

    criterion_id: str
    value: CriterionValue
    note: str | None
    is_obstacle: bool
    raw_value: str
    checked_at: date | None = None


@dataclass(slots=True)
class PlaceRecord:
    source_id: str
    name: str
    category: Category
    lat: float
    lon: float
    subcategory: str | None = None
    address: str | None = None
    city: str | None = None
    postal_code: str | None = None
    opening_hours: str | None = None
    statements: list[Statement] = field(default_factory=list)
    row_number: int | None = None
    # The place that a row of our own export came from.
    exported_place_id: int | None = None


class SkipReason(StrEnum):
    UNMAPPED = "Not a kind of place that Waywell lists"
    NOT_PUBLIC = "Not open to the public"
    DISUSED = "Vacant or disused"
    NO_NAME = "No name"
    NO_POSITION = "No single position"
    INVALID = "Has a mistake"
    DUPLICATE = "Repeated in the file"


@dataclass(frozen=True, slots=True)
class SkippedRecord:
    """A record that is left out on purpose. A place that it held before is removed."""

    reason: SkipReason
    unmapped_value: str | None = None


@dataclass(frozen=True, slots=True)
class RowProblem:
    row_number: int
    column: str
    cause: str


@dataclass(frozen=True, slots=True)
class InvalidRow:
    """A row with mistakes. Its previously imported version, if any, stays as it is."""

    problems: list[RowProblem]
    source_id: str | None


ReaderItem = PlaceRecord | SkippedRecord | InvalidRow


@dataclass(frozen=True)
class RecordStream:
    source: FactSource
    items: Iterator[ReaderItem]
    ignored_columns: list[str] = field(default_factory=list)
    # The criteria that a spreadsheet has a value column for.
    criterion_ids: list[str] = field(default_factory=list)
    # The encoding of a CSV file that is not Unicode.
    legacy_encoding: str | None = None


def clean_text(text: str | None) -> str | None:
    """Collapse the white space in `text`; blank text becomes `None`."""
    return " ".join(text.split()) or None if text else None


def join_notes(*notes: str | None) -> str | None:
    """Join the non-empty `notes` as sentences."""
    sentences = [note for note in notes if note]
    if not sentences:
        return None
    return ". ".join([*(sentence.rstrip(".") for sentence in sentences[:-1]), sentences[-1]])
