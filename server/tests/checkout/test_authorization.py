import sys
from datetime import timedelta
from decimal import Decimal

import pytest

from ataba.adapters.payment_gateway import DeclineReason
from ataba.domain.clock import get_current_time
from ataba.models.database import db_session
from ataba.models.orders.order import Order
from ataba.services.checkout import placement
from tests.concurrency import run_concurrently
from tests.factories.checkout import PaymentMethodFactory, RewardBalanceFactory
from tests.factories.core import CityFactory, ItemFactory
from tests.factories.deals import CouponFactory
from tests.fakes.payment_gateway import Outcome


@pytest.fixture
def run_after_authorize(payment_gateway, monkeypatch):
    """Return a function that sets a callback to run between the gateway's action and its answer."""
    authorize = payment_gateway.authorize

    def set_callback(callback):
        def authorize_then_call(*arguments):
            payment_ref = authorize(*arguments)
            callback()
            return payment_ref

        monkeypatch.setattr(payment_gateway, "authorize", authorize_then_call)

    return set_callback


@pytest.fixture
def crash_during_checkout(customer, run_after_authorize):
    run_after_authorize(sys.exit)
    with pytest.raises(SystemExit):
        customer.place_order("key", payMethod="card")


def list_payment_statuses(payment_gateway):
    return [payment.status for payment in payment_gateway.list_payments()]


def test_card_order_authorizes_its_total_in_the_currencys_digits(create_customer, payment_gateway):
    item = ItemFactory(price=Decimal(5), store__city=CityFactory(kuwait=True), store__delivery_fee=0)

    order = create_customer(item).place_order(payMethod="card").json

    (payment,) = payment_gateway.list_payments()
    assert (order["paymentStatus"], order["total"]) == ("authorized", "5.000")
    assert (str(payment.authorized_amount), payment.currency) == ("5.000", "KWD")


def test_total_of_zero_skips_the_gateway(customer, payment_gateway):
    RewardBalanceFactory(user_id=customer.user.id, cashback=Decimal(500))

    assert customer.place_order(payMethod="card", useCashback=True).json["total"] == "0.00"
    assert payment_gateway.list_payments() == []


def test_card_is_refused_without_a_gateway(customer):
    assert customer.place_order(payMethod="card").json["code"] == "pay_method_unavailable"


@pytest.mark.usefixtures("payment_gateway")
def test_card_of_another_customer_is_refused(customer, create_customer, item):
    response = customer.place_order(payMethod="card", paymentMethodId=create_customer(item).card.id)

    assert response.json["code"] == "pay_method_unavailable"


def test_no_connection_is_held_during_authorization(customer, run_after_authorize):
    connection_counts = []
    run_after_authorize(lambda: connection_counts.append(db_session.get_bind().pool.checkedout()))

    customer.place_order(payMethod="card")

    assert connection_counts == [0]


def test_decline_gives_its_reason(customer, payment_gateway):
    payment_gateway.set_outcome("authorize", DeclineReason.INSUFFICIENT_FUNDS)

    refusal = customer.place_order(payMethod="card").json

    assert (refusal["code"], refusal["details"]) == ("payment_declined", {"reason": "insufficient_funds"})


def test_declined_order_is_absent_from_the_customers_orders(customer, payment_gateway):
    payment_gateway.set_outcome("authorize", DeclineReason.DECLINED)

    customer.place_order(payMethod="card")

    assert customer.http.get("/orders").json["items"] == []


def test_repeated_request_replays_a_decline(customer, payment_gateway):
    payment_gateway.set_outcome("authorize", DeclineReason.EXPIRED)
    first_refusal = customer.place_order("key", payMethod="card").json
    payment_gateway.set_outcome("authorize", Outcome.SUCCESS)

    assert customer.place_order("key", payMethod="card").json == first_refusal


@pytest.mark.usefixtures("payment_gateway")
def test_single_use_coupon_applies_again_after_a_declined_card(customer, database):
    coupon = CouponFactory(max_uses=1, per_user_uses=1)
    declined_card = PaymentMethodFactory(user_id=customer.user.id, token="token:declined")
    customer.place_order(payMethod="card", paymentMethodId=declined_card.id, couponCode=coupon.code)

    order = customer.place_order(
        payMethod="card", paymentMethodId=customer.card.id, couponCode=coupon.code
    ).json

    database.refresh(coupon)
    assert (order["discount"], coupon.used_count) == ("10.00", 1)


@pytest.mark.parametrize("outcome", [Outcome.TIMEOUT_BEFORE_ACTING, Outcome.TIMEOUT_AFTER_ACTING])
def test_timeout_is_voided(customer, payment_gateway, run_enqueued_tasks, outcome):
    payment_gateway.set_outcome("authorize", outcome)

    refusal = customer.place_order(payMethod="card").json
    run_enqueued_tasks()

    assert refusal["code"] == "payment_timeout"
    assert list_payment_statuses(payment_gateway) == ["voided"]


def test_store_never_sees_an_order_whose_payment_timed_out(
    customer, item, payment_gateway, create_client, adapters
):
    payment_gateway.set_outcome("authorize", Outcome.TIMEOUT_AFTER_ACTING)

    customer.place_order(payMethod="card")

    assert create_client(item.store.owner_id).get("/orders").json["items"] == []
    assert adapters.event_publisher.events == []


@pytest.mark.usefixtures("crash_during_checkout")
@pytest.mark.parametrize(
    ("elapsed_seconds", "expected_statuses"), [(119, ("pending", "authorized")), (121, ("failed", "voided"))]
)
def test_order_left_pending_by_a_crash_fails_after_two_minutes(
    payment_gateway, database, run_task, run_enqueued_tasks, time_machine, elapsed_seconds, expected_statuses
):
    created_at = database.query(Order.created_at).scalar()
    time_machine.move_to(created_at + timedelta(seconds=elapsed_seconds), tick=False)

    run_task("payments.fail_abandoned_orders")
    run_enqueued_tasks()

    assert (
        database.query(Order).one().payment_status,
        *list_payment_statuses(payment_gateway),
    ) == expected_statuses


@pytest.mark.usefixtures("crash_during_checkout")
def test_repeated_request_reports_a_payment_that_stays_pending(customer, monkeypatch):
    monkeypatch.setattr(placement, "PENDING_POLL_INTERVAL_SECONDS", 0)

    assert customer.place_order("key", payMethod="card").json["code"] == "payment_in_progress"


def test_answer_that_arrives_after_the_order_failed_does_not_confirm_it(
    customer, run_after_authorize, run_task, time_machine
):
    def fail_order_in_a_worker():
        time_machine.move_to(get_current_time() + timedelta(minutes=3))
        run_concurrently([lambda: run_task("payments.fail_abandoned_orders")])

    run_after_authorize(fail_order_in_a_worker)

    assert customer.place_order(payMethod="card").json["code"] == "payment_timeout"
