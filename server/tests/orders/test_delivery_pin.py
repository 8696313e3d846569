import pytest

from ataba.domain.enums import OrderStatus, Role
from tests.concurrency import run_concurrently
from tests.factories.core import RiderFactory
from tests.factories.orders import OrderFactory


@pytest.fixture
def order(app):
    return OrderFactory(status=OrderStatus.PICKED_UP, rider=RiderFactory(), delivery_pin="7305")


@pytest.fixture
def deliver_order(order, create_client):
    client, path = create_client(order.rider_id), f"/orders/{order.id}/status"
    return lambda pin: (
        client.patch(path, json={"status": "delivered", "cashCollected": True, "pin": pin}).json
    )


@pytest.mark.parametrize(
    ("role", "expected_pin"),
    [(Role.CUSTOMER, "7305"), (Role.RIDER, None), (Role.STORE_OPERATOR, None), (Role.ADMIN, None)],
)
def test_only_the_customer_receives_the_pin(order, get_order, role, expected_pin):
    assert get_order(order, role)["deliveryPin"] == expected_pin


@pytest.mark.parametrize("pin", ["7305", "٧٣٠٥"])
def test_correct_pin_delivers(deliver_order, pin):
    assert deliver_order(pin)["status"] == "delivered"


def test_wrong_pin_uses_an_attempt(deliver_order):
    refusal = deliver_order("0000")

    assert (refusal["code"], refusal["details"]) == ("pin_incorrect", {"remainingAttempts": 4})


def test_omitted_pin_uses_no_attempt(deliver_order):
    assert deliver_order(None)["details"] == {"remainingAttempts": 5}


def test_fifth_attempt_can_still_deliver(deliver_order):
    for _ in range(4):
        deliver_order("0000")

    assert deliver_order("7305")["status"] == "delivered"


def test_correct_pin_is_refused_after_five_wrong_attempts(deliver_order):
    for _ in range(5):
        deliver_order("0000")

    assert deliver_order("7305")["code"] == "pin_locked"


def test_concurrent_wrong_pins_are_each_counted(deliver_order):
    refusals = run_concurrently([lambda: deliver_order("0000")] * 10)

    assert sorted(refusal["code"] for refusal in refusals) == ["pin_incorrect"] * 4 + ["pin_locked"] * 6
