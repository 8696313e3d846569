"""Each role's list of orders, and the store's figures for the day."""

from datetime import timedelta

from sqlalchemy import func, select, true

from ataba.domain.clock import (
    get_current_date,
    get_day_start,
)
from ataba.domain.enums import OrderStatus, Role
from ataba.domain.money import ZERO, format_money
from ataba.domain.orders.transitions import ABORTED_STATUSES
from ataba.models.accounts.user import User
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.models.orders.order import Order
from ataba.models.orders.order_line import OrderLine
from ataba.schemas.orders.requests import OrderListQuery
from ataba.schemas.orders.responses import DailyOrderSummary, OrderPage
from ataba.services.core.pagination import fetch_page
from ataba.services.orders.access import build_visibility_condition
from ataba.services.orders.responses import ORDER_LOAD_OPTIONS, build_order_responses

# Longer than any order is scheduled ahead. It lets a query on placed_at use the index on created_at.
MAX_PLACEMENT_DELAY = timedelta(days=8)

SCOPE_CONDITIONS = {
    "active": Order.finished_at.is_(None),
    "past": Order.finished_at.is_not(None),
    None: true(),
}


def list_visible_orders(viewer: User, query: OrderListQuery) -> OrderPage:
    statement = (
        select(Order)
        .where(build_visibility_condition(viewer), SCOPE_CONDITIONS[query.scope])
        .options(*ORDER_LOAD_OPTIONS)
    )
    if query.scope == "active":
        orders, next_cursor = fetch_page(statement, [Order.placed_at, Order.number], query)
    elif viewer.role is Role.ADMIN:
        orders, next_cursor = fetch_page(statement, [Order.number], query, descending=True)
    else:
        orders, next_cursor = fetch_page(statement, [Order.created_at, Order.number], query, descending=True)
    return OrderPage(items=build_order_responses(orders, viewer), next_cursor=next_cursor)


def summarize_current_day(store: Store) -> DailyOrderSummary:
    time_zone = store.city.time_zone
    day_start = get_day_start(get_current_date(time_zone), time_zone)
    order_count, items_amount = db_session.execute(
        select(func.count(Order.id.distinct()), func.sum(OrderLine.store_total))
        .join(Order.lines)
        .where(
            Order.store_id == store.id,
            Order.created_at >= day_start - MAX_PLACEMENT_DELAY,
            Order.placed_at >= day_start,
            Order.confirmed_at.is_not(None),
            Order.status.not_in([OrderStatus.SCHEDULED, *ABORTED_STATUSES]),
            OrderLine.removed_at.is_(None),
        )
    ).one()
    currency = store.city.currency
    return DailyOrderSummary(
        order_count=order_count, items_amount=format_money(items_amount or ZERO, currency), currency=currency
    )
