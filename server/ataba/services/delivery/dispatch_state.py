"""Reads a city's waiting orders and online riders, and expresses them as the policy's input."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

import numpy as np
from sqlalchemy import and_, func, or_, select

from ataba.domain.delivery.distances import calculate_distance_matrix_km
from ataba.domain.delivery.policy import DispatchProblem
from ataba.domain.delivery.rules import OFFER_LIFETIME, REOFFER_DELAY, is_over_cash_limit
from ataba.domain.enums import OrderStatus, PaymentStatus
from ataba.domain.geo import Point, calculate_distance_km, calculate_travel_time
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.models.delivery.offer import Offer, OfferStatus
from ataba.models.delivery.rider import Rider
from ataba.models.orders.order import Order
from ataba.services.delivery.eligibility import NEEDS_RIDER, build_online_condition

MINUTE = timedelta(minutes=1)
MINUTES_PER_KM = calculate_travel_time(1) / MINUTE
PICKUP_SERVICE_MINUTES = 2
DROPOFF_SERVICE_MINUTES = 4
# Leaves time for a second offer when the first one expires.
LEAD_MINUTES = 2 * OFFER_LIFETIME / MINUTE


class WaitingOrder(NamedTuple):
    id: UUID
    pickup: Point
    distance_km: float
    ready_at: datetime
    is_cash_due: bool


class OnlineRider(NamedTuple):
    id: UUID
    # The drop-off of the current job, or the location of a rider with no job.
    origin: Point
    busy_minutes: float
    open_offer_count: int
    is_over_cash_limit: bool


def list_waiting_orders(city: City) -> list[WaitingOrder]:
    statement = select(
        Order.id, Order.pickup_lat, Order.pickup_lng, Order.distance_km, Order.ready_at, Order.payment_status
    ).where(Order.city_id == city.id, NEEDS_RIDER)
    has_open_offer = select(Offer.id).where(Offer.order_id == Order.id, Offer.closed_at.is_(None)).exists()
    rows = db_session.execute(statement.where(~has_open_offer).order_by(Order.ready_at))
    return [
        WaitingOrder(
            order_id, Point(lat, lng), distance_km, ready_at, payment_status is PaymentStatus.CASH_DUE
        )
        for order_id, lat, lng, distance_km, ready_at, payment_status in rows
    ]


def list_online_riders(city: City, now: datetime) -> list[OnlineRider]:
    """Return the riders who have no job, and those who will be free after their next stop."""
    open_offer_count = select(func.count()).where(Offer.rider_id == Rider.user_id, Offer.closed_at.is_(None))
    statement = (
        select(Rider.user_id, Rider.lat, Rider.lng, Rider.cash_balance, Order.dropoff_lat, Order.dropoff_lng)
        .add_columns(open_offer_count.label("open_offer_count"))
        .outerjoin(Order, and_(Order.rider_id == Rider.user_id, Order.finished_at.is_(None)))
        .where(Rider.city_id == city.id, build_online_condition(now))
        .where(or_(Order.id.is_(None), Order.status == OrderStatus.PICKED_UP))
    )
    riders = []
    for row in db_session.execute(statement):
        origin, busy_minutes = Point(row.lat, row.lng), 0.0
        if row.dropoff_lat is not None:
            dropoff = Point(row.dropoff_lat, row.dropoff_lng)
            busy_minutes = calculate_distance_km(origin, dropoff) * MINUTES_PER_KM + DROPOFF_SERVICE_MINUTES
            origin = dropoff
        is_over_limit = is_over_cash_limit(row.cash_balance, city.rider_cash_limit)
        riders.append(OnlineRider(row.user_id, origin, busy_minutes, row.open_offer_count, is_over_limit))
    return riders


def build_dispatch_problem(
    city: City, orders: list[WaitingOrder], riders: list[OnlineRider], now: datetime
) -> DispatchProblem:
    is_eligible = ~np.outer(
        [order.is_cash_due for order in orders], [rider.is_over_cash_limit for rider in riders]
    )
    order_indexes = {order.id: index for index, order in enumerate(orders)}
    rider_indexes = {rider.id: index for index, rider in enumerate(riders)}
    for order_id, rider_id in _list_excluded_pairs(city, now):
        if order_id in order_indexes and rider_id in rider_indexes:
            is_eligible[order_indexes[order_id], rider_indexes[rider_id]] = False
    pickup_km = calculate_distance_matrix_km(
        [order.pickup for order in orders], [rider.origin for rider in riders]
    )
    return DispatchProblem(
        ready_minutes=np.array([(order.ready_at - now) / MINUTE for order in orders]),
        delivery_minutes=np.array([order.distance_km * MINUTES_PER_KM for order in orders]),
        busy_minutes=np.array([rider.busy_minutes for rider in riders]),
        open_offer_counts=np.array([rider.open_offer_count for rider in riders]),
        approach_minutes=pickup_km * MINUTES_PER_KM + PICKUP_SERVICE_MINUTES,
        is_eligible=is_eligible,
        lead_minutes=LEAD_MINUTES,
    )


def _list_excluded_pairs(city: City, now: datetime) -> list[tuple[UUID, UUID]]:
    """Return (order id, rider id) for each offer that a rider refused, gave up or recently let expire."""
    is_excluded = or_(
        Offer.status.in_((OfferStatus.DECLINED, OfferStatus.UNASSIGNED)),
        and_(Offer.status == OfferStatus.EXPIRED, Offer.expires_at > now - REOFFER_DELAY),
    )
    statement = select(Offer.order_id, Offer.rider_id).join(Offer.order)
    rows = db_session.execute(statement.where(Order.city_id == city.id, NEEDS_RIDER, is_excluded))
    return [(row.order_id, row.rider_id) for row in rows]
