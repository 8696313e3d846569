"""Periodic work: expired offers, orders that become due, and orders that no rider takes."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from ataba.domain.clock import get_current_time
from ataba.domain.delivery.rules import MAX_CONSECUTIVE_EXPIRED_OFFERS, NO_RIDER_TIMEOUT
from ataba.domain.enums import OrderStatus
from ataba.domain.orders.reasons import SystemReason
from ataba.domain.orders.transitions import PREPARATION_STATUSES, Actor
from ataba.models.database import db_session
from ataba.models.delivery.offer import Offer, OfferStatus
from ataba.models.delivery.rider import Rider
from ataba.models.orders.order import Order
from ataba.services.core.sweeps import sweep_rows
from ataba.services.core.transactions import commit_transaction, lock_row
from ataba.services.delivery.cycle_requests import request_dispatch_cycle
from ataba.services.delivery.eligibility import NEEDS_RIDER
from ataba.services.delivery.offers import close_offers, set_rider_unavailable
from ataba.services.notifications.pushes import notify_missed_offers
from ataba.services.orders.lifecycle import apply_transition
from ataba.services.orders.sweeps import sweep_orders


def advance_dispatch() -> None:
    """Expire unanswered offers, then request a cycle in each city where an order needs a rider."""
    now = get_current_time()
    expired_offers = select(Offer.rider_id).where(Offer.closed_at.is_(None), Offer.expires_at <= now)
    sweep_rows(expired_offers.distinct(), lambda rider_id: _expire_rider_offers(rider_id, now))
    for city_id in db_session.scalars(select(Order.city_id).where(NEEDS_RIDER).distinct()):
        request_dispatch_cycle(city_id)
    commit_transaction()


def cancel_orders_without_rider() -> None:
    sweep_orders(
        NEEDS_RIDER
        & Order.status.not_in(PREPARATION_STATUSES)
        & (Order.ready_at <= get_current_time() - NO_RIDER_TIMEOUT),
        lambda order: apply_transition(
            order, OrderStatus.CANCELLED, actor=Actor.SYSTEM, reason=SystemReason.NO_RIDER
        ),
    )


def _expire_rider_offers(rider_id: UUID, now: datetime) -> None:
    rider = lock_row(Rider, rider_id)
    expired_count = close_offers(OfferStatus.EXPIRED, Offer.rider_id == rider_id, Offer.expires_at <= now)
    rider.consecutive_expired_offer_count += expired_count
    if rider.consecutive_expired_offer_count >= MAX_CONSECUTIVE_EXPIRED_OFFERS:
        set_rider_unavailable(rider)
        notify_missed_offers(rider_id)
