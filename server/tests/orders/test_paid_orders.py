"""Orders that were placed through checkout, with a card, a coupon and points."""

from datetime import timedelta

import pytest

from ataba.domain.clock import get_current_time
from ataba.domain.enums import Role
from ataba.models.deals.coupon import Coupon
from ataba.models.deals.rewards import RewardBalance
from ataba.models.orders.order import Order
from tests.factories.checkout import CheckoutClient, RewardBalanceFactory, build_line
from tests.factories.core import ItemFactory, RiderFactory
from tests.factories.deals import CouponFactory


@pytest.fixture
def order(create_client, payment_gateway, database):
    """Two lines of 100 and a fee of 10, less a 10% coupon and 1,000 points worth 10: a total of 180."""
    item = ItemFactory()
    customer = CheckoutClient(create_client, item)
    RewardBalanceFactory(user_id=customer.user.id, points=1000)
    response = customer.place_order(
        lines=[build_line(item), build_line(ItemFactory(store=item.store))],
        payMethod="card",
        couponCode=CouponFactory().code,
        usePoints=True,
    )
    return database.get_one(Order, response.json["id"])


def test_timeout_task_that_runs_twice_returns_everything_once(
    order, payment_gateway, run_task, run_enqueued_tasks, database, time_machine
):
    time_machine.move_to(get_current_time() + timedelta(minutes=10))

    run_task("orders.reject_unanswered")
    run_task("orders.reject_unanswered")
    run_enqueued_tasks()

    database.expire_all()
    assert [event.status for event in order.events] == ["placed", "rejected"]
    assert [payment.status for payment in payment_gateway.list_payments()] == ["voided"]
    assert database.query(RewardBalance).one().points == 1000
    assert database.query(Coupon).one().used_count == 0


def test_only_the_reduced_total_is_captured_after_a_missing_item(
    order, payment_gateway, create_client, update_status, run_enqueued_tasks, database
):
    update_status(order, Role.STORE_OPERATOR, "accepted")
    path = f"/my-store/orders/{order.id}/lines/{order.lines[0].id}/missing"
    create_client(order.store.owner_id).post(path, json={})
    order.rider = RiderFactory()
    database.commit()

    for status in ("preparing", "ready"):
        update_status(order, Role.STORE_OPERATOR, status)
    for status in ("picked_up", "delivered"):
        update_status(order, Role.RIDER, status)
    run_enqueued_tasks()

    (payment,) = payment_gateway.list_payments()
    assert (payment.authorized_amount, payment.captured_amount) == (180, 90)


def test_placement_is_not_a_transition_that_the_customer_can_repeat(order, update_status):
    assert update_status(order, Role.CUSTOMER, "placed").json["code"] == "invalid_transition"
