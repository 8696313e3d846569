"""Reads a city's waiting orders and online riders, and expresses them as the policy's input."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import and_, func, or_, select

from ataba.domain.clock import MINUTE
from ataba.domain.delivery.distances import calculate_distance_matrix_km
from ataba.domain.delivery.job_timing import (
    HANDOVER_MINUTES,
    MINUTES_PER_KM,
    estimate_delivery_minutes,
    estimate_job_minutes,
)
from ataba.domain.delivery.policy import RECENT_ORDER_COUNT, DispatchProblem
from ataba.domain.delivery.rules import OFFER_LIFETIME, REOFFER_DELAY, has_cash_to_collect, is_over_cash_limit
from ataba.domain.enums import OrderStatus
from ataba.domain.geo import Point, calculate_distance_km
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.models.delivery.offer import Offer, OfferStatus
from ataba.models.delivery.rider import Rider
from ataba.models.orders.order import Order
from ataba.services.delivery.eligibility import NEEDS_RIDER, build_online_condition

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
    open_offer_count: int
    is_over_cash_limit: bool
    # The drop-off of the current job, or the location of a rider with no job.
    origin: Point
    busy_minutes: float = 0.0


def list_waiting_orders(city: City) -> list[WaitingOrder]:
    has_open_offer = select(Offer.id).where(Offer.order_id == Order.id, Offer.closed_at.is_(None)).exists()
    rows = db_session.execute(
        select(Order.id, Order.pickup_lat, Order.pickup_lng, Order.distance_km, Order.ready_at)
        .add_columns(Order.payment_status, Order.total)
        .where(Order.city_id == city.id, NEEDS_RIDER, ~has_open_offer)
        .order_by(Order.ready_at)
    )
    return [
        WaitingOrder(
            order_id, Point(lat, lng), distance_km, ready_at, has_cash_to_collect(payment_status, total)
        )
        for order_id, lat, lng, distance_km, ready_at, payment_status, total in rows
    ]


def list_online_riders(city: City, now: datetime) -> list[OnlineRider]:
    """A rider whose job is overdue is left out, so that no order waits for a rider who may be stalled."""
    open_offer_count = (
        select(func.count())
        .where(Offer.rider_id == Rider.user_id, Offer.closed_at.is_(None))
        .correlate(Rider)
    )
    rows = db_session.execute(
        select(Rider.user_id, Rider.lat, Rider.lng, Rider.cash_balance)
        .add_columns(open_offer_count.scalar_subquery(), Order, Offer)
        .outerjoin(Order, and_(Order.rider_id == Rider.user_id, Order.finished_at.is_(None)))
        .outerjoin(Offer, and_(Offer.order_id == Order.id, Offer.status == OfferStatus.ACCEPTED))
        .where(Rider.city_id == city.id, build_online_condition(now))
    )
    riders = []
    for rider_id, lat, lng, cash_balance, offer_count, job, accepted_offer in rows:
        is_over_limit = is_over_cash_limit(cash_balance, city.rider_cash_limit)
        rider = OnlineRider(rider_id, offer_count, is_over_limit, Point(lat, lng))
        if job is None:
            riders.append(rider)
        elif _is_on_schedule(job, accepted_offer, now):
            busy_minutes = _estimate_remaining_minutes(job, rider.origin, now)
            riders.append(rider._replace(origin=job.dropoff_location, busy_minutes=busy_minutes))
    return riders


def build_dispatch_problem(
    city: City, orders: list[WaitingOrder], riders: list[OnlineRider], now: datetime
) -> DispatchProblem:
    origins = [rider.origin for rider in riders]
    pickup_km = calculate_distance_matrix_km([order.pickup for order in orders], origins)
    recent_pickup_km = calculate_distance_matrix_km(_list_recent_pickups(city), origins)
    return DispatchProblem(
        ready_minutes=np.array([(order.ready_at - now) / MINUTE for order in orders]),
        delivery_minutes=np.array([order.distance_km * MINUTES_PER_KM for order in orders]),
        busy_minutes=np.array([rider.busy_minutes for rider in riders]),
        remoteness_minutes=recent_pickup_km.mean(axis=0) * MINUTES_PER_KM,
        open_offer_counts=np.array([rider.open_offer_count for rider in riders]),
        approach_minutes=pickup_km * MINUTES_PER_KM + HANDOVER_MINUTES,
        is_eligible=_build_eligibility_matrix(city, orders, riders, now),
        lead_minutes=LEAD_MINUTES,
    )


def _is_on_schedule(job: Order, offer: Offer | None, now: datetime) -> bool:
    if offer is None or offer.closed_at is None:
        return False
    ready_minutes = (job.ready_at - offer.closed_at) / MINUTE
    planned_minutes = estimate_job_minutes(offer.pickup_distance_km, ready_minutes, job.distance_km)
    return now <= offer.closed_at + planned_minutes * MINUTE


def _estimate_remaining_minutes(job: Order, location: Point, now: datetime) -> float:
    if job.status is OrderStatus.PICKED_UP:
        return estimate_delivery_minutes(calculate_distance_km(location, job.dropoff_location))
    pickup_km = calculate_distance_km(location, job.pickup_location)
    return estimate_job_minutes(pickup_km, (job.ready_at - now) / MINUTE, job.distance_km)


def _list_recent_pickups(city: City) -> list[Point]:
    statement = select(Order.pickup_lat, Order.pickup_lng).where(Order.city_id == city.id)
    rows = db_session.execute(statement.order_by(Order.created_at.desc()).limit(RECENT_ORDER_COUNT))
    return [Point(lat, lng) for lat, lng in rows]


def _build_eligibility_matrix(
    city: City, orders: list[WaitingOrder], riders: list[OnlineRider], now: datetime
) -> NDArray[np.bool_]:
    """Exclude cash over the limit, and each order that a rider declined, gave up or recently let expire."""
    is_eligible = ~np.outer(
        [order.is_cash_due for order in orders], [rider.is_over_cash_limit for rider in riders]
    )
    is_refused = or_(
        Offer.status.in_((OfferStatus.DECLINED, OfferStatus.UNASSIGNED)),
        and_(Offer.status == OfferStatus.EXPIRED, Offer.expires_at > now - REOFFER_DELAY),
    )
    refused_pairs = db_session.execute(
        select(Offer.order_id, Offer.rider_id)
        .join(Offer.order)
        .where(Order.city_id == city.id, NEEDS_RIDER, is_refused)
    )
    order_indexes = {order.id: index for index, order in enumerate(orders)}
    rider_indexes = {rider.id: index for index, rider in enumerate(riders)}
    for order_id, rider_id in refused_pairs:
        if order_id in order_indexes and rider_id in rider_indexes:
            is_eligible[order_indexes[order_id], rider_indexes[rider_id]] = False
    return is_eligible
