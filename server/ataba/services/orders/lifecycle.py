"""The one operation that changes an order's status, with everything that follows from the change."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete

from ataba.domain.clock import get_current_time
from ataba.domain.enums import OrderKind, OrderStatus
from ataba.domain.geo import calculate_travel_time
from ataba.domain.orders.transitions import FINISHED_STATUSES, Actor, validate_transition
from ataba.models.database import db_session
from ataba.models.orders.order import Order
from ataba.models.orders.order_event import OrderEvent
from ataba.models.orders.replacement import ReplacementProposal
from ataba.services.orders.events import announce_order_change


def apply_transition(
    order: Order,
    target_status: OrderStatus,
    *,
    actor: Actor,
    actor_id: UUID | None = None,
    reason: str | None = None,
) -> None:
    """Move the locked `order` to `target_status` in the caller's transaction."""
    validate_transition(order.kind, order.status, target_status, actor)
    now = get_current_time()
    order.events.append(
        OrderEvent(status=target_status, actor=actor, actor_id=actor_id, reason=reason, created_at=now)
    )
    order.status = target_status
    _update_times(order, now)
    if target_status is OrderStatus.CANCELLED:
        db_session.execute(delete(ReplacementProposal).where(ReplacementProposal.order_id == order.id))
    announce_order_change(order)


def _update_times(order: Order, now: datetime) -> None:
    if order.status in FINISHED_STATUSES:
        order.finished_at = now
        order.eta_at = None
        return
    if order.kind is OrderKind.GOODS:
        if order.status is OrderStatus.PLACED:
            # A late release must not shorten the store's time to answer.
            order.placed_at = now
        if order.status in (OrderStatus.PLACED, OrderStatus.ACCEPTED):
            order.ready_at = now + timedelta(minutes=order.prep_minutes)
        elif order.status is OrderStatus.READY:
            order.ready_at = now
    order.eta_at = max(order.ready_at, now) + calculate_travel_time(order.distance_km)
