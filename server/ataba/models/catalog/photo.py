from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ataba.models.base import Base, CreationTime, PrimaryKey


class Photo(Base):
    __tablename__ = "photos"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("may_be_unused")),)

    id: Mapped[PrimaryKey]
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Set on upload and when a store or item drops the photo, so that the expiry task reads no other photo.
    may_be_unused: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]
