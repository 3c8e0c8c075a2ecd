"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from waywell.database import Base, db, get_current_time
from waywell.digests import compute_digest
from waywell.errors import RateLimitError

DAILY_MEMBER_LIMIT = 30


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counter"

    # A digest: the subject can be an e-mail address or a client address.
    key: Mapped[str] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_hit_count: int
    window: timedelta
    message: str


def build_daily_limit(plural_noun: str) -> RateLimit:
    """The per-member limit on sending `plural_noun`, such as "reviews"."""
    message = f"You can send {DAILY_MEMBER_LIMIT} {plural_noun} a day. Try again tomorrow."
    return RateLimit(plural_noun, DAILY_MEMBER_LIMIT, timedelta(days=1), message)


def consume_rate_limit(limit: RateLimit, subject: str | int) -> None:
    """Count one hit for `subject`, or raise `RateLimitError`. A rollback undoes the hit."""
    now = get_current_time()
    window_end = now + limit.window
    is_expired = RateLimitCounter.expires_at <= now
    hit_count = db.session.execute(
        insert(RateLimitCounter)
        .values(key=build_counter_key(limit, subject), hit_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "hit_count": case((is_expired, 1), else_=RateLimitCounter.hit_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.hit_count)
    ).scalar_one()
    if hit_count > limit.max_hit_count:
        raise RateLimitError(limit.message)


def refund_rate_limit(limit: RateLimit, subject: str | int) -> None:
    """Undo a committed hit whose action failed through no fault of `subject`."""
    db.session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == build_counter_key(limit, subject))
        .values(hit_count=RateLimitCounter.hit_count - 1)
    )


def delete_expired_counters() -> None:
    db.session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
    )


def build_counter_key(limit: RateLimit, subject: str | int) -> str:
    return compute_digest("rate-limit", limit.name, str(subject))
