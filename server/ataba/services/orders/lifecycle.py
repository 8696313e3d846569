"""The one operation that changes an order's status, with everything that follows from the change."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete

from ataba.domain.clock import get_current_time
from ataba.domain.enums import OrderKind, OrderStatus
from ataba.domain.geo import calculate_travel_time
from ataba.domain.orders.transitions import ABORTED_STATUSES, FINISHED_STATUSES, Actor, validate_transition
from ataba.models.database import db_session
from ataba.models.orders.order import Order
from ataba.models.orders.order_event import OrderEvent
from ataba.models.orders.replacement import ReplacementProposal
from ataba.services.checkout.reservations import release_order_reservations
from ataba.services.delivery.order_hooks import update_dispatch_after_transition
from ataba.services.notifications.pushes import notify_order_change
from ataba.services.orders.events import announce_order_change
from ataba.services.payments.operations import schedule_capture, schedule_release
from ataba.services.rewards.earning import grant_order_rewards
from ataba.services.settlement.entries import record_delivery_settlement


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
    # These steps follow the lock order: riders and offers before coupons, flash sales and reward balances.
    update_dispatch_after_transition(order)
    if target_status is OrderStatus.DELIVERED:
        schedule_capture(order)
        record_delivery_settlement(order)
        grant_order_rewards(order)
    elif target_status in ABORTED_STATUSES:
        schedule_release(order)
        release_order_reservations(order)
        db_session.execute(delete(ReplacementProposal).where(ReplacementProposal.order_id == order.id))
    announce_order_change(order, actor=actor)
    notify_order_change(order, actor)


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
