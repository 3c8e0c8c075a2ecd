"""Request and response bodies of the account routes."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from waywell.accounts.models import Role
from waywell.places.criteria import build_criteria_mask, list_criterion_ids
from waywell.places.schemas import check_criterion_id
from waywell.schemas import Id, InputText, Schema, build_length_validator
from waywell.text import normalize_text


def normalize_criterion_ids(criterion_ids: list[str]) -> list[str]:
    """Reject unknown ids, drop duplicates and sort in catalogue order."""
    return list_criterion_ids(build_criteria_mask(map(check_criterion_id, criterion_ids)))


def normalize_display_name(display_name: str) -> str:
    if not normalize_text(display_name):
        raise ValueError("Use at least one letter or number in your name.")
    return " ".join(display_name.split())


CriterionIdSet = Annotated[list[str], AfterValidator(normalize_criterion_ids)]
DisplayName = Annotated[
    InputText,
    build_length_validator(2, 40, "Use 2 to 40 characters for your name."),
    AfterValidator(normalize_display_name),
]
ProfileRadius = Literal[1, 5, 20, 50]


class CodeRequest(Schema):
    email: InputText = Field(max_length=320)


class CodeVerification(CodeRequest):
    code: InputText = Field(max_length=32)


class CodeDelivery(Schema):
    expires_in_seconds: int


class AccountUser(Schema):
    id: Id
    email: str
    display_name: str | None
    role: Role
    created_at: datetime


class SignInResult(Schema):
    token: str
    user: AccountUser


class Profile(Schema):
    user_id: Id
    email: str
    display_name: str | None
    role: Role
    criteria_ids: list[str]
    default_radius_km: ProfileRadius
    certified_only: bool
    updated_at: datetime


class ProfileUpdate(Schema):
    """A field that is omitted or null keeps its value."""

    display_name: DisplayName | None = None
    criteria_ids: CriterionIdSet | None = None
    default_radius_km: ProfileRadius | None = None
    certified_only: bool | None = None
