"""Which orders need a rider, and which riders may take one."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, or_, select

from ataba.domain.clock import get_current_time
from ataba.domain.delivery.rules import MAX_LOCATION_AGE, has_cash_to_collect, is_over_cash_limit
from ataba.domain.enums import ApprovalStatus, OrderKind, OrderStatus
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.domain.geo import Point
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.models.delivery.rider import Rider
from ataba.models.orders.order import Order
from ataba.services.accounts.users import (
    validate_no_pending_deletion,
)

DISPATCH_STATUSES = {
    OrderKind.GOODS: (OrderStatus.ACCEPTED, OrderStatus.PREPARING, OrderStatus.READY),
    OrderKind.PARCEL: (OrderStatus.PLACED,),
}

NEEDS_RIDER = and_(
    Order.finished_at.is_(None),
    Order.confirmed_at.is_not(None),
    Order.rider_id.is_(None),
    or_(
        *(
            and_(Order.kind == kind, Order.status.in_(statuses))
            for kind, statuses in DISPATCH_STATUSES.items()
        )
    ),
)

SELECT_ACTIVE_JOB = select(Order).where(Order.rider_id == bindparam("rider_id"), Order.finished_at.is_(None))


def needs_rider(order: Order) -> bool:
    return order.rider_id is None and order.status in DISPATCH_STATUSES[order.kind]


def build_online_condition(now: datetime) -> ColumnElement[bool]:
    """Return the SQL condition for the riders whom dispatch considers at `now`."""
    return and_(
        Rider.is_available,
        Rider.status == ApprovalStatus.APPROVED,
        Rider.located_at >= now - MAX_LOCATION_AGE,
        Rider.user.has(~User.is_deletion_pending),
    )


def find_active_job(rider_id: UUID) -> Order | None:
    return db_session.scalar(SELECT_ACTIVE_JOB, {"rider_id": rider_id})


def is_recent_location(located_at: datetime | None) -> bool:
    return located_at is not None and get_current_time() - located_at <= MAX_LOCATION_AGE


def get_recent_location(rider: Rider) -> Point:
    if rider.location is None or not is_recent_location(rider.located_at):
        raise RefusalError(
            ReasonCode.LOCATION_REQUIRED, f"rider {rider.user_id} sent no location within {MAX_LOCATION_AGE}"
        )
    return rider.location


def validate_rider_for_order(rider: Rider, order: Order) -> None:
    """Raise RefusalError unless the locked `rider` may take `order` now."""
    validate_no_pending_deletion(rider.user)
    if not rider.is_available or rider.status is not ApprovalStatus.APPROVED:
        raise RefusalError(ReasonCode.RIDER_UNAVAILABLE, f"rider {rider.user_id} is not available")
    if rider.city_id != order.city_id:
        raise RefusalError(
            ReasonCode.RIDER_UNAVAILABLE, f"rider {rider.user_id} is not in city {order.city_id}"
        )
    if find_active_job(rider.user_id) is not None:
        raise RefusalError(ReasonCode.RIDER_BUSY, f"rider {rider.user_id} already has a job")
    is_cash_due = has_cash_to_collect(order.payment_status, order.total)
    if is_cash_due and is_over_cash_limit(rider.cash_balance, rider.city.rider_cash_limit):
        raise RefusalError(
            ReasonCode.CASH_LIMIT_REACHED,
            f"cash_balance={rider.cash_balance} exceeds rider_cash_limit={rider.city.rider_cash_limit}",
        )
    get_recent_location(rider)
