"""Request and response bodies of the moderation routes."""

from typing import Annotated

from waywell.schemas import InputText, Schema, build_length_validator

MAX_REASON_LENGTH = 500

RejectReason = Annotated[
    InputText,
    build_length_validator(
        1, MAX_REASON_LENGTH, f"Give a reason of up to {MAX_REASON_LENGTH} characters."
    ),
]


class Rejection(Schema):
    reason: RejectReason
