"""Finds a place of any status by its id."""

from waywell.database import db
from waywell.errors import NotFoundError
from waywell.places.models import Place

NOT_FOUND_MESSAGE = "We could not find that place."


def get_place(place_id: int) -> Place:
    place = db.session.get(Place, place_id)
    if place is None:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return place
