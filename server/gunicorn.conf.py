"""Defaults of the web process. gunicorn reads this file from its working directory."""

import gc
import sys

from gunicorn.arbiter import Arbiter
from gunicorn.workers.base import Worker

wsgi_app = "waywell:create_app()"
# A thread-based worker would spend one thread on each open socket and slow download.
worker_class = "gevent"
worker_connections = 5000
# Open sockets delay shutdown by this many seconds.
graceful_timeout = 10
# No access log: a query string holds a position and needs. The application logs each request.
accesslog = None
# Nothing uses it, and two instances would share its default path.
control_socket_disable = True


def post_worker_init(_worker: Worker) -> None:
    """Exclude the loaded application from full garbage collections, which block every request."""
    gc.collect()
    gc.freeze()


def worker_exit(arbiter: Arbiter, _worker: Worker) -> None:
    """Stop on invalid settings. gunicorn would otherwise restart the worker for ever."""
    exception = sys.exception()
    if isinstance(exception, SystemExit) and isinstance(exception.code, str):
        arbiter.log.error(exception.code)
        sys.exit(arbiter.WORKER_BOOT_ERROR)
