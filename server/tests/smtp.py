"""A real SMTP server on a loopback port."""

import socket
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller


class MailboxHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def set_mail_port(settings, monkeypatch, port):
    monkeypatch.setattr(settings, "mail_server", "127.0.0.1")
    monkeypatch.setattr(settings, "mail_port", port)


@contextmanager
def receive_mail(settings, monkeypatch, **controller_options):
    """Point the application at a new SMTP server, and yield the list of received messages."""
    handler = MailboxHandler()
    controller = Controller(handler, "127.0.0.1", find_free_port(), **controller_options)
    set_mail_port(settings, monkeypatch, controller.port)
    controller.start()
    try:
        yield handler.messages
    finally:
        controller.stop()
