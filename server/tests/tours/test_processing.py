import errno
from fractions import Fraction
from io import BytesIO

import av
import numpy as np
import pytest
from sqlalchemy import select

from tests.media.factories import build_image_file, list_stored_files
from tests.places.factories import create_place
from tests.tours.factories import build_video_file, create_tour
from waywell.advisory_locks import LockKey, try_job_lock
from waywell.database import db
from waywell.errors import InvalidInputError
from waywell.media.storage import get_file_path
from waywell.tours import processing
from waywell.tours.models import Tour, TourStatus
from waywell.tours.processing import process_pending_tours
from waywell.tours.service import get_published_tours, list_tours, remove_tour, upload_tour


def queue_tour(file=None, place=None):
    tour = upload_tour((place or create_place()).id, file or build_video_file(), "A room.", None)
    db.session.commit()
    return tour


def process_video(file=None, place=None):
    tour = queue_tour(file, place)
    process_pending_tours()
    db.session.refresh(tour)
    return tour


def open_rendition(tour):
    return av.open(str(get_file_path(tour.video.file_name)))


@pytest.mark.parametrize(
    ("source_size", "expected_size"),
    [((720, 360), (920, 240)), ((1024, 512), (1380, 360)), ((3840, 1920), (3680, 960))],
)
def test_rendition_spans_460_by_120_degrees(source_size, expected_size):
    tour = process_video(build_video_file(source_size, frame_count=1))

    with open_rendition(tour) as container:
        stream = container.streams.video[0]
        assert (stream.cctx.codec.name, stream.cctx.width, stream.cctx.height) == (
            "h264",
            *expected_size,
        )


def test_rendition_repeats_its_first_100_degrees():
    with open_rendition(process_video()) as container:
        pixels = next(container.decode(video=0)).to_ndarray(format="rgb24").astype(int)

    assert np.abs(pixels[:, 720:] - pixels[:, :200]).mean() < 2
    assert pixels[120, 710, 0] > 240


def test_rendition_can_start_before_it_is_downloaded():
    content = get_file_path(process_video().video.file_name).read_bytes()

    assert content.index(b"moov") < content.index(b"mdat")


@pytest.mark.parametrize("audio_layout", ["mono", "stereo", "4.0"])
def test_rendition_keeps_the_audio(audio_layout):
    with open_rendition(process_video(build_video_file(audio_layout=audio_layout))) as container:
        samples = np.hstack([frame.to_ndarray() for frame in container.decode(audio=0)])

    assert samples.shape[1] == pytest.approx(48000, rel=0.1)
    assert samples.max() > 0.2


def test_frame_rate_is_capped_without_changing_the_duration():
    with open_rendition(
        process_video(build_video_file(frame_count=60, frame_rate=60))
    ) as container:
        assert container.streams.video[0].average_rate == 30
        assert container.duration == 1_000_000


def test_video_that_is_not_two_to_one_fails_with_its_size():
    tour = process_video(build_video_file((640, 360)))

    assert tour.status == TourStatus.FAILED
    assert tour.failure_reason.startswith("This video is 640 × 360 pixels.")


def test_truncated_video_fails_as_damaged():
    content = build_video_file(frame_count=200).read()
    source = BytesIO(content[:-1000])

    assert process_video(source).failure_reason.startswith("This video is damaged or incomplete.")


@pytest.mark.parametrize(
    "build_file", [lambda: BytesIO(b"ffconcat version 1.0\nfile other.mp4\n"), build_image_file]
)
def test_file_that_is_not_a_video_is_refused_at_upload(build_file):
    with pytest.raises(InvalidInputError, match="We could not read that video"):
        queue_tour(build_file())

    assert list_stored_files() == []


def test_video_over_ten_minutes_is_refused_at_upload():
    with pytest.raises(InvalidInputError, match="The limit is 10 minutes"):
        queue_tour(build_video_file(frame_count=11, frame_rate=Fraction(1, 60)))


def test_tour_needs_a_description():
    with pytest.raises(InvalidInputError, match="Describe the tour"):
        upload_tour(create_place().id, build_video_file(), " ", None)


def test_tour_is_not_published_while_processing():
    assert get_published_tours([queue_tour().place_id]) == {}


def test_processed_tour_replaces_the_published_one():
    place = create_place()
    create_tour(place)

    replacement = process_video(place=place)

    assert list_tours(place.id) == [replacement]


def test_failed_tour_leaves_the_published_one():
    place = create_place()
    published = create_tour(place)

    process_video(build_video_file((640, 360)), place)

    assert get_published_tours([place.id]) == {place.id: published}


def test_tour_removed_during_processing_is_not_published(monkeypatch):
    tour = queue_tour()
    upload_file_names = list_stored_files()
    write_rendition = processing.write_rendition

    def remove_and_write(*paths):
        remove_tour(tour)
        db.session.commit()
        return write_rendition(*paths)

    monkeypatch.setattr(processing, "write_rendition", remove_and_write)
    process_pending_tours()

    assert db.session.scalars(select(Tour)).all() == []
    assert list_stored_files() == upload_file_names


def test_tour_that_crashed_the_worker_five_times_fails():
    tour = queue_tour()
    tour.attempt_count = 5
    db.session.commit()

    process_pending_tours()

    assert tour.failure_reason.startswith("Processing stopped several times")


def test_full_disk_does_not_count_as_an_attempt(monkeypatch):
    def raise_no_space(*_paths):
        raise OSError(errno.ENOSPC, "No space left on device")

    tour = queue_tour()
    monkeypatch.setattr(processing, "write_rendition", raise_no_space)

    with pytest.raises(OSError, match="No space"):
        process_pending_tours()

    db.session.refresh(tour)
    assert (tour.status, tour.attempt_count) == (TourStatus.PROCESSING, 0)


def test_second_process_leaves_the_queue_to_the_first():
    tour = queue_tour()

    with try_job_lock(LockKey.TOUR_QUEUE):
        process_pending_tours()

    db.session.refresh(tour)
    assert tour.attempt_count == 0
