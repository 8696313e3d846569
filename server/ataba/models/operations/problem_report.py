from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ataba.domain.enums import Role
from ataba.models.base import Base, CreationTime, PrimaryKey


class ProblemCategory(StrEnum):
    MISSING_ITEMS = auto()
    WRONG_ITEMS = auto()
    DAMAGED = auto()
    LATE = auto()
    NOT_RECEIVED = auto()
    PAYMENT = auto()
    CUSTOMER_UNREACHABLE = auto()
    WRONG_ADDRESS = auto()
    PIN_UNAVAILABLE = auto()
    VEHICLE_TROUBLE = auto()
    OTHER = auto()


class ProblemReport(Base):
    __tablename__ = "problem_reports"
    __table_args__ = (
        Index(None, "order_id", "reporter_id", unique=True, postgresql_where=text("resolved_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reporter_role: Mapped[Role]
    category: Mapped[ProblemCategory]
    description: Mapped[str]
    created_at: Mapped[CreationTime]
    resolved_at: Mapped[datetime | None]
    # The admin's answer to the reporter: a preset key that the app translates, or typed text.
    resolution: Mapped[str | None]
