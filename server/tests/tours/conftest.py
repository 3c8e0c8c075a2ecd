from tests.media.conftest import media_directory  # noqa: F401
