"""The fault run's final checks must report the defects that they exist for."""

from decimal import Decimal

from sqlalchemy import text

from benchmarks.faults.checks import SELECT_GATEWAY_MISMATCHES, SELECT_UNFINISHED_WORK, compare_rows
from tests.factories.checkout import CheckoutClient
from tests.factories.core import ItemFactory

ROW = ("order-1", "110.00")


def test_row_that_is_stored_once_is_no_violation():
    assert list(compare_rows("order", [ROW], [ROW])) == []


def test_lost_row_is_reported():
    (violation,) = compare_rows("order", [ROW], [])

    assert violation.endswith("acknowledged_count=1 and stored_count=0")


def test_duplicated_row_is_reported():
    (violation,) = compare_rows("order", [ROW], [ROW, ROW])

    assert violation.endswith("acknowledged_count=1 and stored_count=2")


def test_unacknowledged_row_is_reported():
    (violation,) = compare_rows("order", [], [ROW])

    assert violation.endswith("acknowledged_count=0 and stored_count=1")


def test_unfinished_order_is_reported(create_client, database):
    order = CheckoutClient(create_client, ItemFactory()).place_order().json

    (violation,) = database.scalars(text(SELECT_UNFINISHED_WORK))

    assert violation.startswith(f"order {order['id']} is stuck")


def test_authorization_that_was_never_released_is_reported(payment_gateway, database):
    payment_gateway.authorize("order-1", "token", Decimal(110), "EGP")

    (violation,) = database.scalars(text(SELECT_GATEWAY_MISMATCHES))

    assert violation.startswith("gateway has unexpected payment (order-1,authorized")
