"""The groups of OrderResponse fields. `responses.py` decides which groups each viewer gets."""

from datetime import datetime
from typing import Any

from ataba.domain.clock import get_current_time
from ataba.domain.enums import OrderKind, OrderStatus
from ataba.domain.money import ZERO, format_money
from ataba.domain.orders.delivery_pin import count_remaining_attempts
from ataba.domain.orders.names import get_first_name
from ataba.domain.orders.timing import ANSWER_TIMEOUT, estimate_arrival, estimate_rider_arrival
from ataba.domain.orders.transitions import Actor, list_allowed_transitions
from ataba.models.orders.order import Order
from ataba.services.photos.urls import build_photo_url

Fields = dict[str, Any]


def build_summary_fields(order: Order, actor: Actor) -> Fields:
    return {
        "id": order.id,
        "number": order.number,
        "version": order.version,
        "kind": order.kind,
        "status": order.status,
        "allowed_transitions": list_allowed_transitions(order.kind, order.status, actor),
        "events": _list_events_without_reasons(order) if actor is Actor.RIDER else order.events,
        "store_id": order.store_id,
        "store": _build_store(order),
        "distance_km": round(order.distance_km, 2),
        "currency": order.currency,
        "subtotal": format_money(order.subtotal, order.currency),
        "total": format_money(order.total, order.currency),
        "pay_method": order.pay_method,
        "payment_status": order.payment_status,
        "time_zone": order.city.time_zone,
        "prep_minutes": order.prep_minutes,
        "created_at": order.created_at,
        "scheduled_for": order.scheduled_for,
        "placed_at": order.placed_at,
        "ready_at": order.ready_at,
        "promised_at": order.promised_at,
        "eta_at": _get_current_eta(order),
        "finished_at": order.finished_at,
    }


def build_content_fields(order: Order, *, is_for_store: bool = False) -> Fields:
    """The store sees its own prices, since the platform funds flash sales, and only a first name."""
    totals = {line: line.store_total if is_for_store else line.line_total for line in order.lines}
    lines = [
        {
            "id": line.id,
            "item_id": line.item_id,
            "name_en": line.name_en,
            "name_ar": line.name_ar,
            "qty": line.qty,
            "addons": line.addons,
            "note": line.note,
            "unit_price": format_money(
                line.unit_price if line.flash_unit_price is None else line.flash_unit_price, order.currency
            ),
            "line_total": format_money(total, order.currency),
            "is_removed": line.removed_at is not None,
        }
        for line, total in totals.items()
    ]
    if not is_for_store:
        return {"lines": lines, "customer_name": order.customer.name}
    subtotal = sum((total for line, total in totals.items() if line.removed_at is None), ZERO)
    return {
        "lines": lines,
        "customer_name": get_first_name(order.customer.name),
        "subtotal": format_money(subtotal, order.currency),
    }


def build_route_fields(order: Order, *, is_for_rider: bool = False) -> Fields:
    parcel = {
        "size": order.parcel_size,
        "description": order.parcel_description,
        "recipient_name": order.recipient_name,
    }
    return {
        "pickup": {
            "line": order.pickup_line,
            "notes": order.pickup_notes,
            "phone": order.pickup_phone,
            "lat": order.pickup_lat,
            "lng": order.pickup_lng,
        },
        "dropoff": {
            "label": None if is_for_rider else order.dropoff_label,
            "line": order.dropoff_line,
            "notes": order.dropoff_notes,
            "phone": order.dropoff_phone,
            "lat": order.dropoff_lat,
            "lng": order.dropoff_lng,
        },
        "parcel": parcel if order.kind is OrderKind.PARCEL else None,
    }


def build_receipt_fields(order: Order) -> Fields:
    return {
        "address_id": order.address_id,
        "delivery_fee": format_money(order.delivery_fee, order.currency),
        "discount": format_money(order.discount, order.currency),
        "coupon_code": order.coupon_code,
        "points_used": order.points_used,
        "points_amount": format_money(order.points_amount, order.currency),
        "cashback_used": format_money(order.cashback_used, order.currency),
        "refunded_amount": format_money(order.refunded_amount, order.currency),
        "points_earned": order.points_earned,
        "cashback_earned": format_money(order.cashback_earned, order.currency),
    }


def build_progress_fields(order: Order) -> Fields:
    is_unanswered = order.kind is OrderKind.GOODS and order.status is OrderStatus.PLACED
    return {
        "rider_id": order.rider_id,
        "rider": _build_rider(order),
        "missing_item_policy": order.missing_item_policy,
        "answer_by": order.placed_at + ANSWER_TIMEOUT if is_unanswered else None,
    }


def build_job_fields(order: Order) -> Fields:
    return {
        "rider_pay": None if order.rider_pay is None else format_money(order.rider_pay, order.currency),
        "is_pin_required": order.delivery_pin is not None,
        "remaining_pin_attempts": count_remaining_attempts(order.pin_attempt_count),
    }


def build_rider_location(order: Order) -> Fields | None:
    rider = order.rider
    if rider is None or rider.location is None or rider.located_at is None:
        return None
    return {"lat": rider.lat, "lng": rider.lng, "heading": rider.heading, "at": rider.located_at}


def _list_events_without_reasons(order: Order) -> list[Fields]:
    """A typed reason may name the customer or the address, which a rider loses when the job ends."""
    return [
        {"status": event.status, "actor": event.actor, "reason": None, "created_at": event.created_at}
        for event in order.events
    ]


def _build_store(order: Order) -> Fields | None:
    if order.store is None:
        return None
    return {
        "id": order.store.id,
        "type": order.store.type,
        "name_en": order.store_name_en,
        "name_ar": order.store_name_ar,
        "photo_url": build_photo_url(order.store.photo_id),
    }


def _build_rider(order: Order) -> Fields | None:
    if order.rider is None:
        return None
    return {
        "name": get_first_name(order.rider.user.name),
        "rating_avg": order.rider.rating_avg,
        "rating_count": order.rider.rating_count,
        "vehicle_type": order.rider.vehicle_type,
        "plate_number": order.rider.plate_number if order.finished_at is None else None,
    }


def _get_current_eta(order: Order) -> datetime | None:
    """Preparation does not advance while an order is unanswered, nor travel while it awaits pickup."""
    if order.status is OrderStatus.PLACED:
        waiting_since = order.placed_at
    elif order.status in (OrderStatus.ACCEPTED, OrderStatus.PREPARING, OrderStatus.READY):
        waiting_since = order.ready_at
    elif order.status is OrderStatus.PICKED_UP:
        return _estimate_from_rider_location(order) or order.eta_at
    else:
        return order.eta_at
    return estimate_arrival(order.ready_at, order.distance_km, waiting_since, get_current_time())


def _estimate_from_rider_location(order: Order) -> datetime | None:
    """Return None until the rider has reported a location since the pickup, which is the latest event."""
    rider = order.rider
    if rider is None or rider.location is None or rider.located_at is None:
        return None
    if any(event.created_at > rider.located_at for event in order.events):
        return None
    return estimate_rider_arrival(rider.location, rider.located_at, order.dropoff_location)
