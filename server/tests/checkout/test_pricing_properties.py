from decimal import Decimal
from typing import NamedTuple

from hypothesis import given, strategies

from ataba.domain.checkout.pricing import (
    CouponTerms,
    FlashTerms,
    LineTerms,
    SpendableRewards,
    price_order,
    reduce_subtotal,
)
from ataba.domain.money import get_minor_unit


class PricingInput(NamedTuple):
    lines: list
    delivery_fee: Decimal
    coupons: list
    rewards: SpendableRewards
    currency: str


def build_input_strategy(currency):
    def build_amounts(min_units=0, max_units=50_000):
        return strategies.integers(min_units, max_units).map(lambda units: units * get_minor_unit(currency))

    ids, positive_amounts = strategies.uuids(), build_amounts(min_units=1)
    flash_terms = strategies.builds(
        FlashTerms, ids, build_amounts(), build_amounts(), strategies.integers(1, 20)
    )
    lines = strategies.builds(
        LineTerms,
        build_amounts(),
        strategies.integers(1, 99),
        build_amounts(),
        strategies.none() | flash_terms,
    )
    coupons = strategies.builds(
        CouponTerms,
        ids,
        percent=strategies.integers(1, 100),
        max_discount=strategies.none() | positive_amounts,
    ) | strategies.builds(CouponTerms, ids, fixed=positive_amounts, min_subtotal=build_amounts())
    rewards = strategies.builds(
        SpendableRewards, strategies.integers(0, 10**6), strategies.decimals(0, 5, places=6), build_amounts()
    )
    return strategies.builds(
        PricingInput,
        lines=strategies.lists(lines, max_size=4),
        delivery_fee=build_amounts(max_units=5000),
        coupons=strategies.lists(coupons, max_size=3),
        rewards=rewards,
        currency=strategies.just(currency),
    )


PRICING_INPUTS = build_input_strategy("EGP") | build_input_strategy("KWD")


def sum_parts(breakdown):
    deductions = breakdown.discount + breakdown.points_amount + breakdown.cashback_used
    return breakdown.subtotal + breakdown.delivery_fee - deductions


def remove_first_line(pricing_input):
    """Return the breakdowns before and after the removal."""
    price = price_order(*pricing_input)
    subtotal = sum((line.line_total for line in price.lines[1:]), Decimal(0))
    point_value = pricing_input.rewards.point_value
    return price.breakdown, reduce_subtotal(price.breakdown, subtotal, point_value, pricing_input.currency)


@given(PRICING_INPUTS)
def test_total_equals_its_parts(pricing_input):
    for breakdown in remove_first_line(pricing_input):
        assert breakdown.total == sum_parts(breakdown)


@given(PRICING_INPUTS)
def test_amounts_are_non_negative_multiples_of_the_minor_unit(pricing_input):
    minor_unit = get_minor_unit(pricing_input.currency)

    for breakdown in remove_first_line(pricing_input):
        assert all(amount >= 0 and amount % minor_unit == 0 for amount in vars(breakdown).values())


@given(PRICING_INPUTS)
def test_points_never_cover_more_than_half_of_the_subtotal(pricing_input):
    for breakdown in remove_first_line(pricing_input):
        assert breakdown.points_amount * 2 <= breakdown.subtotal


@given(PRICING_INPUTS)
def test_spent_rewards_never_exceed_the_balance(pricing_input):
    breakdown = price_order(*pricing_input).breakdown

    assert breakdown.points_used <= pricing_input.rewards.points
    assert breakdown.cashback_used <= pricing_input.rewards.cashback


@given(PRICING_INPUTS)
def test_cashback_is_left_over_only_at_a_total_of_zero(pricing_input):
    breakdown = price_order(*pricing_input).breakdown

    assert breakdown.cashback_used == pricing_input.rewards.cashback or breakdown.total == 0


@given(PRICING_INPUTS)
def test_no_single_coupon_gives_more_than_the_chosen_one(pricing_input):
    discount = price_order(*pricing_input).breakdown.discount

    for coupon in pricing_input.coupons:
        assert price_order(*pricing_input._replace(coupons=[coupon])).breakdown.discount <= discount


@given(PRICING_INPUTS)
def test_line_never_costs_more_than_its_regular_price(pricing_input):
    for line, line_price in zip(pricing_input.lines, price_order(*pricing_input).lines, strict=True):
        assert line_price.line_total <= (line.item_price + line.addons_price) * line.qty


@given(PRICING_INPUTS)
def test_removing_a_line_never_takes_more_money_or_rewards(pricing_input):
    original, reduced = remove_first_line(pricing_input)

    assert reduced.total <= original.total
    assert reduced.points_used <= original.points_used
    assert reduced.cashback_used <= original.cashback_used
