"""Refunds, and retries of gateway operations that failed."""

from decimal import Decimal
from uuid import UUID, uuid5

from sqlalchemy import exists, select

from ataba.domain.enums import OrderStatus
from ataba.domain.errors import FieldError, ReasonCode, RefusalError
from ataba.domain.money import validate_precision
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.models.operations.audit_entry import AuditAction
from ataba.models.operations.refund import Refund
from ataba.models.orders.order import Order
from ataba.models.payments.payment_operation import PaymentOperation
from ataba.schemas.admin.orders import RefundInput
from ataba.services.admin.audit import record_order_action
from ataba.services.core.transactions import commit_transaction
from ataba.services.orders.access import get_order_for_viewer
from ataba.services.orders.events import announce_order_change
from ataba.services.payments.operations import retry_failed_operations, schedule_refund
from ataba.services.rewards.earning import reverse_order_rewards
from ataba.services.settlement.entries import record_refund_charge


def refund_order(admin: User, order_id: UUID, refund_input: RefundInput) -> None:
    """Refund once per `idempotency_key`; a repeat of the same request succeeds without effect."""
    order = get_order_for_viewer(order_id, admin, lock=True)
    amount, bearer = refund_input.amount, refund_input.bearer
    _validate_refund(order, amount)
    refund_id = uuid5(order.id, str(refund_input.idempotency_key))
    if earlier_refund := db_session.get(Refund, refund_id):
        if (earlier_refund.amount, earlier_refund.bearer) != (amount, bearer):
            raise RefusalError(
                ReasonCode.ALREADY_RESOLVED, "idempotencyKey was already used with another amount or bearer"
            )
        return
    db_session.add(Refund(id=refund_id, order_id=order.id, amount=amount, bearer=bearer))
    # The payable balance is locked before the reward balance, as on delivery.
    record_refund_charge(order, amount, bearer)
    schedule_refund(order, amount, refund_id)
    reverse_order_rewards(order, amount)
    announce_order_change(order)
    record_order_action(
        admin, AuditAction.ORDER_REFUNDED, order, reason=refund_input.reason or None, amount=amount
    )
    commit_transaction()


def retry_payment(admin: User, order_id: UUID) -> None:
    order = get_order_for_viewer(order_id, admin, lock=True)
    has_failed = exists().where(
        PaymentOperation.order_id == order.id, PaymentOperation.failed_at.is_not(None)
    )
    if not db_session.scalar(select(has_failed)):
        raise RefusalError(ReasonCode.ALREADY_RESOLVED, f"order {order.id} has no failed payment operation")
    retry_failed_operations(order)
    record_order_action(admin, AuditAction.PAYMENT_RETRIED, order)
    commit_transaction()


def _validate_refund(order: Order, amount: Decimal) -> None:
    if order.status is not OrderStatus.DELIVERED:
        raise RefusalError(ReasonCode.ORDER_NOT_DELIVERED, f"order has status={order.status}")
    if amount <= 0:
        raise FieldError("amount", f"amount must be positive, got {amount}")
    validate_precision(amount, order.currency, "amount")
