import pytest

from tests.factories.core import StoreFactory


@pytest.fixture
def store(app):
    return StoreFactory()


@pytest.fixture
def store_client(create_client, store):
    return create_client(store.owner_id)
