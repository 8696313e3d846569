"""Every combination of kind, status, target status and role, against a table written from the rules."""

import pytest

from ataba.domain.enums import OrderStatus, Role
from tests.factories.core import RiderFactory
from tests.factories.orders import OrderFactory

EXPECTED_TARGETS = {
    ("goods", "scheduled", "customer"): {"cancelled"},
    ("goods", "scheduled", "store_operator"): {"cancelled"},
    ("goods", "scheduled", "admin"): {"cancelled"},
    ("goods", "placed", "customer"): {"cancelled"},
    ("goods", "placed", "store_operator"): {"accepted", "rejected", "cancelled"},
    ("goods", "placed", "admin"): {"cancelled"},
    ("goods", "accepted", "store_operator"): {"preparing", "cancelled"},
    ("goods", "accepted", "admin"): {"cancelled"},
    ("goods", "preparing", "store_operator"): {"ready", "cancelled"},
    ("goods", "preparing", "admin"): {"cancelled"},
    ("goods", "ready", "rider"): {"picked_up"},
    ("goods", "ready", "admin"): {"cancelled"},
    ("goods", "picked_up", "rider"): {"delivered"},
    ("goods", "picked_up", "admin"): {"cancelled"},
    ("parcel", "placed", "customer"): {"cancelled"},
    ("parcel", "placed", "admin"): {"cancelled"},
    ("parcel", "accepted", "rider"): {"picked_up"},
    ("parcel", "accepted", "admin"): {"cancelled"},
    ("parcel", "picked_up", "rider"): {"delivered"},
    ("parcel", "picked_up", "admin"): {"cancelled"},
}
PARCEL_STATUSES = ["placed", "accepted", "picked_up", "delivered", "cancelled"]
CASES = [
    *(("goods", status.value, role.value) for status in OrderStatus for role in Role),
    *(("parcel", status, role) for status in PARCEL_STATUSES for role in ["customer", "rider", "admin"]),
]
ALLOWED_CASES = [(*case, target) for case, targets in EXPECTED_TARGETS.items() for target in sorted(targets)]
EXTRA_FIELDS = {"reason": "too_busy", "cashCollected": True}


def create_order(kind, status):
    return OrderFactory(parcel=kind == "parcel", status=OrderStatus(status), rider=RiderFactory())


@pytest.mark.parametrize(("kind", "status", "role", "target"), ALLOWED_CASES)
def test_allowed_transition_is_applied(update_status, kind, status, role, target):
    order = create_order(kind, status)

    response = update_status(order, role, target, **EXTRA_FIELDS)

    assert response.json["status"] == target


@pytest.mark.parametrize(("kind", "status", "role"), CASES)
def test_every_other_target_is_refused_without_effect(create_party_client, database, kind, status, role):
    order = create_order(kind, status)
    client = create_party_client(order, role)
    refused_targets = set(OrderStatus) - EXPECTED_TARGETS.get((kind, status, role), set())

    codes = {
        client.patch(f"/orders/{order.id}/status", json={"status": target, **EXTRA_FIELDS}).json["code"]
        for target in refused_targets
    }

    database.refresh(order)
    assert codes == {"invalid_transition"}
    assert (order.status, order.version, order.events) == (status, 1, [])


@pytest.mark.parametrize(("kind", "status", "role"), CASES)
def test_viewer_is_told_the_allowed_transitions(get_order, kind, status, role):
    allowed_transitions = get_order(create_order(kind, status), role)["allowedTransitions"]

    assert set(allowed_transitions) == EXPECTED_TARGETS.get((kind, status, role), set())
