from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.middleware.read_only import run_read_only
from ataba.schemas.checkout.inputs import (
    GoodsOrderInput,
    GoodsQuoteInput,
    ParcelOrderInput,
    ParcelQuoteInput,
    PlacementHeaders,
)
from ataba.schemas.checkout.quotes import QuoteResponse
from ataba.schemas.orders.responses import OrderResponse
from ataba.services.checkout.goods import place_goods_order, quote_goods
from ataba.services.checkout.parcels import place_parcel_order, quote_parcel
from ataba.services.checkout.quotes import build_quote_response
from ataba.services.orders.responses import build_order_response

blueprint = APIBlueprint("checkout", __name__)


@blueprint.post("/orders/quote")
@run_read_only
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER])
@blueprint.input(GoodsQuoteInput, arg_name="quote_input")
@blueprint.output(QuoteResponse)
def create_goods_quote(quote_input: GoodsQuoteInput) -> QuoteResponse:
    return build_quote_response(quote_goods(quote_input, get_current_user()))


@blueprint.post("/orders")
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER])
@blueprint.input(PlacementHeaders, location="headers", arg_name="headers")
@blueprint.input(GoodsOrderInput, arg_name="order_input")
@blueprint.output(OrderResponse, status_code=201)
def create_goods_order(headers: PlacementHeaders, order_input: GoodsOrderInput) -> OrderResponse:
    customer = get_current_user()
    return build_order_response(place_goods_order(order_input, customer, headers.idempotency_key), customer)


@blueprint.post("/parcels/quote")
@run_read_only
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER])
@blueprint.input(ParcelQuoteInput, arg_name="quote_input")
@blueprint.output(QuoteResponse)
def create_parcel_quote(quote_input: ParcelQuoteInput) -> QuoteResponse:
    return build_quote_response(quote_parcel(quote_input, get_current_user()))


@blueprint.post("/parcels")
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER])
@blueprint.input(PlacementHeaders, location="headers", arg_name="headers")
@blueprint.input(ParcelOrderInput, arg_name="order_input")
@blueprint.output(OrderResponse, status_code=201)
def create_parcel_order(headers: PlacementHeaders, order_input: ParcelOrderInput) -> OrderResponse:
    customer = get_current_user()
    return build_order_response(place_parcel_order(order_input, customer, headers.idempotency_key), customer)
