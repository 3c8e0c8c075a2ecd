"""Keeps decoding and disk writes off a web worker's event loop."""

from collections.abc import Callable
from functools import partial
from threading import BoundedSemaphore
from typing import TypeVar

import gevent
from gevent import monkey

Result = TypeVar("Result")

# A 64-megapixel photo takes about 500 MB while it is converted.
conversion_slots = BoundedSemaphore(2)


def run_blocking(function: Callable[[], Result]) -> Result:
    """Under gevent, call `function` in a native thread, without an application context."""
    if not monkey.is_module_patched("threading"):
        return function()
    with conversion_slots:
        thread_pool = gevent.get_hub().threadpool
        outcome: Result | Exception = thread_pool.apply(partial(capture_exception, function))
    if isinstance(outcome, Exception):
        raise outcome
    return outcome


def capture_exception(function: Callable[[], Result]) -> Result | Exception:
    # gevent prints the traceback of any exception that leaves a pool thread.
    try:
        return function()
    except Exception as exception:
        return exception
