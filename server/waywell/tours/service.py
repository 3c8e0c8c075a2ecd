"""Reads, uploads and removes tours."""

from collections.abc import Collection
from typing import IO

from sqlalchemy import delete, select

from waywell.database import db
from waywell.errors import InvalidInputError, NotFoundError
from waywell.jobs.queue import TaskName, enqueue_after_commit
from waywell.media.models import Media
from waywell.media.service import store_video
from waywell.places.editing import lock_place
from waywell.tours.models import Tour, TourStatus


def get_published_tours(place_ids: Collection[int]) -> dict[int, Tour]:
    """The ready tour of each place that has one, by place id, in one statement."""
    tours = db.session.scalars(
        select(Tour).where(Tour.place_id.in_(place_ids), Tour.status == TourStatus.READY)
    )
    return {tour.place_id: tour for tour in tours}


def list_tours(place_id: int) -> list[Tour]:
    """The ready tour, if any, then the processing or failed one."""
    return list(db.session.scalars(select(Tour).where(Tour.place_id == place_id).order_by(Tour.id)))


def get_tour(place_id: int, tour_id: int) -> Tour:
    tour = db.session.get(Tour, tour_id)
    if tour is None or tour.place_id != place_id:
        raise NotFoundError("That tour has been removed or replaced.")
    return tour


def upload_tour(place_id: int, source: IO[bytes], description: str, owner_id: int | None) -> Tour:
    description = validate_description(description)
    return start_tour(place_id, store_video(source, owner_id), description)


def start_tour(place_id: int, video: Media, description: str) -> Tour:
    """Queue `video` for processing. The current tour stays published until that succeeds."""
    lock_place(place_id)
    db.session.execute(
        delete(Tour).where(Tour.place_id == place_id, Tour.status != TourStatus.READY)
    )
    tour = Tour(place_id=place_id, video=video, description=validate_description(description))
    db.session.add(tour)
    db.session.flush()
    enqueue_after_commit(TaskName.PROCESS_TOURS)
    return tour


def describe_tour(tour: Tour, description: str) -> None:
    tour.description = validate_description(description)
    db.session.flush()


def remove_tour(tour: Tour) -> None:
    db.session.delete(tour)
    db.session.flush()


def validate_description(description: str) -> str:
    if not description.strip():
        raise InvalidInputError.for_field(
            "description", "Describe the tour for people who cannot watch it."
        )
    return description.strip()
