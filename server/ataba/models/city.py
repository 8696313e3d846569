from decimal import Decimal

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ataba.domain.geo import Point, calculate_distance_km
from ataba.domain.money import ZERO
from ataba.models.base import Base, CreationTime, PrimaryKey, Rate


class City(Base):
    __tablename__ = "cities"
    __table_args__ = (
        CheckConstraint("commission_percent BETWEEN 0 AND 100", "commission_percent_range"),
        CheckConstraint("cashback_percent BETWEEN 0 AND 100", "cashback_percent_range"),
    )

    id: Mapped[PrimaryKey]
    name_en: Mapped[str]
    name_ar: Mapped[str]
    country: Mapped[str]
    currency: Mapped[str]
    time_zone: Mapped[str]
    active: Mapped[bool] = mapped_column(default=False)
    lat: Mapped[float]
    lng: Mapped[float]
    radius_km: Mapped[float]
    commission_percent: Mapped[Rate]

    rider_base_pay: Mapped[Decimal]
    rider_pay_per_km: Mapped[Decimal]
    rider_cash_limit: Mapped[Decimal]

    parcel_base_fee: Mapped[Decimal]
    parcel_fee_per_km: Mapped[Decimal]
    parcel_medium_surcharge: Mapped[Decimal]
    parcel_large_surcharge: Mapped[Decimal]

    # The reward rule. A new city grants no rewards until an admin sets it.
    points_per_unit: Mapped[Rate] = mapped_column(default=ZERO)
    point_value: Mapped[Rate] = mapped_column(default=ZERO)
    cashback_percent: Mapped[Rate] = mapped_column(default=ZERO)
    referral_bonus: Mapped[Decimal] = mapped_column(default=ZERO)

    created_at: Mapped[CreationTime]

    @property
    def center(self) -> Point:
        return Point(self.lat, self.lng)

    def contains_point(self, point: Point) -> bool:
        return calculate_distance_km(self.center, point) <= self.radius_km
