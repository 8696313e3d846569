"""Item search across the stores of a city."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, bindparam, select

from ataba.domain.clock import get_current_time
from ataba.models.catalog.item import Item
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.models.deals.flash_sale import FlashSale
from ataba.schemas.catalog.items import ItemSearchPage, ItemSearchQuery, ItemSearchResult
from ataba.services.browse.items import build_item_response
from ataba.services.browse.stores import fetch_store_responses
from ataba.services.deals.live_deals import build_live_flash_sale_condition
from ataba.services.search.items import search_items
from ataba.services.search.stores import MATCHES_FILTERS

IS_ORDERABLE_IN_CITY = and_(
    Item.city_id == bindparam("city_id"),
    Item.in_stock,
    # IS TRUE makes PostgreSQL hash the store ids once, instead of searching the index for each store.
    Item.store_id.in_(select(Store.id).where(MATCHES_FILTERS)).is_(True),
)
SELECT_LIVE_FLASH_SALES = select(FlashSale).where(
    FlashSale.item_id.in_(bindparam("item_ids")), build_live_flash_sale_condition(bindparam("now"))
)


def search_city_items(query: ItemSearchQuery) -> ItemSearchPage:
    items, next_cursor = search_items(IS_ORDERABLE_IN_CITY, query.model_dump(), query.q, query)
    stores = fetch_store_responses({item.store_id for item in items}, query)
    sales = _fetch_flash_sales(items) if any(store.has_flash_sale for store in stores.values()) else {}
    results = [
        ItemSearchResult(**vars(build_item_response(item, store.currency, sales.get(item.id))), store=store)
        for item in items
        if (store := stores.get(item.store_id))
    ]
    return ItemSearchPage(items=results, next_cursor=next_cursor)


def _fetch_flash_sales(items: Sequence[Item]) -> dict[UUID, FlashSale]:
    parameters = {"item_ids": [item.id for item in items], "now": get_current_time()}
    return {sale.item_id: sale for sale in db_session.scalars(SELECT_LIVE_FLASH_SALES, parameters)}
