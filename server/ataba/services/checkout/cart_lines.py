"""Matches the lines of a cart with the store's current catalog and flash sales."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Final, NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, and_, any_, bindparam, select

from ataba.domain.catalog.addons import AddonGroup, AddonOption
from ataba.domain.checkout.addon_selection import select_addon_options
from ataba.domain.checkout.pricing import FlashTerms, LineTerms
from ataba.domain.errors import ReasonCode
from ataba.domain.money import ZERO
from ataba.models.catalog.item import Item
from ataba.models.deals.flash_sale import FlashSale
from ataba.schemas.checkout.inputs import CartLineInput
from ataba.services.core.raw_rows import fetch_raw_rows
from ataba.services.deals.live_deals import build_live_flash_sale_condition

# The columns are the fields of CartItem, then those of FlashTerms.
ITEM_COLUMN_COUNT: Final = 7
SELECT_ITEMS = (
    select(
        Item.id,
        Item.name_en,
        Item.name_ar,
        Item.photo_id,
        Item.price,
        Item.addon_groups,
        Item.in_stock & Item.archived_at.is_(None),
        FlashSale.id,
        FlashSale.sale_price,
        FlashSale.reimbursed_price,
        FlashSale.stock_cap - FlashSale.sold_count,
    )
    .outerjoin(
        FlashSale, and_(FlashSale.item_id == Item.id, build_live_flash_sale_condition(bindparam("now")))
    )
    .where(Item.id == any_(bindparam("item_ids", type_=ARRAY(Uuid))), Item.store_id == bindparam("store_id"))
)


class CartItem(NamedTuple):
    id: UUID
    name_en: str
    name_ar: str
    photo_id: UUID | None
    price: Decimal
    addon_groups: list[AddonGroup]
    is_available: bool


@dataclass(frozen=True)
class MatchedLine:
    line_input: CartLineInput
    item: CartItem
    options: list[AddonOption]
    sale: FlashTerms | None


@dataclass(frozen=True)
class RefusedLine:
    problem: ReasonCode
    item: CartItem | None


def match_cart_lines(
    line_inputs: Sequence[CartLineInput], store_id: UUID, now: datetime
) -> tuple[dict[int, MatchedLine], dict[int, RefusedLine]]:
    """Return the lines that can be ordered and those that cannot, both by line index."""
    items = _fetch_items([line_input.item_id for line_input in line_inputs], store_id, now)
    lines, refused_lines = {}, {}
    for index, line_input in enumerate(line_inputs):
        item, sale = items.get(line_input.item_id, (None, None))
        if item is None or not item.is_available:
            refused_lines[index] = RefusedLine(ReasonCode.ITEM_UNAVAILABLE, item)
        elif (options := select_addon_options(item.addon_groups, line_input.addons)) is None:
            refused_lines[index] = RefusedLine(ReasonCode.INVALID_ADDONS, item)
        else:
            lines[index] = MatchedLine(line_input, item, options, sale)
    return lines, refused_lines


def build_line_terms(line: MatchedLine) -> LineTerms:
    addons_price = sum((Decimal(option["price"]) for option in line.options), ZERO)
    return LineTerms(line.item.price, line.line_input.qty, addons_price, line.sale)


def _fetch_items(
    item_ids: list[UUID], store_id: UUID, now: datetime
) -> dict[UUID, tuple[CartItem, FlashTerms | None]]:
    """Return each of the store's `item_ids` with its live flash sale."""
    items = {}
    for row in fetch_raw_rows(SELECT_ITEMS, {"item_ids": item_ids, "store_id": store_id, "now": now}):
        item, sale = CartItem(*row[:ITEM_COLUMN_COUNT]), FlashTerms(*row[ITEM_COLUMN_COUNT:])
        items[item.id] = item, sale if sale.flash_sale_id else None
    return items
