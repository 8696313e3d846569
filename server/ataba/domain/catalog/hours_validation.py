"""Refuses opening hours whose intervals or date ranges overlap."""

from collections.abc import Sequence
from datetime import time
from itertools import pairwise

from ataba.domain.catalog.hours import HoursInterval, HoursOverride, WeeklyInterval
from ataba.domain.clock import DAYS_PER_WEEK
from ataba.domain.errors import ReasonCode, RefusalError

MINUTES_PER_DAY = 24 * 60


def validate_weekly_hours(intervals: Sequence[WeeklyInterval]) -> None:
    # The second week exposes a Sunday interval that runs into Monday's.
    day = _find_overlapping_day(
        [(interval["day"] + offset, interval) for offset in (0, DAYS_PER_WEEK) for interval in intervals]
    )
    if day is not None:
        weekday = (day - 1) % DAYS_PER_WEEK + 1
        raise RefusalError(ReasonCode.HOURS_OVERLAP, f"hours overlap on day={weekday}", {"day": weekday})


def validate_overrides(overrides: Sequence[HoursOverride]) -> None:
    for earlier, later in pairwise(sorted(overrides, key=lambda override: override["starts_on"])):
        if later["starts_on"] <= earlier["ends_on"]:
            raise RefusalError(ReasonCode.DATES_OVERLAP, f"two hoursOverrides include {later['starts_on']}")
    for override in overrides:
        days = (0,) if override["starts_on"] == override["ends_on"] else (0, 1)
        intervals = [(day, interval) for day in days for interval in override["intervals"]]
        if _find_overlapping_day(intervals) is not None:
            raise RefusalError(
                ReasonCode.HOURS_OVERLAP, f"intervals overlap in the override from {override['starts_on']}"
            )


def _find_overlapping_day(dated_intervals: Sequence[tuple[int, HoursInterval]]) -> int | None:
    """Return the day of the first interval that starts before the previous one ends."""
    spans = sorted(_convert_to_minutes(day, interval) for day, interval in dated_intervals)
    for (_, previous_end), (start, _) in pairwise(spans):
        if start < previous_end:
            return start // MINUTES_PER_DAY
    return None


def _convert_to_minutes(day: int, interval: HoursInterval) -> tuple[int, int]:
    start, end = (
        day * MINUTES_PER_DAY + local_time.hour * 60 + local_time.minute
        for local_time in map(time.fromisoformat, (interval["open"], interval["close"]))
    )
    return start, end if end > start else end + MINUTES_PER_DAY
