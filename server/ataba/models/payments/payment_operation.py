from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ataba.domain.money import ZERO
from ataba.models.base import Base, CreationTime, PrimaryKey
from ataba.models.orders.order import Order


class PaymentOperationKind(StrEnum):
    CAPTURE = auto()
    VOID = auto()
    REFUND = auto()


class PaymentOperation(Base):
    """A gateway call that a worker repeats until the gateway confirms it."""

    __tablename__ = "payment_operations"
    __table_args__ = (
        Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
        Index(None, "failed_at", postgresql_where=text("failed_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    kind: Mapped[PaymentOperationKind]
    # Zero for a void, which releases the whole authorization.
    amount: Mapped[Decimal] = mapped_column(default=ZERO)
    attempt_count: Mapped[int] = mapped_column(default=0)
    decline_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]
    # NULL once the operation is completed or waits for an admin.
    next_attempt_at: Mapped[datetime | None]
    # Set while the operation needs an admin's attention.
    failed_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]

    order: Mapped[Order] = relationship()

    @property
    def idempotency_key(self) -> str:
        """The key changes only after a decline, which the gateway would otherwise replay."""
        return f"{self.id}:{self.decline_count}"
