"""Opens and checks an uploaded video."""

import shutil
from pathlib import Path
from typing import IO

import av
from av.container import InputContainer

from waywell.errors import InvalidInputError
from waywell.media.storage import sync_path

MAX_DURATION_SECONDS = 600
UNREADABLE_VIDEO_MESSAGE = "We could not read that video. Choose an MP4 or MOV file."
TOO_LONG_VIDEO_MESSAGE = "That video is too long. The limit is 10 minutes."


def open_video(path: Path) -> InputContainer:
    # With format detection, a text file opens as a playlist that can name other local files.
    return av.open(str(path), format="mp4")


def copy_video(source: IO[bytes], path: Path) -> tuple[int, int]:
    """Write `source` to `path`, check its header and return its frame size."""
    with path.open("wb") as file:
        shutil.copyfileobj(source, file)
    sync_path(path)
    try:
        with open_video(path) as container:
            stream = container.streams.video[0]
            size = (stream.cctx.width, stream.cctx.height)
            duration_seconds = (container.duration or 0) / av.time_base
    except (av.FFmpegError, IndexError, AttributeError):
        raise InvalidInputError.for_field("file", UNREADABLE_VIDEO_MESSAGE) from None
    if round(duration_seconds) > MAX_DURATION_SECONDS:
        raise InvalidInputError.for_field("file", TOO_LONG_VIDEO_MESSAGE)
    return size
