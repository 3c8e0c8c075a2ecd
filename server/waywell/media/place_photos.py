"""The ordered, described photos of a place."""

from collections import defaultdict
from collections.abc import Collection
from typing import IO

from sqlalchemy import func, select

from waywell.database import db
from waywell.errors import InvalidInputError, NotFoundError
from waywell.media.models import PlacePhoto
from waywell.media.service import store_photo


def list_place_photos(place_ids: Collection[int]) -> dict[int, list[PlacePhoto]]:
    """Each place's photos, cover first, in one statement. A place without any maps to []."""
    photos_by_place_id: dict[int, list[PlacePhoto]] = defaultdict(list)
    for photo in db.session.scalars(
        select(PlacePhoto)
        .where(PlacePhoto.place_id.in_(place_ids))
        .order_by(PlacePhoto.position, PlacePhoto.id)
    ):
        photos_by_place_id[photo.place_id].append(photo)
    return photos_by_place_id


def get_place_photo(place_id: int, photo_id: int) -> PlacePhoto:
    photo = db.session.get(PlacePhoto, photo_id)
    if photo is None or photo.place_id != place_id:
        raise NotFoundError("That photo has been removed.")
    return photo


def add_place_photo(
    place_id: int, source: IO[bytes], description: str, owner_id: int | None
) -> PlacePhoto:
    description = validate_description(description)
    media = store_photo(source, owner_id)
    next_position = db.session.execute(
        select(func.coalesce(func.max(PlacePhoto.position) + 1, 0)).where(
            PlacePhoto.place_id == place_id
        )
    ).scalar_one()
    photo = PlacePhoto(
        place_id=place_id, media=media, description=description, position=next_position
    )
    db.session.add(photo)
    db.session.flush()
    return photo


def describe_place_photo(photo: PlacePhoto, description: str) -> None:
    photo.description = validate_description(description)
    db.session.flush()


def set_cover_photo(photo: PlacePhoto) -> None:
    photo.position = list_place_photos([photo.place_id])[photo.place_id][0].position - 1
    db.session.flush()


def remove_place_photo(photo: PlacePhoto) -> None:
    db.session.delete(photo)
    db.session.flush()


def validate_description(description: str) -> str:
    if not description.strip():
        raise InvalidInputError.for_field(
            "description", "Describe the photo for people who cannot see it."
        )
    return description.strip()
