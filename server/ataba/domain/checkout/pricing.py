"""The price of an order. Quotes and placement both call price_order."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, replace
from decimal import Decimal
from uuid import UUID

from ataba.domain.money import ZERO, calculate_percentage, get_minor_unit, round_money

MAX_POINTS_SHARE = Decimal("0.5")


@dataclass(frozen=True)
class FlashTerms:
    flash_sale_id: UUID
    sale_price: Decimal
    reimbursed_price: Decimal
    remaining_count: int


@dataclass(frozen=True)
class LineTerms:
    item_price: Decimal
    qty: int = 1
    addons_price: Decimal = ZERO
    flash: FlashTerms | None = None


@dataclass(frozen=True)
class CouponTerms:
    """Exactly one of `percent` and `fixed` is set."""

    coupon_id: UUID
    percent: int | None = None
    fixed: Decimal | None = None
    max_discount: Decimal | None = None
    min_subtotal: Decimal = ZERO


@dataclass(frozen=True)
class SpendableRewards:
    points: int = 0
    point_value: Decimal = ZERO
    cashback: Decimal = ZERO


@dataclass(frozen=True)
class LinePrice:
    """The price columns of an order line."""

    unit_price: Decimal
    line_total: Decimal
    store_total: Decimal
    flash_sale_id: UUID | None = None
    flash_qty: int = 0
    flash_unit_price: Decimal | None = None


@dataclass(frozen=True)
class Breakdown:
    """The price columns of an order."""

    subtotal: Decimal
    delivery_fee: Decimal
    discount: Decimal
    points_used: int
    points_amount: Decimal
    cashback_used: Decimal
    total: Decimal


@dataclass(frozen=True)
class OrderPrice:
    lines: list[LinePrice]
    coupon_id: UUID | None
    breakdown: Breakdown


def price_order(
    lines: Sequence[LineTerms],
    delivery_fee: Decimal,
    coupons: Sequence[CouponTerms],
    rewards: SpendableRewards,
    currency: str,
) -> OrderPrice:
    """Price `lines` with the one of `coupons` that gives the largest discount, then spend `rewards`."""
    line_prices = _price_lines(lines)
    subtotal = sum((line_price.line_total for line_price in line_prices), ZERO)
    discounts = {coupon.coupon_id: _calculate_discount(coupon, subtotal, currency) for coupon in coupons}
    best_coupon_id = max(discounts, key=lambda coupon_id: discounts[coupon_id], default=None)
    discount = max(discounts.values(), default=ZERO)
    breakdown = _apply_deductions(subtotal, delivery_fee, discount, rewards, currency)
    return OrderPrice(line_prices, best_coupon_id if breakdown.discount else None, breakdown)


def reduce_subtotal(original: Breakdown, subtotal: Decimal, point_value: Decimal, currency: str) -> Breakdown:
    """Return `original` at a lower `subtotal`, with its discount prorated and its rewards capped again."""
    if subtotal == original.subtotal:
        return original
    discount = round_money(original.discount * subtotal / original.subtotal, currency)
    rewards = SpendableRewards(original.points_used, point_value, original.cashback_used)
    reduced = _apply_deductions(subtotal, original.delivery_fee, discount, rewards, currency)
    # Deductions that covered part of the fee shrink faster than the subtotal, which must not raise the total.
    increase = max(reduced.total - original.total, ZERO)
    return replace(reduced, discount=reduced.discount + increase, total=reduced.total - increase)


def _round_money_down(amount: Decimal, currency: str) -> Decimal:
    minor_unit = get_minor_unit(currency)
    return amount // minor_unit * minor_unit


def _price_lines(lines: Sequence[LineTerms]) -> list[LinePrice]:
    """Lines of the same item share its flash stock, in order."""
    used_counts: Counter[UUID | None] = Counter()
    line_prices = []
    for line in lines:
        flash = line.flash
        remaining_count = flash.remaining_count - used_counts[flash.flash_sale_id] if flash else 0
        line_price = _price_line(line, min(line.qty, remaining_count))
        used_counts[line_price.flash_sale_id] += line_price.flash_qty
        line_prices.append(line_price)
    return line_prices


def _price_line(line: LineTerms, flash_qty: int) -> LinePrice:
    unit_price = line.item_price + line.addons_price
    if line.flash is None or flash_qty == 0 or line.flash.sale_price >= line.item_price:
        return LinePrice(unit_price, line_total=unit_price * line.qty, store_total=unit_price * line.qty)
    flash_unit_price = line.flash.sale_price + line.addons_price
    regular_total = unit_price * (line.qty - flash_qty)
    return LinePrice(
        unit_price,
        line_total=regular_total + flash_unit_price * flash_qty,
        store_total=regular_total + (line.flash.reimbursed_price + line.addons_price) * flash_qty,
        flash_sale_id=line.flash.flash_sale_id,
        flash_qty=flash_qty,
        flash_unit_price=flash_unit_price,
    )


def _calculate_discount(coupon: CouponTerms, subtotal: Decimal, currency: str) -> Decimal:
    if subtotal < coupon.min_subtotal:
        return ZERO
    discount = coupon.fixed or calculate_percentage(subtotal, coupon.percent or 0, currency)
    return discount if coupon.max_discount is None else min(discount, coupon.max_discount)


def _apply_deductions(
    subtotal: Decimal, delivery_fee: Decimal, discount: Decimal, rewards: SpendableRewards, currency: str
) -> Breakdown:
    """Deduct the discount, then points, then cashback, each capped at what is still payable."""
    payable = subtotal + delivery_fee
    discount = min(discount, payable)
    payable -= discount
    points_used = _count_redeemable_points(rewards, min(subtotal * MAX_POINTS_SHARE, payable), currency)
    points_amount = round_money(points_used * rewards.point_value, currency)
    payable -= points_amount
    cashback_used = min(rewards.cashback, payable)
    payable -= cashback_used
    return Breakdown(subtotal, delivery_fee, discount, points_used, points_amount, cashback_used, payable)


def _count_redeemable_points(rewards: SpendableRewards, max_amount: Decimal, currency: str) -> int:
    """Return the largest point count worth at most `max_amount`, or 0 if its worth rounds to nothing."""
    if rewards.point_value == 0:
        return 0
    point_count = min(rewards.points, int(_round_money_down(max_amount, currency) // rewards.point_value))
    return point_count if round_money(point_count * rewards.point_value, currency) else 0
