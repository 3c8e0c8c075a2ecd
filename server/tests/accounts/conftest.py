import re

import pytest

from tests.smtp import receive_mail


@pytest.fixture
def mailbox(settings, monkeypatch):
    with receive_mail(settings, monkeypatch) as messages:
        yield messages


@pytest.fixture
def receive_code(client, mailbox):
    """Request a code for an address and read it from the SMTP delivery."""

    def receive(email):
        assert client.post("/auth/request-code", json={"email": email}).status_code == 200
        return re.search(r"\b\d{6}\b", mailbox[-1].get_content()).group()

    return receive
