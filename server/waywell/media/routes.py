"""Uploading and serving media."""

import re

from apiflask import APIBlueprint
from apiflask.fields import UploadFile
from flask import Response, abort, request, send_file
from werkzeug.utils import secure_filename

from waywell.accounts.access import get_current_user
from waywell.accounts.models import Role
from waywell.database import db
from waywell.media.service import MAX_PHOTO_BYTES, MAX_VIDEO_BYTES, store_photo, store_video
from waywell.media.storage import get_file_path
from waywell.rate_limits import build_daily_limit, consume_rate_limit, refund_rate_limit
from waywell.schemas import Id, Schema

PHOTO_LIMIT = build_daily_limit("photos")
MULTIPART_OVERHEAD_BYTES = 16 * 1024
VIDEO_SUFFIXES = (".mp4", ".mov", ".m4v")
FILE_NAME_PATTERN = re.compile(r"[0-9a-f]{32}(\.mp4|(-thumbnail)?\.jpg)")
CACHE_SECONDS = 365 * 24 * 60 * 60

upload_blueprint = APIBlueprint("media", __name__)
file_blueprint = APIBlueprint("media_files", __name__, enable_openapi=False)


class MediaUpload(Schema):
    file: UploadFile


class UploadedMedia(Schema):
    id: Id
    url: str


@upload_blueprint.before_request
def prepare_upload() -> None:
    """Authenticate and set the size limit before `@input` reads the body."""
    if request.method != "POST":
        return
    max_bytes = MAX_VIDEO_BYTES if get_current_user().role == Role.MODERATOR else MAX_PHOTO_BYTES
    request.max_content_length = max_bytes + MULTIPART_OVERHEAD_BYTES
    # Return the connection to the pool: a slow upload can take minutes.
    db.session.commit()


@upload_blueprint.post("/media")
@upload_blueprint.input(MediaUpload, location="files", arg_name="upload")
@upload_blueprint.output(UploadedMedia, status_code=201)
@upload_blueprint.doc(operation_id="uploadMedia", security="bearer")
def upload_media(upload: MediaUpload) -> UploadedMedia:
    """Upload a photo or, as a moderator, a tour video."""
    user = get_current_user()
    file_name = secure_filename(upload.file.filename or "")
    is_video = upload.file.mimetype.startswith("video/") or file_name.lower().endswith(
        VIDEO_SUFFIXES
    )
    if user.role == Role.MODERATOR:
        store_file = store_video if is_video else store_photo
        return UploadedMedia.model_validate(store_file(upload.file.stream, user.id))
    # Committed first, so that no connection is held while the photo is decoded.
    consume_rate_limit(PHOTO_LIMIT, user.id)
    db.session.commit()
    try:
        return UploadedMedia.model_validate(store_photo(upload.file.stream, user.id))
    except OSError:
        db.session.rollback()
        refund_rate_limit(PHOTO_LIMIT, user.id)
        db.session.commit()
        raise


@file_blueprint.get("/media/<file_name>")
def get_media_file(file_name: str) -> Response:
    path = get_file_path(file_name)
    if not FILE_NAME_PATTERN.fullmatch(file_name) or not path.is_file():
        abort(404)
    response = send_file(path, max_age=CACHE_SECONDS)
    response.cache_control.immutable = True
    return response
