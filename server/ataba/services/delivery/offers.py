"""Shared operations that open and close offers. They run in the caller's transaction."""

from collections.abc import Collection, Sequence
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, update
from sqlalchemy.dialects.postgresql import insert

from ataba.domain.clock import get_current_time
from ataba.domain.delivery.rules import OFFER_LIFETIME, calculate_rider_pay
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.domain.geo import calculate_distance_km
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.models.delivery.offer import Offer, OfferStatus
from ataba.models.delivery.rider import Rider
from ataba.models.orders.order import Order
from ataba.schemas.base import ResponseModel
from ataba.services.core.transactions import lock_row, publish_after_commit
from ataba.services.delivery.cycle_requests import request_dispatch_cycle
from ataba.services.delivery.eligibility import get_recent_location, needs_rider, validate_rider_for_order
from ataba.services.notifications.pushes import notify_offers


class OfferDraft(NamedTuple):
    order_id: UUID
    rider_id: UUID
    pickup_km: float
    dropoff_km: float


def announce_rider_change(rider_ids: Collection[UUID]) -> None:
    """Tell the riders' devices to reload their offers and availability."""
    publish_after_commit("rider.changed", ResponseModel(), rider_ids)


def open_offers(city: City, drafts: Sequence[OfferDraft]) -> None:
    """Create an offer per draft, except for an order that has one. The caller locks orders and riders."""
    if not drafts:
        return
    expires_at = get_current_time() + OFFER_LIFETIME
    drafts_by_offer_id = {uuid4(): draft for draft in drafts}
    rows = [
        {
            "id": offer_id,
            "order_id": draft.order_id,
            "rider_id": draft.rider_id,
            "pickup_distance_km": draft.pickup_km,
            "expires_at": expires_at,
            "pay": calculate_rider_pay(
                city.rider_base_pay, city.rider_pay_per_km, draft.pickup_km, draft.dropoff_km, city.currency
            ),
        }
        for offer_id, draft in drafts_by_offer_id.items()
    ]
    db_session.execute(insert(Offer).on_conflict_do_nothing(), rows)
    announce_rider_change({draft.rider_id for draft in drafts})
    notify_offers(drafts_by_offer_id.keys())


def close_offers(status: OfferStatus, *conditions: ColumnElement[bool]) -> int:
    """Close the open offers that meet `conditions` with `status`, and return their count."""
    rider_ids = db_session.scalars(
        update(Offer)
        .where(Offer.closed_at.is_(None), *conditions)
        .values(status=status, closed_at=get_current_time())
        .returning(Offer.rider_id)
    ).all()
    if rider_ids:
        announce_rider_change(set(rider_ids))
    return len(rider_ids)


def withdraw_rider_offers(rider: Rider) -> None:
    """Pass the open offers of the locked `rider` to other riders."""
    if close_offers(OfferStatus.WITHDRAWN, Offer.rider_id == rider.user_id):
        request_dispatch_cycle(rider.city_id)


def offer_order_to_rider(order: Order, rider: Rider) -> None:
    """Offer the locked `order` to `rider`, in place of the open offers of both."""
    if not needs_rider(order):
        raise RefusalError(
            ReasonCode.INVALID_TRANSITION,
            f"order with status={order.status} and rider_id={order.rider_id} needs no rider",
            {"status": order.status},
        )
    lock_row(Rider, rider.user_id)
    validate_rider_for_order(rider, order)
    close_offers(OfferStatus.WITHDRAWN, Offer.order_id == order.id)
    withdraw_rider_offers(rider)
    pickup_km = calculate_distance_km(get_recent_location(rider), order.pickup_location)
    open_offers(order.city, [OfferDraft(order.id, rider.user_id, pickup_km, order.distance_km)])


def set_rider_unavailable(rider: Rider) -> None:
    """Stop offers to the locked `rider`. An active job is kept."""
    rider.is_available = False
    withdraw_rider_offers(rider)
    announce_rider_change([rider.user_id])
