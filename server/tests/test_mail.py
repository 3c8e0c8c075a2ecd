import socket
import ssl
import subprocess

import pytest

from tests.smtp import receive_mail, set_mail_port
from waywell.errors import UnavailableError
from waywell.mail import send_mail

pytestmark = pytest.mark.usefixtures("app")


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1, with its key in the same file."""
    path = tmp_path_factory.mktemp("tls") / "server.pem"
    options = "-x509 -nodes -newkey rsa:2048 -subj /CN=smtp -addext subjectAltName=IP:127.0.0.1"
    command = ["openssl", "req", *options.split(), "-keyout", path, "-out", path]
    subprocess.run(command, check=True, capture_output=True)
    return path


@pytest.fixture
def tls_mailbox(settings, monkeypatch, certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    monkeypatch.setattr(settings, "mail_use_tls", True)
    with receive_mail(settings, monkeypatch, tls_context=context) as messages:
        yield messages


def test_line_break_in_a_subject_stays_text(settings, monkeypatch):
    with receive_mail(settings, monkeypatch) as messages:
        send_mail("ada@example.org", "Fête\nBcc: eve@example.org", "Hello")

    assert (messages[0]["Subject"], messages[0]["Bcc"]) == ("Fête Bcc: eve@example.org", None)


def test_silent_server_times_out(settings, monkeypatch):
    monkeypatch.setattr(settings, "mail_timeout_seconds", 0.1)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        set_mail_port(settings, monkeypatch, listener.getsockname()[1])

        with pytest.raises(UnavailableError):
            send_mail("ada@example.org", "Subject", "Hello")


def test_untrusted_certificate_receives_nothing(tls_mailbox):
    with pytest.raises(UnavailableError):
        send_mail("ada@example.org", "Subject", "Hello")

    assert tls_mailbox == []


def test_trusted_certificate_receives_the_mail(tls_mailbox, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send_mail("ada@example.org", "Subject", "Hello")

    assert [message["To"] for message in tls_mailbox] == ["ada@example.org"]
