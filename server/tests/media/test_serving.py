import pytest

from tests.media.factories import build_image_file
from tests.tours.factories import build_video_file
from waywell.media.service import store_photo, store_video


def test_range_request_returns_only_those_bytes(client):
    video = store_video(build_video_file(), None)

    response = client.get(video.url, headers={"Range": "bytes=4-7"}, buffered=True)

    assert (response.status_code, response.data) == (206, b"ftyp")


def test_range_past_the_end_gives_416(client):
    video = store_video(build_video_file(), None)

    response = client.get(video.url, headers={"Range": "bytes=99999999-"}, buffered=True)

    assert response.status_code == 416


def test_file_is_cacheable_for_a_year(client):
    response = client.get(store_photo(build_image_file(), None).url, buffered=True)

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_serving_a_file_runs_no_sql(client, record_statements):
    url = store_photo(build_image_file(), None).url

    with record_statements() as statements:
        client.get(url, buffered=True)

    assert statements == []


@pytest.mark.parametrize("file_name", ["0" * 32 + ".jpg", "..", "..%2Fx.jpg", "%00.jpg", "staging"])
def test_unknown_file_gives_404(client, file_name):
    assert client.get(f"/media/{file_name}").status_code == 404
