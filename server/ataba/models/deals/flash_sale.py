from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ataba.models.base import Base, CreationTime, PrimaryKey
from ataba.models.catalog.item import Item


class FlashSale(Base):
    __tablename__ = "flash_sales"
    __table_args__ = (
        Index(None, "city_id", "ends_at"),
        Index(None, "store_id", "ends_at"),
        Index(None, "item_id", "ends_at"),
        Index(None, "city_id", "created_at", "id"),
        CheckConstraint("sold_count BETWEEN 0 AND stock_cap", "sold_count_range"),
        CheckConstraint("starts_at <= ends_at", "period_order"),
    )

    id: Mapped[PrimaryKey]
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"))
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"))
    sale_price: Mapped[Decimal]
    # The item's price when the sale was created; the store is paid this for each unit.
    reimbursed_price: Mapped[Decimal]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    stock_cap: Mapped[int]
    sold_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]

    item: Mapped[Item] = relationship()
