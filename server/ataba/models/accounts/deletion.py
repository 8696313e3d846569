from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ataba.models.base import Base, CreationTime


class DeletionStatus(StrEnum):
    RECEIVED = auto()
    DONE = auto()


class DeletionRequest(Base):
    __tablename__ = "deletion_requests"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    status: Mapped[DeletionStatus] = mapped_column(default=DeletionStatus.RECEIVED, index=True)
    created_at: Mapped[CreationTime]
    due_at: Mapped[datetime]


class DeletedIdentity(Base):
    """The keyed hash of a deleted user's phone or e-mail. Such an identity earns no referral bonus."""

    __tablename__ = "deleted_identities"

    identity_hash: Mapped[str] = mapped_column(primary_key=True)
