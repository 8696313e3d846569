"""Rider locations, reported over the socket or HTTP."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, or_, select, update

from ataba.domain.clock import get_current_time
from ataba.domain.enums import OrderStatus
from ataba.domain.geo import Point, calculate_distance_km, calculate_travel_time
from ataba.models.accounts.user import User
from ataba.models.delivery.rider import Rider
from ataba.models.orders.order import Order
from ataba.schemas.delivery.locations import LocationReport, LocationReportResponse, RiderLocationEvent
from ataba.services.core.raw_rows import fetch_raw_rows
from ataba.services.core.transactions import commit_transaction, publish_after_commit
from ataba.services.delivery.cycle_requests import request_dispatch_cycle
from ataba.services.delivery.eligibility import SELECT_ACTIVE_JOB, is_recent_location

# This is the most frequent write, so it takes two statements and loads no entity.
LOCK_ACTIVE_JOB = SELECT_ACTIVE_JOB.with_for_update(key_share=True).with_only_columns(
    Order.id, Order.status, Order.version, Order.customer_id, Order.dropoff_lat, Order.dropoff_lng
)
IS_SENDER = Rider.user_id == bindparam("rider_id")
LOCATION_UPDATE = (
    update(Rider)
    .where(IS_SENDER, or_(Rider.located_at.is_(None), Rider.located_at <= bindparam("at")))
    .values(
        lat=bindparam("lat"), lng=bindparam("lng"), heading=bindparam("heading"), located_at=bindparam("at")
    )
    .returning(Rider.user_id)
    .cte()
)
IS_STORED = select(LOCATION_UPDATE).exists()
ETA_UPDATE = (
    update(Order).where(Order.id == bindparam("order_id"), IS_STORED).values(eta_at=bindparam("eta_at")).cte()
)
# Runs both updates, and selects the rider's values from before them.
STORE_LOCATION = (
    select(IS_STORED, Rider.city_id, Rider.is_available, Rider.located_at)
    .where(IS_SENDER)
    .add_cte(ETA_UPDATE)
)


class Job(NamedTuple):
    order_id: UUID
    status: str
    version: int
    customer_id: UUID
    dropoff_lat: float
    dropoff_lng: float


def record_location(user: User, report: LocationReport) -> LocationReportResponse:
    """Store `report` unless the rider has already sent a more recent one."""
    now = get_current_time()
    # A device clock that runs ahead must not make later reports look older.
    located_at = min(report.at or now, now)
    job = _lock_active_job(user.id)
    event = _build_event(job, report, located_at) if job and job.status == OrderStatus.PICKED_UP else None
    parameters = {
        **report.model_dump(),
        "at": located_at,
        "rider_id": user.id,
        "order_id": event.order_id if event else None,
        "eta_at": event.eta_at if event else None,
    }
    ((is_stored, city_id, is_available, previous_located_at),) = fetch_raw_rows(STORE_LOCATION, parameters)
    if is_stored and is_available and not is_recent_location(previous_located_at):
        request_dispatch_cycle(city_id)
    if is_stored and job and event:
        publish_after_commit("rider.location", event, [job.customer_id])
    commit_transaction()
    return LocationReportResponse(is_tracking_required=is_available or job is not None)


def _lock_active_job(rider_id: UUID) -> Job | None:
    rows = fetch_raw_rows(LOCK_ACTIVE_JOB, {"rider_id": rider_id})
    return Job(*rows[0]) if rows else None


def _build_event(job: Job, report: LocationReport, located_at: datetime) -> RiderLocationEvent:
    remaining_km = calculate_distance_km(
        Point(report.lat, report.lng), Point(job.dropoff_lat, job.dropoff_lng)
    )
    return RiderLocationEvent(
        order_id=job.order_id,
        lat=report.lat,
        lng=report.lng,
        heading=report.heading,
        at=located_at,
        eta_at=located_at + calculate_travel_time(remaining_km),
        version=job.version,
    )
