"""Files under `MEDIA_DIRECTORY`."""

import os
import secrets
import shutil
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from pathlib import Path

from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from waywell.config import get_settings
from waywell.database import db

UNCOMMITTED_PATHS_KEY = "uncommitted_media_paths"


def generate_storage_key() -> str:
    return secrets.token_hex(16)


def get_file_path(file_name: str) -> Path:
    # The two-character prefix keeps each directory small.
    return get_settings().media_directory / file_name[:2] / file_name


def get_staging_root() -> Path:
    return get_settings().media_directory / "staging"


@contextmanager
def create_staging_directory() -> Iterator[Path]:
    """A temporary directory on the media file system, from which a rename is atomic."""
    get_staging_root().mkdir(parents=True, exist_ok=True)
    with tempfile.TemporaryDirectory(dir=get_staging_root()) as directory:
        yield Path(directory)


def delete_staging_directories(modified_before: datetime) -> None:
    """Remove what a killed process left behind."""
    for directory in get_staging_root().glob("*"):
        if directory.stat().st_mtime < modified_before.timestamp():
            shutil.rmtree(directory, ignore_errors=True)


def sync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def publish_file(staged_path: Path, file_name: str) -> None:
    """Move `staged_path` to its permanent path. A rollback of `db.session` deletes it."""
    path = get_file_path(file_name)
    path.parent.mkdir(exist_ok=True)
    staged_path.rename(path)
    db.session.info.setdefault(UNCOMMITTED_PATHS_KEY, []).append(path)


@event.listens_for(Session, "before_commit")
def keep_published_files(session: Session) -> None:
    # Before, not after: a commit whose connection drops may still have succeeded.
    if not session.in_nested_transaction():
        session.info.pop(UNCOMMITTED_PATHS_KEY, None)


@event.listens_for(Session, "after_transaction_end")
def delete_uncommitted_files(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        for path in session.info.pop(UNCOMMITTED_PATHS_KEY, []):
            path.unlink(missing_ok=True)
