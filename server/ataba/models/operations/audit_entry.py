from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ataba.models.accounts.user import User
from ataba.models.base import Base, CreationTime


class AuditAction(StrEnum):
    CITY_CREATED = auto()
    CITY_UPDATED = auto()
    CITY_ACTIVATED = auto()
    CITY_DEACTIVATED = auto()

    STORE_APPROVED = auto()
    STORE_DECLINED = auto()
    STORE_SUSPENDED = auto()
    STORE_RESTORED = auto()
    RIDER_APPROVED = auto()
    RIDER_DECLINED = auto()
    RIDER_SUSPENDED = auto()
    RIDER_RESTORED = auto()
    REVIEW_HIDDEN = auto()
    REVIEW_RESTORED = auto()

    ORDER_OFFERED = auto()
    RIDER_UNASSIGNED = auto()
    ORDER_CANCELLED = auto()
    STORE_PAY_APPROVED = auto()
    RIDER_PAY_APPROVED = auto()
    ORDER_REFUNDED = auto()
    PIN_WAIVED = auto()
    PAYMENT_RETRIED = auto()
    PROBLEM_RESOLVED = auto()

    COUPON_CREATED = auto()
    COUPON_UPDATED = auto()
    COUPON_ENDED = auto()
    COUPON_REVOKED = auto()
    FLASH_SALE_CREATED = auto()
    FLASH_SALE_UPDATED = auto()
    FLASH_SALE_ENDED = auto()
    REWARD_RULE_UPDATED = auto()

    DEPOSIT_RECORDED = auto()
    PAYOUT_RECORDED = auto()


class AuditEntry(Base):
    __tablename__ = "audit_entries"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    admin_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[AuditAction]
    subject_en: Mapped[str]
    subject_ar: Mapped[str]
    # A person is referenced instead of named, so that deleting their data leaves no name in the log.
    subject_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), index=True)
    # A preset reason key that the app translates, or text that the admin typed.
    reason: Mapped[str | None]
    amount: Mapped[Decimal | None]
    currency: Mapped[str | None]
    created_at: Mapped[CreationTime]

    admin: Mapped[User] = relationship(foreign_keys=[admin_id])
    subject_user: Mapped[User | None] = relationship(foreign_keys=[subject_user_id])
