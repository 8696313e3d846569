"""Concurrent transactions on PostgreSQL. Each test fails without the row lock that its docstring names."""

import time
from collections import Counter
from decimal import Decimal
from functools import partial

import pytest
from sqlalchemy import event

from ataba.domain.rewards import LedgerKind
from ataba.models.database import db_session
from ataba.models.deals.rewards import LedgerEntry
from ataba.models.orders.order import Order
from ataba.models.payments.payment_operation import PaymentOperation
from ataba.services.payments.operations import RUN_OPERATIONS_TASK
from tests.concurrency import run_concurrently
from tests.factories.checkout import RewardBalanceFactory, build_line
from tests.factories.core import ItemFactory
from tests.factories.deals import CouponFactory, FlashSaleFactory

COMMIT_DELAY_SECONDS = 0.05


@pytest.fixture(autouse=True)
def delay_commits(app):
    """Keep each transaction open for long enough that the concurrent ones overlap it."""

    def wait_before_commit(_connection):
        time.sleep(COMMIT_DELAY_SECONDS)

    engine = db_session.get_bind()
    event.listen(engine, "commit", wait_before_commit)
    yield
    event.remove(engine, "commit", wait_before_commit)


def count_outcomes(requests):
    return Counter(response.json.get("code", "success") for response in run_concurrently(requests))


def test_coupon_is_used_at_most_max_uses_times(create_customer, item, database):
    """The coupon's lock."""
    coupon = CouponFactory(max_uses=10)
    fields = {"couponCode": coupon.code, "expectedTotal": "100.00"}

    outcomes = count_outcomes([partial(create_customer(item).place_order, **fields) for _ in range(50)])

    database.refresh(coupon)
    assert (outcomes, coupon.used_count) == ({"success": 10, "coupon_exhausted": 40}, 10)


def test_customer_uses_a_single_use_coupon_once(customer):
    """The customer's lock."""
    coupon = CouponFactory(per_user_uses=1)
    request = partial(customer.place_order, couponCode=coupon.code, expectedTotal="100.00")

    assert count_outcomes([request] * 5) == {"success": 1, "coupon_already_used": 4}


def test_flash_stock_is_not_oversold(create_customer, item, database):
    """The flash sale's lock."""
    sale = FlashSaleFactory(item=item, stock_cap=10)

    outcomes = count_outcomes(
        [partial(create_customer(item).place_order, expectedTotal="70.00") for _ in range(50)]
    )

    database.refresh(sale)
    assert (outcomes, sale.sold_count) == ({"success": 10, "price_changed": 40}, 10)


def test_carts_with_flash_items_in_opposite_order_do_not_deadlock(create_customer, item):
    """The flash sales' locks, taken by ascending id."""
    lines = [build_line(FlashSaleFactory(item=ItemFactory(store=item.store)).item) for _ in range(4)]

    outcomes = count_outcomes(
        [
            partial(create_customer(item).place_order, lines=cart_lines, expectedTotal="250.00")
            for cart_lines in [lines, lines[::-1]] * 4
        ]
    )

    assert outcomes == {"success": 8}


def test_one_balance_is_not_spent_twice(customer):
    """The customer's lock and the balance's lock; either is sufficient."""
    RewardBalanceFactory(user_id=customer.user.id, points=1000, cashback=Decimal(50))
    request = partial(customer.place_order, usePoints=True, useCashback=True, expectedTotal="50.00")

    assert count_outcomes([request] * 5) == {"success": 1, "price_changed": 4}


def test_one_idempotency_key_makes_one_order_and_one_authorization(customer, payment_gateway, database):
    """The customer's lock."""
    request = partial(customer.place_order, "key", payMethod="card", expectedTotal="110.00")

    first_response, second_response = run_concurrently([request] * 2)

    assert (first_response.status_code, first_response.json) == (201, second_response.json)
    assert (database.query(Order).count(), len(payment_gateway.list_payments())) == (1, 1)


@pytest.mark.usefixtures("payment_gateway")
def test_delivery_confirmed_twice_is_captured_and_rewarded_once(customer, pick_up_order, database):
    """The order's lock."""
    deliver_order = pick_up_order(customer.place_order(payMethod="card").json["id"])

    assert count_outcomes([deliver_order] * 2) == {"success": 2}
    assert database.query(PaymentOperation).count() == 1
    assert database.query(LedgerEntry).filter_by(kind=LedgerKind.POINTS_EARN).count() == 1


def test_only_one_of_cancellation_and_acceptance_succeeds(customer, item, create_client):
    """The order's lock."""
    order_id = customer.place_order().json["id"]
    store_client = create_client(item.store.owner_id)
    accept_order = partial(store_client.patch, f"/orders/{order_id}/status", json={"status": "accepted"})

    outcomes = count_outcomes([accept_order, partial(customer.cancel_order, order_id)])

    assert outcomes == {"success": 1, "invalid_transition": 1}


def test_concurrent_workers_call_the_gateway_once(customer, payment_gateway, run_task, monkeypatch):
    """The payment operation's lock."""
    customer.cancel_order(customer.place_order(payMethod="card").json["id"])
    void_calls = []
    monkeypatch.setattr(payment_gateway, "void", lambda *keys: void_calls.append(keys))

    run_concurrently([partial(run_task, RUN_OPERATIONS_TASK)] * 4)

    assert len(void_calls) == 1
