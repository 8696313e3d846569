from decimal import Decimal

import pytest

from tests.factories.checkout import RewardBalanceFactory, build_line
from tests.factories.core import CityFactory, ItemFactory, StoreFactory
from tests.factories.deals import CouponFactory, FlashSaleFactory, get_relative_time


def test_code_ignores_case_spaces_and_digit_set(customer):
    CouponFactory(code="AHLAN10")

    quote = customer.apply_coupon(" ahlan١٠ ").json

    assert (quote["couponCode"], quote["total"]) == ("AHLAN10", "100.00")


@pytest.mark.parametrize(
    ("build_fields", "expected_code"),
    [
        (lambda: {"city": CityFactory(kuwait=True)}, "coupon_not_found"),
        (lambda: {"starts_at": get_relative_time(minutes=5)}, "coupon_not_started"),
        (lambda: {"ends_at": get_relative_time(minutes=-5)}, "coupon_expired"),
        (lambda: {"max_uses": 3, "used_count": 3}, "coupon_exhausted"),
        (lambda: {"min_subtotal": Decimal("100.01")}, "coupon_below_minimum"),
        (lambda: {"store": StoreFactory()}, "coupon_not_applicable"),
    ],
)
def test_unusable_code_is_refused_with_its_reason(customer, build_fields, expected_code):
    coupon = CouponFactory(**build_fields())

    assert customer.apply_coupon(coupon.code).json["code"] == expected_code
    assert customer.place_order(couponCode=coupon.code).json["code"] == expected_code


def test_code_is_refused_at_the_customers_use_limit(customer):
    coupon = CouponFactory(per_user_uses=1)
    customer.place_order(couponCode=coupon.code)

    assert customer.apply_coupon(coupon.code).json["code"] == "coupon_already_used"


def test_cancelled_order_does_not_count_toward_the_use_limit(customer):
    coupon = CouponFactory(per_user_uses=1, max_uses=1)
    customer.cancel_order(customer.place_order(couponCode=coupon.code).json["id"])

    assert customer.apply_coupon(coupon.code).status_code == 200


def test_best_promotion_of_the_store_applies_without_a_code(customer, item):
    CouponFactory(code=None, percent=5)
    CouponFactory(code=None, percent=20, store=item.store)
    CouponFactory(code=None, percent=50, store=StoreFactory())

    assert customer.request_quote().json["discount"] == "20.00"


def test_entered_code_replaces_a_better_promotion(customer):
    CouponFactory(code=None, percent=20)

    assert customer.request_quote(couponCode=CouponFactory().code).json["discount"] == "10.00"


def test_promotion_stops_applying_at_the_customers_use_limit(customer):
    CouponFactory(code=None, per_user_uses=1)

    assert [customer.place_order().json["discount"] for _ in range(2)] == ["10.00", "0.00"]


def test_ended_flash_sale_does_not_apply(customer, item):
    FlashSaleFactory(item=item, ends_at=get_relative_time(seconds=-1))

    assert customer.request_quote().json["subtotal"] == "100.00"


def test_cashback_in_another_currency_is_not_spendable(create_customer):
    customer = create_customer(ItemFactory(store__city=CityFactory(kuwait=True)))
    RewardBalanceFactory(user_id=customer.user.id, currency="EGP", cashback=Decimal(50))

    assert customer.request_quote(useCashback=True).json["cashbackUsed"] == "0.000"


def test_quote_says_what_the_order_will_earn(customer):
    quote = customer.request_quote().json

    assert (quote["pointsEarned"], quote["cashbackEarned"]) == (110, "2.20")


class TestReservations:
    @pytest.fixture(autouse=True)
    def place_order_with_every_deal(self, customer, item):
        self.coupon = CouponFactory()
        self.sale = FlashSaleFactory(item=item)
        self.balance = RewardBalanceFactory(user_id=customer.user.id, points=1000, cashback=Decimal(20))
        self.order = customer.place_order(
            lines=[build_line(item, 2)], couponCode=self.coupon.code, usePoints=True, useCashback=True
        ).json

    def get_counters(self, database):
        database.expire_all()
        return self.coupon.used_count, self.sale.sold_count, self.balance.points, self.balance.cashback

    def test_placement_reserves_coupon_flash_stock_and_rewards(self, database):
        assert self.get_counters(database) == (1, 2, 0, 0)

    def test_repeated_cancellation_releases_them_once(self, customer, database):
        customer.cancel_order(self.order["id"])
        customer.cancel_order(self.order["id"])

        assert self.get_counters(database) == (0, 0, 1000, 20)
