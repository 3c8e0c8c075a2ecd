"""Locks that let one process at a time do a job. PostgreSQL releases a killed process's locks."""

from collections.abc import Iterator
from contextlib import contextmanager
from enum import IntEnum

from sqlalchemy import Connection, func, select

from waywell.database import db


class LockKey(IntEnum):
    IMPORT = 7_000_001
    TOUR_QUEUE = 7_000_002
    SPREADSHEET_QUEUE = 7_000_003


def wait_for_lock(connection: Connection, key: LockKey) -> None:
    """Take `key` until the transaction of `connection` ends."""
    connection.execute(select(func.pg_advisory_xact_lock(key.value)))


def try_lock(connection: Connection, key: LockKey) -> bool:
    """Like `wait_for_lock`, but return `False` if another transaction holds `key`."""
    return bool(connection.scalar(select(func.pg_try_advisory_xact_lock(key.value))))


@contextmanager
def try_job_lock(key: LockKey) -> Iterator[bool]:
    """Yield whether `key` was taken. Its own connection holds it, so `db.session` may commit."""
    with db.engine.begin() as connection:
        yield try_lock(connection, key)
