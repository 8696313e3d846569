"""Turns the cells of one row into the values of an item."""

import re
from decimal import Decimal
from functools import cache
from typing import NamedTuple

from ataba.domain.catalog import limits
from ataba.domain.catalog_import.catalog import Catalog
from ataba.domain.catalog_import.enums import ImportField, RefusalCause
from ataba.domain.catalog_import.errors import RowError
from ataba.domain.catalog_import.headers import ColumnMapping
from ataba.domain.catalog_import.prices import PriceParser
from ataba.domain.catalog_import.tables import Row, Table
from ataba.domain.catalog_import.text import LOST_CHARACTERS_PATTERN, fold_sku, fold_text
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.domain.text import normalize_digits

MAX_LENGTHS: dict[str, int] = {
    ImportField.NAME_EN: limits.MAX_NAME_LENGTH,
    ImportField.NAME_AR: limits.MAX_NAME_LENGTH,
    ImportField.SECTION_EN: limits.MAX_SECTION_NAME_LENGTH,
    ImportField.SECTION_AR: limits.MAX_SECTION_NAME_LENGTH,
    ImportField.DESCRIPTION_EN: limits.MAX_DESCRIPTION_LENGTH,
    ImportField.DESCRIPTION_AR: limits.MAX_DESCRIPTION_LENGTH,
    ImportField.SKU: limits.MAX_SKU_LENGTH,
    ImportField.ITEM_ID: limits.MAX_SKU_LENGTH,
}
# Keys are folded.
STOCK_BY_WORD = {
    **dict.fromkeys(["yes", "y", "true", "in stock", "instock", "available", "نعم", "متوفر", "متاح"], True),
    **dict.fromkeys(["no", "n", "false", "out of stock", "outofstock", "sold out", "unavailable"], False),
    **dict.fromkeys(["backorder", "لا", "غير متوفر", "غير متاح", "نفد", "نفذ"], False),
}
FORMULA_ERRORS = {"#NULL!", "#DIV/0!", "#VALUE!", "#REF!", "#NAME?", "#NUM!", "#N/A"}
TOTAL_LABELS = {"total", "totals", "grand total", "الاجمالي", "اجمالي", "المجموع"}

QUANTITY_PATTERN = re.compile(r"-?[0-9]+([.,][0-9]+)?")
# What Excel saves in a CSV file in place of a barcode.
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[0-9]([.,][0-9]+)?E\+[0-9]+")


class ItemRow(NamedTuple):
    """Empty text and None mean that the file does not give the value."""

    number: int
    price: Decimal
    in_stock: bool | None
    name_en: str = ""
    name_ar: str = ""
    section_en: str = ""
    section_ar: str = ""
    description_en: str = ""
    description_ar: str = ""
    sku: str = ""
    item_id: str = ""

    @property
    def name_field(self) -> ImportField:
        return ImportField.NAME_EN if self.name_en else ImportField.NAME_AR


def has_required_columns(mapping: ColumnMapping) -> bool:
    return ImportField.PRICE in mapping and (ImportField.NAME_EN in mapping or ImportField.NAME_AR in mapping)


def validate_required_columns(mapping: ColumnMapping) -> None:
    if not has_required_columns(mapping):
        raise RefusalError(
            ReasonCode.COLUMNS_MISSING,
            f"columns must include a name and a price, got {[field.value for field in mapping]}",
        )


def validate_characters(text: str, field_name: str) -> None:
    """Call it only for text that the import would write, so that any export imports back unchanged."""
    if LOST_CHARACTERS_PATTERN.search(text):
        raise RowError(RefusalCause.LOST_CHARACTERS, ImportField(field_name))


class RowParser:
    def __init__(self, table: Table, mapping: ColumnMapping, catalog: Catalog) -> None:
        validate_required_columns(mapping)
        self.table = table
        self.mapping = mapping
        self.existing_skus = {item.sku for item in catalog.items if item.sku}
        self.skus_by_key = {fold_sku(sku): sku for sku in sorted(self.existing_skus, reverse=True)}
        self.text_columns = [(field.value, index) for field, index in mapping.items() if field in MAX_LENGTHS]
        price_texts = {row.get_cell(mapping[ImportField.PRICE]) for row in table.rows}
        self.parse_price = cache(PriceParser(catalog.currency, price_texts).parse_price)
        # Some programs end every row but the header with a delimiter.
        self.padded_cell_count = min((len(row.cells) for row in table.rows), default=0)

    def get_cell(self, row: Row, field: ImportField) -> str:
        return row.get_cell(self.mapping.get(field))

    def parse_row(self, row: Row) -> ItemRow:
        self._validate_shape(row)
        texts = {field_name: row.get_cell(index) for field_name, index in self.text_columns}
        self._validate_texts(texts)
        if texts.get("sku") and texts["sku"] not in self.existing_skus:
            texts["sku"] = self.skus_by_key.get(fold_sku(texts["sku"]), texts["sku"])
        price = self.parse_price(self.get_cell(row, ImportField.PRICE))
        return ItemRow(row.number, price, _parse_stock(self.get_cell(row, ImportField.IN_STOCK)), **texts)

    def _validate_shape(self, row: Row) -> None:
        # An unquoted "12,5" would otherwise be read as 12.
        extra_cells = row.cells[self.table.max_cell_count :]
        if any(extra_cells) or (extra_cells and len(row.cells) > self.padded_cell_count):
            raise RowError(RefusalCause.EXTRA_CELLS, None)
        is_last_row = row is self.table.rows[-1]
        if is_last_row and not self.get_cell(row, ImportField.ITEM_ID):
            label = next(filter(None, row.cells), "")
            if fold_text(label).rstrip(":") in TOTAL_LABELS:
                raise RowError(RefusalCause.TOTAL_ROW, None)

    def _validate_texts(self, texts: dict[str, str]) -> None:
        for field_name, text in texts.items():
            if len(text) > MAX_LENGTHS[field_name]:
                raise RowError(RefusalCause.TEXT_TOO_LONG, ImportField(field_name), MAX_LENGTHS[field_name])
            if text in FORMULA_ERRORS:
                raise RowError(RefusalCause.FORMULA_ERROR, ImportField(field_name))
        if not (texts.get("name_en") or texts.get("name_ar")):
            name_field = ImportField.NAME_EN if ImportField.NAME_EN in self.mapping else ImportField.NAME_AR
            raise RowError(RefusalCause.MISSING_NAME, name_field)
        if SCIENTIFIC_NOTATION_PATTERN.fullmatch(texts.get("sku", "")):
            raise RowError(RefusalCause.ROUNDED_SKU, ImportField.SKU)


def _parse_stock(text: str) -> bool | None:
    if not text:
        return None
    word = normalize_digits(fold_text(text))
    if QUANTITY_PATTERN.fullmatch(word):
        return Decimal(word.replace(",", ".")) > 0
    if word not in STOCK_BY_WORD:
        raise RowError(RefusalCause.INVALID_STOCK, ImportField.IN_STOCK)
    return STOCK_BY_WORD[word]
