from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ataba.domain.enums import ApprovalStatus, VehicleType
from ataba.domain.geo import Point
from ataba.domain.money import ZERO
from ataba.domain.orders.ratings import calculate_rating_average
from ataba.models.accounts.user import User
from ataba.models.base import Base, CreationTime
from ataba.models.city import City


class Rider(Base):
    __tablename__ = "riders"
    __table_args__ = (Index(None, "status", "city_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"), index=True)
    vehicle_type: Mapped[VehicleType]
    plate_number: Mapped[str | None]

    status: Mapped[ApprovalStatus] = mapped_column(default=ApprovalStatus.PENDING)
    status_reason: Mapped[str | None]
    submitted_at: Mapped[CreationTime]

    is_available: Mapped[bool] = mapped_column(default=False)
    consecutive_expired_offer_count: Mapped[int] = mapped_column(default=0)
    # Cash collected and not yet deposited, in the city's currency.
    cash_balance: Mapped[Decimal] = mapped_column(default=ZERO)
    rating_sum: Mapped[int] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)

    # Only the latest location is stored.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    heading: Mapped[float | None]
    located_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()
    city: Mapped[City] = relationship()

    @property
    def location(self) -> Point | None:
        return None if self.lat is None or self.lng is None else Point(self.lat, self.lng)

    @property
    def rating_avg(self) -> float:
        return calculate_rating_average(self.rating_sum, self.rating_count)
