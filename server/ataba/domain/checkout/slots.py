"""The delivery slots of a scheduled order."""

from collections.abc import Callable, Iterator
from datetime import datetime, timedelta

from ataba.domain.catalog.hours import Period, StoreSchedule, get_open_state

SLOT_DURATION = timedelta(minutes=30)
MIN_LEAD_TIME = timedelta(hours=1)
MAX_LEAD_TIME = timedelta(days=7)


def list_slots(
    schedule: StoreSchedule, get_prep_minutes: Callable[[datetime], int], now: datetime
) -> list[Period]:
    """Return the slots that lie within opening hours and whose preparation starts while the store is open.

    `now` is in UTC. Stepping in UTC neither invents nor drops a slot at a daylight saving transition.
    """
    horizon = now + MAX_LEAD_TIME
    open_periods = list(_iterate_open_periods(schedule, now, horizon))

    def is_offered(slot: Period) -> bool:
        activates_at = slot.starts_at - timedelta(minutes=get_prep_minutes(slot.starts_at))
        return (
            slot.starts_at >= now + MIN_LEAD_TIME
            and any(start <= slot.starts_at and slot.ends_at <= end for start, end in open_periods)
            and any(start <= activates_at < end for start, end in open_periods)
        )

    return [slot for slot in _iterate_slots(now, horizon) if is_offered(slot)]


def _iterate_slots(now: datetime, horizon: datetime) -> Iterator[Period]:
    starts_at = now.replace(minute=0, second=0, microsecond=0)
    while starts_at < horizon:
        yield Period(starts_at, starts_at + SLOT_DURATION)
        starts_at += SLOT_DURATION


def _iterate_open_periods(schedule: StoreSchedule, now: datetime, horizon: datetime) -> Iterator[Period]:
    instant = now
    while instant < horizon:
        state = get_open_state(schedule, instant)
        changes_at = min(state.changes_at or horizon, horizon)
        if state.is_open:
            yield Period(instant, changes_at)
        instant = changes_at
