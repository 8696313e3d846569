"""The items in the Popular section of a restaurant's menu."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import func, select, true

from ataba.domain.enums import OrderStatus, StoreType
from ataba.models.browse.store_statistics import StoreStatistics
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.models.orders.order import Order
from ataba.models.orders.order_line import OrderLine

MAX_POPULAR_ITEM_COUNT = 5
RECENT_ORDER_COUNT = 100
# One customer cannot make an item popular, nor have their orders shown to others.
MIN_CUSTOMER_COUNT = 2


def rank_popular_items(city_id: UUID) -> dict[UUID, list[UUID]]:
    """Return item ids by restaurant id, ranked by their customer count in its recent delivered orders."""
    recent_orders = (
        select(Order.id, Order.customer_id)
        .where(Order.store_id == Store.id, Order.status == OrderStatus.DELIVERED)
        .order_by(Order.created_at.desc())
        .limit(RECENT_ORDER_COUNT)
        .lateral()
    )
    customer_count = func.count(recent_orders.c.customer_id.distinct())
    rows = db_session.execute(
        select(Store.id, OrderLine.item_id)
        .join_from(Store, recent_orders, true())
        .join(OrderLine, OrderLine.order_id == recent_orders.c.id)
        .where(Store.city_id == city_id, Store.type == StoreType.RESTAURANT, OrderLine.removed_at.is_(None))
        .group_by(Store.id, OrderLine.item_id)
        .having(customer_count >= MIN_CUSTOMER_COUNT)
        .order_by(customer_count.desc(), func.min(OrderLine.name_en), OrderLine.item_id)
    )
    ranked_item_ids = defaultdict(list)
    for store_id, item_id in rows:
        ranked_item_ids[store_id].append(item_id)
    return {store_id: item_ids[:MAX_POPULAR_ITEM_COUNT] for store_id, item_ids in ranked_item_ids.items()}


def list_popular_item_ids(store_id: UUID) -> list[UUID]:
    """Return the ranking of the last statistics refresh. An item may since have sold out or been archived."""
    return db_session.scalar(select(StoreStatistics.popular_item_ids).filter_by(store_id=store_id)) or []
