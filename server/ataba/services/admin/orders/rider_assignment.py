"""Offering an order to a chosen rider, and taking it away from one."""

import heapq
from uuid import UUID

from sqlalchemy import exists, select

from ataba.domain.clock import get_current_time
from ataba.domain.delivery.rules import has_cash_to_collect, is_over_cash_limit
from ataba.domain.geo import Point, calculate_distance_km
from ataba.domain.orders.transitions import Actor
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.models.delivery.rider import Rider
from ataba.models.operations.audit_entry import AuditAction
from ataba.models.orders.order import Order
from ataba.schemas.admin.orders import RiderCandidate
from ataba.services.admin.audit import record_order_action
from ataba.services.core.transactions import commit_transaction, get_row
from ataba.services.delivery.assignment import unassign_rider
from ataba.services.delivery.eligibility import build_online_condition
from ataba.services.delivery.offers import offer_order_to_rider
from ataba.services.orders.access import get_order_for_viewer

MAX_CANDIDATE_COUNT = 20

HAS_ACTIVE_JOB = exists().where(Order.rider_id == Rider.user_id, Order.finished_at.is_(None))


def list_rider_candidates(admin: User, order_id: UUID) -> list[RiderCandidate]:
    """Return the online riders without a job who are nearest to the order's pickup."""
    order = get_order_for_viewer(order_id, admin)
    is_cash_due = has_cash_to_collect(order.payment_status, order.total)
    cash_limit = order.city.rider_cash_limit
    statement = (
        select(User.id, User.name, Rider.vehicle_type, Rider.lat, Rider.lng, Rider.cash_balance)
        .join_from(Rider, User)
        .where(Rider.city_id == order.city_id, build_online_condition(get_current_time()), ~HAS_ACTIVE_JOB)
    )
    candidates = (
        RiderCandidate(
            id=rider.id,
            name=rider.name,
            vehicle_type=rider.vehicle_type,
            distance_km=round(calculate_distance_km(Point(rider.lat, rider.lng), order.pickup_location), 2),
            is_over_cash_limit=is_cash_due and is_over_cash_limit(rider.cash_balance, cash_limit),
        )
        for rider in db_session.execute(statement)
    )
    return heapq.nsmallest(MAX_CANDIDATE_COUNT, candidates, key=lambda candidate: candidate.distance_km)


def offer_order(admin: User, order_id: UUID, rider_id: UUID) -> None:
    order = get_order_for_viewer(order_id, admin, lock=True)
    offer_order_to_rider(order, get_row(Rider, rider_id))
    record_order_action(admin, AuditAction.ORDER_OFFERED, order, rider_id=rider_id)
    commit_transaction()


def unassign_order(admin: User, order_id: UUID) -> None:
    remove_rider(admin, get_order_for_viewer(order_id, admin, lock=True))
    commit_transaction()


def remove_rider(admin: User, order: Order) -> None:
    """Return the locked `order` to dispatch, in the caller's transaction."""
    record_order_action(admin, AuditAction.RIDER_UNASSIGNED, order, rider_id=order.rider_id)
    unassign_rider(order, actor=Actor.ADMIN)
