"""Base classes and field types of the API's pydantic schemas."""

import re
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_ID = 2**63 - 1
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
UNSTORABLE_TEXT_MESSAGE = "This text has a character that we cannot store."


class Schema(BaseModel):
    """Serialises as camelCase and reads model attributes. Class names must be unique."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        str_strip_whitespace=True,
        hide_input_in_errors=True,
    )


def reject_unstorable_text(value: Any) -> Any:
    if isinstance(value, str) and UNSTORABLE_CHARACTERS.search(value):
        raise ValueError(UNSTORABLE_TEXT_MESSAGE)
    return value


# Every string that a request supplies: PostgreSQL cannot store NUL or a lone surrogate.
InputText = Annotated[str, AfterValidator(reject_unstorable_text)]


def build_length_validator(minimum: int, maximum: int, message: str) -> BeforeValidator:
    """Reject text outside `minimum`..`maximum` characters with `message`, in users' words."""

    def check_length(value: Any) -> Any:
        if isinstance(value, str) and not minimum <= len(value.strip()) <= maximum:
            raise ValueError(message)
        return value

    return BeforeValidator(check_length)


# An integer in Python and an opaque string in JSON.
Id = Annotated[
    int,
    Field(ge=1, le=MAX_ID),
    PlainSerializer(str, return_type=str, when_used="json"),
    WithJsonSchema({"type": "string"}),
]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class ErrorBody(Schema):
    code: str
    message: str
    fields: dict[str, str] | None = None
    existing_id: Id | None = None
