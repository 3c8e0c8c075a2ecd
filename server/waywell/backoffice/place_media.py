"""Changes to a place's photos and tour, recorded in its history."""

from typing import IO

from waywell.accounts.models import User
from waywell.backoffice.forms import collapse_whitespace
from waywell.errors import ConflictError
from waywell.media import place_photos
from waywell.places.editing import lock_place
from waywell.places.history import ChangeKind, record_change
from waywell.tours import service as tours


def add_photo(place_id: int, source: IO[bytes], description: str, author: User) -> None:
    place_photos.add_place_photo(place_id, source, description, author.id)
    record_change(place_id, ChangeKind.PHOTO, author=author, new_value=description)


def describe_photo(
    place_id: int, photo_id: int, description: str, expected_description: str, author: User
) -> None:
    lock_place(place_id)
    photo = place_photos.get_place_photo(place_id, photo_id)
    record_description(
        place_id, ChangeKind.PHOTO, photo.description, description, expected_description, author
    )
    place_photos.describe_place_photo(photo, description)


def remove_photo(place_id: int, photo_id: int, author: User) -> None:
    lock_place(place_id)
    photo = place_photos.get_place_photo(place_id, photo_id)
    record_change(place_id, ChangeKind.PHOTO, author=author, old_value=photo.description)
    place_photos.remove_place_photo(photo)


def add_tour(place_id: int, source: IO[bytes], description: str, author: User) -> None:
    tours.upload_tour(place_id, source, description, author.id)
    record_change(place_id, ChangeKind.TOUR, author=author, new_value=description)


def describe_tour(
    place_id: int, tour_id: int, description: str, expected_description: str, author: User
) -> None:
    lock_place(place_id)
    tour = tours.get_tour(place_id, tour_id)
    record_description(
        place_id, ChangeKind.TOUR, tour.description, description, expected_description, author
    )
    tours.describe_tour(tour, description)


def remove_tour(place_id: int, tour_id: int, author: User) -> None:
    lock_place(place_id)
    tour = tours.get_tour(place_id, tour_id)
    record_change(place_id, ChangeKind.TOUR, author=author, old_value=tour.description)
    tours.remove_tour(tour)


def record_description(
    place_id: int,
    kind: ChangeKind,
    saved_text: str,
    new_text: str,
    expected_text: str,
    author: User,
) -> None:
    """Raise `ConflictError` unless `saved_text` is what the moderator started from."""
    if new_text == saved_text:
        return
    if collapse_whitespace(saved_text) != collapse_whitespace(expected_text):
        raise ConflictError(
            f"Someone else changed this description to “{saved_text}”. "
            "Save again to replace it with yours."
        )
    record_change(place_id, kind, author=author, old_value=saved_text, new_value=new_text)
