"""A store's sales figures. They are read from its settlement entries, so they agree with its statement."""

from decimal import Decimal

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.dialects.postgresql import array

from ataba.domain.money import ZERO, format_money
from ataba.domain.settlement import SettlementKind
from ataba.models.accounts.user import User
from ataba.models.catalog.item import Item
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.models.deals.settlement import PayableBalance, SettlementEntry
from ataba.models.orders.order_line import OrderLine
from ataba.schemas.deals.sales import SalesDay, SalesPeriod, SalesSummary, TopItem
from ataba.services.catalog.ownership import get_owned_store
from ataba.services.photos.urls import build_photo_url
from ataba.services.settlement.periods import build_period_condition, get_day_start, list_period_dates

TOP_ITEM_COUNT = 5


def get_sales_summary(operator: User, period: SalesPeriod) -> SalesSummary:
    store = get_owned_store(operator)
    currency = store.city.currency
    is_sale = and_(build_period_condition(store, period), SettlementEntry.kind == SettlementKind.SALE)
    days = _list_sales_days(is_sale, period, store.city)
    order_count = sum(day.order_count for day in days)
    amount = sum((Decimal(day.amount) for day in days), ZERO)
    balance = db_session.get(PayableBalance, store.id)
    return SalesSummary(
        currency=currency,
        order_count=order_count,
        amount=format_money(amount, currency),
        average_amount=format_money(amount / order_count if order_count else ZERO, currency),
        days=days,
        top_items=_list_top_items(is_sale, currency),
        payable=format_money(balance.amount if balance else ZERO, currency),
    )


def _list_sales_days(is_sale: ColumnElement[bool], period: SalesPeriod, city: City) -> list[SalesDay]:
    dates = list_period_dates(period)
    # Day boundaries are passed in, because PostgreSQL's time zone data may differ from this process's.
    day_starts = array([get_day_start(local_date, city.time_zone) for local_date in dates])
    day_number = func.width_bucket(SettlementEntry.created_at, day_starts).label("day_number")
    rows = db_session.execute(
        select(day_number, func.count(), func.sum(SettlementEntry.items_amount))
        .where(is_sale)
        .group_by("day_number")
    )
    totals_by_date = dict.fromkeys(dates, (0, ZERO))
    for number, order_count, amount in rows:
        totals_by_date[dates[number - 1]] = (order_count, amount)
    return [
        SalesDay(date=local_date, order_count=order_count, amount=format_money(amount, city.currency))
        for local_date, (order_count, amount) in totals_by_date.items()
    ]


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
