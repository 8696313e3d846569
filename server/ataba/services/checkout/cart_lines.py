"""Matches the lines of a cart with the store's current catalog and flash sales."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, and_, any_, bindparam, select
from sqlalchemy.orm import load_only

from ataba.domain.catalog.addons import AddonOption
from ataba.domain.checkout.addon_selection import select_addon_options
from ataba.domain.checkout.pricing import FlashTerms, LineTerms
from ataba.domain.errors import ReasonCode
from ataba.domain.money import ZERO
from ataba.models.catalog.item import Item
from ataba.models.database import db_session
from ataba.models.deals.flash_sale import FlashSale
from ataba.schemas.checkout.inputs import CartLineInput
from ataba.services.deals.live_deals import build_live_flash_sale_condition

SELECT_ITEMS = (
    select(Item, FlashSale)
    .outerjoin(
        FlashSale, and_(FlashSale.item_id == Item.id, build_live_flash_sale_condition(bindparam("now")))
    )
    .options(
        load_only(
            Item.store_id,
            Item.name_en,
            Item.name_ar,
            Item.photo_id,
            Item.price,
            Item.addon_groups,
            Item.in_stock,
            Item.archived_at,
        ),
        load_only(
            FlashSale.sale_price, FlashSale.reimbursed_price, FlashSale.stock_cap, FlashSale.sold_count
        ),
    )
    .where(Item.id == any_(bindparam("item_ids", type_=ARRAY(Uuid))))
)


@dataclass(frozen=True)
class MatchedLine:
    line_input: CartLineInput
    item: Item
    options: list[AddonOption]
    sale: FlashSale | None


@dataclass(frozen=True)
class RefusedLine:
    problem: ReasonCode
    item: Item | None


def match_cart_lines(
    line_inputs: Sequence[CartLineInput], store_id: UUID, now: datetime
) -> tuple[dict[int, MatchedLine], dict[int, RefusedLine]]:
    """Return the lines that can be ordered and those that cannot, both by line index."""
    parameters = {"item_ids": [line_input.item_id for line_input in line_inputs], "now": now}
    rows = db_session.execute(SELECT_ITEMS, parameters)
    rows_by_item_id = {item.id: (item, sale) for item, sale in rows if item.store_id == store_id}
    lines, refused_lines = {}, {}
    for index, line_input in enumerate(line_inputs):
        item, sale = rows_by_item_id.get(line_input.item_id, (None, None))
        if item is None or not item.in_stock or item.archived_at is not None:
            refused_lines[index] = RefusedLine(ReasonCode.ITEM_UNAVAILABLE, item)
        elif (options := select_addon_options(item.addon_groups, line_input.addons)) is None:
            refused_lines[index] = RefusedLine(ReasonCode.INVALID_ADDONS, item)
        else:
            lines[index] = MatchedLine(line_input, item, options, sale)
    return lines, refused_lines


def build_line_terms(line: MatchedLine) -> LineTerms:
    addons_price = sum((Decimal(option["price"]) for option in line.options), ZERO)
    flash = _build_flash_terms(line.sale) if line.sale else None
    return LineTerms(line.item.price, line.line_input.qty, addons_price, flash)


def _build_flash_terms(sale: FlashSale) -> FlashTerms:
    return FlashTerms(sale.id, sale.sale_price, sale.reimbursed_price, sale.stock_cap - sale.sold_count)
