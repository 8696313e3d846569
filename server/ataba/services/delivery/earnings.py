"""A rider's earnings, read from the settlement entries. Days are those of the city's time zone."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import joinedload

from ataba.domain.clock import DAYS_PER_WEEK, get_current_date, list_dates
from ataba.domain.money import ZERO, format_money
from ataba.domain.settlement import SettlementKind
from ataba.models.accounts.user import User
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
from ataba.services.settlement.periods import DailyTotal, build_dates_condition, fetch_daily_totals

EARNING_KINDS = (SettlementKind.DELIVERY_PAY, SettlementKind.CANCELLATION_PAY, SettlementKind.REFUND_CHARGE)


def sum_daily_earnings(rider: Rider, dates: list[date]) -> list[DailyTotal]:
    delivery_count = func.count().filter(SettlementEntry.kind == SettlementKind.DELIVERY_PAY)
    totals = select(func.sum(SettlementEntry.amount), delivery_count).where(
        _build_earnings_condition(rider, dates)
    )
    return fetch_daily_totals(totals, dates, rider.city.time_zone)


def summarize_week(user: User, weeks_ago: int) -> EarningsWeekResponse:
    """Return the seven days that end `weeks_ago` weeks before today."""
    rider = get_row(Rider, user.id)
    currency = rider.city.currency
    first_date = get_current_date(rider.city.time_zone) - timedelta(weeks=weeks_ago, days=DAYS_PER_WEEK - 1)
    days = sum_daily_earnings(rider, list_dates(first_date, DAYS_PER_WEEK))
    return EarningsWeekResponse(
        currency=currency,
        time_zone=rider.city.time_zone,
        amount=format_money(sum((day.amount for day in days), ZERO), currency),
        delivery_count=sum(day.order_count for day in days),
        days=[
            EarningsDayResponse(
                date=day.date, amount=format_money(day.amount, currency), delivery_count=day.order_count
            )
            for day in days
        ],
    )


def list_earning_entries(user: User, query: EarningEntryQuery) -> EarningEntryPage:
    dates = list_dates(query.first_date, query.day_count)
    statement = (
        select(SettlementEntry)
        .where(_build_earnings_condition(get_row(Rider, user.id), dates))
        .options(joinedload(SettlementEntry.order))
    )
    entries, next_cursor = fetch_page(
        statement, (SettlementEntry.created_at, SettlementEntry.id), query, descending=True
    )
    items = [_build_entry_response(entry, entry.order) for entry in entries if entry.order is not None]
    return EarningEntryPage(items=items, next_cursor=next_cursor)


def _build_earnings_condition(rider: Rider, dates: list[date]) -> ColumnElement[bool]:
    is_in_period = build_dates_condition(rider.user_id, dates, rider.city.time_zone)
    return is_in_period & SettlementEntry.kind.in_(EARNING_KINDS)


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
