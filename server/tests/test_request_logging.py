import logging
from io import StringIO

import pytest
from sqlalchemy.exc import IntegrityError

from tests.accounts.factories import create_user
from waywell.error_responses import convert_exception

EMAIL = "ada@example.org"


@pytest.fixture
def duplicate_email_log(app, monkeypatch):
    """The log of an unhandled database error whose message quotes `EMAIL`."""
    stream = StringIO()
    monkeypatch.setattr(logging.getLogger("waywell").handlers[0], "stream", stream)
    create_user(email=EMAIL)
    with pytest.raises(IntegrityError, match=EMAIL) as raised:
        create_user(email=EMAIL)
    convert_exception(raised.value)
    return stream.getvalue()


def test_unhandled_exception_is_logged_without_its_message(duplicate_email_log):
    assert EMAIL not in duplicate_email_log


def test_unhandled_exception_is_logged_with_its_cause_and_stack(duplicate_email_log):
    assert "Caused by psycopg.errors.UniqueViolation (uq_account_email)" in duplicate_email_log
    assert "in create_user" in duplicate_email_log
