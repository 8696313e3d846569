"""An admin cancels an order with `PATCH /orders/{id}/status`, like every other role."""

from uuid import UUID

from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.schemas.admin.orders import (
    AdminOrderQuery,
    AdminOrderResponse,
    CancellationPayApproval,
    RefundInput,
    RiderCandidatePage,
    RiderChoice,
)
from ataba.schemas.orders.responses import OrderPage
from ataba.services.admin.orders.cancellation_pay import approve_cancellation_pay
from ataba.services.admin.orders.details import get_order_details
from ataba.services.admin.orders.payments import refund_order, retry_payment
from ataba.services.admin.orders.pin_waiver import waive_pin
from ataba.services.admin.orders.rider_assignment import list_rider_candidates, offer_order, unassign_order
from ataba.services.admin.orders.search import search_orders

blueprint = APIBlueprint("admin_orders", __name__, url_prefix="/admin")


@blueprint.get("/orders")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(AdminOrderQuery, location="query", arg_name="query")
@blueprint.output(OrderPage)
def find_orders(query: AdminOrderQuery) -> OrderPage:
    return search_orders(get_current_user(), query)


@blueprint.get("/orders/<uuid:order_id>")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.output(AdminOrderResponse)
def get_admin_order(order_id: UUID) -> AdminOrderResponse:
    return get_order_details(get_current_user(), order_id)


@blueprint.get("/orders/<uuid:order_id>/rider-candidates")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.output(RiderCandidatePage)
def get_rider_candidates(order_id: UUID) -> RiderCandidatePage:
    return RiderCandidatePage(items=list_rider_candidates(get_current_user(), order_id))


@blueprint.post("/orders/<uuid:order_id>/offers")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(RiderChoice, arg_name="choice")
@blueprint.output({}, status_code=204)
def create_manual_offer(order_id: UUID, choice: RiderChoice) -> str:
    offer_order(get_current_user(), order_id, choice.rider_id)
    return ""


@blueprint.delete("/orders/<uuid:order_id>/rider")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.output({}, status_code=204)
def delete_rider_assignment(order_id: UUID) -> str:
    unassign_order(get_current_user(), order_id)
    return ""


@blueprint.delete("/orders/<uuid:order_id>/pin")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.output({}, status_code=204)
def delete_delivery_pin(order_id: UUID) -> str:
    waive_pin(get_current_user(), order_id)
    return ""


@blueprint.post("/orders/<uuid:order_id>/refunds")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(RefundInput, arg_name="refund_input")
@blueprint.output({}, status_code=204)
def create_refund(order_id: UUID, refund_input: RefundInput) -> str:
    refund_order(get_current_user(), order_id, refund_input)
    return ""


@blueprint.post("/orders/<uuid:order_id>/payment-retries")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.output({}, status_code=204)
def create_payment_retry(order_id: UUID) -> str:
    retry_payment(get_current_user(), order_id)
    return ""


@blueprint.post("/orders/<uuid:order_id>/cancellation-pay")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(CancellationPayApproval, arg_name="approval")
@blueprint.output({}, status_code=204)
def create_cancellation_pay(order_id: UUID, approval: CancellationPayApproval) -> str:
    approve_cancellation_pay(get_current_user(), order_id, approval.party)
    return ""
