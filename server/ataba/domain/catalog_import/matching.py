"""Decides which existing item each row updates: by Ataba's id, then by SKU, then by name and section."""

from collections import defaultdict
from collections.abc import Hashable, Sequence

from ataba.domain.catalog_import.catalog import CatalogItem
from ataba.domain.catalog_import.enums import ImportField, RefusalCause
from ataba.domain.catalog_import.errors import RowError
from ataba.domain.catalog_import.rows import ItemRow
from ataba.domain.catalog_import.sections import DEFAULT_SECTION_KEY, SectionIndex
from ataba.domain.catalog_import.text import fold_text


class ItemMatcher:
    def __init__(self, rows: Sequence[ItemRow], items: Sequence[CatalogItem], sections: SectionIndex) -> None:
        self.sections = sections
        self.items_by_id = {str(item.id): item for item in items}
        self.items_by_sku = {item.sku: item for item in items if item.sku}
        # The section key is empty in the entries that span all sections.
        self.items_by_section_and_name: dict[tuple[str, str], list[CatalogItem]] = defaultdict(list)
        self.first_row_numbers: dict[Hashable, int] = {}

        # An item that any row names by id or SKU cannot be taken by another row's name.
        reserved_ids = {item.id for row in rows if (item := self._find_by_code(row))}
        for item in items:
            if item.id not in reserved_ids:
                self._index_names(item)

    def match_row(self, row: ItemRow) -> CatalogItem | None:
        """Return the item that `row` updates, or None for a new item. Call it once per row, in file order."""
        item = self._find_by_code(row)
        if item is not None:
            field = ImportField.ITEM_ID if row.item_id in self.items_by_id else ImportField.SKU
            self._claim_identity(row, field, item.id)
        if row.sku:
            if self.items_by_sku.get(row.sku, item) is not item:
                raise RowError(RefusalCause.SKU_TAKEN, ImportField.SKU)
            self._claim_identity(row, ImportField.SKU, row.sku)
        elif item is None:
            names = (self.sections.get_row_key(row), fold_text(row.name_en), fold_text(row.name_ar))
            self._claim_identity(row, row.name_field, names)
        return item or self._claim_by_name(row)

    def _index_names(self, item: CatalogItem) -> None:
        for name in {fold_text(item.name_en), fold_text(item.name_ar)} - {""}:
            for section_key in {"", self.sections.keys_by_id[item.section_id]}:
                self.items_by_section_and_name[section_key, name].append(item)

    def _find_by_code(self, row: ItemRow) -> CatalogItem | None:
        return self.items_by_id.get(row.item_id) or self.items_by_sku.get(row.sku)

    def _claim_identity(self, row: ItemRow, field: ImportField, identity: Hashable) -> None:
        first_row_number = self.first_row_numbers.setdefault(identity, row.number)
        if first_row_number != row.number:
            raise RowError(RefusalCause.DUPLICATE_ROW, field, first_row_number)

    def _claim_by_name(self, row: ItemRow) -> CatalogItem | None:
        """A name in another section is another item, as Mango is under both Juices and Ice cream."""
        candidates = self._list_candidates(row, self.sections.get_row_key(row)) or self._list_candidates(
            row, DEFAULT_SECTION_KEY
        )
        if len(candidates) > 1:
            candidates = [item for item in candidates if fold_text(item.name_ar) == fold_text(row.name_ar)]
            if len(candidates) != 1:
                raise RowError(RefusalCause.AMBIGUOUS_ITEM, row.name_field)
        if not candidates:
            return None
        self._claim_identity(row, row.name_field, candidates[0].id)
        return candidates[0]

    def _list_candidates(self, row: ItemRow, section_key: str) -> list[CatalogItem]:
        """Return the items with the row's English name or, where one side has none, its Arabic name."""
        items = self.items_by_section_and_name.get((section_key, fold_text(row.name_en))) or [
            item
            for item in self.items_by_section_and_name.get((section_key, fold_text(row.name_ar)), [])
            if not (item.name_en and row.name_en)
        ]
        if row.sku:
            return [item for item in items if not item.sku and item.id not in self.first_row_numbers]
        return items
