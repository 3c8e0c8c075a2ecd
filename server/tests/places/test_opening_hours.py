from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import pytest

from waywell.places.opening_hours import build_schedule

HELSINKI = ZoneInfo("Europe/Helsinki")
SPLIT_DAY = "Mo-Fr 09:00-14:00,16:30-20:00"


def build_helsinki_schedule(expression, local_time="2027-01-11 15:00"):
    """The default `local_time` is a Monday."""
    now = datetime.fromisoformat(local_time).replace(tzinfo=HELSINKI).astimezone(UTC)
    return build_schedule(expression, (60.17, 24.94), "Europe/Helsinki", now)


@pytest.mark.parametrize(
    ("expression", "local_time", "state", "detail"),
    [
        (SPLIT_DAY, "2027-01-11 15:00", "closed", "until 16:30"),
        (SPLIT_DAY, "2027-01-11 09:00", "open", "until 14:00"),
        (SPLIT_DAY, "2027-01-11 14:00", "closed", "until 16:30"),
        (SPLIT_DAY, "2027-01-15 21:00", "closed", "until Monday 09:00"),
        ("Mo 09:00-12:00", "2027-01-11 15:00", "closed", "until next Monday 09:00"),
        ("Fr 18:00-02:00", "2027-01-15 23:00", "open", "until 02:00"),
        ("Fr 18:00-02:00", "2027-01-16 01:00", "open", "until 02:00"),
        ("10:00-24:00", "2027-01-11 15:00", "open", "until midnight"),
        ("Mo-Fr 00:00-24:00", "2027-01-11 15:00", "open", "until Saturday 00:00"),
        ("24/7", "2027-01-11 15:00", "open", "24 hours"),
        ("Mo-Fr 09:00-17:00; PH off", "2027-01-06 12:00", "closed", "until Thursday 09:00"),
    ],
)
def test_status_names_the_state_and_its_next_change(expression, local_time, state, detail):
    status = build_helsinki_schedule(expression, local_time).status

    assert (status.state, status.detail) == (state, detail)


def test_status_is_valid_until_the_state_changes():
    status = build_helsinki_schedule(SPLIT_DAY).status

    assert status.valid_until == datetime(2027, 1, 11, 14, 30, tzinfo=UTC)


def test_status_expiry_uses_the_offset_after_a_clock_change():
    status = build_helsinki_schedule("Su 10:00-16:00", "2027-03-27 12:00").status

    assert status.valid_until == datetime(2027, 3, 28, 7, 0, tzinfo=UTC)


def test_status_of_a_place_that_never_closes_still_expires():
    status = build_helsinki_schedule("24/7").status

    assert status.valid_until == datetime(2027, 1, 18, 22, 0, tzinfo=UTC)


@pytest.mark.parametrize(
    "expression", ['Mo 10:00-16:00 "by appointment"', "Mo 10:00-16:00 unknown"]
)
def test_qualified_period_makes_no_claim(expression):
    assert build_helsinki_schedule(expression).status is None


@pytest.mark.parametrize(
    "expression",
    [
        '"by appointment"',
        "by appointment",
        '24/7 "ring the bell"',
        "Mo-Fr 8-02;Sa 8-02 Su 8",
        "Mo-Fr 16:00-, Sa 14:00-",
        "Mo-Fr",
        "PH off",
        "Mo-Su 10:00+",
        "Mo 10:00-16:00/01:30",
        'Mo-Fr 08:00-16:00 || "on appointment"',
        "Mo-Fr 08:00-16:00; SH off",
        "Mo-Su 11:00-24:00; Sa-Su 00:00-02:00",
        "08:00-sunset",
        "Jun-Aug 10:00-18:00",
        "2020 Mo-Su 10:00-18:00",
    ],
)
def test_text_that_cannot_be_evaluated_reliably_has_no_schedule(expression):
    assert build_helsinki_schedule(expression) is None


def test_week_starts_on_the_date_at_the_place():
    first_day = build_helsinki_schedule(SPLIT_DAY, "2027-01-12 00:30").week[0]

    assert (first_day.date, first_day.weekday) == (date(2027, 1, 12), "Tuesday")


@pytest.mark.parametrize(
    ("expression", "expected_hours"),
    [
        (SPLIT_DAY, [["09:00–14:00", "16:30–20:00"]] * 5 + [["Closed"]] * 2),
        ("Mo-Sa 18:00-02:00", [["18:00–02:00"]] * 6 + [["Closed"]]),
        ("24/7", [["Open 24 hours"]] * 7),
        (
            "Mo 08:00-24:00; Tu-Sa 00:00-24:00; Su 00:00-18:00",
            [["08:00–24:00"]] + [["Open 24 hours"]] * 5 + [["00:00–18:00"]],
        ),
        (
            'Mo-Sa 11:00-15:00 "Lunch"; Su off "Family day"',
            [["11:00–15:00 (Lunch)"]] * 6 + [["Closed (Family day)"]],
        ),
        ("10:00-12:00 unknown", [["10:00–12:00 (not confirmed)"]] * 7),
    ],
)
def test_week_lists_the_hours_of_each_day(expression, expected_hours):
    assert [day.hours for day in build_helsinki_schedule(expression).week] == expected_hours
