"""Turns an OpenStreetMap `opening_hours` expression into a week and an open or closed state."""

from datetime import date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from opening_hours import OpeningHours, State

from waywell.places.schemas import OpeningDay, OpeningSchedule

WEEKDAYS = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday")
ONE_DAY = timedelta(days=1)


class Period(NamedTuple):
    start: datetime
    end: datetime
    state: State
    comment: str

    @property
    def is_certain(self) -> bool:
        """A comment such as "by appointment" qualifies the state in a way that we cannot read."""
        return self.state != State.UNKNOWN and not self.comment


def build_schedule(
    expression: str, position: tuple[float, float], time_zone: str, now: datetime
) -> OpeningSchedule | None:
    """Return None when `expression` cannot be parsed or is only a comment."""
    zone = ZoneInfo(time_zone)
    today = now.astimezone(zone).date()
    days = [today + index * ONE_DAY for index in range(7)]
    # A day on either side shows the hours that run past midnight in full.
    start, end = (
        datetime.combine(day, time(), zone) for day in (today - ONE_DAY, today + 8 * ONE_DAY)
    )
    try:
        hours = OpeningHours(expression, timezone=zone, coords=position)
        periods = [Period(*interval) for interval in hours.intervals(start, end)]
    except Exception:
        return None
    if len(periods) == 1 and not periods[0].is_certain:
        return None
    return OpeningSchedule(week=[build_day(day, periods, zone) for day in days], status=None)


def build_day(day: date, periods: list[Period], zone: ZoneInfo) -> OpeningDay:
    return OpeningDay(date=day, weekday=WEEKDAYS[day.weekday()], hours=[])
