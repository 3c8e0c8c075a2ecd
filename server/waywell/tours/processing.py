"""Turns uploaded tours into published ones. Runs in the worker and commits its own steps."""

import errno
import logging
from functools import partial

from sqlalchemy import delete, select, update

from waywell.advisory_locks import LockKey, try_job_lock
from waywell.database import db
from waywell.media.models import Media, MediaKind
from waywell.media.service import store_media
from waywell.media.storage import get_file_path
from waywell.places.editing import lock_place
from waywell.tours.models import Tour, TourStatus
from waywell.tours.rendition import UnusableVideoError, write_rendition

logger = logging.getLogger(__name__)

# Bounds the retries of a file that crashes the worker.
MAX_ATTEMPT_COUNT = 5
INTERRUPTED_MESSAGE = "Processing stopped several times on this video. Export it again, then retry."


def process_pending_tours() -> None:
    """Process every waiting tour, unless another process is doing so.

    PostgreSQL releases the lock of a killed process, so the next call resumes its tour.
    """
    with try_job_lock(LockKey.TOUR_QUEUE) as is_acquired:
        if not is_acquired:
            return
        while tour := find_pending_tour():
            process_tour(tour)


def find_pending_tour() -> Tour | None:
    return db.session.scalar(
        select(Tour)
        .where(Tour.status == TourStatus.PROCESSING)
        .order_by(Tour.attempt_count, Tour.id)
        .limit(1)
        .execution_options(populate_existing=True)
    )


def process_tour(tour: Tour) -> None:
    if tour.attempt_count >= MAX_ATTEMPT_COUNT:
        fail_tour(tour.id, INTERRUPTED_MESSAGE)
        return
    assert tour.video is not None
    write_files = partial(write_rendition, get_file_path(tour.video.file_name))
    add_attempts(tour.id, 1)
    try:
        rendition = store_media(MediaKind.VIDEO, None, write_files)
    except UnusableVideoError as error:
        fail_tour(tour.id, str(error))
    except OSError as error:
        if error.errno == errno.ENOSPC:
            # The video is not at fault, so it waits for free space however long that takes.
            db.session.rollback()
            add_attempts(tour.id, -1)
        raise
    else:
        publish_tour(tour, rendition)


def update_pending_tour(tour_id: int, **values: object) -> None:
    db.session.execute(
        update(Tour).where(Tour.id == tour_id, Tour.status == TourStatus.PROCESSING).values(values)
    )
    db.session.commit()


def add_attempts(tour_id: int, attempt_count: int) -> None:
    update_pending_tour(tour_id, attempt_count=Tour.attempt_count + attempt_count)


def fail_tour(tour_id: int, reason: str) -> None:
    logger.info("Tour %d failed: %s", tour_id, reason)
    update_pending_tour(tour_id, status=TourStatus.FAILED, failure_reason=reason, video_id=None)


def publish_tour(tour: Tour, rendition: Media) -> None:
    """Replace the place's tour, unless a moderator removed or replaced `tour` meanwhile."""
    lock_place(tour.place_id)
    status = db.session.scalar(select(Tour.status).where(Tour.id == tour.id).with_for_update())
    if status != TourStatus.PROCESSING:
        db.session.rollback()
        return
    db.session.execute(
        delete(Tour).where(Tour.place_id == tour.place_id, Tour.status == TourStatus.READY)
    )
    tour.status, tour.video = TourStatus.READY, rendition
    db.session.commit()
