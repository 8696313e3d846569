from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ataba.models.base import Base, CreationTime, PrimaryKey
from ataba.models.orders.order import Order

IS_OPEN = text("closed_at IS NULL")


class OfferStatus(StrEnum):
    OPEN = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    EXPIRED = auto()
    WITHDRAWN = auto()
    # Accepted, after which the rider or an admin removed the assignment.
    UNASSIGNED = auto()


class Offer(Base):
    """A job proposed to one rider at a fixed pay."""

    __tablename__ = "offers"
    __table_args__ = (
        CheckConstraint("(status = 'open') = (closed_at IS NULL)", "open_until_closed"),
        Index("ix_offers_one_open_per_order", "order_id", unique=True, postgresql_where=IS_OPEN),
        Index("ix_offers_open_by_rider", "rider_id", postgresql_where=IS_OPEN),
    )

    id: Mapped[PrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    rider_id: Mapped[UUID] = mapped_column(ForeignKey("riders.user_id"))
    status: Mapped[OfferStatus] = mapped_column(default=OfferStatus.OPEN)
    pay: Mapped[Decimal]
    pickup_distance_km: Mapped[float]
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]

    order: Mapped[Order] = relationship()
