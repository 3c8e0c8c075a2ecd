from datetime import timedelta

from sqlalchemy import select, update

from tests.accounts.factories import create_user
from tests.smtp import find_free_port, receive_mail, set_mail_port
from waywell.database import db
from waywell.jobs.models import OutgoingMail
from waywell.jobs.outgoing_mail import queue_mail, send_due_mail


def queue_decision_mail():
    queue_mail(create_user(email="sam@example.org").id, "Your event is live", "Thank you.")
    db.session.commit()


def fail_delivery(settings, monkeypatch):
    set_mail_port(settings, monkeypatch, find_free_port())
    send_due_mail()


def test_queued_mail_is_sent_once(app, settings, monkeypatch):
    queue_decision_mail()

    with receive_mail(settings, monkeypatch) as messages:
        send_due_mail()
        send_due_mail()

    assert [(mail["To"], mail["Subject"]) for mail in messages] == [
        ("sam@example.org", "Your event is live")
    ]


def test_failed_mail_is_sent_after_its_retry_delay(app, settings, monkeypatch):
    queue_decision_mail()
    fail_delivery(settings, monkeypatch)

    with receive_mail(settings, monkeypatch) as messages:
        send_due_mail()
        early_message_count = len(messages)
        db.session.execute(
            update(OutgoingMail).values(
                next_attempt_at=OutgoingMail.next_attempt_at - timedelta(seconds=30)
            )
        )
        send_due_mail()

    assert (early_message_count, len(messages)) == (0, 1)


def test_mail_is_discarded_after_the_thirteenth_attempt(app, settings, monkeypatch):
    queue_decision_mail()
    db.session.execute(update(OutgoingMail).values(attempt_count=12))

    fail_delivery(settings, monkeypatch)

    assert db.session.scalars(select(OutgoingMail)).all() == []
