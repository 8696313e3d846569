import re
from collections.abc import Sequence
from uuid import UUID, uuid4

from ataba.domain.catalog.limits import MAX_SECTION_COUNT
from ataba.domain.catalog_import.catalog import CatalogSection
from ataba.domain.catalog_import.enums import ImportField, RefusalCause
from ataba.domain.catalog_import.errors import RowError
from ataba.domain.catalog_import.rows import ItemRow, validate_characters
from ataba.domain.catalog_import.text import fold_text

# The section of a new item whose row names none.
DEFAULT_SECTION_NAMES = ("General", "أصناف عامة")
DEFAULT_SECTION_KEY = fold_text(DEFAULT_SECTION_NAMES[0])
SLUG_PATTERN = re.compile(r"[a-z_]+")


class SectionIndex:
    """Finds the section that a row names, in either language, and collects the sections to create.

    A section's key is its folded English name, or its Arabic name if it has no English one.
    """

    def __init__(self, sections: Sequence[CatalogSection]) -> None:
        self.new_sections: list[CatalogSection] = []
        self.keys_by_id: dict[UUID, str] = {}
        self.ids_by_name: dict[str, UUID] = {}
        self.next_sort = max((section.sort + 1 for section in sections), default=0)
        for section in sections:
            self._add_section(section)

    def get_row_key(self, row: ItemRow) -> str:
        """Return the key of the section that `row` names, existing or not. Empty if it names none."""
        name = fold_text(row.section_en or row.section_ar)
        if name in self.ids_by_name:
            return self.keys_by_id[self.ids_by_name[name]]
        arabic_name = fold_text(row.section_ar)
        return arabic_name if arabic_name in self.keys_by_id.values() else name

    def resolve_section_id(self, row: ItemRow, current_section_id: UUID | None) -> UUID:
        key = self.get_row_key(row)
        if current_section_id is not None and key in ("", self.keys_by_id[current_section_id]):
            return current_section_id
        return self.ids_by_name.get(key or DEFAULT_SECTION_KEY) or self._create_section(row)

    def _create_section(self, row: ItemRow) -> UUID:
        if len(self.keys_by_id) >= MAX_SECTION_COUNT:
            field = ImportField.SECTION_EN if row.section_en else ImportField.SECTION_AR
            raise RowError(RefusalCause.TOO_MANY_SECTIONS, field, MAX_SECTION_COUNT)
        validate_characters(row.section_en, ImportField.SECTION_EN)
        validate_characters(row.section_ar, ImportField.SECTION_AR)
        names = (row.section_en, row.section_ar)
        name_en, name_ar = names if any(names) else DEFAULT_SECTION_NAMES
        if SLUG_PATTERN.fullmatch(name_en) and not row.item_id:
            name_en = name_en.replace("_", " ").capitalize()
        section = CatalogSection(uuid4(), name_en, name_ar, self.next_sort + len(self.new_sections))
        self.new_sections.append(section)
        self._add_section(section)
        return section.id

    def _add_section(self, section: CatalogSection) -> None:
        self.keys_by_id[section.id] = fold_text(section.name_en or section.name_ar)
        for name in filter(None, map(fold_text, (section.name_en, section.name_ar))):
            self.ids_by_name.setdefault(name, section.id)
