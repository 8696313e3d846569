"""A store's sales figures. They are read from its settlement entries, so they agree with its statement."""

from sqlalchemy import ColumnElement, and_, func, select

from ataba.domain.money import ZERO, format_money
from ataba.domain.settlement import SettlementKind
from ataba.models.accounts.user import User
from ataba.models.catalog.item import Item
from ataba.models.database import db_session
from ataba.models.deals.settlement import SettlementEntry
from ataba.models.orders.order_line import OrderLine
from ataba.schemas.deals.sales import SalesDay, SalesPeriod, SalesSummary, TopItem
from ataba.services.catalog.ownership import get_owned_store
from ataba.services.photos.urls import build_photo_url
from ataba.services.settlement.entries import get_payable_amount
from ataba.services.settlement.periods import build_period_condition, fetch_daily_totals, list_period_dates

TOP_ITEM_COUNT = 5


def get_sales_summary(operator: User, period: SalesPeriod) -> SalesSummary:
    store = get_owned_store(operator)
    currency = store.city.currency
    is_sale = and_(build_period_condition(store, period), SettlementEntry.kind == SettlementKind.SALE)
    totals = select(func.sum(SettlementEntry.items_amount), func.count()).where(is_sale)
    days = fetch_daily_totals(totals, list_period_dates(period), store.city.time_zone)
    order_count = sum(day.order_count for day in days)
    amount = sum((day.amount for day in days), ZERO)
    return SalesSummary(
        currency=currency,
        order_count=order_count,
        amount=format_money(amount, currency),
        average_amount=format_money(amount / order_count if order_count else ZERO, currency),
        days=[
            SalesDay(date=day.date, order_count=day.order_count, amount=format_money(day.amount, currency))
            for day in days
        ],
        top_items=_list_top_items(is_sale, currency),
        payable=format_money(get_payable_amount(store.id), currency),
    )


def _list_top_items(is_sale: ColumnElement[bool], currency: str) -> list[TopItem]:
    item_amount = func.sum(OrderLine.store_total).label("amount")
    totals = (
        select(OrderLine.item_id, func.sum(OrderLine.qty).label("qty"), item_amount)
        .join(SettlementEntry, SettlementEntry.order_id == OrderLine.order_id)
        .where(is_sale, OrderLine.removed_at.is_(None))
        .group_by(OrderLine.item_id)
        .order_by(item_amount.desc(), OrderLine.item_id)
        .limit(TOP_ITEM_COUNT)
        .subquery()
    )
    rows = db_session.execute(
        select(Item, totals.c.qty, totals.c.amount)
        .join(totals, totals.c.item_id == Item.id)
        .order_by(totals.c.amount.desc(), Item.id)
    )
    return [
        TopItem(
            id=item.id,
            name_en=item.name_en,
            name_ar=item.name_ar,
            photo_url=build_photo_url(item.photo_id),
            qty=qty,
            amount=format_money(amount, currency),
        )
        for item, qty, amount in rows
    ]
