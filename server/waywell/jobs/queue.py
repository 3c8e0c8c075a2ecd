"""The Celery application.

Tasks take no arguments: each one works through the pending rows of our own tables. A message
only wakes a worker early, and the schedule repeats it, so a lost message loses no work.
"""

from datetime import timedelta
from enum import StrEnum
from functools import partial

from celery import Celery
from flask import current_app

from waywell.config import Settings
from waywell.database import run_after_commit


class TaskName(StrEnum):
    SEND_MAIL = "waywell.send_mail"
    PROCESS_TOURS = "waywell.process_tours"
    PROCESS_SPREADSHEETS = "waywell.process_spreadsheets"
    CLEAN_UP = "waywell.clean_up"


TASK_INTERVALS = {
    TaskName.SEND_MAIL: timedelta(seconds=30),
    TaskName.PROCESS_TOURS: timedelta(seconds=15),
    TaskName.PROCESS_SPREADSHEETS: timedelta(seconds=15),
    TaskName.CLEAN_UP: timedelta(minutes=10),
}
BROKER_TIMEOUT_SECONDS = 2


def create_celery(settings: Settings) -> Celery:
    broker_url = settings.celery_broker_url or f"sqla+{settings.database_url}"
    celery = Celery("waywell", set_as_current=False)
    celery.conf.update(
        broker_url=broker_url,
        broker_transport_options=build_transport_options(broker_url),
        broker_connection_timeout=BROKER_TIMEOUT_SECONDS,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        # A transcode and an import can each take minutes; the third process is free for mail.
        worker_concurrency=3,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        # The schedule is held in memory: every task is safe to repeat or to run late.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            name.value: {"task": name.value, "schedule": interval}
            for name, interval in TASK_INTERVALS.items()
        },
    )
    return celery


def build_transport_options(broker_url: str) -> dict[str, object]:
    if broker_url.startswith("sqla+"):
        # These are passed to SQLAlchemy's `create_engine`.
        return {"pool_pre_ping": True, "connect_args": {"connect_timeout": BROKER_TIMEOUT_SECONDS}}
    if broker_url.startswith("redis"):
        return {
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        }
    return {}


def get_celery() -> Celery:
    celery: Celery = current_app.extensions["celery"]
    return celery


def enqueue_after_commit(task_name: TaskName) -> None:
    run_after_commit(partial(get_celery().send_task, task_name.value, ignore_result=True))
