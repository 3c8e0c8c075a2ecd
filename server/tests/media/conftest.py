import pytest


@pytest.fixture(autouse=True)
def media_directory(app, settings, tmp_path, monkeypatch):
    monkeypatch.setattr(settings, "media_directory", tmp_path)
    return tmp_path
