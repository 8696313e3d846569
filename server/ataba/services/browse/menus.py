"""A store's items. Pages are cached as JSON, under a key that every request reads from the database."""

from collections.abc import Hashable, Sequence
from typing import NamedTuple
from uuid import UUID

from cachetools import LRUCache
from pydantic_core import to_json
from sqlalchemy import BigInteger, Text, bindparam, case, func, literal, literal_column, select, true, tuple_
from sqlalchemy.orm import aliased

from ataba.domain.clock import get_current_time
from ataba.domain.errors import NotFoundError
from ataba.models.catalog.item import Item, MenuSection
from ataba.models.catalog.store import Store
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.models.deals.flash_sale import FlashSale
from ataba.schemas.catalog.items import ItemPage, ItemResponse, StoreItemsQuery
from ataba.services.browse.items import build_item_response
from ataba.services.core.pagination import decode_cursor, encode_cursor
from ataba.services.core.raw_rows import fetch_raw_rows
from ataba.services.deals.live_deals import build_live_flash_sale_condition
from ataba.services.search.items import FoundItem, search_store_items
from ataba.services.search.stores import IS_LISTED

MAX_CACHE_BYTES = 24 * 1024 * 1024
# Counted for each entry besides its JSON, so that empty pages cannot accumulate without bound.
CACHE_ENTRY_OVERHEAD_BYTES = 2048
MIN_SORT = -(2**63)

IS_LIVE_SALE = (FlashSale.store_id == Store.id) & build_live_flash_sale_condition(bindparam("now"))
# PostgreSQL's xmin changes with every update of a row, such as the sale of a unit.
MENU_VERSION = func.concat(
    Store.catalog_version,
    select(func.array_agg(func.concat(FlashSale.id, literal_column("flash_sales.xmin"))))
    .where(IS_LIVE_SALE)
    .correlate(Store)
    .scalar_subquery(),
    type_=Text,
)
IS_REQUESTED_STORE = (Store.id == bindparam("store_id")) & IS_LISTED
SELECT_MENU_VERSION = select(MENU_VERSION).where(IS_REQUESTED_STORE)
SELECT_MENU_STATE = (
    select(MENU_VERSION, City.currency, FlashSale)
    .outerjoin_from(Store, FlashSale, IS_LIVE_SALE)
    .where(IS_REQUESTED_STORE)
)

_cached_pages: LRUCache[Hashable, bytes] = LRUCache(
    MAX_CACHE_BYTES, getsizeof=lambda page_json: len(page_json) + CACHE_ENTRY_OVERHEAD_BYTES
)


class MenuState(NamedTuple):
    version: str
    currency: str
    flash_sales_by_item_id: dict[UUID, FlashSale]

    def build_response(self, item: Item | FoundItem) -> ItemResponse:
        return build_item_response(item, self.currency, self.flash_sales_by_item_id.get(item.id))


def get_item_page_json(store_id: UUID, query: StoreItemsQuery) -> bytes:
    """Return an ItemPage as JSON: the best matches of `query.q`, or else the items in menu order."""
    if query.q:
        menu = _fetch_menu_state(store_id)
        return _serialize_page(menu, *search_store_items(store_id, query.q, query, query.section_id))
    page_key = (store_id, query.section_id, query.cursor, query.limit)
    page_json = _cached_pages.get((page_key, _find_menu_version(store_id)))
    if page_json is None:
        menu = _fetch_menu_state(store_id)
        page_json = _serialize_page(menu, *fetch_menu_page(store_id, query))
        if _cached_pages.getsizeof(page_json) <= MAX_CACHE_BYTES:
            _cached_pages[page_key, menu.version] = page_json
    return page_json


def get_store_item(store_id: UUID, item_id: UUID) -> ItemResponse:
    menu = _fetch_menu_state(store_id)
    item = db_session.scalar(select(Item).filter_by(id=item_id, store_id=store_id, archived_at=None))
    if item is None:
        raise NotFoundError("Item", item_id)
    return menu.build_response(item)


def _find_menu_version(store_id: UUID) -> str | None:
    rows = fetch_raw_rows(SELECT_MENU_VERSION, {"store_id": store_id, "now": get_current_time()})
    return rows[0][0] if rows else None


def _fetch_menu_state(store_id: UUID) -> MenuState:
    rows = db_session.execute(SELECT_MENU_STATE, {"store_id": store_id, "now": get_current_time()}).all()
    if not rows:
        raise NotFoundError("Store", store_id)
    version, currency, _ = rows[0]
    return MenuState(version, currency, {sale.item_id: sale for _, _, sale in rows if sale})


def _serialize_page(menu: MenuState, items: Sequence[Item | FoundItem], next_cursor: str | None) -> bytes:
    return to_json(ItemPage(items=[menu.build_response(item) for item in items], next_cursor=next_cursor))


def fetch_menu_page(store_id: UUID, query: StoreItemsQuery) -> tuple[list[Item], str | None]:
    """Return one page ordered by section, then item. The lateral join reads only the sections it needs."""
    sections = select(MenuSection.sort, MenuSection.id).filter_by(store_id=store_id, archived_at=None)
    if query.section_id:
        sections = sections.where(MenuSection.id == query.section_id)
    cursor = decode_cursor(query.cursor, [int, UUID] * 2) if query.cursor else [MIN_SORT, UUID(int=0)] * 2
    section_sort, section_id, item_sort, item_id = map(literal, cursor)
    section = (
        sections.where(tuple_(MenuSection.sort, MenuSection.id) >= tuple_(section_sort, section_id))
        .order_by(MenuSection.sort, MenuSection.id)
        .subquery()
    )
    start_sort = case((section.c.id == section_id, item_sort), else_=literal(MIN_SORT, BigInteger))
    section_items = (
        select(Item)
        .where(Item.section_id == section.c.id, Item.archived_at.is_(None))
        .where(tuple_(Item.sort, Item.id) > tuple_(start_sort, item_id))
        .order_by(Item.sort, Item.id)
        .limit(query.limit + 1)
    )
    section_item = aliased(Item, section_items.lateral())
    rows = db_session.execute(
        select(section.c.sort, section_item)
        .join_from(section, section_item, true())
        .order_by(section.c.sort, section.c.id, section_item.sort, section_item.id)
        .limit(query.limit + 1)
    ).all()
    items = [item for _, item in rows[: query.limit]]
    if len(rows) <= query.limit:
        return items, None
    last_section_sort, last_item = rows[query.limit - 1]
    return items, encode_cursor([last_section_sort, last_item.section_id, last_item.sort, last_item.id])
