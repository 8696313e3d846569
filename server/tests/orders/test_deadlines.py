from datetime import UTC, datetime, timedelta

import pytest

from ataba.domain.enums import ApprovalStatus, OrderStatus, Role
from tests.factories.core import StoreFactory, build_daily_hours
from tests.factories.orders import OrderFactory

NOON = datetime(2027, 1, 14, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOON, tick=False)


def create_unanswered_order(**fields):
    return OrderFactory(created_at=NOON - timedelta(minutes=10), **fields)


def create_scheduled_order(placed_at=NOON, **fields):
    return OrderFactory(
        status=OrderStatus.SCHEDULED,
        created_at=NOON - timedelta(days=1),
        placed_at=placed_at,
        scheduled_for=placed_at + timedelta(minutes=15),
        **fields,
    )


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, "placed"), (600, "rejected")])
def test_order_is_rejected_after_ten_minutes(run_task, get_order, age_seconds, expected_status):
    order = OrderFactory(created_at=NOON - timedelta(seconds=age_seconds))

    run_task("orders.reject_unanswered")

    assert get_order(order)["status"] == expected_status


@pytest.mark.parametrize("fields", [{"parcel": True}, {"confirmed_at": None}])
def test_parcels_and_unconfirmed_orders_do_not_time_out(run_task, database, fields):
    order = create_unanswered_order(**fields)

    run_task("orders.reject_unanswered")

    database.refresh(order)
    assert order.status is OrderStatus.PLACED


@pytest.mark.parametrize(("order_count", "expected_end"), [(1, None), (2, NOON + timedelta(minutes=30))])
def test_two_unanswered_orders_in_a_row_pause_the_store(run_task, database, order_count, expected_end):
    store = StoreFactory()
    for _ in range(order_count):
        create_unanswered_order(store=store)

    run_task("orders.reject_unanswered")

    database.refresh(store)
    assert store.paused_until == expected_end


def test_answer_between_two_timeouts_prevents_the_pause(run_task, update_status, database):
    store = StoreFactory(consecutive_unanswered_count=1)
    update_status(OrderFactory(store=store), Role.STORE_OPERATOR, "accepted")
    create_unanswered_order(store=store)

    run_task("orders.reject_unanswered")

    database.refresh(store)
    assert store.paused_until is None


def test_timeout_does_not_shorten_the_operators_own_pause(run_task, database):
    store = StoreFactory(consecutive_unanswered_count=1, paused_until=NOON + timedelta(hours=2))
    create_unanswered_order(store=store)

    run_task("orders.reject_unanswered")

    database.refresh(store)
    assert store.paused_until == NOON + timedelta(hours=2)


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(1, "scheduled"), (0, "placed")])
def test_scheduled_order_is_released_on_time(run_task, get_order, offset_seconds, expected_status):
    order = create_scheduled_order(NOON + timedelta(seconds=offset_seconds))

    run_task("orders.release_scheduled")

    assert get_order(order)["status"] == expected_status


def test_late_release_leaves_the_store_ten_minutes_to_answer(run_task, get_order):
    order = create_scheduled_order(NOON - timedelta(minutes=20))

    run_task("orders.release_scheduled")

    assert get_order(order, Role.STORE_OPERATOR)["answerBy"] == "2027-01-14T12:10:00Z"


@pytest.mark.parametrize(
    "store_fields",
    [
        {"is_accepting_orders": False},
        {"paused_until": NOON + timedelta(minutes=5)},
        {"status": ApprovalStatus.SUSPENDED},
        {"hours": build_daily_hours("18:00", "23:00")},
    ],
)
def test_scheduled_order_is_cancelled_if_the_store_cannot_take_it(run_task, get_order, store_fields):
    order = create_scheduled_order(store=StoreFactory(**store_fields))

    run_task("orders.release_scheduled")

    (event,) = get_order(order)["events"]
    assert (event["status"], event["reason"]) == ("cancelled", "store_unavailable")


def test_customer_is_notified_of_a_cancellation_at_release(run_task, run_enqueued_tasks, adapters):
    order = create_scheduled_order(store=StoreFactory(is_accepting_orders=False))

    run_task("orders.release_scheduled")
    run_enqueued_tasks()

    assert order.customer_id in [push.user_id for push in adapters.push_sender.pushes]
