from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ataba.domain.enums import CostBearer
from ataba.models.base import Base, CreationTime, PrimaryKey


class Refund(Base):
    """An admin's refund of a delivered order. An order's refunds add up to its `refunded_amount`."""

    __tablename__ = "refunds"
    __table_args__ = (CheckConstraint("amount > 0", "amount_positive"),)

    # Derived from the idempotency key, so that a repeated request refunds once.
    id: Mapped[PrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    amount: Mapped[Decimal]
    bearer: Mapped[CostBearer]
    created_at: Mapped[CreationTime]
