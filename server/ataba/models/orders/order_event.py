from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ataba.domain.enums import OrderStatus
from ataba.domain.orders.transitions import Actor
from ataba.models.base import Base, CreationTime


class OrderEvent(Base):
    __tablename__ = "order_events"
    __table_args__ = (Index(None, "actor_id", postgresql_where=text("reason IS NOT NULL")),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    status: Mapped[OrderStatus]
    actor: Mapped[Actor]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # A preset reason key that the app translates, or text that the actor typed.
    reason: Mapped[str | None]
    created_at: Mapped[CreationTime]
