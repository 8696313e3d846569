"""Item search across the stores of a city."""

from collections.abc import Sequence
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import and_, bindparam, select

from ataba.domain.clock import get_current_time
from ataba.models.catalog.item import Item
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.models.deals.flash_sale import FlashSale
from ataba.schemas.catalog.items import ItemSearchQuery
from ataba.services.browse.items import build_item_response
from ataba.services.browse.json_fragments import build_page_json, merge_json_objects
from ataba.services.browse.store_responses import serialize_stores
from ataba.services.browse.stores import fetch_listed_stores
from ataba.services.deals.live_deals import build_live_flash_sale_condition
from ataba.services.search.items import FoundItem, search_items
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


def get_search_page_json(query: ItemSearchQuery) -> bytes:
    """Return an ItemSearchPage as JSON."""
    items, next_cursor = search_items(IS_ORDERABLE_IN_CITY, query.model_dump(), query.q, query)
    cached_stores = fetch_listed_stores({item.store_id for item in items})
    stores = {store.response.id: store.response for store in cached_stores}
    store_jsons = dict(zip(stores, serialize_stores(cached_stores, query), strict=True))
    sales = _fetch_flash_sales(items) if any(store.has_flash_sale for store in stores.values()) else {}
    results = [
        merge_json_objects(
            to_json(build_item_response(item, store.currency, sales.get(item.id))),
            b'{"store":%b}' % store_jsons[store.id],
        )
        for item in items
        if (store := stores.get(item.store_id))
    ]
    return build_page_json(results, next_cursor)


def _fetch_flash_sales(items: Sequence[FoundItem]) -> dict[UUID, FlashSale]:
    parameters = {"item_ids": [item.id for item in items], "now": get_current_time()}
    return {sale.item_id: sale for sale in db_session.scalars(SELECT_LIVE_FLASH_SALES, parameters)}
