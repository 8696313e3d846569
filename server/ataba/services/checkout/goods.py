"""Quotes and orders for a store's items."""

from ataba.models.accounts.user import User
from ataba.models.orders.order import Order
from ataba.models.orders.order_line import OrderLine
from ataba.schemas.checkout.inputs import GoodsOrderInput, GoodsQuoteInput
from ataba.services.checkout.cart_evaluation import EvaluatedCart, evaluate_cart
from ataba.services.checkout.placement import place_order
from ataba.services.checkout.quotes import OrderDraft, Quote, build_order_draft


def quote_goods(quote_input: GoodsQuoteInput, customer: User) -> Quote:
    return _get_orderable_cart(quote_input, customer).quote


def place_goods_order(order_input: GoodsOrderInput, customer: User, idempotency_key: str) -> Order:
    return place_order(order_input, customer, idempotency_key, lambda: _draft_order(order_input, customer))


def _get_orderable_cart(quote_input: GoodsQuoteInput, customer: User) -> EvaluatedCart:
    cart = evaluate_cart(quote_input, customer.id)
    if cart.problems:
        raise cart.problems[0]
    return cart


def _draft_order(order_input: GoodsOrderInput, customer: User) -> OrderDraft:
    cart = _get_orderable_cart(order_input, customer)
    assert cart.address is not None, "GoodsOrderInput requires address_id"
    store = cart.store
    lines = [
        OrderLine(
            **vars(cart.line_prices[index]),
            sort=index,
            item_id=line.item.id,
            name_en=line.item.name_en,
            name_ar=line.item.name_ar,
            qty=line.line_input.qty,
            addons=line.options,
            note=line.line_input.note,
        )
        for index, line in cart.lines.items()
    ]
    return build_order_draft(
        cart.quote,
        dropoff=cart.address,
        dropoff_phone=customer.contact_phone or customer.phone,
        store=store,
        store_id=store.id,
        store_name_en=store.name_en,
        store_name_ar=store.name_ar,
        pickup_line=store.address_line,
        pickup_phone=store.phone,
        pickup_lat=store.lat,
        pickup_lng=store.lng,
        lines=lines,
        scheduled_for=order_input.scheduled_for,
        missing_item_policy=order_input.missing_item_policy,
    )
