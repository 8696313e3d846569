from uuid import UUID

from ataba.domain.errors import ReasonCode, RefusalError
from ataba.models.accounts.user import User
from ataba.models.operations.audit_entry import AuditAction
from ataba.services.admin.audit import record_order_action
from ataba.services.core.transactions import commit_transaction
from ataba.services.orders.access import get_order_for_viewer
from ataba.services.orders.events import announce_order_change


def waive_pin(admin: User, order_id: UUID) -> None:
    order = get_order_for_viewer(order_id, admin, lock=True)
    if order.finished_at is not None:
        raise RefusalError(ReasonCode.ORDER_NOT_EDITABLE, f"order has finished with status={order.status}")
    if order.delivery_pin is None:
        raise RefusalError(ReasonCode.ALREADY_RESOLVED, f"order {order.id} has no delivery PIN")
    order.delivery_pin = None
    order.pin_attempt_count = 0
    announce_order_change(order)
    record_order_action(admin, AuditAction.PIN_WAIVED, order)
    commit_transaction()
