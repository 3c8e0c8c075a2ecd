import pytest

from tests.places.factories import create_place


@pytest.fixture
def place_id(app):
    return create_place().id
