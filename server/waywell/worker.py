"""Entry point of the job process: `celery -A waywell.worker worker --beat`."""

import logging
from collections.abc import Callable

from celery.signals import worker_ready

from waywell import create_app
from waywell.backoffice.spreadsheet_uploads import process_uploads
from waywell.jobs.clean_up import delete_expired_data
from waywell.jobs.outgoing_mail import send_due_mail
from waywell.jobs.queue import TASK_INTERVALS, TaskName, get_celery
from waywell.tours.processing import process_pending_tours

logger = logging.getLogger(__name__)

flask_app = create_app()
with flask_app.app_context():
    celery = get_celery()


def register_task(task_name: TaskName, function: Callable[[], None]) -> None:
    @celery.task(name=task_name.value)
    def run_task() -> None:
        try:
            with flask_app.app_context():
                function()
        except Exception:
            # Celery would log the exception's message, which can quote personal data.
            logger.exception("Task %s failed", task_name.value)


register_task(TaskName.SEND_MAIL, send_due_mail)
register_task(TaskName.PROCESS_TOURS, process_pending_tours)
register_task(TaskName.PROCESS_SPREADSHEETS, process_uploads)
register_task(TaskName.CLEAN_UP, delete_expired_data)


@worker_ready.connect
def resume_pending_work(**_arguments: object) -> None:
    """Beat would first wait for a whole interval."""
    for task_name in TASK_INTERVALS:
        celery.send_task(task_name.value)
