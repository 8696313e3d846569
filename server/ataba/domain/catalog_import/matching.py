"""Decides which existing item each row updates: by Ataba's id, then by SKU, then by name and section."""

from collections import defaultdict
from collections.abc import Hashable, Iterator, Sequence

from ataba.domain.catalog_import.catalog import CatalogItem
from ataba.domain.catalog_import.enums import ImportField, RefusalCause
from ataba.domain.catalog_import.errors import RowError
from ataba.domain.catalog_import.rows import ItemRow
from ataba.domain.catalog_import.sections import DEFAULT_SECTION_KEY, SectionIndex
from ataba.domain.catalog_import.text import fold_text

# Values of "section", "name_en", "name_ar" and "sku". Names are folded.
Attributes = dict[str, str]


class ItemIndex:
    """Finds items by any combination of attributes, building one hash index per combination."""

    def __init__(self, entries: Sequence[tuple[Attributes, CatalogItem]]) -> None:
        self.entries = entries
        self.indexes: dict[tuple[str, ...], dict[tuple[str, ...], list[CatalogItem]]] = {}

    def find_items(self, criteria: Attributes) -> list[CatalogItem]:
        names = tuple(criteria)
        if names not in self.indexes:
            self.indexes[names] = defaultdict(list)
            for attributes, item in self.entries:
                self.indexes[names][tuple(attributes[name] for name in names)].append(item)
        return self.indexes[names].get(tuple(criteria.values()), [])


class ItemMatcher:
    def __init__(self, rows: Sequence[ItemRow], items: Sequence[CatalogItem], sections: SectionIndex) -> None:
        self.sections = sections
        self.items_by_id = {str(item.id): item for item in items}
        self.items_by_sku = {item.sku: item for item in items if item.sku}
        self.first_row_numbers: dict[Hashable, int] = {}
        # An item that any row names by id or SKU cannot be taken by another row's name.
        reserved_ids = {item.id for row in rows if (item := self._find_by_code(row))}
        self.unreserved_items = ItemIndex(
            [(self._get_attributes(item), item) for item in items if item.id not in reserved_ids]
        )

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

    def _get_attributes(self, item: CatalogItem) -> Attributes:
        return {
            "section": self.sections.keys_by_id[item.section_id],
            "name_en": fold_text(item.name_en),
            "name_ar": fold_text(item.name_ar),
            "sku": item.sku or "",
        }

    def _find_by_code(self, row: ItemRow) -> CatalogItem | None:
        return self.items_by_id.get(row.item_id) or self.items_by_sku.get(row.sku)

    def _claim_identity(self, row: ItemRow, field: ImportField, identity: Hashable) -> None:
        first_row_number = self.first_row_numbers.setdefault(identity, row.number)
        if first_row_number != row.number:
            raise RowError(RefusalCause.DUPLICATE_ROW, field, first_row_number)

    def _claim_by_name(self, row: ItemRow) -> CatalogItem | None:
        for criteria in self._iterate_criteria(row):
            items = self.unreserved_items.find_items(criteria)
            if len(items) > 1:
                raise RowError(RefusalCause.AMBIGUOUS_ITEM, row.name_field)
            # An item that an earlier row has claimed leaves a row with its own SKU to be a new item.
            if items and not (row.sku and items[0].id in self.first_row_numbers):
                self._claim_identity(row, row.name_field, items[0].id)
                return items[0]
        return None

    def _iterate_criteria(self, row: ItemRow) -> Iterator[Attributes]:
        """Yield the attributes of the item that `row` may mean, most specific first.

        A name in another section is another item, as Mango is under both Juices and Ice cream.
        """
        name_en, name_ar = fold_text(row.name_en), fold_text(row.name_ar)
        if name_en and name_ar:
            name_criteria = [
                {"name_en": name_en, "name_ar": name_ar},
                {"name_en": name_en},
                {"name_en": "", "name_ar": name_ar},
            ]
        else:
            name_criteria = [{"name_en": name_en} if name_en else {"name_ar": name_ar}]
        section_key = self.sections.get_row_key(row)
        section_criteria = (
            [{"section": section_key}, {"section": DEFAULT_SECTION_KEY}] if section_key else [{}]
        )
        sku_criterion = {"sku": ""} if row.sku else {}
        for section_criterion in section_criteria:
            for name_criterion in name_criteria:
                yield section_criterion | name_criterion | sku_criterion
