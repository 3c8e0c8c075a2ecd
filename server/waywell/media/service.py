"""Stores uploads and deletes those that nothing uses."""

import os
from collections.abc import Callable
from datetime import datetime
from functools import partial
from pathlib import Path
from typing import IO

from sqlalchemy import delete, exists, select

from waywell.database import db, run_after_commit
from waywell.errors import InvalidInputError, PayloadTooLargeError
from waywell.media.blocking import run_blocking
from waywell.media.models import Media, MediaKind
from waywell.media.photos import convert_photo
from waywell.media.storage import (
    create_staging_directory,
    generate_storage_key,
    get_file_path,
    publish_file,
)
from waywell.media.videos import copy_video

MAX_PHOTO_BYTES = 25 * 1024**2
MAX_VIDEO_BYTES = 2 * 1024**3

# Takes the paths of the file and its thumbnail, and returns the width and height.
FileWriter = Callable[[Path, Path], tuple[int, int]]


def store_photo(source: IO[bytes], owner_id: int | None) -> Media:
    check_file_size(source, MAX_PHOTO_BYTES, "That photo is too large. The limit is 25 MB.")
    return store_media(MediaKind.PHOTO, owner_id, partial(convert_photo, source))


def store_video(source: IO[bytes], owner_id: int | None) -> Media:
    check_file_size(source, MAX_VIDEO_BYTES, "That video is too large. The limit is 2 GB.")
    return store_media(
        MediaKind.VIDEO, owner_id, lambda path, _thumbnail_path: copy_video(source, path)
    )


def check_file_size(source: IO[bytes], max_bytes: int, too_large_message: str) -> None:
    byte_count = source.seek(0, os.SEEK_END)
    source.seek(0)
    if byte_count == 0:
        raise InvalidInputError.for_field("file", "That file is empty. Choose another.")
    if byte_count > max_bytes:
        raise PayloadTooLargeError(too_large_message, fields={"file": too_large_message})


def store_media(kind: MediaKind, owner_id: int | None, write_files: FileWriter) -> Media:
    """Add a row for the files that `write_files` writes. Any failure leaves no file."""
    media = Media(kind=kind, owner_id=owner_id, storage_key=generate_storage_key())
    with create_staging_directory() as directory:
        media.width, media.height = run_blocking(
            partial(write_files, directory / media.file_name, directory / media.thumbnail_file_name)
        )
        db.session.add(media)
        db.session.flush()
        for path in list(directory.iterdir()):
            publish_file(path, path.name)
    return media


def claim_upload(media_id: int, owner_id: int, *, field_name: str) -> Media:
    """Return the photo `media_id` of `owner_id`, locked against clean-up, or raise a 422."""
    media = db.session.scalar(
        select(Media)
        .where(Media.id == media_id, Media.owner_id == owner_id, Media.kind == MediaKind.PHOTO)
        .with_for_update(read=True, key_share=True)
    )
    if media is None:
        raise InvalidInputError.for_field(
            field_name, "That photo is no longer available. Add it again."
        )
    return media


def delete_unattached_media(created_before: datetime) -> None:
    """Delete the rows that no foreign key references, and their files after the commit."""
    unreferenced_conditions = [
        ~exists().where(foreign_key.parent == Media.id)
        for table in db.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Media.__table__
    ]
    unattached_ids = (
        select(Media.id)
        .where(Media.created_at < created_before, *unreferenced_conditions)
        .with_for_update(skip_locked=True)
        .correlate(None)
    )
    statement = delete(Media).where(Media.id.in_(unattached_ids)).returning(Media)
    for media in db.session.scalars(statement):
        for file_name in (media.file_name, media.thumbnail_file_name):
            run_after_commit(partial(get_file_path(file_name).unlink, missing_ok=True))
