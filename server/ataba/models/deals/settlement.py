from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ataba.domain.money import ZERO
from ataba.domain.settlement import SettlementKind
from ataba.models.base import Base, CreationTime, PrimaryKey
from ataba.models.orders.order import Order


class PayableBalance(Base):
    """What the platform owes a party, in its city's currency. Refund charges can make it negative."""

    __tablename__ = "payable_balances"

    # A store's id or a rider's user id.
    party_id: Mapped[UUID] = mapped_column(primary_key=True)
    amount: Mapped[Decimal]


class SettlementEntry(Base):
    """One change of a payable balance or of a rider's cash balance. Rows are never updated or deleted."""

    __tablename__ = "settlement_entries"
    __table_args__ = (Index(None, "party_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    # A store's id or a rider's user id.
    party_id: Mapped[UUID]
    kind: Mapped[SettlementKind]
    # Negative for a refund charge, a payout and a deposit.
    amount: Mapped[Decimal]
    # The parts of `amount` when a store is paid for an order; otherwise 0.
    items_amount: Mapped[Decimal] = mapped_column(default=ZERO)
    coupon_amount: Mapped[Decimal] = mapped_column(default=ZERO)
    commission_amount: Mapped[Decimal] = mapped_column(default=ZERO)
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), index=True)
    created_at: Mapped[CreationTime]

    order: Mapped[Order | None] = relationship()
