"""Removes a user's personal data from orders and from the text that people wrote about them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, func, select, update

from ataba.domain.enums import OrderKind
from ataba.models.accounts.user import User
from ataba.models.catalog.store import Store
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.models.delivery.offer import Offer
from ataba.models.operations.audit_entry import AuditEntry
from ataba.models.operations.problem_report import ProblemReport
from ataba.models.orders.order import Order
from ataba.models.orders.order_event import OrderEvent
from ataba.models.orders.order_line import OrderLine

TRAVEL_TIME_PRECISION = timedelta(minutes=5)

# An order's coordinates are required, so they are replaced with the center of its city.
UPDATE_ORDERS = update(Order).where(Order.city_id == City.id)
ERASE_PICKUP = UPDATE_ORDERS.values(
    pickup_line="", pickup_notes=None, pickup_phone=None, pickup_lat=City.lat, pickup_lng=City.lng
)
ERASE_DROPOFF = UPDATE_ORDERS.values(
    address_id=None,
    dropoff_label="",
    dropoff_line="",
    dropoff_notes=None,
    dropoff_phone=None,
    dropoff_lat=City.lat,
    dropoff_lng=City.lng,
)
ERASE_EVENT_REASONS = update(OrderEvent).where(OrderEvent.reason.is_not(None)).values(reason=None)
ERASE_PROBLEM_TEXT = update(ProblemReport).values(description="", resolution=None)


def select_owned_store_id(user: User) -> ScalarSelect[UUID]:
    return select(Store.id).where(Store.owner_id == user.id).scalar_subquery()


def erase_order_data(user: User) -> None:
    _erase_customer_orders(user)
    is_store_order = Order.store_id == select_owned_store_id(user)
    db_session.execute(ERASE_PICKUP.where(is_store_order))
    _round_distances(is_store_order)
    db_session.execute(ERASE_EVENT_REASONS.where(OrderEvent.actor_id == user.id))
    db_session.execute(ERASE_PROBLEM_TEXT.where(ProblemReport.reporter_id == user.id))


def _erase_customer_orders(customer: User) -> None:
    is_own_order = Order.customer_id == customer.id
    order_ids = select(Order.id).where(is_own_order)
    db_session.execute(ERASE_DROPOFF.where(is_own_order).values(delivery_pin=None, request_hash=""))
    db_session.execute(
        ERASE_PICKUP.where(is_own_order, Order.kind == OrderKind.PARCEL).values(
            parcel_description="", recipient_name=""
        )
    )
    _round_distances(is_own_order)
    db_session.execute(update(OrderLine).where(OrderLine.order_id.in_(order_ids)).values(note=""))
    # What a store, rider or admin wrote about these orders may name the customer or the address.
    db_session.execute(ERASE_EVENT_REASONS.where(OrderEvent.order_id.in_(order_ids)))
    db_session.execute(ERASE_PROBLEM_TEXT.where(ProblemReport.order_id.in_(order_ids)))
    db_session.execute(update(AuditEntry).where(AuditEntry.order_id.in_(order_ids)).values(reason=None))


def _round_distances(order_condition: ColumnElement[bool]) -> None:
    """The exact distances or travel times of three orders would locate an erased address by trilateration."""
    db_session.execute(
        update(Order)
        .where(order_condition)
        .values(
            distance_km=func.ceil(Order.distance_km),
            promised_at=func.date_bin(TRAVEL_TIME_PRECISION, Order.promised_at, Order.placed_at),
        )
    )
    # A rider's pay covers both legs, so it gives the delivery distance only together with the pickup leg.
    db_session.execute(
        update(Offer).where(Offer.order_id == Order.id, order_condition).values(pickup_distance_km=0)
    )
