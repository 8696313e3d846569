"""One order with its contacts, its history and the actions that an admin can take."""

from uuid import UUID

from sqlalchemy import select

from ataba.domain.attention import Flag, FlagKind
from ataba.domain.enums import OrderStatus
from ataba.domain.money import format_money
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.models.delivery.offer import Offer
from ataba.models.orders.order import Order
from ataba.schemas.admin.orders import AdminOrderAction, AdminOrderResponse, OfferHistoryEntry
from ataba.services.admin.audit_log import list_order_audit_entries
from ataba.services.admin.contacts import build_contact
from ataba.services.admin.orders.cancellation_pay import list_cancellation_pays
from ataba.services.admin.orders.flags import find_flags
from ataba.services.delivery.eligibility import needs_rider
from ataba.services.orders.access import get_order_for_viewer
from ataba.services.orders.responses import build_order_response
from ataba.services.payments.operations import calculate_refundable_amount
from ataba.services.problems import list_problems


def get_order_details(admin: User, order_id: UUID) -> AdminOrderResponse:
    order = get_order_for_viewer(order_id, admin)
    flags = find_flags(Order.id == order.id).get(order.id, [])
    return AdminOrderResponse(
        order=build_order_response(order, admin),
        flags=flags,
        allowed_actions=_list_allowed_actions(order, flags),
        refundable_amount=format_money(calculate_refundable_amount(order), order.currency),
        customer=build_contact(order.customer),
        store_phone=order.store.phone if order.store else None,
        rider=build_contact(order.rider.user) if order.rider else None,
        problems=list_problems(order.id, admin),
        offers=_list_offers(order),
        audit_entries=list_order_audit_entries(order.id),
        cancellation_pays=list_cancellation_pays(order),
    )


def _list_allowed_actions(order: Order, flags: list[Flag]) -> list[AdminOrderAction]:
    is_active = order.finished_at is None
    awaits_pickup = is_active and order.status is not OrderStatus.PICKED_UP
    is_allowed = {
        AdminOrderAction.ASSIGN_RIDER: needs_rider(order),
        AdminOrderAction.RETRY_PAYMENT: any(flag.kind is FlagKind.PAYMENT_FAILED for flag in flags),
        AdminOrderAction.REFUND: calculate_refundable_amount(order) > 0,
        AdminOrderAction.UNASSIGN_RIDER: awaits_pickup and order.rider_id is not None,
        AdminOrderAction.WAIVE_PIN: is_active and order.delivery_pin is not None,
        AdminOrderAction.CANCEL: is_active,
    }
    return [action for action in AdminOrderAction if is_allowed[action]]


def _list_offers(order: Order) -> list[OfferHistoryEntry]:
    statement = (
        select(Offer.id, User.name.label("rider_name"), Offer.status, Offer.created_at)
        .join(User, User.id == Offer.rider_id)
        .where(Offer.order_id == order.id)
        .order_by(Offer.created_at)
    )
    return [OfferHistoryEntry.model_validate(row) for row in db_session.execute(statement)]
