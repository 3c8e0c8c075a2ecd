"""Turns an OpenStreetMap `opening_hours` expression into a week and an open or closed state."""

import re
from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from opening_hours import OpeningHours, State, validate

from waywell.places.schemas import OpeningDay, OpeningSchedule, OpeningStatus

WEEKDAYS = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday")
ONE_DAY = timedelta(days=1)
ONE_WEEK = timedelta(days=7)

# The parser accepts these but would give a wrong or unfounded answer.
UNRELIABLE_SYNTAX = re.compile(
    r"""
    :\d\d\s*\+                      # an open end, read as midnight
    | :\d\d\s*/                     # repeated times, read as one range
    | \|\|                          # a fallback, dropped on days that have another rule
    | 24:00\s*;[^;]*\s00:00-0\d:\d\d\s*(;|$)  # hours after midnight, which replace the day's
    | \bSH\b                        # school holidays, for which it has no calendar
    | sunrise|sunset|dawn|dusk      # solar times, on which version 2.1.4 can panic
    """,
    re.VERBOSE | re.IGNORECASE,
)
# Without a time, as in "Mo-Fr" or a lone comment, the parser assumes 24 hours a day.
STATED_TIME = re.compile(r"\d:\d\d|24/7")


class Period(NamedTuple):
    """`start` and `end` are in the place's time zone."""

    start: datetime
    end: datetime
    state: State
    comment: str


def build_schedule(
    expression: str, position: tuple[float, float], time_zone: str, now: datetime
) -> OpeningSchedule | None:
    """Return None when `expression` is better shown as written, with no open or closed claim."""
    if not can_evaluate(expression):
        return None
    zone = ZoneInfo(time_zone)
    hours = OpeningHours(expression, timezone=zone, coords=position)
    local_now = now.astimezone(zone)
    midnight = datetime.combine(local_now.date(), time(), zone)
    # A day on either side keeps hours that run past midnight whole.
    intervals = hours.intervals(midnight - ONE_DAY, midnight + ONE_WEEK + ONE_DAY)
    periods = [Period(*interval) for interval in intervals]
    # Out of season or out of date, or one comment for the whole week.
    if len(periods) == 1 and (periods[0].state != State.OPEN or periods[0].comment):
        return None
    return OpeningSchedule(
        week=[build_day(midnight + index * ONE_DAY, periods) for index in range(7)],
        status=build_status(periods, local_now),
    )


def can_evaluate(expression: str) -> bool:
    return bool(
        STATED_TIME.search(expression)
        and not UNRELIABLE_SYNTAX.search(expression)
        and validate(expression)
    )


def build_day(day_start: datetime, periods: Sequence[Period]) -> OpeningDay:
    day_end = day_start + ONE_DAY
    lines, closure_comments = [], []
    for period in periods:
        if period.end <= day_start or period.start >= day_end:
            continue
        if period.state == State.CLOSED:
            closure_comments.append(period.comment)
        elif period.end - period.start >= ONE_DAY:
            start, end = max(period.start, day_start), min(period.end, day_end)
            lines.append(format_period(period._replace(start=start, end=end)))
        elif period.start >= day_start:
            # Hours that run past midnight are listed under the day when they start.
            lines.append(format_period(period))
    return OpeningDay(
        date=day_start.date(),
        weekday=get_weekday(day_start),
        hours=lines or [append_comment("Closed", max(closure_comments, default=""))],
    )


def format_period(period: Period) -> str:
    if period.end - period.start < ONE_DAY:
        end_time = "24:00" if period.end.time() == time() else f"{period.end:%H:%M}"
        line = f"{period.start:%H:%M}–{end_time}"
    elif period.state == State.OPEN and not period.comment:
        line = "Open 24 hours"
    else:
        line = "All day"
    default_comment = "not confirmed" if period.state == State.UNKNOWN else ""
    return append_comment(line, period.comment or default_comment)


def append_comment(line: str, comment: str) -> str:
    return f"{line} ({comment})" if comment else line


def build_status(periods: Sequence[Period], now: datetime) -> OpeningStatus | None:
    # Local times repeat when the clocks go back, so instants are compared as timestamps.
    current, *later = (period for period in periods if period.end.timestamp() > now.timestamp())
    # A comment such as "by appointment" qualifies the state in a way that we cannot read.
    if current.state == State.UNKNOWN or current.comment:
        return None
    is_open = current.state == State.OPEN
    change = next((period.start for period in later if period.state != current.state), None)
    if change:
        detail: str | None = f"until {format_change(change, now, is_open)}"
    else:
        detail = "24 hours" if is_open else None
    return OpeningStatus(
        state="open" if is_open else "closed",
        detail=detail,
        valid_until=current.end.astimezone(UTC),
    )


def format_change(change: datetime, now: datetime, is_open: bool) -> str:
    clock_time = f"{change:%H:%M}"
    if is_open and change - now < ONE_DAY:
        return "midnight" if change.time() == time() else clock_time
    if change.date() == now.date():
        return clock_time
    is_next_week = change.date() - now.date() >= ONE_WEEK
    return f"{'next ' if is_next_week else ''}{get_weekday(change)} {clock_time}"


def get_weekday(day: date) -> str:
    return WEEKDAYS[day.weekday()]
