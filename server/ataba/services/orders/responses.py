"""An order as each viewer may see it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from ataba.domain.enums import OrderStatus, Role
from ataba.domain.money import format_money
from ataba.domain.orders.transitions import PREPARATION_STATUSES, Actor
from ataba.models.accounts.user import User
from ataba.models.catalog.store import Store
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.models.delivery.rider import Rider
from ataba.models.orders.order import Order
from ataba.models.orders.replacement import ReplacementProposal
from ataba.models.orders.review import Review
from ataba.schemas.orders.responses import OrderResponse, ReplacementResponse
from ataba.schemas.orders.reviews import OwnReviewResponse
from ataba.services.checkout.repricing import calculate_replacement_total
from ataba.services.orders.response_fields import (
    Fields,
    build_content_fields,
    build_job_fields,
    build_progress_fields,
    build_receipt_fields,
    build_rider_location,
    build_route_fields,
    build_summary_fields,
)
from ataba.services.photos.urls import build_photo_url

CONTACT_COLUMNS = (User.name, User.phone, User.contact_phone, User.email)
ORDER_LOAD_OPTIONS = (
    joinedload(Order.city).load_only(City.time_zone),
    joinedload(Order.customer).load_only(*CONTACT_COLUMNS),
    joinedload(Order.store).load_only(Store.type, Store.photo_id, Store.phone),
    joinedload(Order.rider).joinedload(Rider.user).load_only(*CONTACT_COLUMNS),
    selectinload(Order.lines),
    selectinload(Order.events),
)


def build_order_response(order: Order, viewer: User) -> OrderResponse:
    (response,) = build_order_responses([order], viewer)
    return response


def build_order_responses(orders: Sequence[Order], viewer: User) -> list[OrderResponse]:
    """For `orders` loaded with ORDER_LOAD_OPTIONS, this issues at most two SQL statements."""
    responses = {
        order.id: OrderResponse.model_validate(
            build_summary_fields(order, Actor(viewer.role)) | _build_viewer_fields(order, viewer.role)
        )
        for order in orders
    }
    if viewer.role is Role.CUSTOMER:
        _attach_reviews(responses)
    if viewer.role in (Role.CUSTOMER, Role.STORE_OPERATOR):
        _attach_replacements(responses)
    return list(responses.values())


def _build_viewer_fields(order: Order, role: Role) -> Fields:
    is_active = order.finished_at is None
    match role:
        case Role.STORE_OPERATOR:
            return build_content_fields(order, is_for_store=True) | build_progress_fields(order)
        case Role.RIDER if is_active:
            return (
                build_job_fields(order)
                | build_content_fields(order)
                | build_route_fields(order, is_for_rider=True)
            )
        case Role.RIDER:
            return build_job_fields(order)
        case Role.CUSTOMER:
            is_picked_up = order.status is OrderStatus.PICKED_UP
            return {
                **_build_detail_fields(order),
                "delivery_pin": order.delivery_pin if is_active else None,
                "rider_location": build_rider_location(order) if is_picked_up else None,
            }
        case Role.ADMIN:
            return {
                **_build_detail_fields(order),
                **build_job_fields(order),
                "rider_location": build_rider_location(order) if is_active else None,
            }


def _build_detail_fields(order: Order) -> Fields:
    return {
        **build_content_fields(order),
        **build_route_fields(order),
        **build_receipt_fields(order),
        **build_progress_fields(order),
    }


def _attach_reviews(responses: dict[UUID, OrderResponse]) -> None:
    order_ids = [response.id for response in responses.values() if response.status is OrderStatus.DELIVERED]
    if not order_ids:
        return
    for review in db_session.scalars(select(Review).where(Review.order_id.in_(order_ids))):
        responses[review.order_id].review = OwnReviewResponse.model_validate(review)


def _attach_replacements(responses: dict[UUID, OrderResponse]) -> None:
    order_ids = [response.id for response in responses.values() if response.status in PREPARATION_STATUSES]
    if not order_ids:
        return
    statement = (
        select(ReplacementProposal)
        .where(ReplacementProposal.order_id.in_(order_ids))
        .options(joinedload(ReplacementProposal.item))
        .order_by(ReplacementProposal.expires_at)
    )
    for proposal in db_session.scalars(statement):
        response = responses[proposal.order_id]
        line_total = calculate_replacement_total(proposal.line, proposal.item_price)
        response.replacements.append(
            ReplacementResponse(
                line_id=proposal.line_id,
                name_en=proposal.item.name_en,
                name_ar=proposal.item.name_ar,
                photo_url=build_photo_url(proposal.item.photo_id),
                line_total=format_money(line_total, response.currency),
                expires_at=proposal.expires_at,
            )
        )
