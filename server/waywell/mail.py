"""Sends mail through Flask-Mail, with a timeout and certificate verification."""

import logging
import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from waywell.config import get_settings
from waywell.errors import UnavailableError

logger = logging.getLogger(__name__)


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any certificate."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        address = (settings.mail_server, settings.mail_port)
        timeout = settings.mail_timeout_seconds
        host = (
            smtplib.SMTP_SSL(*address, timeout=timeout, context=ssl.create_default_context())
            if settings.mail_use_ssl
            else smtplib.SMTP(*address, timeout=timeout)
        )
        try:
            if settings.mail_use_tls:
                host.starttls(context=ssl.create_default_context())
            if settings.mail_username and settings.mail_password:
                host.login(settings.mail_username, settings.mail_password)
        except OSError:
            host.close()
            raise
        return host


def init_mail(app: Flask) -> None:
    Mail(app)


def send_mail(recipient: str, subject: str, body: str) -> None:
    """Deliver a plain-text message to the SMTP server, or raise `UnavailableError`."""
    # A line break in a subject would start a new header.
    message = Message(subject=" ".join(subject.split()), recipients=[recipient], body=body)
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except OSError as error:
        # Only the type is logged: an SMTP error's text can quote the recipient.
        logger.error("Mail delivery failed: %s", type(error).__name__)
        raise UnavailableError(
            "We could not send the e-mail. Check the address, or try again in a moment.",
            code="mail_unavailable",
        ) from None
