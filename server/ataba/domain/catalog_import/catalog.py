"""A store's catalog as an import reads and writes it."""

from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID


class CatalogSection(NamedTuple):
    id: UUID
    name_en: str
    name_ar: str
    sort: int


class CatalogItem(NamedTuple):
    id: UUID
    section_id: UUID
    sort: int
    price: Decimal
    name_en: str = ""
    name_ar: str = ""
    description_en: str = ""
    description_ar: str = ""
    sku: str | None = None
    in_stock: bool = True


class Catalog(NamedTuple):
    currency: str
    sections: Sequence[CatalogSection]
    items: Sequence[CatalogItem]
