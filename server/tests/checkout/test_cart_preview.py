from decimal import Decimal

from ataba.domain.enums import ApprovalStatus
from tests.factories.checkout import build_line
from tests.factories.core import ItemFactory
from tests.factories.deals import CouponFactory, FlashSaleFactory


def test_guest_gets_the_current_prices(client, item):
    FlashSaleFactory(item=item, stock_cap=1)

    preview = client.post(
        "/cart/preview", json={"storeId": item.store_id, "lines": [build_line(item, 3)]}
    ).json

    assert preview["lines"][0]["price"] == {
        "unitPrice": "100.00",
        "flashQty": 1,
        "flashUnitPrice": "60.00",
        "regularTotal": "300.00",
        "lineTotal": "260.00",
    }


def test_guest_cannot_use_a_customers_address(client, customer):
    assert client.post("/cart/preview", json=customer.cart).status_code == 404


def test_sold_out_line_is_flagged_and_not_charged(customer, item):
    sold_out_item = ItemFactory(store=item.store, in_stock=False)

    preview = customer.preview_cart(lines=[build_line(sold_out_item), build_line(item)]).json

    assert [line["problem"] for line in preview["lines"]] == ["item_unavailable", None]
    assert preview["quote"]["subtotal"] == "100.00"


def test_every_problem_is_listed(create_customer):
    item = ItemFactory(store__is_accepting_orders=False, store__min_order=Decimal(150))

    preview = create_customer(item).preview_cart(couponCode="UNKNOWN").json

    assert preview["problems"] == ["store_closed", "below_minimum_order", "coupon_not_found"]


def test_coupon_below_its_minimum_names_the_missing_amount(customer):
    coupon = CouponFactory(min_subtotal=Decimal(130))

    preview = customer.preview_cart(couponCode=coupon.code).json

    assert preview["couponProblem"]["details"] == {"missingAmount": "30.00", "currency": "EGP"}


def test_unapproved_store_is_not_found(create_customer):
    assert (
        create_customer(ItemFactory(store__status=ApprovalStatus.PENDING)).preview_cart().status_code == 404
    )
