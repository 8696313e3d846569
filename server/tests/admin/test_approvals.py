import pytest

from ataba.domain.clock import get_current_time
from ataba.domain.enums import ApprovalStatus, OrderStatus
from tests.concurrency import run_concurrently
from tests.factories.core import RiderFactory, StoreFactory
from tests.factories.orders import OrderFactory

SUSPENSION = {"status": "suspended", "reason": "complaints"}
ALLOWED_CHANGES = {
    ("pending", "approved"),
    ("pending", "declined"),
    ("approved", "suspended"),
    ("suspended", "approved"),
}


@pytest.mark.parametrize("target_status", ApprovalStatus)
@pytest.mark.parametrize("status", ApprovalStatus)
def test_only_listed_status_changes_succeed(admin_client, status, target_status):
    store = StoreFactory(status=status)

    response = admin_client.patch(
        f"/admin/stores/{store.id}/status", json={"status": target_status, "reason": "complaints"}
    )

    assert response.status_code == (200 if (status, target_status) in ALLOWED_CHANGES else 409)


def test_declined_rider_sees_the_reason(admin_client, create_client):
    rider = RiderFactory(status=ApprovalStatus.PENDING)

    admin_client.patch(
        f"/admin/riders/{rider.user_id}/status", json={"status": "declined", "reason": "Plate is unreadable"}
    )

    assert create_client(rider.user_id).get("/me").json["approvalReason"] == "Plate is unreadable"


def test_declining_requires_a_reason(admin_client):
    store = StoreFactory(status=ApprovalStatus.PENDING)

    response = admin_client.patch(f"/admin/stores/{store.id}/status", json={"status": "declined"})

    assert response.json["code"] == "reason_required"


def test_restoring_clears_the_reason(admin_client):
    store = StoreFactory(status=ApprovalStatus.SUSPENDED, status_reason="complaints")

    response = admin_client.patch(f"/admin/stores/{store.id}/status", json={"status": "approved"})

    assert response.json == {"status": "approved", "statusReason": None}


def test_approval_is_announced_to_the_applicant(admin_client, adapters):
    store = StoreFactory(status=ApprovalStatus.PENDING)

    admin_client.patch(f"/admin/stores/{store.id}/status", json={"status": "approved"})

    assert adapters.event_publisher.list_payloads("account.changed", store.owner_id) == [{}]


def test_one_of_two_concurrent_decisions_succeeds(admin_client):
    path = f"/admin/stores/{StoreFactory(status=ApprovalStatus.PENDING).id}/status"

    responses = run_concurrently(
        [
            lambda: admin_client.patch(path, json={"status": "approved"}),
            lambda: admin_client.patch(path, json={"status": "declined", "reason": "duplicate"}),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_deleted_account_cannot_be_restored(admin_client):
    rider = RiderFactory(status=ApprovalStatus.SUSPENDED, user__deleted_at=get_current_time())

    response = admin_client.patch(f"/admin/riders/{rider.user_id}/status", json={"status": "approved"})

    assert response.status_code == 404


def test_suspending_a_store_cancels_the_orders_that_are_not_ready(admin_client, get_order_details):
    store = StoreFactory()
    statuses = [OrderStatus.SCHEDULED, OrderStatus.PLACED, OrderStatus.ACCEPTED, OrderStatus.PREPARING]
    orders = [OrderFactory(store=store, status=status) for status in statuses]

    admin_client.patch(f"/admin/stores/{store.id}/status", json=SUSPENSION)

    assert {get_order_details(order)["order"]["status"] for order in orders} == {"cancelled"}


def test_suspending_a_store_leaves_a_ready_order_to_be_delivered(admin_client, get_order_details):
    order = OrderFactory(status=OrderStatus.READY)

    admin_client.patch(f"/admin/stores/{order.store_id}/status", json=SUSPENSION)

    assert get_order_details(order)["order"]["status"] == "ready"


def test_suspended_rider_becomes_unavailable(admin_client, database):
    rider = RiderFactory()

    admin_client.patch(f"/admin/riders/{rider.user_id}/status", json=SUSPENSION)

    database.refresh(rider)
    assert (rider.status, rider.is_available) == (ApprovalStatus.SUSPENDED, False)


def test_suspension_applies_to_an_existing_session(admin_client, create_client):
    rider = RiderFactory()
    order = OrderFactory(status=OrderStatus.DELIVERED, rider=rider)
    rider_client = create_client(rider.user_id)

    admin_client.patch(f"/admin/riders/{rider.user_id}/status", json=SUSPENSION)

    assert rider_client.get(f"/orders/{order.id}/problems").status_code == 403


def test_suspending_a_rider_before_pickup_returns_the_job_to_dispatch(admin_client, get_order_details):
    order = OrderFactory(status=OrderStatus.READY, rider=RiderFactory())

    admin_client.patch(f"/admin/riders/{order.rider_id}/status", json=SUSPENSION)

    assert get_order_details(order)["order"]["riderId"] is None


def test_rider_who_carries_an_order_cannot_be_suspended(admin_client):
    order = OrderFactory(status=OrderStatus.PICKED_UP, rider=RiderFactory())

    response = admin_client.patch(f"/admin/riders/{order.rider_id}/status", json=SUSPENSION)

    assert response.json["code"] == "active_orders_exist"


def test_refused_suspension_keeps_the_job(admin_client, get_order_details):
    order = OrderFactory(status=OrderStatus.READY, rider=RiderFactory())

    admin_client.patch(f"/admin/riders/{order.rider_id}/status", json={"status": "suspended"})

    assert get_order_details(order)["order"]["riderId"] == str(order.rider_id)
