import subprocess
import sys

from tests.processes import SERVER_DIRECTORY, build_environment


def test_gunicorn_stops_when_the_secret_key_is_too_short(settings):
    result = subprocess.run(
        [sys.executable, "-m", "gunicorn", "--bind", "127.0.0.1:0"],
        cwd=SERVER_DIRECTORY,
        env=build_environment(settings, secret_key="short"),
        capture_output=True,
        text=True,
        timeout=120,
    )

    assert result.returncode == 3
    assert "SECRET_KEY: String should have at least 32 characters" in result.stderr
