from decimal import Decimal
from uuid import uuid4

import pytest

from ataba.domain.enums import OrderStatus
from ataba.models.orders.order import Order
from tests.factories.checkout import CheckoutClient
from tests.factories.core import ItemFactory, RiderFactory


@pytest.fixture
def item(app):
    """An item of EGP 100 in a store whose delivery fee is 10."""
    return ItemFactory()


@pytest.fixture
def store(item):
    return item.store


@pytest.fixture
def city(store):
    return store.city


@pytest.fixture
def rider(app):
    return RiderFactory()


@pytest.fixture
def customer(create_client, item):
    return CheckoutClient(create_client, item)


@pytest.fixture
def store_client(create_client, store):
    return create_client(store.owner_id)


@pytest.fixture
def prepare_delivery(database, create_client):
    """Return a function that places an order, hands it to a rider, and returns the call that delivers it."""

    def create_picked_up_order(customer, rider, **order_fields):
        order = database.get_one(Order, customer.place_order(**order_fields).json["id"])
        order.status, order.rider_id, order.rider_pay = OrderStatus.PICKED_UP, rider.user_id, Decimal(30)
        database.commit()
        rider_client, path = create_client(rider.user_id), f"/orders/{order.id}/status"
        return lambda: rider_client.patch(path, json={"status": "delivered", "cashCollected": True}).json

    return create_picked_up_order


@pytest.fixture
def deliver_order(prepare_delivery, customer, rider):
    return lambda recipient=customer, **order_fields: prepare_delivery(recipient, rider, **order_fields)()


@pytest.fixture
def refund_order(admin_client):
    def post_refund(order, amount, bearer="platform"):
        refund = {
            "idempotencyKey": str(uuid4()),
            "amount": amount,
            "bearer": bearer,
            "reason": "Arrived cold",
        }
        response = admin_client.post(f"/admin/orders/{order['id']}/refunds", json=refund)
        assert response.status_code < 300, response.json

    return post_refund


@pytest.fixture
def get_wallet(create_client, city):
    return lambda user, city_id=city.id: create_client(user.id).get(f"/wallet?cityId={city_id}").json


@pytest.fixture
def record_transfer(admin_client):
    def post_transfer(party_id, kind, amount, idempotency_key=None):
        transfer = {"idempotencyKey": str(idempotency_key or uuid4()), "kind": kind, "amount": amount}
        return admin_client.post(f"/admin/settlement-accounts/{party_id}/transfers", json=transfer)

    return post_transfer
