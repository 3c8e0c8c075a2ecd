import os
import signal
import socket
import sys
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import pytest

from tests.accounts.factories import create_auth_headers, create_user
from tests.faults.load import CONNECTION_LOST, run_load
from tests.live.sockets import open_socket
from tests.media.factories import build_image_file
from tests.processes import run_process, run_web, run_worker, wait_until
from tests.smtp import find_free_port, receive_mail
from waywell.database import db
from waywell.jobs.outgoing_mail import queue_mail
from waywell.live.publish import Topic, publish_update

pytestmark = pytest.mark.faults

linux_only = pytest.mark.skipif(sys.platform != "linux", reason="Needs /proc and namespaces")


def assert_worker_sends_mail(messages):
    expected_count = len(messages) + 1
    queue_mail(create_user().id, "Your event is live", "Thank you.")
    db.session.commit()
    wait_until(lambda: len(messages) == expected_count, timeout_seconds=90)


def test_postgresql_restart_gives_503_and_loses_no_acknowledged_write(app, settings, cluster):
    with run_web(settings, worker_count=2) as web, run_load(web.url) as load:
        cluster.crash()
        wait_until(lambda: len(load.failures) >= 30)
        cluster.start()

    assert set(load.failures) == {(503, "Waywell is unavailable just now. Try again in a moment.")}
    assert load.list_lost_writes() == []


def test_sockets_resume_after_a_postgresql_restart(app, settings, cluster):
    with run_web(settings) as web, open_socket(web.url) as client:
        client.watch_rooms(["place:1"])
        cluster.crash()
        wait_until(lambda: "Live updates interrupted" in web.read_log())
        # Reading this acknowledgement discards the `resync` of the listener's first connection.
        client.watch_rooms(["place:1"])
        cluster.start()
        client.receive_event("resync")

        publish_update("place:1", Topic.REVIEWS, [7])
        db.session.commit()

        assert client.receive_update()["ids"] == ["7"]


def test_worker_resumes_after_a_postgresql_restart(app, settings, cluster, monkeypatch):
    with (
        receive_mail(settings, monkeypatch) as messages,
        run_worker(settings, celery_broker_url=None) as worker,
    ):
        # The second message is found by the schedule, so beat has a connection by then.
        assert_worker_sends_mail(messages)
        assert_worker_sends_mail(messages)
        cluster.crash()
        wait_until(lambda: "Couldn't apply scheduled task" in worker.read_log())
        cluster.start()

        assert_worker_sends_mail(messages)


def test_worker_runs_on_redis(app, settings, monkeypatch, tmp_path):
    port = find_free_port()
    redis_command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port)]
    with (
        run_process(redis_command, cwd=tmp_path),
        receive_mail(settings, monkeypatch) as messages,
        run_worker(settings, celery_broker_url=f"redis://127.0.0.1:{port}/0"),
    ):
        assert_worker_sends_mail(messages)


@linux_only
def test_killed_web_worker_is_replaced_and_loses_no_acknowledged_write(app, settings):
    with run_web(settings) as web, run_load(web.url) as load:
        worker_pid = Path(f"/proc/{web.pid}/task/{web.pid}/children").read_text().split()[0]
        os.kill(int(worker_pid), signal.SIGKILL)

    assert set(load.failures) <= {CONNECTION_LOST}
    assert load.list_lost_writes() == []


def test_hanging_smtp_server_fails_only_sign_in(app, settings, http_client):
    # Connections complete in the backlog, and nothing ever answers them.
    with (
        socket.create_server(("127.0.0.1", 0), backlog=100) as smtp_socket,
        run_web(settings, mail_server="127.0.0.1", mail_port=smtp_socket.getsockname()[1]) as web,
        run_load(web.url) as load,
        ThreadPoolExecutor(40) as executor,
    ):

        def request_code(number):
            body = {"email": f"visitor{number}@example.org"}
            return http_client.post(f"{web.url}/auth/request-code", json=body)

        responses = list(executor.map(request_code, range(40)))

    assert {(response.status_code, response.json()["code"]) for response in responses} == {
        (503, "mail_unavailable")
    }
    assert (load.failures, load.list_lost_writes()) == ([], [])


@linux_only
def test_full_media_disk_fails_only_uploads_until_space_is_freed(
    app, settings, http_client, tmp_path
):
    # A 1 MB file system that only the web process sees.
    mount_script = f'mount -t tmpfs -o size=1m tmpfs {tmp_path} && exec "$@"'
    prefix = ["unshare", "--mount", "--map-root-user", "sh", "-c", mount_script, "sh"]
    headers = create_auth_headers()
    with (
        run_web(settings, command_prefix=prefix, media_directory=tmp_path) as web,
        run_load(web.url) as load,
    ):

        def upload_photo():
            files = {"file": ("photo.jpg", build_image_file())}
            return http_client.post(f"{web.url}/media", files=files, headers=headers)

        media_directory = Path(f"/proc/{web.pid}/root{tmp_path}")
        earlier_url = upload_photo().json()["url"].replace(settings.public_url, web.url)
        with pytest.raises(OSError, match="No space"):
            (media_directory / "filler").write_bytes(bytes(2 * 1024**2))
        refusal = upload_photo()
        stored_file_count = len(list(media_directory.rglob("*.jpg")))
        (media_directory / "filler").unlink()

        assert upload_photo().status_code == 201
        assert http_client.get(earlier_url).status_code == 200

    assert refusal.status_code == 503
    assert refusal.json()["message"] == "We cannot store files just now. Try again later."
    assert stored_file_count == 2
    assert (load.failures, load.list_lost_writes()) == ([], [])
