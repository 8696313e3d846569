from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest
from sqlalchemy import select

from ataba.domain.enums import OrderStatus, Role
from ataba.models.operations.audit_entry import AuditAction, AuditEntry
from tests.concurrency import run_concurrently
from tests.factories.core import RiderFactory
from tests.factories.orders import OrderFactory

NOON = datetime(2027, 1, 14, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOON, tick=False)


def create_picked_up_order(**fields):
    return OrderFactory(status=OrderStatus.PICKED_UP, rider=RiderFactory(), **fields)


def test_change_is_recorded_with_actor_reason_and_time(update_status):

    response = update_status(OrderFactory(), Role.STORE_OPERATOR, "rejected", reason="too_busy")

    assert response.json["events"] == [
        {
            "status": "rejected",
            "actor": "store_operator",
            "reason": "too_busy",
            "createdAt": "2027-01-14T12:00:00Z",
        }
    ]


def test_change_is_published_to_customer_store_and_rider_only(update_status, adapters):
    order = OrderFactory(status=OrderStatus.PREPARING, rider=RiderFactory())

    update_status(order, Role.STORE_OPERATOR, "ready")

    (event,) = [event for event in adapters.event_publisher.events if event.name == "order.status"]
    assert event.user_ids == {order.customer_id, order.store.owner_id, order.rider_id}
    assert (event.payload["status"], event.payload["version"]) == ("ready", 2)


@pytest.mark.parametrize(
    ("role", "status"),
    [(Role.STORE_OPERATOR, "rejected"), (Role.STORE_OPERATOR, "cancelled"), (Role.ADMIN, "cancelled")],
)
def test_store_and_admin_must_give_a_reason(update_status, role, status):
    assert update_status(OrderFactory(), role, status, reason="  ").json["code"] == "reason_required"


def test_customer_cancels_without_a_reason(update_status):
    assert update_status(OrderFactory(), Role.CUSTOMER, "cancelled").json["status"] == "cancelled"


def test_cancellation_by_an_admin_is_audited(update_status, database):
    order = OrderFactory()

    update_status(order, Role.ADMIN, "cancelled", reason="Duplicate")

    entry = database.scalars(select(AuditEntry)).one()
    assert (entry.action, entry.order_id) == (AuditAction.ORDER_CANCELLED, order.id)


def test_cash_order_is_not_delivered_until_the_cash_is_collected(update_status):
    response = update_status(create_picked_up_order(), Role.RIDER, "delivered")

    assert response.json["code"] == "cash_not_collected"


def test_cash_order_with_zero_total_needs_no_cash(update_status):
    response = update_status(create_picked_up_order(total=Decimal(0)), Role.RIDER, "delivered")

    assert response.json["status"] == "delivered"


def test_delivery_collects_the_cash_and_grants_rewards(update_status, get_order):
    order = create_picked_up_order()

    update_status(order, Role.RIDER, "delivered", cashCollected=True)

    delivered_order = get_order(order)
    assert delivered_order["paymentStatus"] == "cash_collected"
    assert (delivered_order["pointsEarned"], delivered_order["cashbackEarned"]) == (110, "2.20")


def test_repeated_delivery_returns_the_same_order(update_status):
    order = create_picked_up_order()

    first, second = (update_status(order, Role.RIDER, "delivered", cashCollected=True) for _ in range(2))

    assert (second.status_code, second.json) == (200, first.json)


def test_concurrent_deliveries_count_the_cash_once(create_client, database):
    order = create_picked_up_order()
    body = {"status": "delivered", "cashCollected": True}
    clients = [create_client(order.rider_id) for _ in range(4)]

    responses = run_concurrently(
        [lambda client=client: client.patch(f"/orders/{order.id}/status", json=body) for client in clients]
    )

    database.refresh(order.rider)
    assert [response.status_code for response in responses] == [200] * 4
    assert order.rider.cash_balance == 110


def test_of_concurrent_cancellation_and_acceptance_exactly_one_succeeds(create_client):
    order = OrderFactory()
    customer, operator = create_client(order.customer_id), create_client(order.store.owner_id)
    path = f"/orders/{order.id}/status"

    responses = run_concurrently(
        [
            lambda: customer.patch(path, json={"status": "cancelled"}),
            lambda: operator.patch(path, json={"status": "accepted"}),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(
    ("status", "elapsed_minutes", "expected_eta"),
    [
        (OrderStatus.PLACED, 0, "12:21"),
        (OrderStatus.PLACED, 4, "12:25"),
        (OrderStatus.PREPARING, 10, "12:21"),
        (OrderStatus.PREPARING, 20, "12:26"),
        (OrderStatus.READY, 30, "12:36"),
    ],
)
def test_eta_before_pickup_is_remaining_preparation_plus_travel(
    get_order, time_machine, status, elapsed_minutes, expected_eta
):
    order = OrderFactory(status=status, created_at=NOON, prep_minutes=15, distance_km=2)
    time_machine.move_to(NOON + timedelta(minutes=elapsed_minutes), tick=False)

    assert get_order(order)["etaAt"] == f"2027-01-14T{expected_eta}:00Z"


@pytest.mark.parametrize(
    ("status", "role", "target", "expected_eta"),
    [
        (OrderStatus.PLACED, Role.STORE_OPERATOR, "accepted", "12:26"),
        (OrderStatus.PREPARING, Role.STORE_OPERATOR, "ready", "12:11"),
        (OrderStatus.READY, Role.RIDER, "picked_up", "12:11"),
    ],
)
def test_transition_recalculates_the_eta(update_status, time_machine, status, role, target, expected_eta):
    order = OrderFactory(status=status, created_at=NOON, ready_at=NOON, rider=RiderFactory())
    time_machine.move_to(NOON + timedelta(minutes=5), tick=False)

    assert update_status(order, role, target).json["etaAt"] == f"2027-01-14T{expected_eta}:00Z"
