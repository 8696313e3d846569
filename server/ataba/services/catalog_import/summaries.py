"""Describes the columns of a file and the rows of an import plan."""

from ataba.domain.catalog_import.enums import ImportField
from ataba.domain.catalog_import.headers import ColumnMapping
from ataba.domain.catalog_import.plan import RowResult
from ataba.domain.catalog_import.tables import Table, format_column_letter
from ataba.domain.money import format_money
from ataba.models.catalog.catalog_import import CatalogImport
from ataba.schemas.own_store.imports import ImportColumn, ImportRowResponse, RowRefusal

SAMPLE_COUNT = 3
MAX_EXCERPT_LENGTH = 150
FIELDS_BY_ITEM_ATTRIBUTE = {"section_id": ImportField.SECTION_EN} | {
    field.value: field for field in ImportField
}


def describe_columns(table: Table, mapping: ColumnMapping) -> list[ImportColumn]:
    fields_by_index = {index: field for field, index in mapping.items()}
    return [
        ImportColumn(
            letter=format_column_letter(index),
            header=header[:MAX_EXCERPT_LENGTH],
            samples=[value[:MAX_EXCERPT_LENGTH] for value in table.list_values(index, SAMPLE_COUNT)],
            field=fields_by_index.get(index),
        )
        for index, header in enumerate(table.headers)
    ]


def get_saved_mapping(catalog_import: CatalogImport) -> ColumnMapping:
    fields = [column["field"] for column in catalog_import.columns]
    return {ImportField(field): index for index, field in enumerate(fields) if field is not None}


def describe_row(result: RowResult, mapping: ColumnMapping, currency: str) -> ImportRowResponse:
    row, item, previous_item, error = result

    def get_excerpt(column_index: int | None) -> str:
        return row.get_cell(column_index)[:MAX_EXCERPT_LENGTH]

    summary = ImportRowResponse(
        row_number=row.number,
        name_en=get_excerpt(mapping.get(ImportField.NAME_EN)),
        name_ar=get_excerpt(mapping.get(ImportField.NAME_AR)),
        price=format_money(item.price, currency) if item else None,
    )
    if error:
        column_index = mapping.get(error.field) if error.field else None
        summary.refusal = RowRefusal(
            cause=error.cause, column_index=column_index, value=get_excerpt(column_index), number=error.number
        )
    changed_values = result.get_changed_values()
    summary.changed_fields = [
        field for name, field in FIELDS_BY_ITEM_ATTRIBUTE.items() if name in changed_values
    ]
    if previous_item and "price" in changed_values:
        summary.previous_price = format_money(previous_item.price, currency)
    return summary
