"""Cursor paging. A cursor is the sort key of a page's last row, as URL-safe base64 of JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Annotated, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select
from sqlalchemy.orm import InstrumentedAttribute

from waywell.database import db
from waywell.errors import InvalidInputError
from waywell.schemas import MAX_ID, Schema

Row = TypeVar("Row")
SortKey = TypeVar("SortKey")

CursorId = Annotated[int, Field(ge=0, le=MAX_ID)]
ID_CURSOR = TypeAdapter(tuple[CursorId])


class PageQuery(Schema):
    limit: int = Field(default=20, ge=1, le=100)
    cursor: str | None = Field(default=None, max_length=500)


def decode_cursor(cursor: str, sort_key_adapter: TypeAdapter[SortKey]) -> SortKey:
    try:
        return sort_key_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidInputError.for_field(
            "cursor", "This list has changed. Load it again from the start."
        ) from None


def split_page(
    rows: Sequence[Row], limit: int, get_sort_key: Callable[[Row], tuple[object, ...]]
) -> tuple[list[Row], str | None]:
    """Split the result of a query for `limit + 1` rows into a page and the next cursor."""
    page = list(rows[:limit])
    if len(rows) <= limit:
        return page, None
    return page, urlsafe_b64encode(to_json(get_sort_key(page[-1]))).decode()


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
