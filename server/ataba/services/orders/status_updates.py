"""The use case behind a user's request to move an order."""

from uuid import UUID

from sqlalchemy import update

from ataba.domain.enums import OrderStatus, PayMethod
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.domain.orders.delivery_pin import count_remaining_attempts
from ataba.domain.orders.transitions import ABORTED_STATUSES, Actor, validate_transition
from ataba.models.accounts.user import User
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.models.operations.audit_entry import AuditAction
from ataba.models.orders.order import Order
from ataba.schemas.orders.requests import OrderStatusUpdate
from ataba.services.admin.audit import record_order_action
from ataba.services.core.transactions import commit_transaction
from ataba.services.orders.access import get_order_for_viewer
from ataba.services.orders.lifecycle import apply_transition
from ataba.services.orders.missing_items import validate_no_pending_replacement


def transition_order(order_id: UUID, status_update: OrderStatusUpdate, user: User) -> Order:
    order = get_order_for_viewer(order_id, user, lock=True)
    target_status = status_update.status
    if _is_repeated(order, target_status, user):
        return order
    actor = Actor(user.role)
    validate_transition(order.kind, order.status, target_status, actor)
    reason = _get_reason(status_update, actor)
    if target_status is OrderStatus.READY:
        validate_no_pending_replacement(order)
    elif target_status is OrderStatus.DELIVERED:
        _validate_cash(order, status_update.cash_collected)
        _verify_pin(order, status_update.pin)

    if actor is Actor.STORE_OPERATOR and order.status is OrderStatus.PLACED:
        _reset_unanswered_count(order)
    elif actor is Actor.ADMIN:
        record_order_action(user, AuditAction.ORDER_CANCELLED, order, reason=reason)
    apply_transition(order, target_status, actor=actor, actor_id=user.id, reason=reason)
    commit_transaction()
    return order


def _is_repeated(order: Order, target_status: OrderStatus, user: User) -> bool:
    """A client that lost the response sends its request again, which must succeed without effect."""
    if target_status is not order.status or target_status in (OrderStatus.SCHEDULED, OrderStatus.PLACED):
        return False
    return any(event.status is target_status and event.actor_id == user.id for event in order.events)


def _get_reason(status_update: OrderStatusUpdate, actor: Actor) -> str | None:
    if status_update.status not in ABORTED_STATUSES:
        return None
    if not status_update.reason and actor is not Actor.CUSTOMER:
        raise RefusalError(
            ReasonCode.REASON_REQUIRED, f"reason is required when {actor} sets status={status_update.status}"
        )
    return status_update.reason or None


def _validate_cash(order: Order, is_cash_collected: bool) -> None:
    if order.pay_method is PayMethod.CASH and order.total > 0 and not is_cash_collected:
        raise RefusalError(ReasonCode.CASH_NOT_COLLECTED, "cashCollected must be true for payMethod=cash")


def _verify_pin(order: Order, pin: str | None) -> None:
    """Raise unless `pin` is the order's PIN. A wrong attempt is committed first, so that it counts."""
    if order.delivery_pin is None:
        return
    if pin and count_remaining_attempts(order.pin_attempt_count) > 0:
        if pin == order.delivery_pin:
            return
        order.pin_attempt_count += 1
        commit_transaction()
    remaining_count = count_remaining_attempts(order.pin_attempt_count)
    raise RefusalError(
        ReasonCode.PIN_INCORRECT if remaining_count > 0 else ReasonCode.PIN_LOCKED,
        f"pin was not accepted; remaining attempts: {remaining_count}",
        {"remainingAttempts": remaining_count},
    )


def _reset_unanswered_count(order: Order) -> None:
    db_session.execute(
        update(Store)
        .where(Store.id == order.store_id, Store.consecutive_unanswered_count > 0)
        .values(consecutive_unanswered_count=0)
    )
