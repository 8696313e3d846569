"""Ends an order's pending state: it is confirmed, or it fails and nobody but its customer learns of it."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import bindparam, update

from ataba.adapters.payment_gateway import DeclineReason, GatewayDeclineError
from ataba.domain.clock import get_current_time
from ataba.domain.enums import OrderStatus, PaymentStatus, PayMethod
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.domain.money import round_money
from ataba.domain.orders.reasons import SystemReason
from ataba.domain.orders.transitions import Actor
from ataba.models.database import db_session
from ataba.models.orders.order import Order
from ataba.models.orders.order_event import OrderEvent
from ataba.services.checkout.reservations import release_order_reservations
from ataba.services.core.transactions import commit_transaction, lock_row
from ataba.services.delivery.order_hooks import update_dispatch_after_transition
from ataba.services.notifications.pushes import notify_order_change
from ataba.services.orders.events import announce_order_change
from ataba.services.orders.sweeps import sweep_orders
from ataba.services.payments.gateway import get_payment_gateway
from ataba.services.payments.operations import schedule_release

PENDING_PAYMENT_TIMEOUT = timedelta(minutes=2)

UPDATE_PENDING_ORDER = (
    update(Order)
    .where(Order.id == bindparam("order_id"), Order.payment_status == PaymentStatus.PENDING)
    .values(version=Order.version + 1)
)

logger = structlog.get_logger()


def confirm_order(order: Order, payment_ref: str | None = None) -> bool:
    """Make `order` visible to its store and to dispatch. Return False if it is no longer pending.

    `order` is outside the session, so its row and its attributes are both updated here.
    """
    is_cash = order.pay_method is PayMethod.CASH
    changes = {
        "payment_status": PaymentStatus.CASH_DUE if is_cash else PaymentStatus.AUTHORIZED,
        "payment_ref": payment_ref,
        "confirmed_at": get_current_time(),
    }
    if not db_session.connection().execute(UPDATE_PENDING_ORDER, {**changes, "order_id": order.id}).rowcount:
        return False
    for name, value in changes.items():
        setattr(order, name, value)
    announce_order_change(order, actor=Actor.CUSTOMER)
    notify_order_change(order, Actor.CUSTOMER)
    update_dispatch_after_transition(order)
    return True


def authorize_order(order: Order, token: str) -> None:
    """Authorize the committed, pending `order` and confirm it, or fail it and raise the refusal."""
    amount = round_money(order.total, order.currency)
    try:
        payment_ref = get_payment_gateway().authorize(order.authorization_key, token, amount, order.currency)
    except GatewayDeclineError as error:
        raise _fail_checkout(order.id, error.reason) from error
    except Exception as error:
        # After a timeout or a fault in the adapter, the authorization may exist.
        logger.warning("authorization_unconfirmed", order_id=str(order.id), error_type=type(error).__name__)
        raise _fail_checkout(order.id, decline_reason=None) from error
    if not confirm_order(order, payment_ref):
        raise _fail_checkout(order.id, decline_reason=None)
    commit_transaction()


def fail_abandoned_orders() -> None:
    """Fail the orders whose process stopped between their commit and the gateway's answer."""

    def fail_order(order: Order) -> None:
        _cancel_pending_order(order, decline_reason=None)
        schedule_release(order)

    cutoff = get_current_time() - PENDING_PAYMENT_TIMEOUT
    sweep_orders(Order.confirmed_at.is_(None) & (Order.created_at <= cutoff), fail_order)


def build_payment_refusal(order: Order) -> RefusalError:
    reason = order.payment_decline_reason
    if reason is None:
        return RefusalError(
            ReasonCode.PAYMENT_TIMEOUT, "the gateway did not confirm the authorization in time"
        )
    return RefusalError(ReasonCode.PAYMENT_DECLINED, f"authorization declined: {reason}", {"reason": reason})


def _fail_checkout(order_id: UUID, decline_reason: DeclineReason | None) -> RefusalError:
    """Without a `decline_reason`, schedule a void even if fail_abandoned_orders has already sent one."""
    order = lock_row(Order, order_id)
    if order.payment_status is PaymentStatus.PENDING:
        _cancel_pending_order(order, decline_reason)
    if decline_reason is None:
        schedule_release(order)
    commit_transaction()
    return build_payment_refusal(order)


def _cancel_pending_order(order: Order, decline_reason: DeclineReason | None) -> None:
    order.status = OrderStatus.CANCELLED
    order.payment_status = PaymentStatus.FAILED
    order.payment_decline_reason = decline_reason
    order.finished_at = get_current_time()
    order.events.append(
        OrderEvent(status=order.status, actor=Actor.SYSTEM, reason=SystemReason.PAYMENT_FAILED)
    )
    release_order_reservations(order)
