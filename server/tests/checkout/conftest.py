import pytest

from tests.factories.checkout import CheckoutClient
from tests.factories.core import ItemFactory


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
