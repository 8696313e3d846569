from decimal import Decimal

import pytest

from ataba.domain.enums import ApprovalStatus, OrderStatus, Role
from tests.factories.core import RiderFactory, StoreFactory, UserFactory
from tests.factories.orders import OrderFactory, OrderLineFactory

OTHER_USER_FACTORIES = {
    "customer": lambda: UserFactory().id,
    "store_operator": lambda: StoreFactory().owner_id,
    "rider": lambda: RiderFactory().user_id,
}


@pytest.mark.parametrize("role", OTHER_USER_FACTORIES)
def test_another_users_order_is_not_found(create_client, role):
    order = OrderFactory(status=OrderStatus.READY, rider=RiderFactory())

    assert create_client(OTHER_USER_FACTORIES[role]()).get(f"/orders/{order.id}").status_code == 404


@pytest.mark.parametrize("role", OTHER_USER_FACTORIES)
def test_another_users_order_is_not_listed(create_client, role):
    OrderFactory(status=OrderStatus.READY, rider=RiderFactory())

    assert create_client(OTHER_USER_FACTORIES[role]()).get("/orders").json["items"] == []


@pytest.mark.parametrize(
    ("role", "status", "target"),
    [
        ("customer", OrderStatus.PLACED, "cancelled"),
        ("store_operator", OrderStatus.PLACED, "accepted"),
        ("rider", OrderStatus.READY, "picked_up"),
    ],
)
def test_another_users_order_cannot_be_moved(create_client, database, role, status, target):
    order = OrderFactory(status=status, rider=RiderFactory())
    client = create_client(OTHER_USER_FACTORIES[role]())

    response = client.patch(f"/orders/{order.id}/status", json={"status": target})

    database.refresh(order)
    assert (response.status_code, order.status) == (404, status)


def test_guest_cannot_read_an_order(client):
    assert client.get(f"/orders/{OrderFactory().id}").status_code == 401


def test_suspended_store_cannot_read_its_orders(get_order):
    order = OrderFactory(store=StoreFactory(status=ApprovalStatus.SUSPENDED))

    assert get_order(order, Role.STORE_OPERATOR)["code"] == "forbidden"


@pytest.mark.parametrize("role", [Role.CUSTOMER, Role.STORE_OPERATOR, Role.ADMIN])
def test_order_with_unconfirmed_payment_is_not_found(get_order, role):
    assert get_order(OrderFactory(confirmed_at=None), role)["code"] == "not_found"


def test_store_sees_only_the_customers_first_name(get_order):
    order = get_order(OrderFactory(customer__name="Mona Adel"), Role.STORE_OPERATOR)

    assert (order["customerName"], order["dropoff"], order["addressId"]) == ("Mona", None, None)


def test_store_sees_flash_sale_lines_at_its_own_prices(get_order):
    order = OrderFactory(subtotal=Decimal(60))
    OrderLineFactory(order=order, line_total=Decimal(60), store_total=Decimal(100))

    store_order = get_order(order, Role.STORE_OPERATOR)

    assert (store_order["subtotal"], store_order["lines"][0]["lineTotal"]) == ("100.00", "100.00")


def test_rider_sees_address_and_phone_while_holding_the_job(get_order):
    order = OrderFactory(status=OrderStatus.READY, rider=RiderFactory())

    dropoff = get_order(order, Role.RIDER)["dropoff"]

    assert (dropoff["line"], dropoff["phone"]) == (order.dropoff_line, order.customer.contact_phone)


@pytest.mark.parametrize("status", [OrderStatus.DELIVERED, OrderStatus.CANCELLED])
def test_rider_sees_no_personal_data_after_the_job(get_order, status):
    order = get_order(OrderFactory(parcel=True, status=status, rider=RiderFactory()), Role.RIDER)

    assert [order[name] for name in ("pickup", "dropoff", "parcel", "customerName")] == [None] * 4


@pytest.mark.parametrize(
    ("role", "status", "is_visible"),
    [
        (Role.CUSTOMER, OrderStatus.READY, False),
        (Role.CUSTOMER, OrderStatus.PICKED_UP, True),
        (Role.CUSTOMER, OrderStatus.DELIVERED, False),
        (Role.STORE_OPERATOR, OrderStatus.PICKED_UP, False),
        (Role.ADMIN, OrderStatus.READY, True),
        (Role.ADMIN, OrderStatus.DELIVERED, False),
    ],
)
def test_rider_location_visibility(get_order, role, status, is_visible):
    order = get_order(OrderFactory(status=status, rider=RiderFactory()), role)

    assert (order["riderLocation"] is not None) == is_visible


@pytest.mark.parametrize("role", [Role.CUSTOMER, Role.STORE_OPERATOR])
def test_rider_pay_is_hidden_from_customer_and_store(get_order, role):
    order = OrderFactory(status=OrderStatus.READY, rider=RiderFactory(), rider_pay=Decimal(38))

    assert get_order(order, role)["riderPay"] is None
