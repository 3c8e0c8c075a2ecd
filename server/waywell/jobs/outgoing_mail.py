"""Mail that survives a failing SMTP server and a killed worker."""

from waywell.database import db
from waywell.jobs.models import OutgoingMail
from waywell.jobs.queue import TaskName, enqueue_after_commit


def queue_mail(user_id: int, subject: str, body: str) -> None:
    """Send a plain-text message to `user_id` if the current transaction commits."""
    # A subject may quote a user's text, and a header cannot hold a line break.
    db.session.add(OutgoingMail(user_id=user_id, subject=" ".join(subject.split()), body=body))
    db.session.flush()
    enqueue_after_commit(TaskName.SEND_MAIL)
