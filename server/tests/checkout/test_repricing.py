from decimal import Decimal

import pytest

from ataba.models.deals.settlement import SettlementEntry
from ataba.services.checkout.repricing import remove_order_line, replace_order_line
from tests.factories.checkout import RewardBalanceFactory, build_line
from tests.factories.core import ItemFactory
from tests.factories.deals import CouponFactory, FlashSaleFactory


@pytest.fixture
def place_order(customer, item):
    """Return a function that orders `item` and a second item of 20, and gives the order's id."""
    lines = [build_line(item), build_line(ItemFactory(store=item.store, price=Decimal(20)))]
    return lambda **fields: customer.place_order(lines=lines, **fields).json["id"]


def remove_first_line(order):
    remove_order_line(order, order.lines[0])


def replace_first_line(order, item):
    replace_order_line(order, order.lines[0], item, item.price)


def test_only_the_new_total_is_captured(
    place_order, update_order, pick_up_order, payment_gateway, run_enqueued_tasks
):
    order_id = place_order(payMethod="card")

    update_order(order_id, remove_first_line)
    pick_up_order(order_id)()
    run_enqueued_tasks()

    (payment,) = payment_gateway.list_payments()
    assert (payment.authorized_amount, payment.captured_amount) == (130, 30)


def test_authorization_is_voided_when_the_new_total_is_zero(
    customer, place_order, update_order, pick_up_order, payment_gateway, run_enqueued_tasks
):
    RewardBalanceFactory(user_id=customer.user.id, cashback=Decimal(50))
    order_id = place_order(payMethod="card", useCashback=True)

    update_order(order_id, remove_first_line)
    pick_up_order(order_id)()
    run_enqueued_tasks()

    assert payment_gateway.list_payments()[0].status == "voided"


def test_rewards_over_their_caps_are_returned(customer, place_order, update_order, database):
    balance = RewardBalanceFactory(user_id=customer.user.id, points=6000, cashback=Decimal(50))

    update_order(place_order(usePoints=True, useCashback=True), remove_first_line)

    database.refresh(balance)
    assert (balance.points, balance.cashback) == (5000, 30)


def test_cancellation_after_a_removal_releases_everything_once(
    customer, item, place_order, update_order, database
):
    sale = FlashSaleFactory(item=item, sold_count=3)
    balance = RewardBalanceFactory(user_id=customer.user.id, points=6000)
    order_id = place_order(usePoints=True)

    update_order(order_id, remove_first_line)
    customer.cancel_order(order_id)

    database.expire_all()
    assert (sale.sold_count, balance.points) == (3, 6000)


@pytest.mark.parametrize(("replacement_price", "expected_total"), [(70, "100.00"), (150, "130.00")])
def test_replacement_costs_at_most_the_missing_line(
    customer, item, place_order, update_order, replacement_price, expected_total
):
    replacement = ItemFactory(store=item.store, price=Decimal(replacement_price))
    order_id = place_order()

    update_order(order_id, lambda order: replace_first_line(order, replacement))

    assert customer.http.get(f"/orders/{order_id}").json["total"] == expected_total


@pytest.mark.usefixtures("payment_gateway")
def test_repriced_and_delivered_order_passes_ledger_verification(
    app, item, place_order, update_order, pick_up_order, run_enqueued_tasks
):
    FlashSaleFactory(item=item)
    replacement = ItemFactory(store=item.store, price=Decimal("33.33"))
    order_id = place_order(payMethod="card", couponCode=CouponFactory().code)
    update_order(order_id, lambda order: replace_first_line(order, replacement))
    pick_up_order(order_id)()
    run_enqueued_tasks()

    result = app.test_cli_runner().invoke(args=["verify-ledger"])

    assert result.exit_code == 0, result.output


def test_store_is_paid_its_own_price_for_the_replacement_of_a_flash_unit(
    item, place_order, update_order, pick_up_order, database
):
    FlashSaleFactory(item=item)
    replacement = ItemFactory(store=item.store)
    order_id = place_order()

    update_order(order_id, lambda order: replace_first_line(order, replacement))
    pick_up_order(order_id)()

    assert database.query(SettlementEntry).filter_by(party_id=item.store_id).one().items_amount == 120
