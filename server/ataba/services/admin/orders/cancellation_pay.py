"""Paying a store or rider for the work done on an order that was then cancelled."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from ataba.domain.enums import OrderStatus
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.domain.money import format_money
from ataba.domain.settlement import SettlementKind, SettlementParty
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.models.deals.settlement import SettlementEntry
from ataba.models.operations.audit_entry import AuditAction
from ataba.models.orders.order import Order
from ataba.schemas.admin.orders import CancellationPayResponse
from ataba.services.admin.audit import record_order_action
from ataba.services.core.transactions import commit_transaction
from ataba.services.orders.access import get_order_for_viewer
from ataba.services.settlement.entries import calculate_order_proceeds, record_cancellation_pay

AUDIT_ACTIONS = {
    SettlementParty.STORE: AuditAction.STORE_PAY_APPROVED,
    SettlementParty.RIDER: AuditAction.RIDER_PAY_APPROVED,
}


def list_cancellation_pays(order: Order) -> list[CancellationPayResponse]:
    amounts_by_party = _calculate_payable_amounts(order)
    if not amounts_by_party:
        return []
    party_ids = {SettlementParty.STORE: order.store_id, SettlementParty.RIDER: order.rider_id}
    paid_party_ids = db_session.scalars(
        select(SettlementEntry.party_id).filter_by(order_id=order.id, kind=SettlementKind.CANCELLATION_PAY)
    ).all()
    return [
        CancellationPayResponse(
            party=party,
            amount=format_money(amount, order.currency),
            is_approved=party_ids[party] in paid_party_ids,
        )
        for party, amount in amounts_by_party.items()
    ]


def approve_cancellation_pay(admin: User, order_id: UUID, party: SettlementParty) -> None:
    order = get_order_for_viewer(order_id, admin, lock=True)
    amount = _calculate_payable_amounts(order).get(party)
    if amount is None:
        raise RefusalError(
            ReasonCode.ORDER_NOT_EDITABLE, f"party={party} has no cancellation pay due on order {order.id}"
        )
    record_cancellation_pay(order, party)
    record_order_action(admin, AUDIT_ACTIONS[party], order, amount=amount)
    commit_transaction()


def _calculate_payable_amounts(order: Order) -> dict[SettlementParty, Decimal]:
    """A store qualifies if it had accepted the order, and a rider if the job was theirs when it ended."""
    if order.status is not OrderStatus.CANCELLED:
        return {}
    amounts_by_party = {}
    if order.store_id is not None and any(event.status is OrderStatus.ACCEPTED for event in order.events):
        amounts_by_party[SettlementParty.STORE] = calculate_order_proceeds(order).net_amount
    if order.rider_id is not None and order.rider_pay is not None:
        amounts_by_party[SettlementParty.RIDER] = order.rider_pay
    return amounts_by_party
