"""The only writer of payable and cash balances. Each `record_*` function takes a locked order."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from ataba.domain.enums import CostBearer, PayMethod
from ataba.domain.errors import FieldError, ReasonCode, RefusalError
from ataba.domain.money import ZERO
from ataba.domain.settlement import (
    CASH_KINDS,
    SettlementKind,
    SettlementParty,
    StoreProceeds,
    calculate_store_proceeds,
)
from ataba.models.database import db_session
from ataba.models.deals.settlement import PayableBalance, SettlementEntry
from ataba.models.delivery.rider import Rider
from ataba.models.orders.order import Order
from ataba.services.core.transactions import lock_row


def get_payable_amount(party_id: UUID) -> Decimal:
    balance = db_session.get(PayableBalance, party_id)
    return balance.amount if balance else ZERO


def post_settlement_entry(entry: SettlementEntry) -> None:
    """Append `entry` and add its signed amount to the balance that its kind belongs to."""
    db_session.add(entry)
    if entry.kind in CASH_KINDS:
        lock_row(Rider, entry.party_id).cash_balance += entry.amount
        return
    db_session.execute(
        insert(PayableBalance)
        .values(party_id=entry.party_id, amount=entry.amount)
        .on_conflict_do_update(
            index_elements=["party_id"], set_={"amount": PayableBalance.amount + entry.amount}
        )
    )


def calculate_order_proceeds(order: Order) -> StoreProceeds:
    return calculate_store_proceeds(
        items_amount=sum((line.store_total for line in order.lines if line.removed_at is None), ZERO),
        coupon_amount=order.discount if order.discount_funded_by is CostBearer.STORE else ZERO,
        commission_percent=order.commission_percent,
        currency=order.currency,
    )


def record_delivery_settlement(order: Order) -> None:
    if order.rider_id is not None:
        if order.pay_method is PayMethod.CASH:
            _post_order_entry(order, order.rider_id, SettlementKind.CASH_COLLECTION, order.total)
        _post_order_entry(order, order.rider_id, SettlementKind.DELIVERY_PAY, order.rider_pay or ZERO)
    if order.store_id is not None:
        _post_store_proceeds(order, SettlementKind.SALE)


def record_refund_charge(order: Order, amount: Decimal, bearer: CostBearer) -> None:
    """Deduct `amount` from the payable balance of `bearer`. The platform has no balance."""
    if bearer is not CostBearer.PLATFORM:
        party_id = _get_party_id(order, SettlementParty(bearer), "bearer")
        _post_order_entry(order, party_id, SettlementKind.REFUND_CHARGE, -amount)


def record_cancellation_pay(order: Order, party: SettlementParty) -> None:
    """Credit `party` with what the delivery of `order` would have paid it, at most once."""
    party_id = _get_party_id(order, party, "party")
    is_paid = exists().where(SettlementEntry.order_id == order.id, SettlementEntry.party_id == party_id)
    if db_session.scalar(select(is_paid)):
        raise RefusalError(ReasonCode.ALREADY_RESOLVED, f"party={party} is already paid for order {order.id}")
    if party is SettlementParty.STORE:
        _post_store_proceeds(order, SettlementKind.CANCELLATION_PAY)
    else:
        _post_order_entry(order, party_id, SettlementKind.CANCELLATION_PAY, order.rider_pay or ZERO)


def _get_party_id(order: Order, party: SettlementParty, field_name: str) -> UUID:
    party_id = order.store_id if party is SettlementParty.STORE else order.rider_id
    if party_id is None:
        raise FieldError(field_name, f"{field_name}={party}, but order {order.id} has no {party}")
    return party_id


def _post_order_entry(order: Order, party_id: UUID, kind: SettlementKind, amount: Decimal) -> None:
    post_settlement_entry(SettlementEntry(party_id=party_id, kind=kind, amount=amount, order_id=order.id))


def _post_store_proceeds(order: Order, kind: SettlementKind) -> None:
    proceeds = calculate_order_proceeds(order)
    post_settlement_entry(
        SettlementEntry(
            party_id=order.store_id,
            kind=kind,
            amount=proceeds.net_amount,
            order_id=order.id,
            **proceeds._asdict(),
        )
    )
