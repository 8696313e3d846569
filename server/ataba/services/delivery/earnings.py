"""A rider's earnings, read from the settlement entries. Days are those of the city's time zone."""

from datetime import date, datetime, time, timedelta
from decimal import Decimal
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Date, and_, cast, func, select
from sqlalchemy.orm import joinedload

from ataba.domain.clock import get_current_time
from ataba.domain.money import ZERO, format_money
from ataba.domain.settlement import SettlementKind
from ataba.models.accounts.user import User
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.models.deals.settlement import SettlementEntry
from ataba.models.delivery.rider import Rider
from ataba.models.orders.order import Order
from ataba.schemas.delivery.earnings import (
    EarningEntryPage,
    EarningEntryQuery,
    EarningEntryResponse,
    EarningsDayResponse,
    EarningsWeekResponse,
)
from ataba.services.core.pagination import fetch_page
from ataba.services.core.transactions import get_row

DAYS_PER_WEEK = 7
EARNING_KINDS = (SettlementKind.DELIVERY_PAY, SettlementKind.CANCELLATION_PAY, SettlementKind.REFUND_CHARGE)


class DailyEarnings(NamedTuple):
    date: date
    amount: Decimal = ZERO
    delivery_count: int = 0


def get_local_date(city: City) -> date:
    return get_current_time().astimezone(ZoneInfo(city.time_zone)).date()


def sum_daily_earnings(rider: Rider, first_date: date, day_count: int) -> list[DailyEarnings]:
    local_date = cast(func.timezone(rider.city.time_zone, SettlementEntry.created_at), Date).label(
        "local_date"
    )
    delivery_count = func.count().filter(SettlementEntry.kind == SettlementKind.DELIVERY_PAY)
    rows = db_session.execute(
        select(local_date, func.sum(SettlementEntry.amount), delivery_count)
        .where(_build_period_condition(rider, first_date, day_count))
        .group_by(local_date)
    )
    earnings_by_date = {row.local_date: DailyEarnings(*row) for row in rows}
    dates = (first_date + timedelta(days=offset) for offset in range(day_count))
    return [earnings_by_date.get(day, DailyEarnings(day)) for day in dates]


def summarize_week(user: User, weeks_ago: int) -> EarningsWeekResponse:
    """Return the seven days that end `weeks_ago` weeks before today."""
    rider = get_row(Rider, user.id)
    currency = rider.city.currency
    first_date = get_local_date(rider.city) - timedelta(weeks=weeks_ago, days=DAYS_PER_WEEK - 1)
    days = sum_daily_earnings(rider, first_date, DAYS_PER_WEEK)
    return EarningsWeekResponse(
        currency=currency,
        time_zone=rider.city.time_zone,
        amount=format_money(sum((day.amount for day in days), ZERO), currency),
        delivery_count=sum(day.delivery_count for day in days),
        days=[
            EarningsDayResponse(
                date=day.date, amount=format_money(day.amount, currency), delivery_count=day.delivery_count
            )
            for day in days
        ],
    )


def list_earning_entries(user: User, query: EarningEntryQuery) -> EarningEntryPage:
    statement = (
        select(SettlementEntry)
        .where(_build_period_condition(get_row(Rider, user.id), query.first_date, query.day_count))
        .options(joinedload(SettlementEntry.order))
    )
    entries, next_cursor = fetch_page(
        statement, (SettlementEntry.created_at, SettlementEntry.id), query, descending=True
    )
    items = [_build_entry_response(entry, entry.order) for entry in entries if entry.order is not None]
    return EarningEntryPage(items=items, next_cursor=next_cursor)


def _build_period_condition(rider: Rider, first_date: date, day_count: int) -> ColumnElement[bool]:
    start = datetime.combine(first_date, time.min, ZoneInfo(rider.city.time_zone))
    return and_(
        SettlementEntry.party_id == rider.user_id,
        SettlementEntry.kind.in_(EARNING_KINDS),
        SettlementEntry.created_at >= start,
        SettlementEntry.created_at < start + timedelta(days=day_count),
    )


def _build_entry_response(entry: SettlementEntry, order: Order) -> EarningEntryResponse:
    return EarningEntryResponse(
        id=entry.id,
        kind=entry.kind,
        amount=format_money(entry.amount, order.currency),
        currency=order.currency,
        created_at=entry.created_at,
        order_id=order.id,
        order_kind=order.kind,
        store_name_en=order.store_name_en,
        store_name_ar=order.store_name_ar,
        distance_km=round(order.distance_km, 2),
    )
