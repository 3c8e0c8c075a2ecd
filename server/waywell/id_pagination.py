"""Cursor paging for lists that are ordered by id alone."""

from typing import TypeVar

from pydantic import TypeAdapter
from sqlalchemy import Select
from sqlalchemy.orm import InstrumentedAttribute

from waywell.database import db
from waywell.pagination import CursorId, PageQuery, decode_cursor, split_page

Row = TypeVar("Row")

ID_CURSOR = TypeAdapter(tuple[CursorId])


def fetch_page_by_id(
    statement: Select[Row],
    id_column: InstrumentedAttribute[int],
    query: PageQuery,
    *,
    descending: bool = False,
) -> tuple[list[Row], str | None]:
    """Return one page of `statement`'s models and the next cursor."""
    if query.cursor:
        (last_id,) = decode_cursor(query.cursor, ID_CURSOR)
        statement = statement.where(id_column < last_id if descending else id_column > last_id)
    statement = statement.order_by(id_column.desc() if descending else id_column)
    rows = db.session.scalars(statement.limit(query.limit + 1)).all()
    return split_page(rows, query.limit, lambda row: (getattr(row, id_column.key),))
