from datetime import datetime, timedelta

import pytest

from ataba.domain.clock import get_current_time
from ataba.domain.enums import ApprovalStatus, OrderStatus, Role
from ataba.models.accounts.deletion import DeletionRequest
from tests.concurrency import run_concurrently
from tests.factories.core import AddressFactory, ItemFactory, RiderFactory, StoreFactory, UserFactory
from tests.factories.orders import OrderFactory

PROCESS_TASK = "accounts.process_deletion_requests"


@pytest.fixture
def user_client(create_client):
    return create_client(UserFactory().id)


@pytest.fixture
def process_requests_after(run_task, time_machine):
    def shift_time_and_run_task(delay):
        time_machine.move_to(get_current_time() + delay)
        run_task(PROCESS_TASK)

    return shift_time_and_run_task


def test_request_has_the_status_received(user_client):
    user_client.post("/deletion-requests")

    assert user_client.get("/deletion-requests/current").json["status"] == "received"


def test_request_is_due_in_seven_days(user_client):
    body = user_client.post("/deletion-requests").json

    assert datetime.fromisoformat(body["dueAt"]) - datetime.fromisoformat(body["createdAt"]) == timedelta(
        days=7
    )


def test_repeated_request_keeps_the_first_due_date(user_client, time_machine):
    first_response = user_client.post("/deletion-requests")
    time_machine.move_to(get_current_time() + timedelta(days=1))

    assert user_client.post("/deletion-requests").json == first_response.json


def test_request_of_another_user_is_not_visible(create_client, user_client):
    create_client(UserFactory().id).post("/deletion-requests")

    assert user_client.get("/deletion-requests/current").status_code == 404


def test_account_exists_until_the_due_date(user_client, process_requests_after):
    user_client.post("/deletion-requests")

    process_requests_after(timedelta(days=6, hours=23))

    assert user_client.get("/me").json["isDeletionPending"] is True


def test_deletion_revokes_the_session(user_client, process_requests_after):
    user_client.post("/deletion-requests")

    process_requests_after(timedelta(days=7))

    assert user_client.get("/me").status_code == 401


def test_withdrawn_request_is_not_processed(user_client, process_requests_after):
    user_client.post("/deletion-requests")
    user_client.delete("/deletion-requests/current")

    process_requests_after(timedelta(days=8))

    assert user_client.get("/me").json["isDeletionPending"] is False


def test_request_is_done_after_two_concurrent_workers(create_client, database, run_task, time_machine):
    user = UserFactory()
    create_client(user.id).post("/deletion-requests")
    time_machine.move_to(get_current_time() + timedelta(days=7))

    run_concurrently([lambda: run_task(PROCESS_TASK)] * 2)

    assert database.get_one(DeletionRequest, user.id).status == "done"


@pytest.mark.parametrize("party", ["customer", "rider", "store"])
def test_unfinished_order_postpones_deletion(create_client, process_requests_after, party):
    order = OrderFactory(status=OrderStatus.PICKED_UP, rider=RiderFactory())
    user_ids = {"customer": order.customer_id, "rider": order.rider_id, "store": order.store.owner_id}
    party_client = create_client(user_ids[party])
    party_client.post("/deletion-requests")

    process_requests_after(timedelta(days=8))

    assert party_client.get("/me").status_code == 200


def test_unfinished_order_cannot_postpone_deletion_past_thirty_days(create_client, process_requests_after):
    customer_client = create_client(OrderFactory().customer_id)
    customer_client.post("/deletion-requests")

    process_requests_after(timedelta(days=29))

    assert customer_client.get("/me").status_code == 401


def test_request_blocks_new_orders(create_client):
    address, item = AddressFactory(), ItemFactory()
    customer_client = create_client(address.user_id)
    customer_client.post("/deletion-requests")
    cart = {"storeId": item.store_id, "addressId": address.id, "lines": [{"itemId": item.id, "qty": 1}]}

    response = customer_client.post(
        "/orders",
        json=cart | {"payMethod": "cash", "expectedTotal": "110.00"},
        headers={"Idempotency-Key": "order-after-deletion-request"},
    )

    assert response.json["code"] == "deletion_pending"


def test_request_makes_a_rider_unavailable(create_client, database):
    rider = RiderFactory()

    create_client(rider.user_id).post("/deletion-requests")

    database.refresh(rider)
    assert not rider.is_available


def test_rider_with_a_request_cannot_become_available(create_client):
    rider_client = create_client(RiderFactory().user_id)
    rider_client.post("/deletion-requests")

    assert (
        rider_client.put("/rider/availability", json={"isAvailable": True}).json["code"] == "deletion_pending"
    )


def test_request_closes_the_store(client, create_client):
    store = StoreFactory()

    create_client(store.owner_id).post("/deletion-requests")

    assert client.get(f"/stores/{store.id}").json["open"] is False


def test_suspended_rider_can_request_deletion(create_client):
    rider_client = create_client(RiderFactory(status=ApprovalStatus.SUSPENDED).user_id)

    assert rider_client.post("/deletion-requests").status_code == 201


def test_admin_cannot_request_deletion(create_client):
    assert create_client(UserFactory(role=Role.ADMIN).id).post("/deletion-requests").status_code == 403
