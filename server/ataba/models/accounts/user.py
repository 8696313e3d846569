import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ataba.domain.enums import Language, Role, Theme
from ataba.models.base import Base, CreationTime, PrimaryKey

# Omits 0, 1, I, L and O, which are easily confused.
REFERRAL_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
REFERRAL_CODE_LENGTH = 8


def generate_referral_code() -> str:
    return "".join(secrets.choice(REFERRAL_CODE_ALPHABET) for _ in range(REFERRAL_CODE_LENGTH))


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("phone IS NOT NULL OR email IS NOT NULL OR deleted_at IS NOT NULL", "has_identity"),
        CheckConstraint("referred_by_id <> id", "no_self_referral"),
    )

    id: Mapped[PrimaryKey]
    role: Mapped[Role] = mapped_column(default=Role.CUSTOMER)
    # Empty until onboarding is complete.
    name: Mapped[str] = mapped_column(default="")
    # `phone` and `email` are verified sign-in identities. `contact_phone` is unverified and only for calls.
    phone: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    contact_phone: Mapped[str | None] = mapped_column(index=True)
    language: Mapped[Language] = mapped_column(default=Language.EN)
    theme: Mapped[Theme] = mapped_column(default=Theme.SYSTEM)
    preferred_cuisines: Mapped[list[str]] = mapped_column(default=list)
    notify_orders: Mapped[bool] = mapped_column(default=True)
    notify_offers: Mapped[bool] = mapped_column(default=True)
    notify_chat: Mapped[bool] = mapped_column(default=True)
    referral_code: Mapped[str] = mapped_column(unique=True, default=generate_referral_code)
    referred_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    referral_settled_at: Mapped[datetime | None]
    is_deletion_pending: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None]
