"""Recognizes English and Arabic column headers."""

import re
from collections.abc import Sequence
from enum import Enum, auto
from typing import NamedTuple

from babel.numbers import list_currencies

from ataba.domain.catalog_import.enums import ImportField
from ataba.domain.catalog_import.text import fold_text
from ataba.domain.enums import Language

ColumnMapping = dict[ImportField, int]


class ColumnKind(Enum):
    NAME = auto()
    PRICE = auto()
    SECTION = auto()
    DESCRIPTION = auto()
    IN_STOCK = auto()
    SKU = auto()
    ITEM_ID = auto()


# As returned by _normalize_header, most preferred first.
HEADERS_BY_KIND = {
    ColumnKind.NAME: (
        "name, item name, product name, title, product title, commercial name, trade name, dish name, "
        "اسم, اسم صنف, اسم منتج, اسم تجاري, اسم وجبه, اسم دواء, "
        "item, product, menu item, dish, صنف, منتج, وجبه, طبق, بيان"
    ),
    ColumnKind.PRICE: (
        "selling price, سعر بيع, price, سعر, variant price, regular price, retail price, unit price, "
        "item price, product price, public price, سعر جمهور, سعر وحده, سعر صنف, سعر منتج, ثمن, sale price"
    ),
    ColumnKind.SECTION: (
        "section, section name, menu section, category, categories, category name, قسم, اسم قسم, تصنيف, "
        "تصنيف منتج, فئه, department, group, مجموعه, product type, type, نوع, product category"
    ),
    ColumnKind.DESCRIPTION: (
        "short description, description, item description, product description, body, details, وصف, "
        "وصف صنف, وصف منتج, تفاصيل, ingredients, مكونات, scientific name, اسم علمي"
    ),
    ColumnKind.IN_STOCK: (
        "in stock, available, availability, stock status, متوفر, متاح, توفر, variant inventory qty, "
        "inventory quantity, stock, quantity, qty, مخزون, كميه, published, published on online store"
    ),
    ColumnKind.SKU: (
        "sku, variant sku, item code, product code, code, كود, كود صنف, كود منتج, رمز, رمز صنف, رمز منتج, "
        "item id, product id, id, رقم صنف, barcode, variant barcode, باركود"
    ),
    ColumnKind.ITEM_ID: "ataba id, معرف عتبه",
}
TRANSLATED_KINDS = (ColumnKind.NAME, ColumnKind.SECTION, ColumnKind.DESCRIPTION)
LANGUAGES_BY_WORD = {
    **dict.fromkeys(["en", "eng", "english", "انجليزي", "انجليزيه", "انكليزي", "انكليزيه"], Language.EN),
    **dict.fromkeys(["ar", "arabic", "عربي", "عربيه"], Language.AR),
}
IGNORED_WORDS = {"لغه", *(currency.lower() for currency in list_currencies())}

ARABIC_LETTER_PATTERN = re.compile(r"[ء-ي]")
ARABIC_ARTICLE_PATTERN = re.compile(r"\bب?ال")
CAMEL_CASE_BOUNDARY_PATTERN = re.compile(r"(?<=[a-z])(?=[A-Z])")
PARENTHESES_PATTERN = re.compile(r"\([^()]*\)")
WORD_PATTERN = re.compile(r"\w+")


class HeaderMatch(NamedTuple):
    kind: ColumnKind
    preference_rank: int
    language: Language | None = None


MATCHES_BY_HEADER = {
    header: HeaderMatch(kind, rank)
    for kind, headers in HEADERS_BY_KIND.items()
    for rank, header in enumerate(headers.split(", "))
}


def match_header(header: str) -> HeaderMatch | None:
    """Return what `header` names. "nameAr", "Name (Arabic)" and "الاسم بالعربية" are all an Arabic name."""
    text = ARABIC_ARTICLE_PATTERN.sub("", fold_text(CAMEL_CASE_BOUNDARY_PATTERN.sub(" ", header)))
    languages = [LANGUAGES_BY_WORD[word] for word in WORD_PATTERN.findall(text) if word in LANGUAGES_BY_WORD]
    match = MATCHES_BY_HEADER.get(_normalize_header(text))
    return match._replace(language=languages[0]) if match and languages else match


def suggest_mapping(headers: Sequence[str], columns: Sequence[Sequence[str]]) -> ColumnMapping:
    """Return the column index of each recognized field. `columns` holds each column's non-empty cells."""
    matches = {index: match for index, header in enumerate(headers) if (match := match_header(header))}
    mapping: ColumnMapping = {}
    for index in sorted(matches, key=lambda index: (not columns[index], matches[index].preference_rank)):
        mapping.setdefault(_select_field(matches[index], columns[index]), index)
    return mapping


def _normalize_header(text: str) -> str:
    words = WORD_PATTERN.findall(PARENTHESES_PATTERN.sub(" ", text))
    return " ".join(word for word in words if word not in LANGUAGES_BY_WORD and word not in IGNORED_WORDS)


def _select_field(match: HeaderMatch, cells: Sequence[str]) -> ImportField:
    """A header that names no language takes the script of most of its cells."""
    if match.kind not in TRANSLATED_KINDS:
        return ImportField[match.kind.name]
    arabic_cell_count = sum(1 for cell in cells if ARABIC_LETTER_PATTERN.search(cell))
    language = match.language or (Language.AR if arabic_cell_count > len(cells) / 2 else Language.EN)
    return ImportField[f"{match.kind.name}_{language.name}"]
