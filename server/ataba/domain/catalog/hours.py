"""Opening hours: the one place that decides whether a store is open at an instant."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple, TypedDict
from zoneinfo import ZoneInfo

LOOKAHEAD_DAY_COUNT = 8


class HoursInterval(TypedDict):
    """Local "HH:MM" times, `open` included and `close` excluded. `close <= open` ends on the next day."""

    open: str
    close: str


class WeeklyInterval(HoursInterval):
    day: int  # ISO weekday: 1 is Monday, 7 is Sunday.


class HoursOverride(TypedDict):
    """Replaces the weekly intervals that start on the ISO dates `starts_on` to `ends_on`, inclusive."""

    label: str
    starts_on: str
    ends_on: str
    intervals: list[HoursInterval]


class Period(NamedTuple):
    starts_at: datetime
    ends_at: datetime


class OpenState(NamedTuple):
    """`changes_at` is the next closing or opening, or None if there is none within a week."""

    is_open: bool
    changes_at: datetime | None


@dataclass(frozen=True)
class StoreSchedule:
    time_zone: str
    weekly_hours: Sequence[WeeklyInterval]
    overrides: Sequence[HoursOverride] = ()
    is_enabled: bool = True
    paused_until: datetime | None = None


def get_open_state(schedule: StoreSchedule, instant: datetime) -> OpenState:
    if not schedule.is_enabled:
        return OpenState(False, None)
    earliest_time = max(instant, schedule.paused_until or instant)
    period = _find_next_period(schedule, earliest_time)
    if period is None:
        return OpenState(False, None)
    opens_at = max(period.starts_at, earliest_time)
    if opens_at > instant:
        return OpenState(False, opens_at)
    return OpenState(True, period.ends_at if period.ends_at - instant < timedelta(weeks=1) else None)


def is_open_at(schedule: StoreSchedule, instant: datetime) -> bool:
    return get_open_state(schedule, instant).is_open


def calculate_prep_minutes(
    prep_minutes: int, busy_extra_minutes: int, busy_until: datetime | None, instant: datetime
) -> int:
    is_busy = busy_until is not None and instant < busy_until
    return prep_minutes + busy_extra_minutes if is_busy else prep_minutes


def _find_next_period(schedule: StoreSchedule, instant: datetime) -> Period | None:
    """Return the first period that ends after `instant`, merged with the periods that adjoin it."""
    merged: Period | None = None
    for period in _iterate_periods(schedule, instant):
        if period.ends_at <= instant:
            continue
        if merged is None:
            merged = period
        elif period.starts_at <= merged.ends_at:
            merged = Period(merged.starts_at, max(merged.ends_at, period.ends_at))
        else:
            break
    return merged


def _iterate_periods(schedule: StoreSchedule, instant: datetime) -> Iterator[Period]:
    """Yield UTC periods in order, from the day before `instant`, whose intervals may cross midnight."""
    zone = ZoneInfo(schedule.time_zone)
    local_date = instant.astimezone(zone).date()
    for day_offset in range(-1, LOOKAHEAD_DAY_COUNT + 1):
        start_date = local_date + timedelta(days=day_offset)
        for interval in sorted(_get_intervals(schedule, start_date), key=lambda interval: interval["open"]):
            end_date = start_date if interval["open"] < interval["close"] else start_date + timedelta(days=1)
            yield Period(
                datetime.combine(start_date, time.fromisoformat(interval["open"]), zone).astimezone(UTC),
                datetime.combine(end_date, time.fromisoformat(interval["close"]), zone).astimezone(UTC),
            )


def _get_intervals(schedule: StoreSchedule, local_date: date) -> Sequence[HoursInterval]:
    for override in schedule.overrides:
        if override["starts_on"] <= local_date.isoformat() <= override["ends_on"]:
            return override["intervals"]
    weekday = local_date.isoweekday()
    return [interval for interval in schedule.weekly_hours if interval["day"] == weekday]
