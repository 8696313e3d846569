"""Responses hold only what their viewer needs."""

from collections import defaultdict

import pytest

from ataba.domain.enums import OrderStatus
from tests.access.callers import (
    ADMIN,
    CUSTOMER,
    OPERATOR,
    RIDER,
    UNAPPROVED_OPERATORS,
    UNAPPROVED_RIDERS,
    Caller,
)
from tests.access.rules import RULES
from tests.factories.orders import OrderLineFactory

RIDER_ACCOUNT = RIDER | UNAPPROVED_RIDERS
OPERATOR_ACCOUNT = OPERATOR | UNAPPROVED_OPERATORS

# Each key is text from Resources, or a placeholder.
VIEWERS_BY_PRIVATE_VALUE = {
    "{customer.email}": CUSTOMER | ADMIN,
    "{customer.contact_phone}": CUSTOMER | RIDER | ADMIN,
    "{customer.referral_code}": CUSTOMER,
    "private-customer-surname": CUSTOMER | RIDER | ADMIN,
    "{address.line}": CUSTOMER,
    "private-address-label": CUSTOMER | ADMIN,
    "{job.dropoff_line}": CUSTOMER | RIDER | ADMIN,
    "{offer.order.dropoff_line}": CUSTOMER | ADMIN,
    "{delivered_order.dropoff_line}": CUSTOMER | ADMIN,
    "private-reason": CUSTOMER | OPERATOR | ADMIN,
    "{job.delivery_pin}": CUSTOMER,
    "{job.payment_ref}": set(),
    "{job.id}": CUSTOMER | RIDER | OPERATOR | ADMIN,
    "{line.note}": CUSTOMER | RIDER | OPERATOR | ADMIN,
    "{message.text}": CUSTOMER | RIDER,
    "{problem.description}": CUSTOMER | ADMIN,
    "{card.id}": CUSTOMER,
    "{card.token}": set(),
    "{ledger_entry.id}": CUSTOMER,
    "{rider.user.email}": RIDER_ACCOUNT | ADMIN,
    "{rider.user.contact_phone}": RIDER_ACCOUNT | ADMIN,
    "private-rider-surname": RIDER_ACCOUNT | ADMIN,
    "{rider.plate_number}": RIDER_ACCOUNT | CUSTOMER | OPERATOR | ADMIN,
    "{rider.lat}": ADMIN,
    "{offer.id}": RIDER,
    "{rider_earning.id}": RIDER | ADMIN,
    "{operator.name}": OPERATOR_ACCOUNT | ADMIN,
    "{operator.email}": OPERATOR_ACCOUNT | ADMIN,
    "{operator.contact_phone}": OPERATOR_ACCOUNT | ADMIN,
    "{item.sku}": OPERATOR,
    "{catalog_import.file_name}": OPERATOR,
    "{store_earning.id}": OPERATOR | ADMIN,
}

SUMMARY_FIELDS = {
    *("id", "number", "version", "kind", "status", "storeId", "store", "distanceKm", "lines", "customerName"),
    *("currency", "subtotal", "total", "payMethod", "paymentStatus", "allowedTransitions", "events"),
    *("timeZone", "prepMinutes", "createdAt", "placedAt", "readyAt", "promisedAt", "etaAt", "replacements"),
}
ROUTE_FIELDS = {"pickup", "dropoff"}
PROGRESS_FIELDS = {"riderId", "rider", "missingItemPolicy"}
JOB_FIELDS = {"riderPay", "isPinRequired", "remainingPinAttempts"}
RECEIPT_FIELDS = {
    *("deliveryFee", "discount", "couponCode", "refundedAmount"),
    *("pointsUsed", "pointsAmount", "pointsEarned", "cashbackUsed", "cashbackEarned"),
}


def read_everything(scenario):
    """Return, by caller, the text of the responses to every GET operation that admits the caller."""
    texts = defaultdict(str)
    for request in [scenario.build_request(rule) for rule in RULES if rule.is_read_only]:
        for caller in request.callers:
            texts[caller] += scenario.send_request(request, caller).text
    return texts


def test_each_private_value_reaches_exactly_its_viewers(scenario):
    values = {template: scenario.fill_placeholders(template) for template in VIEWERS_BY_PRIVATE_VALUE}

    texts = read_everything(scenario)

    viewers = {
        template: {caller for caller, text in texts.items() if value in text}
        for template, value in values.items()
    }
    assert viewers == VIEWERS_BY_PRIVATE_VALUE


@pytest.mark.parametrize(
    ("caller", "expected_fields"),
    [
        (Caller.OPERATOR, PROGRESS_FIELDS),
        (Caller.RIDER, ROUTE_FIELDS | JOB_FIELDS),
        (Caller.CUSTOMER, ROUTE_FIELDS | PROGRESS_FIELDS | RECEIPT_FIELDS | {"riderLocation", "deliveryPin"}),
        (Caller.ADMIN, ROUTE_FIELDS | PROGRESS_FIELDS | RECEIPT_FIELDS | JOB_FIELDS | {"riderLocation"}),
    ],
)
def test_order_holds_only_the_fields_of_its_viewer(scenario, caller, expected_fields):
    order = scenario.create_job(OrderStatus.PICKED_UP, delivery_pin="7305", coupon_code="SAVE10")
    OrderLineFactory(order=order)

    body = scenario.create_client(caller).get(f"/orders/{order.id}").json

    assert {name for name, value in body.items() if value is not None} == SUMMARY_FIELDS | expected_fields


@pytest.mark.parametrize("caller", [Caller.CUSTOMER, Caller.OPERATOR])
def test_plate_number_is_hidden_after_delivery(scenario, caller):
    response = scenario.create_client(caller).get(f"/orders/{scenario.delivered_order.id}")

    assert response.json["rider"]["plateNumber"] is None


@pytest.mark.parametrize("separator", [" ", "\u00a0", "\t", "\n"])
def test_public_review_shows_only_the_first_name(scenario, client, separator):
    scenario.create_client(Caller.CUSTOMER).patch("/me", json={"name": f"Mona{separator}Hassan"})

    response = client.get(f"/stores/{scenario.review.store_id}/reviews")

    assert [review["authorName"] for review in response.json["items"]] == ["Mona"]


def test_favorites_are_visible_only_to_their_owner(scenario):
    store_id = str(scenario.favorite.store_id)

    viewers = {
        caller for caller in Caller if store_id in scenario.create_client(caller).get("/favorites").text
    }

    assert viewers == CUSTOMER
