from datetime import UTC, datetime, timedelta

import pytest

from ataba.domain.enums import OrderStatus, Role
from tests.factories.core import RiderFactory, StoreFactory, UserFactory
from tests.factories.orders import OrderFactory, OrderLineFactory

NOON = datetime(2027, 1, 14, 12, tzinfo=UTC)


def list_numbers(response):
    return [order["number"] for order in response.json["items"]]


@pytest.mark.parametrize(
    ("query", "expected_statuses"),
    [("?scope=active", ["placed"]), ("?scope=past", ["delivered"]), ("", ["placed", "delivered"])],
)
def test_scope_selects_active_or_past_orders(create_client, query, expected_statuses):
    customer = UserFactory()
    OrderFactory(customer=customer, status=OrderStatus.DELIVERED)
    OrderFactory(customer=customer)

    orders = create_client(customer.id).get(f"/orders{query}").json["items"]

    assert [order["status"] for order in orders] == expected_statuses


def test_scheduled_orders_are_listed_after_those_due_now(create_client):
    store = StoreFactory()
    scheduled = OrderFactory(store=store, status=OrderStatus.SCHEDULED, placed_at=NOON + timedelta(days=1))
    placed = OrderFactory(store=store, placed_at=NOON)

    response = create_client(store.owner_id).get("/orders?scope=active")

    assert list_numbers(response) == [placed.number, scheduled.number]


@pytest.mark.parametrize("role", [Role.CUSTOMER, Role.STORE_OPERATOR, Role.RIDER, Role.ADMIN])
def test_past_orders_are_paged_newest_first(create_party_client, role):
    parties = {"customer": UserFactory(), "store": StoreFactory(), "rider": RiderFactory()}
    orders = OrderFactory.create_batch(3, status=OrderStatus.DELIVERED, created_at=NOON, **parties)
    client = create_party_client(orders[0], role)

    first_page = client.get("/orders?scope=past&limit=2")
    second_page = client.get(f"/orders?scope=past&limit=2&cursor={first_page.json['nextCursor']}")

    assert list_numbers(first_page) + list_numbers(second_page) == [order.number for order in orders[::-1]]


def test_statement_count_does_not_grow_with_the_list(create_client, record_statements):
    customer = UserFactory()
    client = create_client(customer.id)
    statement_counts = []

    for order_count in (1, 4):
        for status in [OrderStatus.PREPARING, OrderStatus.DELIVERED] * order_count:
            OrderLineFactory(order=OrderFactory(customer=customer, status=status, rider=RiderFactory()))
        with record_statements() as statements:
            client.get("/orders")
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]


@pytest.mark.parametrize(
    ("order_fields", "expected_count"),
    [
        ({"created_at": datetime(2027, 1, 13, 22, 0, tzinfo=UTC)}, 1),
        ({"created_at": datetime(2027, 1, 13, 21, 59, tzinfo=UTC)}, 0),
        ({"created_at": NOON - timedelta(days=7), "placed_at": NOON}, 1),
        ({"status": OrderStatus.SCHEDULED}, 0),
        ({"status": OrderStatus.CANCELLED}, 0),
        ({"confirmed_at": None}, 0),
    ],
)
def test_daily_summary_counts_orders_placed_since_local_midnight(
    create_client, time_machine, order_fields, expected_count
):
    time_machine.move_to(NOON, tick=False)
    order = OrderFactory(**order_fields)
    OrderLineFactory.create_batch(2, order=order)
    OrderLineFactory()

    summary = create_client(order.store.owner_id).get("/my-store/orders/today").json

    assert (summary["orderCount"], summary["itemsAmount"]) == (expected_count, f"{expected_count * 200}.00")
