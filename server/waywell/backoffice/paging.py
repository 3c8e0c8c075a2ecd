"""Reads a list page's query string. No list has a total, which would count every row."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar
from urllib.parse import urlencode

from flask import request
from sqlalchemy import Select

from waywell.database import db
from waywell.errors import InvalidInputError
from waywell.pagination import PageQuery
from waywell.schemas import UNSTORABLE_CHARACTERS

PAGE_SIZE = 25
MAX_PAGE_NUMBER = 10_000
MAX_QUERY_LENGTH = 200

Item = TypeVar("Item")


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: Sequence[Item]
    previous_url: str | None
    next_url: str | None
    previous_label: str = "Previous"


def load_page(fetch_items: Callable[[int, int], Sequence[Item]]) -> Page[Item]:
    """Load the request's page number with `fetch_items(offset, limit)`."""
    number = min(max(request.args.get("page", 1, type=int), 1), MAX_PAGE_NUMBER)
    items = fetch_items((number - 1) * PAGE_SIZE, PAGE_SIZE + 1)
    return Page(
        items[:PAGE_SIZE],
        previous_url=build_page_url(page=number - 1) if number > 1 else None,
        next_url=build_page_url(page=number + 1) if len(items) > PAGE_SIZE else None,
    )


def select_page(statement: Select[Item]) -> Page[Item]:
    return load_page(
        lambda offset, limit: db.session.scalars(statement.offset(offset).limit(limit)).all()
    )


def get_cursor_query() -> PageQuery:
    return PageQuery.model_construct(limit=PAGE_SIZE, cursor=request.args.get("cursor"))


def build_cursor_page(items: Sequence[Item], next_cursor: str | None) -> Page[Item]:
    """A cursor only leads forward, so the way back is to the first page."""
    return Page(
        items,
        previous_url=build_page_url(cursor="") if request.args.get("cursor") else None,
        next_url=build_page_url(cursor=next_cursor) if next_cursor else None,
        previous_label="First page",
    )


def build_page_url(**parameters: str | int) -> str:
    return "?" + urlencode(request.args.to_dict() | parameters)


def get_search_text() -> str:
    text = UNSTORABLE_CHARACTERS.sub("", request.args.get("q", "")).strip()
    if len(text) > MAX_QUERY_LENGTH:
        raise InvalidInputError(f"Search with at most {MAX_QUERY_LENGTH} characters.")
    return text
