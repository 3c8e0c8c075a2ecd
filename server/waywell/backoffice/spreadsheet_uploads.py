"""Previews and imports uploaded spreadsheets in the worker: a large file takes minutes."""

from datetime import timedelta
from pathlib import Path, PurePath
from tempfile import TemporaryDirectory
from typing import IO

from pydantic import TypeAdapter
from sqlalchemy import Select, delete, select

from waywell.accounts.models import User
from waywell.advisory_locks import LockKey, try_job_lock
from waywell.backoffice.models import PENDING_STATUSES, SpreadsheetUpload, UploadStatus
from waywell.database import db, get_current_time
from waywell.errors import ConflictError, InvalidInputError, NotFoundError
from waywell.imports.service import import_file
from waywell.imports.summary import ImportSummary
from waywell.jobs.queue import TaskName, enqueue_after_commit
from waywell.media.service import check_file_size

MAX_SPREADSHEET_BYTES = 50 * 1024**2
SPREADSHEET_SUFFIXES = (".csv", ".xlsx")
RETENTION_PERIOD = timedelta(days=30)
# Bounds the retries of a file that crashes the worker.
MAX_ATTEMPT_COUNT = 3
SUMMARY_ADAPTER = TypeAdapter(ImportSummary)


def create_upload(
    source: IO[bytes], file_name: str, dataset_name: str, encoding: str, uploader: User
) -> SpreadsheetUpload:
    """Store the file and queue its preview."""
    if PurePath(file_name).suffix.lower() not in SPREADSHEET_SUFFIXES:
        raise InvalidInputError.for_field("file", "Choose a .csv or .xlsx file.")
    if not file_name.isprintable():
        raise InvalidInputError.for_field("file", "Rename the file with plain characters.")
    check_file_size(source, MAX_SPREADSHEET_BYTES, "That file is too large. The limit is 50 MB.")
    upload = SpreadsheetUpload(
        uploader_id=uploader.id,
        file_name=file_name,
        dataset_name=dataset_name,
        encoding=encoding,
        content=source.read(),
    )
    db.session.add(upload)
    db.session.flush()
    enqueue_after_commit(TaskName.PROCESS_SPREADSHEETS)
    return upload


def select_uploads() -> Select[SpreadsheetUpload]:
    return select(SpreadsheetUpload).order_by(SpreadsheetUpload.id.desc())


def get_upload(upload_id: int, *, is_locked: bool = False) -> SpreadsheetUpload:
    lock_options = {"of": SpreadsheetUpload} if is_locked else None
    upload = db.session.get(SpreadsheetUpload, upload_id, with_for_update=lock_options)
    if upload is None:
        raise NotFoundError("That upload has been discarded. Upload the file again.")
    return upload


def read_summary(upload: SpreadsheetUpload) -> ImportSummary | None:
    return SUMMARY_ADAPTER.validate_python(upload.summary) if upload.summary else None


def confirm_upload(upload_id: int, *, is_forced: bool) -> None:
    """Queue the import of a previewed file."""
    upload = get_upload(upload_id, is_locked=True)
    summary = read_summary(upload)
    if upload.status != UploadStatus.PREVIEWED or summary is None:
        raise ConflictError("This file is not waiting to be imported.")
    if summary.exceeds_removal_limit and not is_forced:
        raise InvalidInputError.for_field("is_forced", "Tick the box to confirm the removal.")
    upload.status, upload.is_forced, upload.attempt_count = UploadStatus.IMPORTING, is_forced, 0
    enqueue_after_commit(TaskName.PROCESS_SPREADSHEETS)


def discard_upload(upload_id: int) -> None:
    upload = get_upload(upload_id, is_locked=True)
    if upload.status not in (UploadStatus.PREVIEWED, UploadStatus.FAILED):
        raise ConflictError("This file’s import has already started.")
    db.session.delete(upload)


def process_uploads() -> None:
    """Process every waiting upload, unless another process is doing so. Commits each step."""
    with try_job_lock(LockKey.SPREADSHEET_QUEUE) as is_acquired:
        if not is_acquired:
            return
        expiry_time = get_current_time() - RETENTION_PERIOD
        db.session.execute(
            delete(SpreadsheetUpload).where(SpreadsheetUpload.created_at < expiry_time)
        )
        db.session.commit()
        pending_uploads = (
            select(SpreadsheetUpload)
            .where(SpreadsheetUpload.status.in_(PENDING_STATUSES))
            .order_by(SpreadsheetUpload.id)
            .execution_options(populate_existing=True)
        )
        for upload in db.session.scalars(pending_uploads).all():
            process_upload(upload)
            db.session.commit()


def process_upload(upload: SpreadsheetUpload) -> None:
    if upload.attempt_count >= MAX_ATTEMPT_COUNT:
        fail_upload(upload, "Reading this file stopped several times. Save it again, then retry.")
        return
    upload.attempt_count += 1
    db.session.commit()
    is_preview = upload.status == UploadStatus.PREVIEWING
    try:
        summary = run_import(upload, is_preview=is_preview)
    except ConflictError:
        # Another import holds the lock; the next scheduled run retries.
        upload.attempt_count -= 1
    except InvalidInputError as error:
        fail_upload(upload, error.message)
    else:
        upload.summary = SUMMARY_ADAPTER.dump_python(summary, mode="json")
        upload.status = UploadStatus.PREVIEWED if is_preview else UploadStatus.IMPORTED
        if not is_preview:
            upload.content = None


def run_import(upload: SpreadsheetUpload, *, is_preview: bool) -> ImportSummary:
    with TemporaryDirectory() as directory:
        path = Path(directory, "upload").with_suffix(PurePath(upload.file_name).suffix)
        path.write_bytes(upload.content or b"")
        return import_file(
            path,
            dataset_name=upload.dataset_name,
            encoding=upload.encoding,
            dry_run=is_preview,
            force=upload.is_forced,
        )


def fail_upload(upload: SpreadsheetUpload, reason: str) -> None:
    upload.status, upload.failure_reason, upload.content = UploadStatus.FAILED, reason, None
