"""Imports a file of any supported format."""

from pathlib import Path

from sqlalchemy import select

from waywell.database import db
from waywell.errors import InvalidInputError
from waywell.imports.encodings import AUTOMATIC_ENCODING
from waywell.imports.formats import open_records
from waywell.imports.models import Dataset
from waywell.imports.pipeline.run import ProgressReporter, run_pipeline
from waywell.imports.records import clean_text
from waywell.imports.summary import ImportSummary

MAX_DATASET_NAME_LENGTH = 200


def import_file(
    path: Path,
    *,
    dataset_name: str | None = None,
    encoding: str = AUTOMATIC_ENCODING,
    dry_run: bool = False,
    force: bool = False,
    report_progress: ProgressReporter = lambda _stage, _record_count: None,
) -> ImportSummary:
    """Import `path`, whose suffix gives its format, as the dataset's new content.

    The caller commits. With `dry_run`, nothing is written, and the summary reports
    `exceeds_removal_limit` instead of `RemovalLimitError` being raised.
    """
    name = clean_text(dataset_name) or path.name
    if len(name) > MAX_DATASET_NAME_LENGTH or not name.isprintable():
        raise InvalidInputError.for_field(
            "dataset_name", f"Name the dataset in up to {MAX_DATASET_NAME_LENGTH} plain characters."
        )
    with open_records(path, encoding) as stream:
        return run_pipeline(
            stream, name, dry_run=dry_run, force=force, report_progress=report_progress
        )


def list_datasets() -> list[Dataset]:
    return list(db.session.scalars(select(Dataset).order_by(Dataset.imported_at.desc())))
