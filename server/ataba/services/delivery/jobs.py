"""A rider's use cases: list, accept and decline offers, and give up a job."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from ataba.domain.clock import get_current_time
from ataba.domain.delivery.rules import has_cash_to_collect
from ataba.domain.enums import OrderKind, OrderStatus
from ataba.domain.errors import NotFoundError, ReasonCode, RefusalError
from ataba.domain.money import format_money
from ataba.domain.orders.transitions import Actor
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.models.delivery.offer import Offer, OfferStatus
from ataba.models.delivery.rider import Rider
from ataba.models.orders.order import Order
from ataba.schemas.delivery.offers import OfferPage, OfferResponse
from ataba.services.core.transactions import commit_transaction, lock_row
from ataba.services.delivery.assignment import assign_rider, unassign_rider
from ataba.services.delivery.cycle_requests import request_dispatch_cycle
from ataba.services.delivery.eligibility import validate_rider_for_order
from ataba.services.delivery.offers import close_offers
from ataba.services.orders.access import get_order_for_viewer


def list_open_offers(user: User) -> OfferPage:
    offers = db_session.scalars(
        select(Offer)
        .where(Offer.rider_id == user.id, Offer.closed_at.is_(None), Offer.expires_at > get_current_time())
        .options(joinedload(Offer.order).selectinload(Order.lines))
        .order_by(Offer.expires_at)
    )
    return OfferPage(items=[_build_offer_response(offer) for offer in offers])


def accept_offer(user: User, offer_id: UUID) -> Order:
    """Make the offer's order the rider's job. A repeated request returns the same job."""
    order = lock_row(Order, _get_own_offer(user, offer_id).order_id)
    lock_row(User, user.id)
    rider = lock_row(Rider, user.id)
    offer = lock_row(Offer, offer_id)
    if offer.status is not OfferStatus.ACCEPTED:
        if offer.status is not OfferStatus.OPEN or offer.expires_at <= get_current_time():
            raise RefusalError(
                ReasonCode.OFFER_UNAVAILABLE,
                f"offer has status={offer.status} and expires_at={offer.expires_at}",
            )
        validate_rider_for_order(rider, order)
        assign_rider(order, rider, offer)
    commit_transaction()
    return order


def decline_offer(user: User, offer_id: UUID) -> None:
    """Declining an offer that is already closed succeeds without effect."""
    offer = _get_own_offer(user, offer_id)
    rider = lock_row(Rider, user.id)
    if close_offers(OfferStatus.DECLINED, Offer.id == offer.id):
        rider.consecutive_expired_offer_count = 0
        request_dispatch_cycle(rider.city_id)
    commit_transaction()


def leave_job(user: User, order_id: UUID) -> None:
    unassign_rider(get_order_for_viewer(order_id, user, lock=True), actor=Actor.RIDER)
    commit_transaction()


def _get_own_offer(user: User, offer_id: UUID) -> Offer:
    offer = db_session.get(Offer, offer_id)
    if offer is None or offer.rider_id != user.id:
        raise NotFoundError("Offer", offer_id)
    return offer


def _build_offer_response(offer: Offer) -> OfferResponse:
    order = offer.order
    is_cash_due = has_cash_to_collect(order.payment_status, order.total)
    return OfferResponse(
        id=offer.id,
        order_id=order.id,
        kind=order.kind,
        store_name_en=order.store_name_en,
        store_name_ar=order.store_name_ar,
        pickup_line=order.pickup_line if order.kind is OrderKind.GOODS else None,
        pickup_distance_km=round(offer.pickup_distance_km, 2),
        dropoff_distance_km=round(order.distance_km, 2),
        item_count=sum(line.qty for line in order.lines if line.removed_at is None),
        parcel_size=order.parcel_size,
        currency=order.currency,
        pay=format_money(offer.pay, order.currency),
        cash_to_collect=format_money(order.total, order.currency) if is_cash_due else None,
        is_ready=order.kind is OrderKind.PARCEL or order.status is OrderStatus.READY,
        ready_at=order.ready_at,
        created_at=offer.created_at,
        expires_at=offer.expires_at,
    )
