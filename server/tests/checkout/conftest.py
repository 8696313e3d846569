from functools import partial

import pytest

from ataba.models.orders.order import Order
from ataba.services.core.transactions import commit_transaction, lock_row
from tests.factories.checkout import CheckoutClient
from tests.factories.core import ItemFactory, RiderFactory


@pytest.fixture
def item(app):
    """An item of EGP 100 in a store whose delivery fee is 10."""
    return ItemFactory()


@pytest.fixture
def create_customer(create_client):
    return lambda item: CheckoutClient(create_client, item)


@pytest.fixture
def customer(create_customer, item):
    return create_customer(item)


@pytest.fixture
def pick_up_order(database, create_client):
    """Return a function that gives an order to a new rider. It returns that rider's "Delivered" request."""

    def assign_rider(order_id):
        rider = RiderFactory()
        database.query(Order).filter_by(id=order_id).update(
            {"status": "picked_up", "rider_id": rider.user_id, "rider_pay": 30}
        )
        body = {"status": "delivered", "cashCollected": True}
        return partial(create_client(rider.user_id).patch, f"/orders/{order_id}/status", json=body)

    return assign_rider


@pytest.fixture
def update_order(app):
    """Return a function that calls `operation(order)` on a locked order and commits."""

    def run_operation(order_id, operation):
        with app.app_context():
            operation(lock_row(Order, order_id))
            commit_transaction()

    return run_operation
