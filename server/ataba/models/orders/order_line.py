from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ataba.domain.catalog.addons import AddonOption
from ataba.models.base import Base, PrimaryKey


class OrderLine(Base):
    """A snapshot of an item as it was ordered. Unit prices include the add-ons."""

    __tablename__ = "order_lines"
    __table_args__ = (CheckConstraint("qty > 0 AND flash_qty BETWEEN 0 AND qty", "quantity_range"),)

    id: Mapped[PrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    sort: Mapped[int]
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"))
    name_en: Mapped[str]
    name_ar: Mapped[str]
    qty: Mapped[int]
    addons: Mapped[list[AddonOption]] = mapped_column(JSONB, default=list)
    note: Mapped[str] = mapped_column(default="")
    unit_price: Mapped[Decimal]
    # `flash_qty` of the `qty` units are charged at `flash_unit_price`.
    flash_sale_id: Mapped[UUID | None] = mapped_column(ForeignKey("flash_sales.id"))
    flash_qty: Mapped[int] = mapped_column(default=0)
    flash_unit_price: Mapped[Decimal | None]
    line_total: Mapped[Decimal]
    # The line at the store's own prices, with flash units at their reimbursed price.
    store_total: Mapped[Decimal]
    # Set when the item was missing. A removed line counts toward no total.
    removed_at: Mapped[datetime | None]
