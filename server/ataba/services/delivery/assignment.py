"""Shared operations that give a locked order a rider, or remove it."""

from sqlalchemy import update

from ataba.domain.enums import OrderKind, OrderStatus
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.domain.orders.transitions import Actor
from ataba.models.database import db_session
from ataba.models.delivery.offer import Offer, OfferStatus
from ataba.models.delivery.rider import Rider
from ataba.models.orders.order import Order
from ataba.services.delivery.cycle_requests import request_dispatch_cycle
from ataba.services.delivery.offers import close_offers, withdraw_rider_offers
from ataba.services.notifications.pushes import notify_unassignment
from ataba.services.orders.events import announce_order_change
from ataba.services.orders.lifecycle import apply_transition


def assign_rider(order: Order, rider: Rider, offer: Offer) -> None:
    order.rider, order.rider_id, order.rider_pay = rider, rider.user_id, offer.pay
    rider.consecutive_expired_offer_count = 0
    close_offers(OfferStatus.ACCEPTED, Offer.id == offer.id)
    withdraw_rider_offers(rider)
    if order.kind is OrderKind.PARCEL:
        apply_transition(order, OrderStatus.ACCEPTED, actor=Actor.SYSTEM, actor_id=rider.user_id)
    else:
        announce_order_change(order)


def unassign_rider(order: Order, *, actor: Actor) -> None:
    """Return `order` to dispatch, which will not offer it to the same rider again."""
    rider_id = order.rider_id
    if rider_id is None or order.finished_at is not None or order.status is OrderStatus.PICKED_UP:
        raise RefusalError(
            ReasonCode.INVALID_TRANSITION,
            f"order with status={order.status} and rider_id={rider_id} cannot be unassigned",
            {"status": order.status},
        )
    order.rider, order.rider_id, order.rider_pay = None, None, None
    db_session.execute(
        update(Offer)
        .where(Offer.order_id == order.id, Offer.status == OfferStatus.ACCEPTED)
        .values(status=OfferStatus.UNASSIGNED)
    )
    if order.kind is OrderKind.PARCEL:
        apply_transition(order, OrderStatus.PLACED, actor=Actor.SYSTEM)
    announce_order_change(order, extra_user_ids=[rider_id])
    request_dispatch_cycle(order.city_id)
    if actor is not Actor.RIDER:
        notify_unassignment(order, rider_id)
