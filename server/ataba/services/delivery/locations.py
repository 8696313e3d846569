"""Rider locations, reported over the socket or HTTP. As the most frequent write, they are batched."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.orm import load_only

from ataba.domain.clock import get_current_time
from ataba.domain.enums import OrderStatus
from ataba.domain.geo import Point
from ataba.domain.orders.timing import estimate_rider_arrival
from ataba.models.database import db_session
from ataba.models.delivery.rider import Rider
from ataba.models.orders.order import Order
from ataba.schemas.delivery.locations import LocationReport, LocationReportResponse, RiderLocationEvent
from ataba.services.core.batching import Batcher
from ataba.services.core.raw_rows import fetch_raw_rows
from ataba.services.core.transactions import commit_transaction, lock_row, publish_after_commit
from ataba.services.delivery.cycle_requests import request_dispatch_cycle
from ataba.services.delivery.eligibility import is_recent_location

ANY_RIDER_ID = any_(bindparam("rider_ids", type_=ARRAY(Uuid)))
# Waiting for one rider's lock would delay the whole batch.
LOCK_RIDERS_SKIP_LOCKED = (
    select(Rider)
    .options(load_only(Rider.city_id, Rider.is_available, Rider.located_at))
    .where(Rider.user_id == ANY_RIDER_ID)
    .with_for_update(key_share=True, skip_locked=True)
)
# Orders are not locked, so a location reported just before an order ends may be published just after.
SELECT_JOBS = select(
    Order.rider_id,
    Order.id,
    Order.status,
    Order.version,
    Order.customer_id,
    Order.dropoff_lat,
    Order.dropoff_lng,
).where(Order.rider_id == ANY_RIDER_ID, Order.finished_at.is_(None))


class Job(NamedTuple):
    rider_id: UUID | None
    order_id: UUID
    status: str
    version: int
    customer_id: UUID
    dropoff_lat: float
    dropoff_lng: float


def record_location(rider_id: UUID, report: LocationReport) -> LocationReportResponse:
    """Store `report` unless the rider has already sent a more recent one."""
    response = _report_batcher.process_input((rider_id, report))
    if response is None:
        response = _apply_report(lock_row(Rider, rider_id), _fetch_jobs([rider_id]).get(rider_id), report)
        commit_transaction()
    return response


def _record_batch(reports: Sequence[tuple[UUID, LocationReport]]) -> list[LocationReportResponse | None]:
    """The result is None for a rider whom another transaction has locked."""
    rider_ids = [rider_id for rider_id, _ in reports]
    riders = {
        rider.user_id: rider
        for rider in db_session.scalars(LOCK_RIDERS_SKIP_LOCKED, {"rider_ids": rider_ids})
    }
    jobs = _fetch_jobs(rider_ids)
    responses = [
        _apply_report(riders[rider_id], jobs.get(rider_id), report) if rider_id in riders else None
        for rider_id, report in reports
    ]
    commit_transaction()
    return responses


_report_batcher = Batcher(_record_batch)


def _fetch_jobs(rider_ids: list[UUID]) -> dict[UUID | None, Job]:
    jobs = [Job(*row) for row in fetch_raw_rows(SELECT_JOBS, {"rider_ids": rider_ids})]
    return {job.rider_id: job for job in jobs}


def _apply_report(rider: Rider, job: Job | None, report: LocationReport) -> LocationReportResponse:
    now = get_current_time()
    # A device clock that runs ahead must not make later reports look older.
    located_at = min(report.at or now, now)
    if rider.located_at is None or rider.located_at <= located_at:
        if rider.is_available and not is_recent_location(rider.located_at):
            request_dispatch_cycle(rider.city_id)
        rider.lat, rider.lng, rider.heading, rider.located_at = (
            report.lat,
            report.lng,
            report.heading,
            located_at,
        )
        if job and job.status == OrderStatus.PICKED_UP:
            publish_after_commit("rider.location", _build_event(job, report, located_at), [job.customer_id])
    return LocationReportResponse(is_tracking_required=rider.is_available or job is not None)


def _build_event(job: Job, report: LocationReport, located_at: datetime) -> RiderLocationEvent:
    location, dropoff = Point(report.lat, report.lng), Point(job.dropoff_lat, job.dropoff_lng)
    return RiderLocationEvent(
        order_id=job.order_id,
        lat=report.lat,
        lng=report.lng,
        heading=report.heading,
        at=located_at,
        eta_at=estimate_rider_arrival(location, located_at, dropoff),
        version=job.version,
    )
