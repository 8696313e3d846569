from collections.abc import Sequence

from sqlalchemy import select

from ataba.models.accounts.user import User
from ataba.models.catalog.item import Item
from ataba.schemas.own_store.catalog import OwnItemPage, OwnItemQuery
from ataba.services.browse.menus import fetch_menu_page
from ataba.services.catalog.items import build_own_item_response
from ataba.services.catalog.ownership import get_owned_store
from ataba.services.core.pagination import fetch_page
from ataba.services.search.items import FoundItem, search_store_items


def list_own_items(user: User, query: OwnItemQuery) -> OwnItemPage:
    store = get_owned_store(user)
    items: Sequence[Item | FoundItem]
    if query.sold_out:
        statement = select(Item).filter_by(store_id=store.id, archived_at=None, in_stock=False)
        items, next_cursor = fetch_page(statement, [Item.sort, Item.id], query)
    elif query.q:
        items, next_cursor = search_store_items(store.id, query.q, query, query.section_id)
    else:
        items, next_cursor = fetch_menu_page(store.id, query)
    return OwnItemPage(
        items=[build_own_item_response(item, store.city.currency) for item in items], next_cursor=next_cursor
    )
