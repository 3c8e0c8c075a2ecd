"""Bulk loading with PostgreSQL's COPY."""

from collections.abc import Iterable, Sequence

from waywell.database import db


def copy_rows(table_and_columns: str, rows: Iterable[Sequence[object]]) -> None:
    """Stream `rows` in the session's transaction. Iterating over `rows` must run no SQL."""
    connection = db.session.connection().connection.driver_connection
    assert connection is not None
    with connection.cursor() as cursor, cursor.copy(f"COPY {table_and_columns} FROM STDIN") as copy:
        for row in rows:
            copy.write_row(row)
