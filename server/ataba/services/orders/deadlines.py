"""What happens to an order when its time comes and nobody acts."""

from datetime import timedelta

from ataba.domain.catalog.hours import is_open_at
from ataba.domain.clock import get_current_time
from ataba.domain.enums import OrderKind, OrderStatus
from ataba.domain.orders.reasons import SystemReason
from ataba.domain.orders.timing import ANSWER_TIMEOUT
from ataba.domain.orders.transitions import Actor
from ataba.models.catalog.store import Store
from ataba.models.orders.order import Order
from ataba.services.core.transactions import lock_row
from ataba.services.orders.lifecycle import apply_transition
from ataba.services.orders.sweeps import sweep_orders

MAX_UNANSWERED_COUNT = 2
UNANSWERED_PAUSE = timedelta(minutes=30)


def reject_unanswered_orders() -> None:
    sweep_orders(
        Order.confirmed_at.is_not(None)
        & (Order.kind == OrderKind.GOODS)
        & (Order.status == OrderStatus.PLACED)
        & (Order.placed_at <= get_current_time() - ANSWER_TIMEOUT),
        _reject_unanswered_order,
    )


def release_scheduled_orders() -> None:
    sweep_orders(
        Order.confirmed_at.is_not(None)
        & (Order.status == OrderStatus.SCHEDULED)
        & (Order.placed_at <= get_current_time()),
        _release_scheduled_order,
    )


def _reject_unanswered_order(order: Order) -> None:
    if order.store_id is not None:
        _count_unanswered_order(lock_row(Store, order.store_id))
    apply_transition(order, OrderStatus.REJECTED, actor=Actor.SYSTEM, reason=SystemReason.STORE_UNANSWERED)


def _count_unanswered_order(store: Store) -> None:
    store.consecutive_unanswered_count += 1
    if store.consecutive_unanswered_count >= MAX_UNANSWERED_COUNT:
        store.consecutive_unanswered_count = 0
        paused_until = get_current_time() + UNANSWERED_PAUSE
        store.paused_until = max(paused_until, store.paused_until or paused_until)


def _release_scheduled_order(order: Order) -> None:
    if order.store is not None and is_open_at(order.store.schedule, get_current_time()):
        apply_transition(order, OrderStatus.PLACED, actor=Actor.SYSTEM)
    else:
        apply_transition(
            order, OrderStatus.CANCELLED, actor=Actor.SYSTEM, reason=SystemReason.STORE_UNAVAILABLE
        )
