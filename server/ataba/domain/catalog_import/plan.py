"""Compares a table with a catalog. The preview shows the resulting plan, and applying writes it."""

from collections.abc import Sequence
from typing import Any, NamedTuple
from uuid import uuid4

from ataba.domain.catalog.limits import MAX_ITEM_COUNT
from ataba.domain.catalog_import.catalog import Catalog, CatalogItem, CatalogSection
from ataba.domain.catalog_import.enums import ImportField, RefusalCause, RowOutcome
from ataba.domain.catalog_import.errors import RowError
from ataba.domain.catalog_import.headers import ColumnMapping, suggest_mapping
from ataba.domain.catalog_import.matching import ItemMatcher
from ataba.domain.catalog_import.platforms import flatten_platform_export
from ataba.domain.catalog_import.rows import ItemRow, RowParser, validate_characters
from ataba.domain.catalog_import.sections import SectionIndex
from ataba.domain.catalog_import.tables import Row, Table, read_table
from ataba.domain.catalog_import.text import clean_text

LANGUAGE_SAMPLE_SIZE = 100
TEXT_FIELD_NAMES = ("name_en", "name_ar", "description_en", "description_ar")


class RowResult(NamedTuple):
    """A refused row has `error`. Any other has `item`, and `previous_item` unless it is new."""

    row: Row
    item: CatalogItem | None = None
    previous_item: CatalogItem | None = None
    error: RowError | None = None

    @property
    def outcome(self) -> RowOutcome:
        if self.error is not None:
            return RowOutcome.REFUSED
        if self.previous_item is None:
            return RowOutcome.NEW
        return RowOutcome.UNCHANGED if self.item == self.previous_item else RowOutcome.CHANGED

    def get_changed_values(self) -> dict[str, object]:
        """Return the attributes of `item` that differ from `previous_item`, if the row has both."""
        if self.item is None or self.previous_item is None:
            return {}
        values = self.item._asdict()
        return {name: value for name, value in values.items() if value != getattr(self.previous_item, name)}


class ImportPlan(NamedTuple):
    results: Sequence[RowResult]
    new_sections: Sequence[CatalogSection]

    def count_outcomes(self) -> dict[RowOutcome, int]:
        outcomes = [result.outcome for result in self.results]
        return {outcome: outcomes.count(outcome) for outcome in RowOutcome}


def read_catalog_file(content: bytes) -> tuple[Table, ColumnMapping]:
    """Return the file's items as a table, and the mapping that its headers suggest."""
    table = flatten_platform_export(read_table(content))
    columns = [table.list_values(index, LANGUAGE_SAMPLE_SIZE) for index in range(len(table.headers))]
    return table, suggest_mapping(table.headers, columns)


def build_import_plan(table: Table, mapping: ColumnMapping, catalog: Catalog) -> ImportPlan:
    parser = RowParser(table, mapping, catalog)
    results = []
    parsed_rows = []
    for row in table.rows:
        try:
            parsed_rows.append((row, parser.parse_row(row)))
        except RowError as error:
            results.append(RowResult(row, error=error))

    builder = ItemBuilder(catalog)
    matcher = ItemMatcher([item_row for _, item_row in parsed_rows], catalog.items, builder.sections)
    for row, item_row in parsed_rows:
        try:
            previous_item = matcher.match_row(item_row)
            results.append(RowResult(row, builder.build_item(item_row, previous_item), previous_item))
        except RowError as error:
            results.append(RowResult(row, error=error))
    return ImportPlan(sorted(results, key=lambda result: result.row.number), builder.sections.new_sections)


class ItemBuilder:
    def __init__(self, catalog: Catalog) -> None:
        self.sections = SectionIndex(catalog.sections)
        self.item_count = len(catalog.items)
        self.last_sort = max((item.sort for item in catalog.items), default=0)

    def build_item(self, row: ItemRow, previous_item: CatalogItem | None) -> CatalogItem:
        """Return the item after `row` is applied. A value that the row does not give is kept."""
        # Other systems write 0 for "no price yet", which would give the item away.
        if row.price == 0 and (previous_item is None or previous_item.price != 0):
            raise RowError(RefusalCause.ZERO_PRICE, ImportField.PRICE)
        changed_texts = _collect_changed_texts(row, previous_item)
        item = self._position_item(row, previous_item)
        return item._replace(
            **changed_texts,
            price=row.price,
            sku=row.sku or item.sku,
            in_stock=item.in_stock if row.in_stock is None else row.in_stock,
        )

    def _position_item(self, row: ItemRow, item: CatalogItem | None) -> CatalogItem:
        """Return `item`, or a new item, in the row's section. An item that enters a section goes last."""
        if item is None and self.item_count >= MAX_ITEM_COUNT:
            raise RowError(RefusalCause.TOO_MANY_ITEMS, None, MAX_ITEM_COUNT)
        section_id = self.sections.resolve_section_id(row, item.section_id if item else None)
        self.last_sort += 1
        if item is None:
            self.item_count += 1
            return CatalogItem(uuid4(), section_id, self.last_sort, row.price)
        return (
            item
            if section_id == item.section_id
            else item._replace(section_id=section_id, sort=self.last_sort)
        )


def _collect_changed_texts(row: ItemRow, item: CatalogItem | None) -> dict[str, Any]:
    changed_texts = {}
    for field_name in TEXT_FIELD_NAMES:
        text = getattr(row, field_name)
        if not text or (item is not None and text == clean_text(getattr(item, field_name))):
            continue
        validate_characters(text, field_name)
        changed_texts[field_name] = text
    return changed_texts
