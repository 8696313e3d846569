from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ataba.domain.money import ZERO
from ataba.domain.rewards import LedgerKind
from ataba.models.base import Base, CreationTime, PrimaryKey
from ataba.models.orders.order import Order


class RewardBalance(Base):
    """The sums of a user's ledger entries in one currency. A missing row means zero balances."""

    __tablename__ = "reward_balances"
    __table_args__ = (CheckConstraint("points >= 0 AND cashback >= 0", "not_negative"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    currency: Mapped[str] = mapped_column(primary_key=True)
    points: Mapped[int] = mapped_column(BigInteger, default=0)
    cashback: Mapped[Decimal] = mapped_column(default=ZERO)


class LedgerEntry(Base):
    """One change of a reward balance. Rows are never updated or deleted."""

    __tablename__ = "ledger_entries"
    __table_args__ = (Index(None, "user_id", "created_at", "sequence_number"),)

    id: Mapped[PrimaryKey]
    # Orders the entries that have the same `created_at`.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    currency: Mapped[str]
    kind: Mapped[LedgerKind]
    # Points or money, depending on `kind`. Negative for a debit.
    amount: Mapped[Decimal]
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), index=True)
    created_at: Mapped[CreationTime]

    order: Mapped[Order | None] = relationship()
