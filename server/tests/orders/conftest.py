import pytest

from ataba.domain.enums import Role
from tests.factories.core import UserFactory


@pytest.fixture
def create_party_client(create_client):
    """Return a function that gives the HTTP client of whoever has `role` in `order`."""

    def create_role_client(order, role):
        match role:
            case Role.CUSTOMER:
                return create_client(order.customer_id)
            case Role.STORE_OPERATOR:
                return create_client(order.store.owner_id)
            case Role.RIDER:
                return create_client(order.rider_id)
            case Role.ADMIN:
                return create_client(UserFactory(role=Role.ADMIN).id)

    return create_role_client


@pytest.fixture
def get_order(create_party_client):
    return lambda order, role=Role.CUSTOMER: create_party_client(order, role).get(f"/orders/{order.id}").json


@pytest.fixture
def update_status(create_party_client):
    def send_update(order, role, status, **fields):
        client = create_party_client(order, role)
        return client.patch(f"/orders/{order.id}/status", json={"status": status, **fields})

    return send_update
