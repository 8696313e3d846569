from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, case
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from ataba.domain.deals import Season
from ataba.domain.enums import CostBearer
from ataba.domain.money import ZERO
from ataba.models.base import Base, CreationTime, PrimaryKey
from ataba.models.catalog.store import Store
from ataba.models.city import City


class Coupon(Base):
    """A discount. One without a `code` is a promotion, which applies automatically."""

    __tablename__ = "coupons"
    __table_args__ = (
        UniqueConstraint("city_id", "code"),
        Index(None, "city_id", "ends_at"),
        Index(None, "store_id", "ends_at"),
        Index(None, "city_id", "funded_by", "created_at", "id"),
        CheckConstraint("(percent IS NULL) <> (fixed IS NULL)", "percent_or_fixed"),
        CheckConstraint("percent BETWEEN 1 AND 100", "percent_range"),
        CheckConstraint("used_count >= 0 AND used_count <= max_uses", "used_count_range"),
        CheckConstraint("starts_at <= ends_at", "period_order"),
    )

    id: Mapped[PrimaryKey]
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"))
    store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id"))
    funded_by: Mapped[CostBearer]
    code: Mapped[str | None]
    title_en: Mapped[str]
    title_ar: Mapped[str]
    season: Mapped[Season | None]
    percent: Mapped[int | None]
    fixed: Mapped[Decimal | None]
    max_discount: Mapped[Decimal | None]
    min_subtotal: Mapped[Decimal] = mapped_column(default=ZERO)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    # NULL means unlimited.
    max_uses: Mapped[int | None]
    per_user_uses: Mapped[int | None]
    used_count: Mapped[int] = mapped_column(default=0)
    # An admin ended this store-funded coupon, so the store cannot run it again.
    revoked_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    # Customers see city-wide coupons before those of single stores.
    display_rank: Mapped[int] = column_property(case((store_id.is_(None), 0), else_=1), deferred=True)

    city: Mapped[City] = relationship()
    store: Mapped[Store | None] = relationship()
