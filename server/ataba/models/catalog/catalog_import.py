from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ataba.domain.catalog_import.enums import ImportStatus, RowOutcome
from ataba.domain.errors import ReasonCode
from ataba.models.base import Base, CreationTime, PrimaryKey
from ataba.models.catalog.store import Store


class CatalogImport(Base):
    """The file that a store uploaded last, and how far its import has come."""

    __tablename__ = "catalog_imports"

    id: Mapped[PrimaryKey]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), unique=True)
    file_name: Mapped[str]
    content: Mapped[bytes] = mapped_column(deferred=True)
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.READING)
    # When the operator last asked for work on it: the upload, a new mapping, or applying.
    requested_at: Mapped[CreationTime]
    error_code: Mapped[ReasonCode | None]
    error_row_number: Mapped[int | None]

    sheet_name: Mapped[str | None]
    # ImportColumn objects. Empty until the file has been read.
    columns: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    counts: Mapped[dict[RowOutcome, int]] = mapped_column(JSONB, default=dict)
    applied_count: Mapped[int] = mapped_column(default=0)

    store: Mapped[Store] = relationship()

    @property
    def currency(self) -> str:
        return self.store.city.currency


class CatalogImportRow(Base):
    """A new, changed or refused row of the preview."""

    __tablename__ = "catalog_import_rows"

    import_id: Mapped[UUID] = mapped_column(
        ForeignKey("catalog_imports.id", ondelete="CASCADE"), primary_key=True
    )
    outcome: Mapped[RowOutcome] = mapped_column(primary_key=True)
    row_number: Mapped[int] = mapped_column(primary_key=True)
    # An ImportRowResponse as JSON.
    summary: Mapped[str]
