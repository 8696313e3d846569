from decimal import Decimal

import pytest

from ataba.domain.enums import OrderStatus, PaymentStatus
from ataba.models.deals.settlement import PayableBalance
from ataba.models.orders.order_event import OrderEvent
from tests.factories.core import RiderFactory
from tests.factories.delivery import OfferFactory
from tests.factories.orders import OrderFactory, OrderLineFactory


def create_cancelled_order():
    """Return an order that was cancelled after the store accepted it and a rider took it for 30."""
    acceptance = OrderEvent(status=OrderStatus.ACCEPTED, actor="store_operator")
    order = OrderFactory(
        status=OrderStatus.CANCELLED, events=[acceptance], rider=RiderFactory(), rider_pay=Decimal(30)
    )
    OrderLineFactory(order=order)
    return order


@pytest.mark.parametrize(
    ("fields", "has_rider", "expected_actions"),
    [
        ({"status": OrderStatus.PLACED}, False, ["cancel"]),
        ({"status": OrderStatus.READY}, False, ["assign_rider", "cancel"]),
        ({"status": OrderStatus.READY}, True, ["unassign_rider", "cancel"]),
        ({"status": OrderStatus.PICKED_UP, "delivery_pin": "7305"}, True, ["waive_pin", "cancel"]),
        ({"status": OrderStatus.DELIVERED, "payment_status": PaymentStatus.CASH_COLLECTED}, True, ["refund"]),
        ({"status": OrderStatus.CANCELLED}, False, []),
    ],
)
def test_allowed_actions_follow_the_order_state(get_order_details, fields, has_rider, expected_actions):
    order = OrderFactory(**fields, rider=RiderFactory() if has_rider else None)

    assert get_order_details(order)["allowedActions"] == expected_actions


def test_candidates_are_riders_without_a_job_nearest_first(admin_client):
    order = OrderFactory(status=OrderStatus.READY)
    far_rider, near_rider = (RiderFactory(lat=order.pickup_lat + offset) for offset in (0.05, 0.01))
    OrderFactory(status=OrderStatus.PICKED_UP, rider=RiderFactory())

    candidates = admin_client.get(f"/admin/orders/{order.id}/rider-candidates").json["items"]

    assert [candidate["name"] for candidate in candidates] == [near_rider.user.name, far_rider.user.name]


@pytest.mark.parametrize(("total", "is_marked"), [(110, True), (0, False)])
def test_candidate_over_the_cash_limit_is_marked_if_there_is_cash_to_collect(admin_client, total, is_marked):
    order = OrderFactory(status=OrderStatus.READY, total=total)
    RiderFactory(cash_balance=order.city.rider_cash_limit + 1)

    (candidate,) = admin_client.get(f"/admin/orders/{order.id}/rider-candidates").json["items"]

    assert candidate["isOverCashLimit"] is is_marked


def test_offer_to_a_chosen_rider_replaces_that_riders_other_offers(admin_client, create_client):
    order, rider = OrderFactory(status=OrderStatus.READY), RiderFactory()
    OfferFactory.create_batch(3, rider=rider)

    admin_client.post(f"/admin/orders/{order.id}/offers", json={"riderId": rider.user_id})

    offers = create_client(rider.user_id).get("/rider/offers").json["items"]
    assert [offer["orderId"] for offer in offers] == [str(order.id)]


def test_chosen_rider_gets_an_offer(admin_client, get_order_details):
    order, rider = OrderFactory(status=OrderStatus.READY), RiderFactory()

    admin_client.post(f"/admin/orders/{order.id}/offers", json={"riderId": str(rider.user_id)})

    (offer,) = get_order_details(order)["offers"]
    assert (offer["riderName"], offer["status"]) == (rider.user.name, "open")


def test_unassigned_parcel_returns_to_placed(admin_client, get_order_details):
    order = OrderFactory(parcel=True, status=OrderStatus.ACCEPTED, rider=RiderFactory())

    admin_client.delete(f"/admin/orders/{order.id}/rider")

    details = get_order_details(order)
    assert (details["order"]["status"], details["rider"]) == ("placed", None)


def test_rider_cannot_be_unassigned_after_pickup(admin_client, list_audit_entries):
    order = OrderFactory(status=OrderStatus.PICKED_UP, rider=RiderFactory())

    response = admin_client.delete(f"/admin/orders/{order.id}/rider")

    assert response.status_code == 409
    assert list_audit_entries() == []


def test_order_without_a_rider_cannot_be_unassigned(admin_client):
    assert admin_client.delete(f"/admin/orders/{OrderFactory().id}/rider").status_code == 409


def test_waiver_lets_a_locked_out_rider_deliver(admin_client, create_client):
    order = OrderFactory(
        status=OrderStatus.PICKED_UP, rider=RiderFactory(), delivery_pin="7305", pin_attempt_count=5
    )

    admin_client.delete(f"/admin/orders/{order.id}/pin")

    response = create_client(order.rider_id).patch(
        f"/orders/{order.id}/status", json={"status": "delivered", "cashCollected": True}
    )
    assert response.json["status"] == "delivered"


def test_admin_does_not_see_the_pin(get_order_details):
    assert get_order_details(OrderFactory(delivery_pin="7305"))["order"]["deliveryPin"] is None


@pytest.mark.parametrize(
    ("party", "id_field", "expected_amount"), [("store", "store_id", 85), ("rider", "rider_id", 30)]
)
def test_approved_cancellation_pay_is_credited(admin_client, database, party, id_field, expected_amount):
    order = create_cancelled_order()

    admin_client.post(f"/admin/orders/{order.id}/cancellation-pay", json={"party": party})

    assert database.get(PayableBalance, getattr(order, id_field)).amount == expected_amount


def test_order_shows_which_cancellation_pay_is_approved(admin_client, get_order_details):
    order = create_cancelled_order()

    admin_client.post(f"/admin/orders/{order.id}/cancellation-pay", json={"party": "rider"})

    assert get_order_details(order)["cancellationPays"] == [
        {"party": "store", "amount": "85.00", "isApproved": False},
        {"party": "rider", "amount": "30.00", "isApproved": True},
    ]


def test_cancellation_pay_is_approved_once(admin_client):
    path = f"/admin/orders/{create_cancelled_order().id}/cancellation-pay"
    admin_client.post(path, json={"party": "store"})

    assert admin_client.post(path, json={"party": "store"}).json["code"] == "already_resolved"


@pytest.mark.parametrize("status", [OrderStatus.CANCELLED, OrderStatus.PLACED])
def test_store_is_not_paid_for_an_order_that_it_never_accepted(admin_client, status):
    order = OrderFactory(status=status)

    response = admin_client.post(f"/admin/orders/{order.id}/cancellation-pay", json={"party": "store"})

    assert response.json["code"] == "order_not_editable"
