"""Which orders need an admin's attention."""

from datetime import datetime, timedelta
from enum import StrEnum, auto
from typing import NamedTuple

from ataba.domain.enums import OrderKind, OrderStatus


class FlagKind(StrEnum):
    """In descending order of urgency."""

    NO_RIDER = auto()
    UNANSWERED = auto()
    PROBLEM_REPORTED = auto()
    RIDER_SILENT = auto()
    LATE = auto()
    PAYMENT_FAILED = auto()


FLAG_DELAYS = {
    FlagKind.NO_RIDER: timedelta(minutes=10),
    FlagKind.UNANSWERED: timedelta(minutes=5),
    FlagKind.RIDER_SILENT: timedelta(minutes=5),
    FlagKind.LATE: timedelta(minutes=20),
}

READY_STATUSES = {OrderKind.GOODS: OrderStatus.READY, OrderKind.PARCEL: OrderStatus.PLACED}


class Flag(NamedTuple):
    kind: FlagKind
    since: datetime


class OrderProgress(NamedTuple):
    kind: OrderKind
    status: OrderStatus
    placed_at: datetime
    ready_at: datetime
    promised_at: datetime
    has_rider: bool
    rider_located_at: datetime | None


def list_delay_flags(order: OrderProgress, now: datetime) -> list[Flag]:
    """Return a flag for each wait of the unfinished `order` that has lasted its FLAG_DELAYS entry."""
    waits = [Flag(FlagKind.LATE, order.promised_at)]
    if order.has_rider:
        waits.append(Flag(FlagKind.RIDER_SILENT, order.rider_located_at or order.placed_at))
    elif order.status is READY_STATUSES[order.kind]:
        waits.append(Flag(FlagKind.NO_RIDER, order.ready_at))
    elif order.status is OrderStatus.PLACED:
        waits.append(Flag(FlagKind.UNANSWERED, order.placed_at))
    return [wait for wait in waits if now - wait.since >= FLAG_DELAYS[wait.kind]]


def get_flag_sort_key(flag: Flag) -> tuple[int, datetime]:
    """Sort the most urgent kind first, and the oldest first within a kind."""
    return list(FlagKind).index(flag.kind), flag.since
