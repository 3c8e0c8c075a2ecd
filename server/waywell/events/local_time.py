"""Converts between an instant and the wall time at a venue."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo


class NonexistentTimeError(ValueError):
    """The wall time falls in the gap of a daylight-saving transition."""


def convert_to_utc(value: datetime, time_zone: str) -> datetime:
    """Read a naive `value` as wall time in `time_zone`; an aware `value` is already an instant.

    A wall time that occurs twice resolves to its first occurrence.
    """
    if value.tzinfo is not None:
        return value.astimezone(UTC)
    instant = value.replace(tzinfo=ZoneInfo(time_zone)).astimezone(UTC)
    if convert_to_wall_time(instant, time_zone) != value:
        raise NonexistentTimeError(f"{value.isoformat()} does not exist in {time_zone}")
    return instant


def convert_to_wall_time(instant: datetime, time_zone: str) -> datetime:
    return instant.astimezone(ZoneInfo(time_zone)).replace(tzinfo=None)
