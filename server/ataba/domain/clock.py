"""The current time, and conversions between instants and a city's dates."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

MINUTE = timedelta(minutes=1)
DAYS_PER_WEEK = 7


def get_current_time() -> datetime:
    """Return the current instant in UTC. SQL statements take it as a parameter instead of calling now()."""
    return datetime.now(UTC)


def get_current_date(time_zone: str) -> date:
    return get_current_time().astimezone(ZoneInfo(time_zone)).date()


def get_day_start(local_date: date, time_zone: str) -> datetime:
    return datetime.combine(local_date, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def list_dates(first_date: date, day_count: int) -> list[date]:
    return [first_date + timedelta(days=offset) for offset in range(day_count)]
