"""Records what the gateway must do for a locked order. A worker makes the calls after the commit."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import update

from ataba.domain.clock import get_current_time
from ataba.domain.enums import OrderStatus, PaymentStatus, PayMethod
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.domain.money import ZERO, format_money
from ataba.models.database import db_session
from ataba.models.orders.order import Order
from ataba.models.payments.payment_operation import PaymentOperation, PaymentOperationKind
from ataba.services.core.transactions import enqueue_after_commit
from ataba.services.rewards.earning import refund_as_cashback

RUN_OPERATIONS_TASK = "payments.run_due_operations"
PAID_STATUSES = (PaymentStatus.CAPTURED, PaymentStatus.CASH_COLLECTED)


def schedule_capture(order: Order) -> None:
    """Collect the total of a delivered order. It stays `authorized` until the gateway confirms."""
    if order.pay_method is PayMethod.CASH:
        order.payment_status = PaymentStatus.CASH_COLLECTED
    elif order.total > 0:
        _add_operation(PaymentOperation(order=order, kind=PaymentOperationKind.CAPTURE, amount=order.total))
    else:
        order.payment_status = PaymentStatus.CAPTURED
        if _has_authorization(order):
            _add_operation(PaymentOperation(order=order, kind=PaymentOperationKind.VOID))


def schedule_release(order: Order) -> None:
    """Void the authorization of a cancelled or rejected order. It is `refunded` once nothing is held."""
    if _has_authorization(order):
        _add_operation(PaymentOperation(order=order, kind=PaymentOperationKind.VOID))
    else:
        order.payment_status = PaymentStatus.REFUNDED


def calculate_refundable_amount(order: Order) -> Decimal:
    is_paid = order.status is OrderStatus.DELIVERED and order.payment_status in PAID_STATUSES
    # Cash is returned as cashback, which a deleted customer could never spend.
    if not is_paid or (order.pay_method is PayMethod.CASH and order.customer.deleted_at is not None):
        return ZERO
    return order.total - order.refunded_amount


def schedule_refund(order: Order, amount: Decimal, refund_id: UUID) -> None:
    """Return `amount` of a delivered order and add it to `refunded_amount`. Cash is returned as cashback."""
    if order.payment_status is PaymentStatus.AUTHORIZED:
        raise RefusalError(ReasonCode.PAYMENT_NOT_CAPTURED, f"payment_status is {order.payment_status}")
    refundable_amount = calculate_refundable_amount(order)
    if amount > refundable_amount:
        raise RefusalError(
            ReasonCode.REFUND_TOO_LARGE,
            f"amount must be at most {refundable_amount}, got {amount}",
            {"maxAmount": format_money(refundable_amount, order.currency)},
        )
    order.refunded_amount += amount
    if order.refunded_amount == order.total:
        order.payment_status = PaymentStatus.REFUNDED
    if order.pay_method is PayMethod.CASH:
        refund_as_cashback(order, amount)
    else:
        kind = PaymentOperationKind.REFUND
        _add_operation(PaymentOperation(id=refund_id, order=order, kind=kind, amount=amount))


def retry_failed_operations(order: Order) -> None:
    """Start the attempts of the order's failed operations again."""
    db_session.execute(
        update(PaymentOperation)
        .where(PaymentOperation.order_id == order.id, PaymentOperation.failed_at.is_not(None))
        .values(failed_at=None, attempt_count=0, next_attempt_at=get_current_time())
    )
    enqueue_after_commit(RUN_OPERATIONS_TASK)


def _has_authorization(order: Order) -> bool:
    """A total of 0 skipped the gateway, unless missing items reduced it to 0 after authorization."""
    return order.pay_method is not PayMethod.CASH and (order.total > 0 or order.payment_ref is not None)


def _add_operation(operation: PaymentOperation) -> None:
    operation.next_attempt_at = get_current_time()
    db_session.add(operation)
    enqueue_after_commit(RUN_OPERATIONS_TASK)
