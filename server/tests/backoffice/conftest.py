import pytest

from tests.accounts.factories import create_moderator
from tests.backoffice.browser import Browser


@pytest.fixture
def browser(app):
    """Signed in as the moderator Morgan."""
    return Browser(app, create_moderator())


@pytest.fixture
def second_browser(app):
    """Signed in as the moderator Robin."""
    return Browser(app, create_moderator(display_name="Robin"))
