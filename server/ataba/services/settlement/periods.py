"""Selects and sums settlement entries by local date."""

from datetime import date, timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func
from sqlalchemy.dialects.postgresql import array

from ataba.domain.clock import get_day_start, list_dates
from ataba.domain.errors import FieldError
from ataba.domain.money import ZERO
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.models.deals.settlement import SettlementEntry
from ataba.schemas.deals.sales import SalesPeriod

MAX_PERIOD_DAY_COUNT = 92


class DailyTotal(NamedTuple):
    date: date
    amount: Decimal = ZERO
    order_count: int = 0


def list_period_dates(period: SalesPeriod) -> list[date]:
    day_count = (period.end_date - period.start_date).days + 1
    if not 1 <= day_count <= MAX_PERIOD_DAY_COUNT:
        raise FieldError("endDate", f"period must have 1 to {MAX_PERIOD_DAY_COUNT} days, got {day_count}")
    return list_dates(period.start_date, day_count)


def build_dates_condition(party_id: UUID, dates: list[date], time_zone: str) -> ColumnElement[bool]:
    return and_(
        SettlementEntry.party_id == party_id,
        SettlementEntry.created_at >= get_day_start(dates[0], time_zone),
        SettlementEntry.created_at < get_day_start(dates[-1] + timedelta(days=1), time_zone),
    )


def build_period_condition(store: Store, period: SalesPeriod) -> ColumnElement[bool]:
    return build_dates_condition(store.id, list_period_dates(period), store.city.time_zone)


def fetch_daily_totals(totals: Select[Decimal, int], dates: list[date], time_zone: str) -> list[DailyTotal]:
    """Group `totals`, which selects an amount and an order count from the entries of `dates`, by date."""
    # Day boundaries are passed in, because PostgreSQL's time zone data may differ from this process's.
    day_starts = array([get_day_start(local_date, time_zone) for local_date in dates])
    day_number = func.width_bucket(SettlementEntry.created_at, day_starts).label("day_number")
    days = [DailyTotal(local_date) for local_date in dates]
    for amount, order_count, number in db_session.execute(
        totals.add_columns(day_number).group_by("day_number")
    ):
        days[number - 1] = DailyTotal(dates[number - 1], amount, order_count)
    return days
