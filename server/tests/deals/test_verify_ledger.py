import pytest
from sqlalchemy import text

from tests.factories.checkout import build_line
from tests.factories.core import ItemFactory
from tests.factories.deals import CouponFactory, FlashSaleFactory


@pytest.fixture
def verify_ledger(app):
    return lambda: app.test_cli_runner().invoke(args=["verify-ledger"], catch_exceptions=False)


@pytest.fixture
def refunded_order(deliver_order, refund_order, item):
    """A cash order of 60 + 10 - 6 with a flash unit and a coupon, of which the store refunded 32."""
    FlashSaleFactory(item=item)
    order = deliver_order(couponCode=CouponFactory().code)
    refund_order(order, "32", "store")
    return order


def test_settled_cash_orders_pass(verify_ledger, refunded_order, record_transfer, customer, store, rider):
    customer.cancel_order(customer.place_order(usePoints=True, useCashback=True).json["id"])
    customer.place_order(usePoints=True, useCashback=True)
    record_transfer(store.id, "payout", "10")
    record_transfer(rider.user_id, "cash_deposit", "10")

    result = verify_ledger()

    assert result.exit_code == 0, result.output


def test_card_orders_pass_before_and_after_the_gateway_confirms(
    payment_gateway, verify_ledger, deliver_order, refund_order, run_enqueued_tasks, customer
):
    order = deliver_order(payMethod="card")
    customer.cancel_order(customer.place_order(payMethod="card").json["id"])
    assert verify_ledger().exit_code == 0

    run_enqueued_tasks()
    refund_order(order, "110")

    assert verify_ledger().exit_code == 0


@pytest.mark.parametrize("missing_line_count", [1, 2])
def test_order_with_missing_items_passes(
    verify_ledger, refunded_order, store_client, customer, item, missing_line_count
):
    order = customer.place_order(
        lines=[build_line(item), build_line(ItemFactory(store=item.store))],
        couponCode=CouponFactory().code,
        usePoints=True,
        useCashback=True,
        missingItemPolicy="remove_item",
    ).json
    store_client.patch(f"/orders/{order['id']}/status", json={"status": "accepted"})
    for line in order["lines"][:missing_line_count]:
        path = f"/my-store/orders/{order['id']}/lines/{line['id']}/missing"
        assert store_client.post(path, json={}).status_code == 200

    result = verify_ledger()

    assert result.exit_code == 0, result.output


@pytest.mark.parametrize(
    ("corrupting_sql", "expected_text"),
    [
        ("UPDATE reward_balances SET points = 7", "points balance is 7, expected 32"),
        ("DELETE FROM reward_balances", "cashback balance is 0, expected 32.640"),
        ("UPDATE orders SET points_used = 5", "spent {points,cashback} in the ledger is {0,0}"),
        ("UPDATE orders SET cashback_earned = 9", "earned {points,cashback} in the ledger"),
        ("UPDATE ledger_entries SET kind = 'referral'", "count of bonuses for being referred is 5"),
        ("UPDATE coupons SET used_count = 2", "used_count is 2, expected 1"),
        ("UPDATE flash_sales SET sold_count = 0", "sold_count is 0, expected 1"),
        ("UPDATE orders SET discount = 0", "total is 64.000, expected 70.000"),
        ("UPDATE order_lines SET line_total = 1", "subtotal is 60.000, expected 1.000"),
        ("DELETE FROM refunds", "refunded_amount is 32.000, expected 0"),
        ("UPDATE orders SET payment_status = 'cash_due'", "is cash_due, expected cash_collected"),
        ("UPDATE orders SET pay_method = 'card'", "amount sent to the gateway is {0,0}"),
        ("DELETE FROM ledger_entries WHERE kind = 'cashback_refund'", "refunded as cashback is 0"),
        ("UPDATE payable_balances SET amount = 1", "payable balance is 1.000, expected 53.000"),
        ("UPDATE riders SET cash_balance = 0", "cash_balance is 0.000, expected 64.000"),
        ("UPDATE orders SET rider_pay = 31", "settled {store items,rider pay,collected cash}"),
        ("UPDATE refunds SET bearer = 'platform'", "sum of refund charges is 32.000, expected 0"),
    ],
)
def test_mismatch_is_described(database, verify_ledger, refunded_order, corrupting_sql, expected_text):
    database.execute(text(corrupting_sql))

    assert expected_text in verify_ledger().output


def test_mismatch_names_its_order_and_fails_the_command(database, verify_ledger, refunded_order):
    database.execute(text("UPDATE orders SET discount = 0"))

    result = verify_ledger()

    assert result.exit_code == 1
    assert result.output.startswith(f"order {refunded_order['number']}: ")
