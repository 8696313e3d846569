"""The dispatch cycle. It loads SciPy, so only workers import this module."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import insert

from ataba.domain.clock import get_current_time
from ataba.domain.delivery.policy import choose_offers
from ataba.domain.geo import calculate_distance_km
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.models.delivery.dispatch_cycle import DispatchCycle
from ataba.models.delivery.rider import Rider
from ataba.models.orders.order import Order
from ataba.services.core.transactions import commit_transaction, get_row
from ataba.services.delivery.dispatch_state import (
    build_dispatch_problem,
    list_online_riders,
    list_waiting_orders,
)
from ataba.services.delivery.eligibility import NEEDS_RIDER, build_online_condition
from ataba.services.delivery.offers import OfferDraft, open_offers


def run_dispatch_cycle(city_id: str, requested_at: str) -> None:
    city = get_row(City, UUID(city_id))
    if _start_cycle(city, datetime.fromisoformat(requested_at)):
        now = get_current_time()
        if drafts := _draft_offers(city, now):
            open_offers(city, _lock_valid_drafts(drafts, now))
    commit_transaction()


def _start_cycle(city: City, requested_at: datetime) -> bool:
    """Wait for the city's running cycle. Return False if a cycle has started since `requested_at`."""
    now = get_current_time()
    statement = (
        insert(DispatchCycle)
        .values(city_id=city.id, started_at=now)
        .on_conflict_do_update(
            index_elements=["city_id"],
            set_={"started_at": now},
            where=DispatchCycle.started_at <= requested_at,
        )
        .returning(DispatchCycle.city_id)
    )
    return db_session.scalar(statement) is not None


def _draft_offers(city: City, now: datetime) -> list[OfferDraft]:
    orders = list_waiting_orders(city)
    riders = list_online_riders(city, now) if orders else []
    if not riders:
        return []
    drafts = []
    for order_index, rider_index in choose_offers(build_dispatch_problem(city, orders, riders, now)):
        order, rider = orders[order_index], riders[rider_index]
        pickup_km = calculate_distance_km(rider.origin, order.pickup)
        drafts.append(OfferDraft(order.id, rider.id, pickup_km, order.distance_km))
    return drafts


def _lock_valid_drafts(drafts: list[OfferDraft], now: datetime) -> list[OfferDraft]:
    """Lock the drafts' orders and riders, and drop each draft that a concurrent change has invalidated."""
    waiting_orders = select(Order.id).where(
        Order.id == _match_any(draft.order_id for draft in drafts), NEEDS_RIDER
    )
    order_ids = set(db_session.scalars(waiting_orders.with_for_update(key_share=True, skip_locked=True)))
    online_riders = (
        select(Rider.user_id)
        .where(Rider.user_id == _match_any(draft.rider_id for draft in drafts), build_online_condition(now))
        .order_by(Rider.user_id)
    )
    rider_ids = set(db_session.scalars(online_riders.with_for_update(key_share=True)))
    # A separate statement, so that it sees a job accepted while the previous one waited for a lock.
    rider_ids.difference_update(
        db_session.scalars(
            select(Order.rider_id).where(Order.rider_id == _match_any(rider_ids), Order.finished_at.is_(None))
        )
    )
    return [draft for draft in drafts if draft.order_id in order_ids and draft.rider_id in rider_ids]


def _match_any(ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Bind `ids` as one array, which costs far less than an IN list with a parameter per id."""
    return any_(literal(list(ids), ARRAY(Uuid)))
