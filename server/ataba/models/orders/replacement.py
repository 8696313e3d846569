from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ataba.models.base import Base
from ataba.models.catalog.item import Item
from ataba.models.orders.order_line import OrderLine


class ReplacementProposal(Base):
    """An item that the store offers for a missing line. The row exists only until it is resolved."""

    __tablename__ = "replacement_proposals"

    line_id: Mapped[UUID] = mapped_column(ForeignKey("order_lines.id"), primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"))
    # The item's price when it was proposed, so that the customer pays what they were shown.
    item_price: Mapped[Decimal]
    expires_at: Mapped[datetime]

    line: Mapped[OrderLine] = relationship()
    item: Mapped[Item] = relationship()
