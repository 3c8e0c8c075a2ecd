from io import BytesIO

from PIL import Image

from waywell.config import get_settings
from waywell.database import db
from waywell.media.models import Media, MediaKind, PlacePhoto
from waywell.media.storage import generate_storage_key


def build_image_file(size=(400, 300), image_format="JPEG", colour="teal", **save_options):
    file = BytesIO()
    Image.new("RGB", size, colour).save(file, image_format, **save_options)
    file.seek(0)
    return file


def create_media(**values):
    """A row without files. Pass `build_image_file()` to `store_photo` for one with files."""
    defaults = {"kind": MediaKind.PHOTO, "width": 400, "height": 300}
    media = Media(**{**defaults, "storage_key": generate_storage_key(), **values})
    db.session.add(media)
    db.session.flush()
    return media


def create_place_photo(place, description="A level entrance.", position=0):
    photo = PlacePhoto(
        place_id=place.id, media=create_media(), description=description, position=position
    )
    db.session.add(photo)
    db.session.flush()
    return photo


def list_stored_files():
    return sorted(path.name for path in get_settings().media_directory.rglob("*.*"))
