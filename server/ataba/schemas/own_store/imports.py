from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from ataba.domain.catalog_import.enums import ImportField, ImportStatus, RefusalCause, RowOutcome
from ataba.domain.catalog_import.tables import MAX_COLUMN_COUNT
from ataba.domain.errors import ReasonCode
from ataba.schemas.base import Page, PageQuery, RequestModel, ResponseModel
from ataba.schemas.fields import Money


class ImportColumn(ResponseModel):
    letter: str
    header: str
    samples: list[str]
    field: ImportField | None


class ImportCounts(ResponseModel):
    new: int = 0
    changed: int = 0
    unchanged: int = 0
    refused: int = 0


class CatalogImportResponse(ResponseModel):
    id: UUID
    file_name: str
    currency: str
    status: ImportStatus
    error_code: ReasonCode | None = Field(
        description="Why it failed, or columns_missing on a preview that needs a column mapping."
    )
    error_row_number: int | None
    sheet_name: str | None = Field(description="The worksheet that was read, if the workbook has several.")
    columns: list[ImportColumn]
    counts: ImportCounts
    applied_count: int = Field(description="How many of the new and changed rows have been written.")


class ImportMappingInput(RequestModel):
    fields: list[ImportField | None] = Field(
        max_length=MAX_COLUMN_COUNT, description="What each column holds; null ignores the column."
    )

    @model_validator(mode="after")
    def validate_uniqueness(self) -> Self:
        mapped_fields = [field.value for field in self.fields if field is not None]
        if len(mapped_fields) != len(set(mapped_fields)):
            raise ValueError(f"fields must name each field at most once, got {mapped_fields}")
        return self


class ImportRowQuery(PageQuery):
    outcome: RowOutcome = Field(description="Unchanged rows are counted but not listed.")


class RowRefusal(ResponseModel):
    cause: RefusalCause
    column_index: int | None = Field(description="Null if the cause concerns the whole row.")
    value: str
    number: int | None = Field(description="The limit that was exceeded, or the row that this one repeats.")


class ImportRowResponse(ResponseModel):
    row_number: int
    name_en: str
    name_ar: str
    price: Money | None = None
    previous_price: Money | None = Field(default=None, description="Null unless the price changes.")
    changed_fields: list[ImportField] = Field(default_factory=list)
    refusal: RowRefusal | None = None


class ImportRowPage(Page[ImportRowResponse]):
    pass
