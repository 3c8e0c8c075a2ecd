"""Mail that survives a failing SMTP server and a killed worker. Delivery is at least once."""

import logging
from datetime import timedelta

from sqlalchemy import delete, select

from waywell.accounts.models import User
from waywell.database import db, get_current_time
from waywell.errors import UnavailableError
from waywell.jobs.models import OutgoingMail
from waywell.jobs.queue import TaskName, enqueue_after_commit
from waywell.mail import send_mail

logger = logging.getLogger(__name__)

# The delay doubles after each attempt, so the last one is about 34 hours after the first.
FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_ATTEMPT_COUNT = 13


def queue_mail(user_id: int, subject: str, body: str) -> None:
    """Send a plain-text message to `user_id` if the current transaction commits."""
    db.session.add(OutgoingMail(user_id=user_id, subject=subject, body=body))
    db.session.flush()
    enqueue_after_commit(TaskName.SEND_MAIL)


def send_due_mail() -> None:
    """Attempt every message that is due. Commits each step."""
    while claimed := claim_due_mail():
        mail, recipient = claimed
        try:
            send_mail(recipient, mail.subject, mail.body)
        except UnavailableError:
            if mail.attempt_count < MAX_ATTEMPT_COUNT:
                continue
            logger.error("Discarded mail %d after %d attempts", mail.id, mail.attempt_count)
        db.session.execute(delete(OutgoingMail).where(OutgoingMail.id == mail.id))
        db.session.commit()


def claim_due_mail() -> tuple[OutgoingMail, str] | None:
    """Schedule the retry before sending, so that no lock is held while SMTP answers."""
    row = db.session.execute(
        select(OutgoingMail, User.email)
        .join(User)
        .where(OutgoingMail.next_attempt_at <= get_current_time())
        .order_by(OutgoingMail.next_attempt_at)
        .limit(1)
        .with_for_update(of=OutgoingMail, skip_locked=True)
        .execution_options(populate_existing=True)
    ).first()
    if row is None:
        return None
    mail, recipient = row
    mail.next_attempt_at = get_current_time() + FIRST_RETRY_DELAY * 2**mail.attempt_count
    mail.attempt_count += 1
    db.session.commit()
    return mail, recipient
