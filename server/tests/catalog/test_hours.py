from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from ataba.domain.catalog.hours import StoreSchedule, calculate_prep_minutes, get_open_state, is_open_at
from tests.factories.core import build_daily_hours

TIME_ZONE = "Africa/Cairo"
THURSDAY = "2027-01-14"
FRIDAY = "2027-01-15"
THURSDAY_NIGHT = StoreSchedule(TIME_ZONE, [{"day": 4, "open": "15:00", "close": "03:00"}])


def parse_local_time(date_text, time_text):
    return datetime.fromisoformat(f"{date_text}T{time_text}").replace(tzinfo=ZoneInfo(TIME_ZONE))


@pytest.mark.parametrize(
    ("date_text", "time_text", "expected"),
    [
        (FRIDAY, "02:00", True),
        (THURSDAY, "15:00", True),
        (THURSDAY, "02:00", False),
        (FRIDAY, "03:00", False),
    ],
)
def test_overnight_interval_belongs_to_the_day_it_starts(date_text, time_text, expected):
    assert is_open_at(THURSDAY_NIGHT, parse_local_time(date_text, time_text)) is expected


def test_closed_store_reports_its_next_opening():
    state = get_open_state(THURSDAY_NIGHT, parse_local_time(FRIDAY, "03:00"))

    assert state == (False, parse_local_time("2027-01-21", "15:00"))


def test_store_open_all_week_has_no_closing_time():
    schedule = StoreSchedule(TIME_ZONE, build_daily_hours())

    assert get_open_state(schedule, parse_local_time(FRIDAY, "12:00")) == (True, None)


def test_override_replaces_weekly_hours():
    override = {"label": "Eid", "starts_on": FRIDAY, "ends_on": FRIDAY, "intervals": []}
    schedule = StoreSchedule(TIME_ZONE, build_daily_hours(), [override])

    assert not is_open_at(schedule, parse_local_time(FRIDAY, "12:00"))


def test_paused_store_opens_when_the_pause_ends():
    paused_until = parse_local_time(FRIDAY, "12:30")
    schedule = StoreSchedule(TIME_ZONE, build_daily_hours(), paused_until=paused_until)

    assert get_open_state(schedule, parse_local_time(FRIDAY, "12:00")) == (False, paused_until)


@pytest.mark.parametrize(("time_text", "expected_minutes"), [("13:59", 35), ("14:00", 20)])
def test_busy_mode_adds_minutes_until_it_ends(time_text, expected_minutes):
    busy_until = parse_local_time(FRIDAY, "14:00")

    assert calculate_prep_minutes(20, 15, busy_until, parse_local_time(FRIDAY, time_text)) == expected_minutes
