import errno
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.accounts.factories import create_auth_headers, create_moderator
from tests.media.factories import build_image_file, list_stored_files
from tests.tours.factories import build_video_file

UNREADABLE_MESSAGE = "We could not read that photo. Choose a JPEG, PNG, WebP or HEIC file."


def upload_file(client, file, file_name="photo.jpg", headers=None):
    response = client.post(
        "/media", data={"file": (file, file_name)}, headers=headers or create_auth_headers()
    )
    # The test client spools a large body to a temporary file.
    response.request.input_stream.close()
    return response


def download_image(client, url):
    return Image.open(BytesIO(client.get(url, buffered=True).data))


def upload_and_download(client, file):
    return download_image(client, upload_file(client, file).json["url"])


def encode_image(image, image_format):
    file = BytesIO()
    image.save(file, image_format)
    file.seek(0)
    return file


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_accepted_format_is_served_as_jpeg(client, image_format):
    image = upload_and_download(client, build_image_file(image_format=image_format))

    assert (image.format, image.size) == ("JPEG", (400, 300))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_photo_with_orientation_6_is_stored_upright(client, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    file = build_image_file((400, 300), image_format, exif=exif.tobytes())

    assert upload_and_download(client, file).size == (300, 400)


def test_served_photo_has_no_gps_position_or_other_metadata(client):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 27.0, 16.0)}
    file = build_image_file(exif=exif, comment="At home", xmp=b"<x:xmpmeta>home</x:xmpmeta>")

    image = upload_and_download(client, file)

    assert [marker for marker, _ in image.applist] == ["APP0"]


def test_large_photo_is_reduced_and_gets_a_thumbnail(client):
    url = upload_file(client, build_image_file((4096, 2048))).json["url"]

    assert download_image(client, url).size == (2048, 1024)
    assert download_image(client, url.replace(".jpg", "-thumbnail.jpg")).size == (640, 320)


@pytest.mark.parametrize(
    ("image", "image_format", "expected_pixel"),
    [
        (Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG", (255, 255, 255)),
        (Image.new("LA", (8, 8), (0, 0)), "PNG", (255, 255, 255)),
        (Image.new("I;16", (8, 8), 32768), "PNG", (128, 128, 128)),
        (Image.new("1", (8, 8), 1), "PNG", (255, 255, 255)),
        (Image.new("CMYK", (8, 8), (0, 0, 0, 255)), "JPEG", (0, 0, 0)),
    ],
    ids=lambda value: getattr(value, "mode", ""),
)
def test_other_colour_modes_keep_their_appearance(client, image, image_format, expected_pixel):
    stored = upload_and_download(client, encode_image(image, image_format))

    assert stored.getpixel((4, 4)) == expected_pixel


def test_photo_with_a_damaged_colour_profile_is_accepted(client):
    assert upload_file(client, build_image_file(icc_profile=b"damaged")).status_code == 201


@pytest.mark.parametrize("file_name", ["../../photo.jpg", "صورة", "page.html"])
def test_file_name_does_not_affect_the_stored_name(client, file_name):
    url = upload_file(client, build_image_file(), file_name).json["url"]

    assert url == f"https://waywell.test/media/{list_stored_files()[1]}"
    assert len(url.rpartition("/")[2]) == 36


@pytest.mark.parametrize(
    ("build_file", "expected_status", "expected_message"),
    [
        (lambda: BytesIO(b"Not a photo"), 422, UNREADABLE_MESSAGE),
        (lambda: BytesIO(build_image_file().read()[:900]), 422, UNREADABLE_MESSAGE),
        (lambda: build_image_file(image_format="GIF"), 422, UNREADABLE_MESSAGE),
        (build_video_file, 422, UNREADABLE_MESSAGE),
        (BytesIO, 422, "That file is empty. Choose another."),
        (
            lambda: encode_image(Image.new("1", (8001, 8000)), "PNG"),
            413,
            "That photo is too large. The limit is 64 megapixels.",
        ),
        (
            lambda: BytesIO(bytes(25 * 1024**2 + 1)),
            413,
            "That photo is too large. The limit is 25 MB.",
        ),
        (
            lambda: BytesIO(bytes(26 * 1024**2)),
            413,
            "That is too large to send. The limit is 25 MB.",
        ),
    ],
    ids=["text", "truncated", "gif", "video", "empty", "pixels", "file size", "request size"],
)
def test_bad_file_is_refused_and_leaves_nothing(
    client, build_file, expected_status, expected_message
):
    response = upload_file(client, build_file())

    assert (response.status_code, response.json["message"]) == (expected_status, expected_message)
    assert list_stored_files() == []


def test_request_without_a_file_is_refused(client):
    response = client.post("/media", data={"file": "text"}, headers=create_auth_headers())

    assert response.status_code == 422


def test_visitor_cannot_upload(client):
    assert client.post("/media", data={"file": (build_image_file(), "a.jpg")}).status_code == 401


def test_thirty_first_photo_of_the_day_is_refused(client):
    headers = create_auth_headers()

    responses = [upload_file(client, build_image_file((8, 8)), headers=headers) for _ in range(31)]

    assert [response.status_code for response in responses] == [201] * 30 + [429]


def test_full_disk_gives_503_and_leaves_nothing(client, monkeypatch):
    def raise_no_space(_path):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr("waywell.media.photos.sync_path", raise_no_space)

    assert upload_file(client, build_image_file()).status_code == 503
    assert list_stored_files() == []


def test_moderator_can_upload_a_video(client):
    headers = create_auth_headers(create_moderator())

    url = upload_file(client, build_video_file(), "tour.mp4", headers).json["url"]

    assert client.get(url, buffered=True).mimetype == "video/mp4"
