"""What the cart screen shows before there is an order."""

from uuid import UUID
from zoneinfo import ZoneInfo

from ataba.domain.catalog.hours import Period, is_open_at
from ataba.domain.checkout.pricing import LinePrice
from ataba.domain.checkout.slots import list_slots
from ataba.domain.clock import get_current_time
from ataba.domain.enums import ApprovalStatus
from ataba.domain.errors import NotFoundError
from ataba.domain.money import format_money
from ataba.models.catalog.store import Store
from ataba.schemas.base import Refusal
from ataba.schemas.checkout.inputs import CartInput, CartLineInput, CouponApplication
from ataba.schemas.checkout.quotes import (
    AppliedDealResponse,
    CartLinePriceResponse,
    CartLineResponse,
    CartPreviewResponse,
    SlotPage,
    SlotResponse,
)
from ataba.services.checkout.cart_evaluation import EvaluatedCart, evaluate_cart
from ataba.services.checkout.quotes import Quote, build_quote_response
from ataba.services.core.transactions import get_row
from ataba.services.photos.urls import build_photo_url


def build_cart_preview(cart_input: CartInput, customer_id: UUID | None) -> CartPreviewResponse:
    """Unlike a quote, a preview reports the cart's problems instead of refusing it."""
    cart = evaluate_cart(cart_input, customer_id)
    currency, coupon = cart.quote.city.currency, cart.quote.coupon
    return CartPreviewResponse(
        quote=build_quote_response(cart.quote),
        lines=[_build_line_response(cart, index, line) for index, line in enumerate(cart_input.lines)],
        min_order=format_money(cart.store.min_order, currency),
        deal=AppliedDealResponse.model_validate(coupon) if coupon else None,
        coupon_problem=Refusal.model_validate(cart.coupon_problem) if cart.coupon_problem else None,
        problems=[problem.code for problem in cart.problems],
    )


def quote_with_coupon(application: CouponApplication, customer_id: UUID) -> Quote:
    """Refuse an unusable code, and nothing else that is wrong with the cart. Reserves no use."""
    cart = evaluate_cart(application, customer_id)
    if cart.coupon_problem is not None:
        raise cart.coupon_problem
    return cart.quote


def build_slot_page(store_id: UUID) -> SlotPage:
    store = get_row(Store, store_id)
    if store.status in (ApprovalStatus.PENDING, ApprovalStatus.DECLINED):
        raise NotFoundError("Store", store_id)
    now = get_current_time()
    slots = list_slots(store.schedule, store.get_prep_minutes, now)
    return SlotPage(
        items=[_build_slot_response(slot, store.city.time_zone) for slot in slots],
        time_zone=store.city.time_zone,
        open=is_open_at(store.schedule, now),
    )


def _build_slot_response(slot: Period, time_zone: str) -> SlotResponse:
    local_start = slot.starts_at.astimezone(ZoneInfo(time_zone))
    return SlotResponse(
        starts_at=slot.starts_at,
        ends_at=slot.ends_at,
        local_date=local_start.date(),
        local_hour=local_start.hour,
    )


def _build_line_response(cart: EvaluatedCart, index: int, line_input: CartLineInput) -> CartLineResponse:
    refused_line, price = cart.refused_lines.get(index), cart.line_prices.get(index)
    item = (refused_line or cart.lines[index]).item
    return CartLineResponse(
        item_id=line_input.item_id,
        photo_url=build_photo_url(item.photo_id) if item else None,
        price=_build_price_response(price, line_input.qty, cart.quote.city.currency) if price else None,
        problem=refused_line.problem if refused_line else None,
    )


def _build_price_response(price: LinePrice, qty: int, currency: str) -> CartLinePriceResponse:
    flash_unit_price = price.flash_unit_price
    return CartLinePriceResponse(
        unit_price=format_money(price.unit_price, currency),
        flash_qty=price.flash_qty,
        flash_unit_price=None if flash_unit_price is None else format_money(flash_unit_price, currency),
        regular_total=format_money(price.unit_price * qty, currency),
        line_total=format_money(price.line_total, currency),
    )
