from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ataba.domain.catalog.addons import AddonGroup
from ataba.models.base import Base, PrimaryKey
from ataba.models.catalog.search_text import SearchText
from ataba.models.catalog.store import Store

IS_NOT_ARCHIVED = text("archived_at IS NULL")
IS_SOLD_OUT = text("archived_at IS NULL AND NOT in_stock")


class MenuSection(Base):
    __tablename__ = "menu_sections"

    id: Mapped[PrimaryKey]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), index=True)
    name_en: Mapped[str]
    name_ar: Mapped[str]
    sort: Mapped[int]
    archived_at: Mapped[datetime | None]

    store: Mapped[Store] = relationship()


class Item(Base):
    __tablename__ = "items"
    __table_args__ = (
        CheckConstraint("price >= 0", "price_not_negative"),
        Index(None, "section_id", "sort", "id", postgresql_where=IS_NOT_ARCHIVED),
        Index(None, "store_id", "sku", unique=True, postgresql_where=IS_NOT_ARCHIVED),
        Index(None, "store_id", "sort", "id", postgresql_where=IS_SOLD_OUT),
        Index(
            "ix_items_search",
            "city_id",
            "store_id",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_where=IS_NOT_ARCHIVED,
            # In kilobytes. Every search reads the whole list of pending entries, which is 4 MB by default.
            postgresql_with={"gin_pending_list_limit": 256},
        ),
    )

    id: Mapped[PrimaryKey]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    # Copied from the store, so that a search index can filter by city.
    city_id: Mapped[UUID]
    section_id: Mapped[UUID] = mapped_column(ForeignKey("menu_sections.id"))
    # The store's own product code, by which a catalog import recognizes the item.
    sku: Mapped[str | None]
    name_en: Mapped[str]
    name_ar: Mapped[str]
    search_text: Mapped[SearchText]
    description_en: Mapped[str] = mapped_column(default="")
    description_ar: Mapped[str] = mapped_column(default="")
    price: Mapped[Decimal]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id"), index=True)
    in_stock: Mapped[bool] = mapped_column(default=True)
    addon_groups: Mapped[list[AddonGroup]] = mapped_column(JSONB, default=list)
    sort: Mapped[int]
    archived_at: Mapped[datetime | None]

    store: Mapped[Store] = relationship()
    section: Mapped[MenuSection] = relationship()
