from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ataba.domain.geo import Point
from ataba.models.accounts.user import User
from ataba.models.base import Base, CreationTime, PrimaryKey
from ataba.models.city import City


class Address(Base):
    __tablename__ = "addresses"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"))
    label: Mapped[str]
    line: Mapped[str]
    notes: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    created_at: Mapped[CreationTime]

    user: Mapped[User] = relationship()
    city: Mapped[City] = relationship()

    @property
    def location(self) -> Point:
        return Point(self.lat, self.lng)
