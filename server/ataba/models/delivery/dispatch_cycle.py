from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ataba.models.base import Base


class DispatchCycle(Base):
    """A city's latest dispatch cycle. A running cycle holds the lock on this row."""

    __tablename__ = "dispatch_cycles"

    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"), primary_key=True)
    started_at: Mapped[datetime]
