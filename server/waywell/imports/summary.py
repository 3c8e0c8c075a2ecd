"""The outcome of an import."""

from collections import Counter
from dataclasses import dataclass, field

from waywell.errors import InvalidInputError
from waywell.imports.records import PlaceRecord, RowProblem, SkippedRecord, SkipReason
from waywell.places.models import FactSource

MAX_REMOVED_PERCENT = 20
MAX_REPORTED_PROBLEMS = 200
SAMPLE_SIZE = 10


@dataclass
class ImportSummary:
    dataset_name: str
    source: FactSource
    # Each imported record is in exactly one of these four counts.
    added_count: int = 0
    merged_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    # Records of the previous import that this one lacks.
    removed_count: int = 0
    # Such records that stay, because a row too damaged to identify could be one of them.
    retained_count: int = 0
    previous_record_count: int = 0
    # Open differences on the certified places that this import concerns.
    difference_count: int = 0
    # Values of new and changed records that lose to a moderator's.
    overruled_count: int = 0
    skipped_counts: Counter[SkipReason] = field(default_factory=Counter)
    unmapped_counts: Counter[str] = field(default_factory=Counter)
    ignored_columns: list[str] = field(default_factory=list)
    legacy_encoding: str | None = None
    # The first `MAX_REPORTED_PROBLEMS` problems and the first `SAMPLE_SIZE` records.
    problems: list[RowProblem] = field(default_factory=list)
    sample: list[PlaceRecord] = field(default_factory=list)

    @property
    def exceeds_removal_limit(self) -> bool:
        return self.removed_count * 100 > self.previous_record_count * MAX_REMOVED_PERCENT

    def add_skipped_record(self, record: SkippedRecord) -> None:
        self.skipped_counts[record.reason] += 1
        if record.unmapped_value:
            self.unmapped_counts[record.unmapped_value] += 1

    def add_problems(self, problems: list[RowProblem]) -> None:
        self.problems.extend(problems[: MAX_REPORTED_PROBLEMS - len(self.problems)])


class RemovalLimitError(InvalidInputError):
    default_code = "removal_limit"

    def __init__(self, summary: ImportSummary) -> None:
        super().__init__(
            f"This file would remove {summary.removed_count:,} of the "
            f"{summary.previous_record_count:,} places in “{summary.dataset_name}”, which is over "
            f"{MAX_REMOVED_PERCENT}%. Nothing was changed."
        )
