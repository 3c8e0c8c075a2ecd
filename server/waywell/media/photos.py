"""Decodes an uploaded photo and re-encodes it without metadata."""

from io import BytesIO
from pathlib import Path
from typing import IO

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from waywell.errors import InvalidInputError, PayloadTooLargeError
from waywell.media.storage import sync_path

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_PIXEL_COUNT = 64_000_000
PHOTO_BOUNDS = (2048, 2048)
THUMBNAIL_BOUNDS = (640, 640)
JPEG_QUALITY = 85
TOO_MANY_PIXELS_MESSAGE = "That photo is too large. The limit is 64 megapixels."

register_heif_opener()
# `decode_photo` applies a lower limit. Pillow's own only warns at first.
Image.MAX_IMAGE_PIXELS = None


def convert_photo(source: IO[bytes], photo_path: Path, thumbnail_path: Path) -> tuple[int, int]:
    """Write the photo and its thumbnail as JPEG files, and return the photo's size."""
    photo = decode_photo(source)
    save_jpeg(photo, photo_path)
    thumbnail = photo.copy()
    thumbnail.thumbnail(THUMBNAIL_BOUNDS)
    save_jpeg(thumbnail, thumbnail_path)
    return photo.size


def decode_photo(source: IO[bytes]) -> Image.Image:
    """Return an upright sRGB image that fits `PHOTO_BOUNDS`."""
    try:
        image: Image.Image = Image.open(source, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise PayloadTooLargeError(
                TOO_MANY_PIXELS_MESSAGE, fields={"file": TOO_MANY_PIXELS_MESSAGE}
            )
        image.draft(None, PHOTO_BOUNDS)
        image = convert_to_8_bit(ImageOps.exif_transpose(image))
        image.thumbnail(PHOTO_BOUNDS)
        return convert_to_srgb(image)
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError):
        raise InvalidInputError.for_field(
            "file", "We could not read that photo. Choose a JPEG, PNG, WebP or HEIC file."
        ) from None


def convert_to_8_bit(image: Image.Image) -> Image.Image:
    if image.mode.startswith("I"):
        # `convert` alone would clip 16-bit grey to white.
        return image.point(lambda value: value / 256).convert("L")
    if image.has_transparency_data:
        return image.convert("RGBA")
    # A palette image would be resized without interpolation.
    return image.convert("RGB") if image.mode in ("P", "1") else image


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Apply the colour profile, which is dropped with the metadata, and flatten onto white."""
    profile_bytes = image.info.get("icc_profile")
    if image.mode == "RGBA":
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")
    if not profile_bytes:
        return image.convert("RGB")
    try:
        profile = ImageCms.getOpenProfile(BytesIO(profile_bytes))
        converted = ImageCms.profileToProfile(
            image, profile, ImageCms.createProfile("sRGB"), outputMode="RGB"
        )
    except ImageCms.PyCMSError:
        converted = None
    return converted or image.convert("RGB")


def save_jpeg(image: Image.Image, path: Path) -> None:
    # Pillow would copy a JPEG comment from `info`.
    image.info.clear()
    image.save(path, "JPEG", quality=JPEG_QUALITY, progressive=True)
    sync_path(path)
