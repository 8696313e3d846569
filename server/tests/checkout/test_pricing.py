from decimal import Decimal
from uuid import uuid4

from ataba.domain.checkout.pricing import (
    CouponTerms,
    FlashTerms,
    LineTerms,
    SpendableRewards,
    price_order,
    reduce_subtotal,
)

POINT_VALUE = Decimal("0.01")


def calculate_price(lines, coupons=(), currency="EGP", point_value=POINT_VALUE, **rewards):
    return price_order(
        lines, Decimal(10), coupons, SpendableRewards(point_value=point_value, **rewards), currency
    )


def calculate_breakdown(subtotal, coupons=(), **options):
    return calculate_price([LineTerms(Decimal(subtotal))], coupons, **options).breakdown


def build_flash_terms(remaining_count):
    return FlashTerms(uuid4(), Decimal(60), reimbursed_price=Decimal(100), remaining_count=remaining_count)


def test_discount_is_rounded_half_up_once_per_order():
    price = calculate_price([LineTerms(Decimal("0.35"), qty=37)], [CouponTerms(uuid4(), percent=10)], "SAR")

    assert price.breakdown.discount == Decimal("1.30")


def test_percent_coupon_does_not_discount_the_fee():
    assert calculate_breakdown(40, [CouponTerms(uuid4(), percent=100)]).total == 10


def test_percent_coupon_stops_at_its_maximum_discount():
    assert (
        calculate_breakdown(1000, [CouponTerms(uuid4(), percent=50, max_discount=Decimal(75))]).discount == 75
    )


def test_fixed_coupon_is_capped_at_the_payable_amount():
    breakdown = calculate_breakdown(40, [CouponTerms(uuid4(), fixed=Decimal(80))])

    assert (breakdown.discount, breakdown.total) == (50, 0)


def test_best_coupon_whose_minimum_is_met_applies():
    best_coupon = CouponTerms(uuid4(), fixed=Decimal(15))
    coupons = [
        CouponTerms(uuid4(), percent=10),
        best_coupon,
        CouponTerms(uuid4(), percent=50, min_subtotal=Decimal(101)),
    ]

    assert calculate_price([LineTerms(Decimal(100))], coupons).coupon_id == best_coupon.coupon_id


def test_points_cover_at_most_half_of_the_subtotal():
    assert calculate_breakdown(100, points=9000).points_used == 5000


def test_points_are_capped_at_what_the_coupon_leaves():
    breakdown = calculate_breakdown(100, [CouponTerms(uuid4(), fixed=Decimal(80))], points=5000)

    assert (breakdown.points_amount, breakdown.total) == (30, 0)


def test_points_whose_worth_rounds_to_zero_are_not_spent():
    assert calculate_breakdown(100, points=4, point_value=Decimal("0.001")).points_used == 0


def test_cashback_is_capped_at_what_points_leave():
    assert calculate_breakdown(100, points=5000, cashback=Decimal(500)).cashback_used == 60


def test_units_beyond_the_flash_stock_cost_the_regular_price():
    (line,) = calculate_price([LineTerms(Decimal(100), qty=3, flash=build_flash_terms(1))]).lines

    assert (line.flash_qty, line.line_total) == (1, 260)


def test_lines_of_one_item_share_its_flash_stock():
    line = LineTerms(Decimal(100), qty=2, flash=build_flash_terms(3))

    assert [line_price.flash_qty for line_price in calculate_price([line] * 3).lines] == [2, 1, 0]


def test_flash_sale_never_charges_more_than_the_current_price():
    (line,) = calculate_price([LineTerms(Decimal(50), flash=build_flash_terms(5))]).lines

    assert (line.flash_qty, line.line_total) == (0, 50)


def test_store_is_reimbursed_the_price_that_the_flash_sale_fixed():
    (line,) = calculate_price(
        [LineTerms(Decimal(150), addons_price=Decimal(5), flash=build_flash_terms(5))]
    ).lines

    assert (line.line_total, line.store_total) == (65, 105)


def test_reduced_subtotal_prorates_the_discount():
    original = calculate_breakdown(200, [CouponTerms(uuid4(), fixed=Decimal(40))])

    assert reduce_subtotal(original, Decimal(50), POINT_VALUE, "EGP").discount == 10


def test_reduced_subtotal_keeps_a_total_of_zero():
    original = calculate_breakdown(100, [CouponTerms(uuid4(), fixed=Decimal(80))], points=5000)

    assert reduce_subtotal(original, Decimal(10), POINT_VALUE, "EGP").total == 0
