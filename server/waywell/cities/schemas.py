from typing import Annotated

from pydantic import Field

from waywell.schemas import Id, InputText, Schema, build_length_validator

SearchText = Annotated[
    InputText,
    Field(json_schema_extra={"maxLength": 200}),
    build_length_validator(0, 200, "Your search is too long. The limit is 200 characters."),
]


class CityQuery(Schema):
    q: SearchText = Field(description="The start of a name, optionally with “, country or state”.")
    exact: bool = Field(default=False, description="Match whole names only, and no villages.")
    limit: int = Field(default=10, ge=1, le=100)


class CitySummary(Schema):
    id: Id
    name: str
    region: str | None
    country: str
    lat: float
    lon: float
    time_zone: str


class CityList(Schema):
    items: list[CitySummary]
    next_cursor: str | None = Field(description="Always null: only the best matches are listed.")
