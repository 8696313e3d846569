"""Rider locations, reported over the socket or HTTP."""

from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.orm import load_only

from ataba.domain.clock import get_current_time
from ataba.domain.enums import OrderStatus
from ataba.domain.geo import Point, calculate_distance_km, calculate_travel_time
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.models.delivery.rider import Rider
from ataba.models.orders.order import Order
from ataba.schemas.delivery.locations import LocationReport, LocationReportResponse, RiderLocationEvent
from ataba.services.core.transactions import commit_transaction, publish_after_commit
from ataba.services.delivery.cycle_requests import request_dispatch_cycle
from ataba.services.delivery.eligibility import SELECT_ACTIVE_JOB, has_recent_location

# This is the most frequent write, so its statements are prebuilt and load only the columns that it reads.
LOCK_ACTIVE_JOB = SELECT_ACTIVE_JOB.with_for_update(key_share=True).options(
    load_only(Order.status, Order.version, Order.customer_id, Order.dropoff_lat, Order.dropoff_lng)
)
LOCK_RIDER = (
    select(Rider)
    .where(Rider.user_id == bindparam("rider_id"))
    .with_for_update(key_share=True)
    .options(load_only(Rider.city_id, Rider.is_available, Rider.located_at))
)


def record_location(user: User, report: LocationReport) -> LocationReportResponse:
    """Store `report` unless the rider has already sent a more recent one."""
    now = get_current_time()
    # A device clock that runs ahead must not make later reports look older.
    located_at = min(report.at or now, now)
    job = db_session.scalar(LOCK_ACTIVE_JOB, {"rider_id": user.id})
    rider = db_session.scalars(LOCK_RIDER, {"rider_id": user.id}).one()
    if rider.located_at is None or located_at >= rider.located_at:
        if rider.is_available and not has_recent_location(rider):
            request_dispatch_cycle(rider.city_id)
        rider.lat, rider.lng, rider.heading, rider.located_at = (
            report.lat,
            report.lng,
            report.heading,
            located_at,
        )
        if job is not None and job.status is OrderStatus.PICKED_UP:
            _share_with_customer(job, report, located_at)
    commit_transaction()
    return LocationReportResponse(is_tracking_required=rider.is_available or job is not None)


def _share_with_customer(order: Order, report: LocationReport, located_at: datetime) -> None:
    remaining_km = calculate_distance_km(Point(report.lat, report.lng), order.dropoff_location)
    order.eta_at = located_at + calculate_travel_time(remaining_km)
    event = RiderLocationEvent(
        order_id=order.id,
        lat=report.lat,
        lng=report.lng,
        heading=report.heading,
        at=located_at,
        eta_at=order.eta_at,
        version=order.version,
    )
    publish_after_commit("rider.location", event, [order.customer_id])
