from uuid import uuid4

import pytest

from ataba.domain.enums import ApprovalStatus
from ataba.services.browse import favorites
from tests.concurrency import run_during_transaction
from tests.factories.core import StoreFactory, UserFactory


@pytest.fixture
def customer_client(create_client):
    return create_client(UserFactory().id)


def list_favorite_ids(client):
    return [store["id"] for store in client.get("/favorites").json["items"]]


def test_favorites_are_listed_newest_first(customer_client):
    first_store, second_store = StoreFactory.create_batch(2)

    customer_client.put(f"/favorites/{first_store.id}")
    customer_client.put(f"/favorites/{second_store.id}")

    assert list_favorite_ids(customer_client) == [str(second_store.id), str(first_store.id)]


def test_saving_twice_keeps_one_favorite(customer_client):
    store = StoreFactory()

    statuses = [customer_client.put(f"/favorites/{store.id}").status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert list_favorite_ids(customer_client) == [str(store.id)]


def test_removal_affects_only_the_customers_own_favorite(customer_client, create_client):
    other_client = create_client(UserFactory().id)
    store = StoreFactory()
    for client in (customer_client, other_client):
        client.put(f"/favorites/{store.id}")

    customer_client.delete(f"/favorites/{store.id}")

    assert (list_favorite_ids(customer_client), list_favorite_ids(other_client)) == ([], [str(store.id)])


def test_suspended_favorite_is_omitted(customer_client, database):
    store = StoreFactory()
    customer_client.put(f"/favorites/{store.id}")

    store.status = ApprovalStatus.SUSPENDED
    database.commit()

    assert list_favorite_ids(customer_client) == []


def test_unknown_store_cannot_be_saved(customer_client):
    assert customer_client.put(f"/favorites/{uuid4()}").status_code == 404


def test_guest_cannot_list_favorites(client):
    assert client.get("/favorites").status_code == 401


def test_favorite_past_the_limit_is_refused(customer_client, monkeypatch):
    monkeypatch.setattr(favorites, "MAX_FAVORITE_COUNT", 1)
    customer_client.put(f"/favorites/{StoreFactory().id}")

    assert customer_client.put(f"/favorites/{StoreFactory().id}").json["code"] == "limit_reached"


def test_favorite_is_not_saved_for_a_user_deleted_meanwhile(customer_client):
    path = f"/favorites/{StoreFactory().id}"

    response = run_during_transaction(
        "SELECT FROM users FOR UPDATE",
        lambda: customer_client.put(path),
        "UPDATE users SET deleted_at = now()",
    )

    assert response.status_code == 401
