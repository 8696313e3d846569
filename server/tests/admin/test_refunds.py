from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy import select

from ataba.domain.clock import get_current_time
from ataba.domain.enums import OrderStatus, PaymentStatus, PayMethod
from ataba.models.deals.rewards import RewardBalance
from ataba.models.deals.settlement import PayableBalance
from ataba.models.payments.payment_operation import PaymentOperation
from tests.concurrency import run_concurrently
from tests.factories.core import RiderFactory
from tests.factories.orders import OrderFactory, OrderLineFactory


@pytest.fixture
def deliver_order(create_client):
    """The order totals 110. Its customer earns 110 points and 2.20 cashback, and its store is owed 85."""

    def create_delivered_order(**fields):
        order = OrderFactory(
            status=OrderStatus.PICKED_UP, rider=RiderFactory(), rider_pay=Decimal(30), **fields
        )
        if order.store:
            OrderLineFactory(order=order)
        create_client(order.rider_id).patch(
            f"/orders/{order.id}/status", json={"status": "delivered", "cashCollected": True}
        )
        return order

    return create_delivered_order


@pytest.fixture
def uncaptured_card_order(deliver_order, payment_gateway):
    order = deliver_order(pay_method=PayMethod.CARD, payment_status=PaymentStatus.AUTHORIZED)
    payment_gateway.authorize(order.authorization_key, "token", order.total, order.currency)
    return order


@pytest.fixture
def order_with_failed_capture(uncaptured_card_order, database):
    capture = database.scalar(select(PaymentOperation))
    capture.failed_at, capture.next_attempt_at = get_current_time(), None
    database.commit()
    return uncaptured_card_order


@pytest.fixture
def send_refund(admin_client):
    return lambda order, amount, bearer="platform", idempotency_key=None: admin_client.post(
        f"/admin/orders/{order.id}/refunds",
        json={"idempotencyKey": str(idempotency_key or uuid4()), "amount": amount, "bearer": bearer},
    )


@pytest.fixture
def get_rewards(database):
    return lambda: tuple(database.execute(select(RewardBalance.points, RewardBalance.cashback)).one())


@pytest.mark.parametrize(
    ("bearer", "store_balance", "rider_balance"), [("platform", 85, 30), ("store", 65, 30), ("rider", 85, 10)]
)
def test_refund_is_charged_to_its_bearer_only(
    deliver_order, send_refund, database, bearer, store_balance, rider_balance
):
    order = deliver_order()

    send_refund(order, "20", bearer)

    balances = dict(database.execute(select(PayableBalance.party_id, PayableBalance.amount)).all())
    assert balances == {order.store_id: store_balance, order.rider_id: rider_balance}


def test_cash_refund_becomes_cashback_less_the_reversed_rewards(deliver_order, send_refund, get_rewards):
    send_refund(deliver_order(), "55")

    assert get_rewards() == (55, Decimal("56.10"))


def test_card_refund_reaches_the_gateway(
    uncaptured_card_order, send_refund, run_enqueued_tasks, payment_gateway
):
    run_enqueued_tasks()

    send_refund(uncaptured_card_order, "20")
    run_enqueued_tasks()

    assert [payment.refunded_amount for payment in payment_gateway.list_payments()] == [20]


def test_uncaptured_payment_cannot_be_refunded(uncaptured_card_order, send_refund):
    assert send_refund(uncaptured_card_order, "20").json["code"] == "payment_not_captured"


def test_undelivered_order_cannot_be_refunded(send_refund):
    assert send_refund(OrderFactory(), "20").json["code"] == "order_not_delivered"


@pytest.mark.parametrize("amount", ["0", "1.005"])
def test_invalid_amount_is_a_field_error(deliver_order, send_refund, amount):
    assert list(send_refund(deliver_order(), amount).json["details"]["fields"]) == ["amount"]


def test_parcel_refund_cannot_be_charged_to_a_store(deliver_order, send_refund):
    assert list(send_refund(deliver_order(parcel=True), "5", "store").json["details"]["fields"]) == ["bearer"]


def test_concurrent_refunds_never_exceed_the_total(deliver_order, send_refund):
    order = deliver_order()

    responses = run_concurrently([lambda: send_refund(order, "50")] * 4)

    assert sorted(response.status_code for response in responses) == [204, 204, 409, 409]


def test_repeated_request_refunds_once(deliver_order, send_refund, get_order_details):
    order, idempotency_key = deliver_order(), uuid4()

    responses = run_concurrently([lambda: send_refund(order, "20", idempotency_key=idempotency_key)] * 2)

    assert [response.status_code for response in responses] == [204, 204]
    assert get_order_details(order)["refundableAmount"] == "90.00"


def test_idempotency_key_cannot_be_reused_for_another_amount(deliver_order, send_refund):
    order, idempotency_key = deliver_order(), uuid4()
    send_refund(order, "20", idempotency_key=idempotency_key)

    assert send_refund(order, "30", idempotency_key=idempotency_key).json["code"] == "already_resolved"


def test_failed_capture_is_flagged(order_with_failed_capture, get_order_details):
    details = get_order_details(order_with_failed_capture)

    assert [flag["kind"] for flag in details["flags"]] == ["payment_failed"]
    assert details["allowedActions"] == ["retry_payment"]


def test_retry_captures_the_payment(
    order_with_failed_capture, admin_client, run_enqueued_tasks, get_order_details
):
    admin_client.post(f"/admin/orders/{order_with_failed_capture.id}/payment-retries")
    run_enqueued_tasks()

    details = get_order_details(order_with_failed_capture)
    assert (details["order"]["paymentStatus"], details["flags"]) == ("captured", [])


def test_retry_requires_a_failed_operation(admin_client):
    response = admin_client.post(f"/admin/orders/{OrderFactory().id}/payment-retries")

    assert response.json["code"] == "already_resolved"


def test_cash_order_of_a_deleted_customer_is_not_refunded(deliver_order, send_refund):
    order = deliver_order(customer__deleted_at=get_current_time())

    assert send_refund(order, "20", "store").json["details"] == {"maxAmount": "0.00"}
