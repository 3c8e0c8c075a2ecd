"""Reads a page's query string into the API's query schemas."""

from typing import TypeVar

from flask import request
from pydantic import ValidationError

from waywell.error_responses import convert_validation_detail
from waywell.schemas import Schema

Query = TypeVar("Query", bound=Schema)


def parse_query(schema: type[Query], **overrides: object) -> Query:
    """A form submits its empty controls too; they count as absent."""
    values = {name: value for name, value in request.args.items() if value.strip()}
    try:
        return schema.model_validate(values | overrides)
    except ValidationError as error:
        messages = {str(issue["loc"][0]): [issue["msg"]] for issue in error.errors()}
        raise convert_validation_detail({"query": messages}) from None
