"""Selects a store's settlement entries by local date."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_

from ataba.domain.errors import FieldError
from ataba.models.catalog.store import Store
from ataba.models.deals.settlement import SettlementEntry
from ataba.schemas.deals.sales import SalesPeriod

MAX_PERIOD_DAY_COUNT = 92


def list_period_dates(period: SalesPeriod) -> list[date]:
    day_count = (period.end_date - period.start_date).days + 1
    if not 1 <= day_count <= MAX_PERIOD_DAY_COUNT:
        raise FieldError("endDate", f"period must have 1 to {MAX_PERIOD_DAY_COUNT} days, got {day_count}")
    return [period.start_date + timedelta(days=offset) for offset in range(day_count)]


def get_day_start(local_date: date, time_zone: str) -> datetime:
    return datetime.combine(local_date, time.min, ZoneInfo(time_zone))


def build_period_condition(store: Store, period: SalesPeriod) -> ColumnElement[bool]:
    dates = list_period_dates(period)
    return and_(
        SettlementEntry.party_id == store.id,
        SettlementEntry.created_at >= get_day_start(dates[0], store.city.time_zone),
        SettlementEntry.created_at < get_day_start(dates[-1] + timedelta(days=1), store.city.time_zone),
    )
