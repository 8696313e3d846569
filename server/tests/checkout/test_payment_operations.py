from datetime import timedelta
from decimal import Decimal
from uuid import UUID, uuid4

import pytest

from ataba.adapters.payment_gateway import DeclineReason
from ataba.domain.clock import get_current_time
from ataba.domain.errors import RefusalError
from ataba.models.orders.order import Order
from ataba.models.payments.payment_operation import PaymentOperation
from ataba.services.payments.execution import FAILURE_ATTEMPT_COUNT
from ataba.services.payments.operations import RUN_OPERATIONS_TASK, retry_failed_operations, schedule_refund
from tests.fakes.payment_gateway import Outcome


@pytest.fixture
def order_id(customer, payment_gateway):
    return UUID(customer.place_order(payMethod="card").json["id"])


@pytest.fixture
def run_attempts(run_task, time_machine):
    def run_hourly(attempt_count):
        for _ in range(attempt_count):
            time_machine.move_to(get_current_time() + timedelta(hours=1))
            run_task(RUN_OPERATIONS_TASK)

    return run_hourly


@pytest.fixture
def get_statuses(database, payment_gateway):
    """Return a function that gives the payment's status in the database and at the gateway."""
    return lambda: (database.query(Order.payment_status).scalar(), payment_gateway.list_payments()[0].status)


def test_delivery_captures_the_total(
    order_id, pick_up_order, payment_gateway, run_enqueued_tasks, get_statuses
):
    pick_up_order(order_id)()
    run_enqueued_tasks()

    assert get_statuses() == ("captured", "captured")
    assert payment_gateway.list_payments()[0].captured_amount == 110


def test_cancellation_voids_the_authorization(order_id, customer, run_enqueued_tasks, get_statuses):
    customer.cancel_order(order_id)
    run_enqueued_tasks()

    assert get_statuses() == ("refunded", "voided")


def test_void_that_times_out_is_retried_until_confirmed(
    order_id, customer, payment_gateway, run_attempts, get_statuses
):
    payment_gateway.set_outcome("void", Outcome.TIMEOUT_BEFORE_ACTING)
    customer.cancel_order(order_id)
    run_attempts(FAILURE_ATTEMPT_COUNT * 2)
    assert get_statuses() == ("authorized", "authorized")

    payment_gateway.set_outcome("void", Outcome.SUCCESS)
    run_attempts(1)

    assert get_statuses() == ("refunded", "voided")


def test_declined_void_of_a_failed_checkout_is_retried_until_confirmed(
    customer, payment_gateway, run_attempts, get_statuses
):
    payment_gateway.set_outcome("authorize", Outcome.TIMEOUT_AFTER_ACTING)
    payment_gateway.set_outcome("void", DeclineReason.DECLINED)
    customer.place_order(payMethod="card")
    run_attempts(FAILURE_ATTEMPT_COUNT)

    payment_gateway.set_outcome("void", Outcome.SUCCESS)
    run_attempts(1)

    assert get_statuses() == ("failed", "voided")


def test_operation_is_not_retried_before_its_delay(order_id, customer, payment_gateway, run_task, database):
    payment_gateway.set_outcome("void", Outcome.TIMEOUT_BEFORE_ACTING)
    customer.cancel_order(order_id)

    run_task(RUN_OPERATIONS_TASK)
    run_task(RUN_OPERATIONS_TASK)

    assert database.query(PaymentOperation.attempt_count).scalar() == 1


class TestDeclinedCapture:
    @pytest.fixture(autouse=True)
    def exhaust_attempts(self, order_id, pick_up_order, payment_gateway, run_attempts):
        payment_gateway.set_outcome("capture", DeclineReason.DECLINED)
        pick_up_order(order_id)()
        run_attempts(FAILURE_ATTEMPT_COUNT + 2)

    def test_order_stays_delivered(self, database):
        assert database.query(Order.status).scalar() == "delivered"

    def test_attempts_stop_and_the_operation_is_marked_as_failed(self, database):
        operation = database.query(PaymentOperation).one()

        assert operation.attempt_count == FAILURE_ATTEMPT_COUNT
        assert operation.failed_at is not None

    def test_admins_retry_captures(self, order_id, payment_gateway, update_order, run_attempts, get_statuses):
        payment_gateway.set_outcome("capture", Outcome.SUCCESS)

        update_order(order_id, retry_failed_operations)
        run_attempts(1)

        assert get_statuses() == ("captured", "captured")

    def test_refund_is_refused(self, order_id, update_order):
        with pytest.raises(RefusalError, match="payment_status is authorized"):
            update_order(order_id, lambda order: schedule_refund(order, Decimal(20), uuid4()))


def test_refund_that_timed_out_after_acting_is_paid_once(
    order_id, pick_up_order, payment_gateway, update_order, run_attempts
):
    pick_up_order(order_id)()
    run_attempts(1)
    payment_gateway.set_outcome("refund", Outcome.TIMEOUT_AFTER_ACTING)

    update_order(order_id, lambda order: schedule_refund(order, Decimal(20), uuid4()))
    run_attempts(3)

    assert payment_gateway.list_payments()[0].refunded_amount == 20
