from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ataba.domain.catalog.hours import HoursOverride, StoreSchedule, WeeklyInterval, calculate_prep_minutes
from ataba.domain.enums import ApprovalStatus, StoreType
from ataba.domain.geo import Point
from ataba.domain.money import ZERO
from ataba.domain.orders.ratings import calculate_rating_average
from ataba.models.base import Base, CreationTime, PrimaryKey
from ataba.models.catalog.search_text import SearchText
from ataba.models.city import City


class Store(Base):
    __tablename__ = "stores"
    __table_args__ = (
        CheckConstraint("delivery_fee >= 0 AND min_order >= 0", "amounts_not_negative"),
        Index(None, "status", "city_id"),
    )

    id: Mapped[PrimaryKey]
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"), index=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    type: Mapped[StoreType]
    name_en: Mapped[str]
    name_ar: Mapped[str]
    search_text: Mapped[SearchText]
    cuisines: Mapped[list[str]] = mapped_column(default=list)
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id"), index=True)
    phone: Mapped[str | None]
    address_line: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    delivery_radius_km: Mapped[float] = mapped_column(default=7)
    delivery_fee: Mapped[Decimal] = mapped_column(default=ZERO)
    min_order: Mapped[Decimal] = mapped_column(default=ZERO)
    prep_minutes: Mapped[int] = mapped_column(default=15)

    status: Mapped[ApprovalStatus] = mapped_column(default=ApprovalStatus.PENDING)
    status_reason: Mapped[str | None]
    submitted_at: Mapped[CreationTime]

    # The operator's switch. `schedule` gives the effective state.
    is_accepting_orders: Mapped[bool] = mapped_column(default=True)
    paused_until: Mapped[datetime | None]
    hours: Mapped[list[WeeklyInterval]] = mapped_column(JSONB)
    hours_overrides: Mapped[list[HoursOverride]] = mapped_column(JSONB, default=list)
    busy_extra_minutes: Mapped[int] = mapped_column(default=0)
    busy_until: Mapped[datetime | None]
    consecutive_unanswered_count: Mapped[int] = mapped_column(default=0)

    rating_sum: Mapped[int] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)
    # Incremented by mark_catalog_changed; cached menus are keyed by it.
    catalog_version: Mapped[int] = mapped_column(default=0)

    city: Mapped[City] = relationship()

    @property
    def location(self) -> Point:
        return Point(self.lat, self.lng)

    @property
    def rating_avg(self) -> float:
        return calculate_rating_average(self.rating_sum, self.rating_count)

    @property
    def schedule(self) -> StoreSchedule:
        return StoreSchedule(
            time_zone=self.city.time_zone,
            weekly_hours=self.hours,
            overrides=self.hours_overrides,
            is_enabled=self.city.active
            and self.status is ApprovalStatus.APPROVED
            and self.is_accepting_orders,
            paused_until=self.paused_until,
        )

    def get_prep_minutes(self, instant: datetime) -> int:
        """Return the preparation time at `instant`, including busy mode."""
        return calculate_prep_minutes(self.prep_minutes, self.busy_extra_minutes, self.busy_until, instant)
