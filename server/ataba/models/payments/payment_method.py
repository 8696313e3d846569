from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ataba.domain.enums import PayMethod
from ataba.models.base import Base, CreationTime, PrimaryKey


class PaymentMethod(Base):
    """A saved card or wallet. Only the gateway knows the number that `token` stands for."""

    __tablename__ = "payment_methods"
    __table_args__ = (UniqueConstraint("user_id", "token"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[PayMethod]
    token: Mapped[str]
    brand: Mapped[str]
    last_digits: Mapped[str]
    created_at: Mapped[CreationTime]
