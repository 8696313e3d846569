from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ataba.domain.enums import Language, SignInChannel
from ataba.models.base import Base, CreationTime, PrimaryKey


class SignInChallenge(Base):
    """One row per recipient, so that attempt and request counts outlive any single code."""

    __tablename__ = "sign_in_challenges"

    recipient: Mapped[str] = mapped_column(primary_key=True)
    channel: Mapped[SignInChannel]
    language: Mapped[Language] = mapped_column(default=Language.EN)
    code_hash: Mapped[str | None]
    requested_at: Mapped[datetime] = mapped_column(index=True)
    request_count: Mapped[int] = mapped_column(default=0)
    request_window_started_at: Mapped[CreationTime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
    # Set until a sender has accepted the code.
    retry_at: Mapped[datetime | None] = mapped_column(index=True)


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
