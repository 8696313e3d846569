"""The current state of one city."""

from datetime import UTC, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Interval, func, select

from ataba.domain.attention import Flag
from ataba.domain.clock import (
    get_current_time,
    get_day_start,
)
from ataba.domain.enums import OrderStatus
from ataba.models.accounts.user import User
from ataba.models.catalog.store import Store
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.models.delivery.offer import Offer, OfferStatus
from ataba.models.delivery.rider import Rider
from ataba.models.orders.order import Order
from ataba.schemas.admin.live_board import FlaggedOrder, HourlyOrderCount, LiveBoardResponse, LiveRider
from ataba.schemas.admin.partners import StoreNames
from ataba.services.admin.orders.flags import find_flags
from ataba.services.admin.orders.rider_assignment import HAS_ACTIVE_JOB
from ataba.services.core.transactions import get_row
from ataba.services.delivery.eligibility import build_online_condition

CHART_HOUR_COUNT = 12
MAX_FLAGGED_ORDER_COUNT = 30
MAX_MAP_RIDER_COUNT = 150
ONE_HOUR = timedelta(hours=1)


def build_live_board(city_id: UUID) -> LiveBoardResponse:
    city = get_row(City, city_id)
    local_now = get_current_time().astimezone(ZoneInfo(city.time_zone))
    local_hour_start = local_now.replace(minute=0, second=0, microsecond=0)
    is_in_city = (Order.city_id == city.id) & Order.confirmed_at.is_not(None)
    is_active = is_in_city & Order.finished_at.is_(None) & (Order.status != OrderStatus.SCHEDULED)
    is_from_today = is_in_city & (Order.created_at >= get_day_start(local_now.date(), city.time_zone))
    riders = _list_online_riders(city)
    flags_by_order = find_flags(Order.city_id == city.id)
    return LiveBoardResponse(
        active_order_count=_count_orders(is_active),
        today_order_count=_count_orders(is_from_today),
        average_delivery_minutes=_calculate_average_delivery_minutes(is_from_today),
        hourly_order_counts=_count_orders_by_hour(is_in_city, local_hour_start.astimezone(UTC)),
        online_rider_count=len(riders),
        busy_rider_count=sum(rider.is_busy for rider in riders),
        riders=riders[:MAX_MAP_RIDER_COUNT],
        flagged_order_count=len(flags_by_order),
        flagged_orders=_build_flagged_orders(flags_by_order),
    )


def _count_orders(condition: ColumnElement[bool]) -> int:
    return db_session.execute(select(func.count()).select_from(Order).where(condition)).scalar_one()


def _calculate_average_delivery_minutes(condition: ColumnElement[bool]) -> int | None:
    duration = db_session.scalar(
        select(func.avg(Order.finished_at - Order.placed_at, type_=Interval)).where(
            condition, Order.status == OrderStatus.DELIVERED, Order.scheduled_for.is_(None)
        )
    )
    return None if duration is None else round(duration.total_seconds() / 60)


def _count_orders_by_hour(condition: ColumnElement[bool], last_start: datetime) -> list[HourlyOrderCount]:
    starts = [last_start - offset * ONE_HOUR for offset in reversed(range(CHART_HOUR_COUNT))]
    hour_start = func.date_bin(ONE_HOUR, Order.created_at, starts[0]).label("hour_start")
    statement = (
        select(hour_start, func.count()).where(condition, Order.created_at >= starts[0]).group_by(hour_start)
    )
    counts_by_start = dict(db_session.execute(statement).all())
    return [HourlyOrderCount(starts_at=start, order_count=counts_by_start.get(start, 0)) for start in starts]


def _list_online_riders(city: City) -> list[LiveRider]:
    statement = (
        select(User.id, User.name, Rider.lat, Rider.lng, HAS_ACTIVE_JOB.label("is_busy"))
        .join_from(Rider, User)
        .where(
            Rider.city_id == city.id,
            Rider.lat.is_not(None),
            build_online_condition(get_current_time()) | HAS_ACTIVE_JOB,
        )
        .order_by(User.id)
    )
    return [LiveRider.model_validate(row) for row in db_session.execute(statement)]


def _build_flagged_orders(flags_by_order: dict[UUID, list[Flag]]) -> list[FlaggedOrder]:
    order_ids = list(flags_by_order)[:MAX_FLAGGED_ORDER_COUNT]
    declined_offer_count = (
        select(func.count())
        .where(Offer.order_id == Order.id, Offer.status.in_([OfferStatus.DECLINED, OfferStatus.EXPIRED]))
        .scalar_subquery()
    )
    statement = (
        select(
            Order.id,
            Order.number,
            Order.store_id,
            Store.name_en,
            Store.name_ar,
            Store.phone.label("store_phone"),
            func.coalesce(User.contact_phone, User.phone).label("rider_phone"),
            declined_offer_count.label("declined_offer_count"),
        )
        .outerjoin(Order.store)
        .outerjoin(User, User.id == Order.rider_id)
        .where(Order.id.in_(order_ids))
    )
    flagged_orders = {
        row.id: FlaggedOrder(
            id=row.id,
            number=row.number,
            store=StoreNames.model_validate(row) if row.store_id else None,
            flags=flags_by_order[row.id],
            declined_offer_count=row.declined_offer_count,
            store_phone=row.store_phone,
            rider_phone=row.rider_phone,
        )
        for row in db_session.execute(statement)
    }
    return [flagged_orders[order_id] for order_id in order_ids]
