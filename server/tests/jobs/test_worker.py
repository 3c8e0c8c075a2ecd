"""The real worker process, on the default PostgreSQL broker."""

import av
import pytest
from sqlalchemy import text

from tests.accounts.factories import create_user
from tests.places.factories import create_place
from tests.processes import run_worker, wait_until
from tests.smtp import receive_mail
from tests.tours.factories import build_video_file
from waywell.database import db
from waywell.jobs.outgoing_mail import queue_mail
from waywell.media.storage import get_file_path, get_staging_root
from waywell.tours.models import TourStatus
from waywell.tours.service import upload_tour


def is_ready(tour):
    db.session.refresh(tour)
    return tour.status == TourStatus.READY


def test_worker_sends_mail_whose_broker_message_was_lost(app, settings, monkeypatch):
    # The test application's broker is in memory, so the worker never sees this message.
    queue_mail(create_user().id, "Your event is live", "Thank you.")
    db.session.commit()

    with (
        receive_mail(settings, monkeypatch) as messages,
        run_worker(settings, celery_broker_url=None),
    ):
        wait_until(lambda: messages)

    assert messages[0]["Subject"] == "Your event is live"


def test_worker_killed_during_a_transcode_still_ends_with_a_playable_tour(app, settings):
    tour = upload_tour(create_place().id, build_video_file(frame_count=600), "A room.", None)
    db.session.commit()

    with run_worker(settings, celery_broker_url=None):
        wait_until(lambda: list(get_staging_root().glob("*/*.mp4")))
    with run_worker(settings, celery_broker_url=None):
        wait_until(lambda: is_ready(tour))

    assert tour.attempt_count == 2
    with av.open(str(get_file_path(tour.video.file_name))) as container:
        assert sum(1 for _ in container.decode(video=0)) == 600


@pytest.fixture
def failing_mail_update(app):
    """Makes the mail task fail with a database error whose message quotes the row."""
    db.session.execute(
        text("ALTER TABLE outgoing_mail ADD CONSTRAINT no_attempt CHECK (attempt_count = 0)")
    )
    yield
    db.session.execute(text("ALTER TABLE outgoing_mail DROP CONSTRAINT no_attempt"))
    db.session.commit()


@pytest.mark.usefixtures("failing_mail_update")
def test_failed_task_is_logged_without_its_exception_message(settings):
    queue_mail(create_user().id, "Your event", "Write to ada@example.org")
    db.session.commit()

    with run_worker(settings, celery_broker_url=None) as worker:
        wait_until(lambda: "CheckViolation" in worker.read_log())
        log = worker.read_log()

    assert "ada@example.org" not in log
    assert "Task waywell.send_mail failed" in log


@pytest.fixture(autouse=True)
def delete_broker_rows(app):
    yield
    db.session.execute(text("DELETE FROM kombu_message"))
    db.session.commit()
