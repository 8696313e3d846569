"""Finds the orders that need an admin's attention."""

from collections import defaultdict
from collections.abc import Iterator
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select

from ataba.domain.attention import Flag, FlagKind, OrderProgress, get_flag_sort_key, list_delay_flags
from ataba.domain.clock import get_current_time
from ataba.models.database import db_session
from ataba.models.delivery.rider import Rider
from ataba.models.operations.problem_report import ProblemReport
from ataba.models.orders.order import Order
from ataba.models.payments.payment_operation import PaymentOperation

# Each statement gives an order's id and the time at which the flag was first raised.
STATEMENTS_BY_STORED_FLAG: dict[FlagKind, Select[UUID, Any]] = {
    FlagKind.PROBLEM_REPORTED: select(Order.id, func.min(ProblemReport.created_at))
    .join_from(ProblemReport, Order)
    .where(ProblemReport.resolved_at.is_(None)),
    FlagKind.PAYMENT_FAILED: select(Order.id, func.min(PaymentOperation.failed_at))
    .join_from(PaymentOperation, Order)
    .where(PaymentOperation.failed_at.is_not(None)),
}


def find_flags(order_condition: ColumnElement[bool]) -> dict[UUID, list[Flag]]:
    """Return the flags of the orders that meet `order_condition`. Orders and flags are sorted by urgency."""
    condition = order_condition & Order.confirmed_at.is_not(None)
    order_flags = chain(_iterate_delay_flags(condition), _iterate_stored_flags(condition))
    flags_by_order = defaultdict(list)
    for order_id, flag in sorted(order_flags, key=lambda order_flag: get_flag_sort_key(order_flag[1])):
        flags_by_order[order_id].append(flag)
    return dict(flags_by_order)


def _iterate_delay_flags(condition: ColumnElement[bool]) -> Iterator[tuple[UUID, Flag]]:
    statement = (
        select(
            Order.id,
            Order.kind,
            Order.status,
            Order.placed_at,
            Order.ready_at,
            Order.promised_at,
            Order.rider_id.is_not(None),
            Rider.located_at,
        )
        .outerjoin(Order.rider)
        .where(condition, Order.finished_at.is_(None))
    )
    now = get_current_time()
    for row in db_session.execute(statement):
        for flag in list_delay_flags(OrderProgress(*row[1:]), now):
            yield row.id, flag


def _iterate_stored_flags(condition: ColumnElement[bool]) -> Iterator[tuple[UUID, Flag]]:
    for kind, statement in STATEMENTS_BY_STORED_FLAG.items():
        for order_id, since in db_session.execute(statement.where(condition).group_by(Order.id)):
            yield order_id, Flag(kind, since)
