"""Makes the gateway calls of due payment operations, with exponential backoff."""

from datetime import timedelta

import structlog
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from ataba.adapters.payment_gateway import GatewayDeclineError
from ataba.domain.clock import get_current_time
from ataba.domain.enums import PaymentStatus
from ataba.domain.money import round_money
from ataba.models.database import db_session
from ataba.models.orders.order import Order
from ataba.models.payments.payment_operation import PaymentOperation, PaymentOperationKind
from ataba.services.core.transactions import commit_transaction, lock_row
from ataba.services.orders.events import announce_order_change
from ataba.services.payments.gateway import get_payment_gateway

RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (0.5, 1, 2, 4, 8, 16, 32, 60)]
FAILURE_ATTEMPT_COUNT = 5

# What an authorized payment becomes when the gateway confirms the operation.
STATUSES_BY_KIND = {
    PaymentOperationKind.CAPTURE: PaymentStatus.CAPTURED,
    PaymentOperationKind.VOID: PaymentStatus.REFUNDED,
}

logger = structlog.get_logger()


def run_due_operations() -> None:
    statement = (
        select(PaymentOperation)
        .options(joinedload(PaymentOperation.order, innerjoin=True))
        .where(PaymentOperation.next_attempt_at <= get_current_time())
        .order_by(PaymentOperation.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True, of=PaymentOperation)
    )
    while operation := db_session.scalar(statement):
        # The retry is committed before the call, so it also covers a worker that stops during the call.
        delay = RETRY_DELAYS[min(operation.attempt_count, len(RETRY_DELAYS) - 1)]
        operation.next_attempt_at = get_current_time() + delay
        operation.attempt_count += 1
        commit_transaction()
        _attempt_operation(operation)
        commit_transaction()


def _attempt_operation(operation: PaymentOperation) -> None:
    try:
        _call_gateway(operation)
    except Exception as error:
        # Any error but a decline leaves the outcome unknown, a fault in the adapter included.
        logger.warning(
            "payment_attempt_failed", operation_id=str(operation.id), error_type=type(error).__name__
        )
        _record_failure(operation, is_declined=isinstance(error, GatewayDeclineError))
    else:
        _record_completion(operation)


def _call_gateway(operation: PaymentOperation) -> None:
    gateway, order = get_payment_gateway(), operation.order
    amount = round_money(operation.amount, order.currency)
    match operation.kind:
        case PaymentOperationKind.CAPTURE:
            gateway.capture(operation.idempotency_key, order.authorization_key, amount, order.currency)
        case PaymentOperationKind.VOID:
            gateway.void(operation.idempotency_key, order.authorization_key)
        case PaymentOperationKind.REFUND:
            gateway.refund(operation.idempotency_key, order.authorization_key, amount, order.currency)


def _record_completion(operation: PaymentOperation) -> None:
    order = lock_row(Order, operation.order_id)
    lock_row(PaymentOperation, operation.id)
    operation.completed_at = get_current_time()
    operation.next_attempt_at = operation.failed_at = None
    if order.payment_status is PaymentStatus.AUTHORIZED:
        order.payment_status = STATUSES_BY_KIND[operation.kind]
        announce_order_change(order)


def _record_failure(operation: PaymentOperation, is_declined: bool) -> None:
    """After FAILURE_ATTEMPT_COUNT attempts an admin is alerted, and a declined capture or refund stops.

    A void never stops, because no admin can see or retry the order of a failed checkout.
    """
    attempted_key = operation.idempotency_key
    lock_row(PaymentOperation, operation.id)
    # Another worker's attempt overlapped this slow one and has already recorded the result for the key.
    if operation.completed_at is not None or operation.idempotency_key != attempted_key:
        return
    if is_declined:
        operation.decline_count += 1
    if operation.attempt_count >= FAILURE_ATTEMPT_COUNT:
        operation.failed_at = operation.failed_at or get_current_time()
        if is_declined and operation.kind is not PaymentOperationKind.VOID:
            operation.next_attempt_at = None
