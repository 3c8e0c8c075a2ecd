"""Records a moderator's decision exactly once, for any queue."""

from collections.abc import Collection
from enum import StrEnum
from typing import TypeVar

from waywell.accounts.models import User
from waywell.database import db, get_current_time
from waywell.errors import ConflictError, NotFoundError
from waywell.moderation.models import Decidable

Row = TypeVar("Row", bound=Decidable)


def record_decision(
    model: type[Row],
    row_id: int,
    moderator: User,
    *,
    expected_statuses: Collection[StrEnum],
    new_status: StrEnum,
    reject_reason: str | None = None,
    expected_version: int | None = None,
) -> Row:
    """Move a row from one of `expected_statuses` to `new_status`, recording who decided and when.

    The row lock serialises concurrent decisions and edits, so the later one reads the earlier
    one's result and raises `ConflictError`. `expected_version` is compared with the model's
    `version` column.
    """
    row = db.session.get(model, row_id, with_for_update={"of": model}, populate_existing=True)
    if row is None:
        raise NotFoundError("This has been removed, so there is nothing to decide.")
    if row.status not in expected_statuses:
        raise ConflictError("A moderator has already decided on this.", code="already_decided")
    if expected_version is not None and row.version != expected_version:
        raise ConflictError(
            "This was edited after you opened it. Read it again before you decide.",
            code="stale_version",
        )
    row.status = new_status
    row.decided_by_id = moderator.id
    row.decided_at = get_current_time()
    row.reject_reason = reject_reason
    db.session.flush()
    return row
