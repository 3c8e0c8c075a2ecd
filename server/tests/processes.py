"""Real web and worker processes, started with the documented commands on loopback ports."""

import os
import signal
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile

import httpx

from tests.smtp import find_free_port

SERVER_DIRECTORY = Path(__file__).parent.parent


def wait_until(get_value, timeout_seconds=60):
    """Poll `get_value` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_value} stayed falsy for {timeout_seconds} s")
        time.sleep(0.05)
    return value


def build_environment(settings, **overrides):
    """The current environment with `settings` as variables. `None` unsets a variable."""
    values = dict(settings) | overrides
    return os.environ | {
        name.upper(): "" if value is None else str(value) for name, value in values.items()
    }


@dataclass
class RunningProcess:
    pid: int
    log_path: Path
    url: str = ""

    def read_log(self):
        return self.log_path.read_text()

    def kill_group(self):
        with suppress(ProcessLookupError):
            os.killpg(self.pid, signal.SIGKILL)


@contextmanager
def run_process(command, environment=None, **popen_options):
    """Run `command` in its own process group, which is killed on exit."""
    with (
        NamedTemporaryFile() as log_file,
        subprocess.Popen(
            command,
            env=environment,
            stdout=log_file,
            stderr=subprocess.STDOUT,
            start_new_session=True,
            **{"cwd": SERVER_DIRECTORY} | popen_options,
        ) as popen,
    ):
        process = RunningProcess(popen.pid, Path(log_file.name))
        try:
            yield process
        finally:
            process.kill_group()
            # pytest shows this only for a failed test.
            print(process.read_log()[-5000:])


def is_healthy(url):
    try:
        return httpx.get(f"{url}/health", trust_env=False).is_success
    except httpx.TransportError:
        return False


@contextmanager
def run_web(settings, *, worker_count=1, command_prefix=(), **setting_overrides):
    address = f"127.0.0.1:{find_free_port()}"
    command = [sys.executable, "-m", "gunicorn", "--bind", address, "--workers", str(worker_count)]
    environment = build_environment(settings, **setting_overrides)
    with run_process([*command_prefix, *command], environment) as process:
        process.url = f"http://{address}"
        wait_until(lambda: is_healthy(process.url))
        yield process


def run_worker(settings, **setting_overrides):
    command = [sys.executable, "-m", "celery", "-A", "waywell.worker", "worker", "--beat"]
    return run_process(command, build_environment(settings, **setting_overrides))
