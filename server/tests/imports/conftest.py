import pytest

from tests.accounts.factories import create_moderator
from tests.imports.files import SourceFiles


@pytest.fixture
def files(tmp_path):
    return SourceFiles(tmp_path)


@pytest.fixture
def moderator(app):
    return create_moderator()
