"""The `flask places` commands."""

from collections.abc import Iterator
from pathlib import Path
from typing import BinaryIO

import click
from flask.cli import AppGroup
from sqlalchemy import text
from tqdm import tqdm

from waywell.cities.geonames import count_cities
from waywell.database import db
from waywell.errors import ServiceError
from waywell.imports.encodings import AUTOMATIC_ENCODING, ENCODING_LABELS, TextEncodingError
from waywell.imports.export import build_template_xlsx, generate_export_csv, generate_template_csv
from waywell.imports.pipeline.run import Stage, wait_for_other_imports
from waywell.imports.service import import_file
from waywell.imports.summary import (
    MAX_REMOVED_PERCENT,
    MAX_REPORTED_PROBLEMS,
    ImportSummary,
    RemovalLimitError,
)

REPORTED_UNMAPPED_COUNT = 10
FORCE_HINT = "If those places have really gone, run the import again with --force."
ENCODING_HINT = "For that, add --encoding NAME; --help lists the names."

places_commands = AppGroup("places", help="Import and export places.")


@places_commands.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--dataset", help="Identifies the data across imports. Default: the file name.")
@click.option(
    "--encoding",
    type=click.Choice(list(ENCODING_LABELS), case_sensitive=False),
    default=AUTOMATIC_ENCODING,
    help="The text encoding of a CSV file that is not Unicode.",
)
@click.option("--dry-run", is_flag=True, help="Report what would change, and change nothing.")
@click.option("--force", is_flag=True, help=f"Allow removing over {MAX_REMOVED_PERCENT}% of it.")
def import_places(
    file: Path, dataset: str | None, encoding: str, dry_run: bool, force: bool
) -> None:
    """Import an OpenStreetMap extract (.osm.pbf, .osm), an Acceslibre CSV or a spreadsheet."""
    if count_cities() == 0:
        raise click.ClickException("No cities are loaded. Run `flask cities load` first.")
    stages = list(Stage)
    bar_format = "{desc} {bar:24} {elapsed}{postfix}"
    with tqdm(
        desc=Stage.READING, total=len(stages), bar_format=bar_format, leave=False, disable=None
    ) as progress_bar:

        def report_progress(stage: Stage, record_count: int | None) -> None:
            progress_bar.n = stages.index(stage)
            if record_count:
                progress_bar.set_postfix_str(f"{record_count:,} records", refresh=False)
            progress_bar.set_description_str(stage)

        wait_for_other_imports()
        try:
            summary = import_file(
                file,
                dataset_name=dataset,
                encoding=encoding,
                dry_run=dry_run,
                force=force,
                report_progress=report_progress,
            )
        except RemovalLimitError as error:
            raise click.ClickException(f"{error.message} {FORCE_HINT}") from error
        except TextEncodingError as error:
            raise click.ClickException(f"{file.name}: {error.message} {ENCODING_HINT}") from error
        except ServiceError as error:
            raise click.ClickException(f"{file.name}: {error.message}") from error
        db.session.commit()
        if not dry_run:
            vacuum_tables()
    click.echo("\n".join(format_summary(summary)))
    if dry_run:
        click.echo("Dry run: nothing was changed.")


@places_commands.command("export")
@click.argument("file", type=click.File("wb"))
@click.option("--city", help="Only the places in or near this city.")
def export_places(file: BinaryIO, city: str | None) -> None:
    """Write the listed places as a CSV file in the spreadsheet format."""
    file.writelines(generate_export_csv(city))


@places_commands.command("template")
@click.argument("file", type=click.File("wb"))
def write_template(file: BinaryIO) -> None:
    """Write the spreadsheet template, as .xlsx or CSV according to the file name."""
    is_workbook = file.name.lower().endswith(".xlsx")
    file.writelines([build_template_xlsx()] if is_workbook else generate_template_csv())


def vacuum_tables() -> None:
    """Search relies on index-only scans, which are slow until the new rows are vacuumed."""
    with db.engine.connect() as connection:
        connection.execution_options(isolation_level="AUTOCOMMIT")
        connection.execute(text("VACUUM ANALYZE place, search_word"))
        connection.execute(text("ANALYZE place_criterion, source_record"))


def format_summary(summary: ImportSummary) -> Iterator[str]:
    yield f"Dataset: {summary.dataset_name}"
    yield f"Added: {summary.added_count:,}"
    yield f"Merged with an existing place: {summary.merged_count:,}"
    yield f"Updated: {summary.updated_count:,}"
    yield f"Unchanged: {summary.unchanged_count:,}"
    yield f"Removed: {summary.removed_count:,}"
    yield f"Skipped: {summary.skipped_counts.total():,}"
    for reason, record_count in summary.skipped_counts.most_common():
        yield f"  {reason}: {record_count:,}"
    if unmapped_counts := summary.unmapped_counts.most_common(REPORTED_UNMAPPED_COUNT):
        kinds = ", ".join(f"{value} ({count:,})" for value, count in unmapped_counts)
        yield f"Most frequent kinds not listed: {kinds}"
    if summary.legacy_encoding:
        yield f"Text read as: {ENCODING_LABELS[summary.legacy_encoding]}"
    if summary.ignored_columns:
        yield f"Columns not read: {', '.join(summary.ignored_columns)}"
    for problem in summary.problems:
        yield f"Row {problem.row_number}, column “{problem.column}”: {problem.cause}"
    if len(summary.problems) == MAX_REPORTED_PROBLEMS:
        yield f"Only the first {MAX_REPORTED_PROBLEMS} problems are shown."
    if summary.retained_count:
        yield f"Missing, but kept until the mistakes are fixed: {summary.retained_count:,}"
    if summary.overruled_count:
        yield f"Values kept as a moderator set them: {summary.overruled_count:,}"
    if summary.difference_count:
        yield f"New differences on certified places: {summary.difference_count:,}"
    if summary.exceeds_removal_limit:
        yield f"Over {MAX_REMOVED_PERCENT}% of the dataset is removed, which needs --force."
