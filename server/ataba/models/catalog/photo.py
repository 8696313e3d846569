from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ataba.models.base import Base, CreationTime, PrimaryKey


class Photo(Base):
    __tablename__ = "photos"

    id: Mapped[PrimaryKey]
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[CreationTime]
