import pytest

from tests.accounts.factories import create_auth_headers, create_user
from tests.places.factories import create_place


@pytest.fixture
def place_id(app):
    return create_place().id


@pytest.fixture
def user(app):
    return create_user()


@pytest.fixture
def headers(user):
    return create_auth_headers(user)
