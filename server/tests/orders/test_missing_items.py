from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from ataba.domain.enums import MissingItemPolicy, OrderStatus, Role
from ataba.models.catalog.item import Item
from tests.concurrency import run_during_transaction
from tests.factories.core import ItemFactory, StoreFactory
from tests.factories.orders import OrderFactory, OrderLineFactory


def create_order(line_count=2, **fields):
    """Return an order in preparation, with lines of 100 each and a fee of 10, and its first line."""
    order = OrderFactory(**{"status": OrderStatus.PREPARING, "subtotal": Decimal(100 * line_count), **fields})
    return order, OrderLineFactory.create_batch(line_count, order=order)[0]


@pytest.fixture
def report_missing(create_client):
    def send_report(order, line, **body):
        path = f"/my-store/orders/{order.id}/lines/{line.id}/missing"
        return create_client(order.store.owner_id).post(path, json=body).json

    return send_report


@pytest.fixture
def propose_replacement(report_missing):
    def send_proposal(order, line, price=80):
        item = ItemFactory(store=order.store, name_en="Substitute", price=Decimal(price))
        return report_missing(order, line, replacementItemId=item.id)

    return send_proposal


@pytest.fixture
def answer_replacement(create_client):
    def send_answer(order, line, is_accepted):
        path = f"/orders/{order.id}/lines/{line.id}/replacement"
        return create_client(order.customer_id).post(path, json={"isAccepted": is_accepted}).json

    return send_answer


def test_removed_line_lowers_the_total(report_missing):
    order = report_missing(*create_order())

    assert [line["isRemoved"] for line in order["lines"]] == [True, False]
    assert order["total"] == "110.00"


def test_removal_is_published_to_the_customer(report_missing, adapters):
    order, line = create_order()

    report_missing(order, line)

    (payload,) = adapters.event_publisher.list_payloads("order.status", order.customer_id)
    assert payload["version"] == 2


@pytest.mark.parametrize(
    "fields", [{"line_count": 1}, {"missing_item_policy": MissingItemPolicy.CANCEL_ORDER}]
)
def test_last_line_or_cancel_policy_cancels_the_order(report_missing, fields):
    order = report_missing(*create_order(**fields))

    assert (order["status"], order["events"][-1]["reason"]) == ("cancelled", "item_missing")


@pytest.mark.parametrize("should_mark", [True, False])
def test_report_can_mark_the_item_out_of_stock(report_missing, database, should_mark):
    order, line = create_order()

    report_missing(order, line, markOutOfStock=should_mark)

    assert database.get(Item, line.item_id, populate_existing=True).in_stock is not should_mark


@pytest.mark.parametrize("status", [OrderStatus.PLACED, OrderStatus.READY, OrderStatus.CANCELLED])
def test_lines_change_only_during_preparation(report_missing, status):
    assert report_missing(*create_order(status=status))["code"] == "order_not_editable"


def test_line_cannot_be_removed_twice(report_missing):
    order, line = create_order(line_count=3)
    report_missing(order, line)

    assert report_missing(order, line)["code"] == "not_found"


def test_another_store_cannot_report_a_line(create_client):
    order, line = create_order()
    client = create_client(StoreFactory().owner_id)

    assert client.post(f"/my-store/orders/{order.id}/lines/{line.id}/missing", json={}).status_code == 404


def test_remove_policy_allows_no_replacement(propose_replacement):
    refusal = propose_replacement(*create_order(missing_item_policy=MissingItemPolicy.REMOVE_ITEM))

    assert list(refusal["details"]["fields"]) == ["replacementItemId"]


def test_replacement_must_belong_to_the_store(report_missing):
    refusal = report_missing(*create_order(), replacementItemId=ItemFactory().id)

    assert refusal["code"] == "replacement_unavailable"


def test_replacement_must_be_in_stock(report_missing):
    order, line = create_order()
    item = ItemFactory(store=order.store, in_stock=False)

    assert report_missing(order, line, replacementItemId=item.id)["code"] == "replacement_unavailable"


@pytest.mark.parametrize(("price", "expected_line_total"), [(80, "80.00"), (150, "100.00")])
def test_proposal_never_costs_more_than_the_line(propose_replacement, get_order, price, expected_line_total):
    order, line = create_order()

    propose_replacement(order, line, price)

    (replacement,) = get_order(order)["replacements"]
    assert (replacement["nameEn"], replacement["lineTotal"]) == ("Substitute", expected_line_total)


@pytest.mark.parametrize(("price", "expected_total"), [(80, "190.00"), (150, "210.00")])
def test_accepted_replacement_never_raises_the_total(
    propose_replacement, answer_replacement, price, expected_total
):
    order, line = create_order()
    propose_replacement(order, line, price)

    updated_order = answer_replacement(order, line, True)

    assert "Substitute" in [line["nameEn"] for line in updated_order["lines"] if not line["isRemoved"]]
    assert updated_order["total"] == expected_total


def test_accepted_replacement_costs_what_was_proposed(propose_replacement, answer_replacement, database):
    order, line = create_order()
    propose_replacement(order, line, price=80)
    database.query(Item).filter_by(name_en="Substitute").update({"price": 95})

    assert answer_replacement(order, line, True)["total"] == "190.00"


def test_declined_replacement_removes_the_line(propose_replacement, answer_replacement):
    order, line = create_order()
    propose_replacement(order, line)

    updated_order = answer_replacement(order, line, False)

    assert (updated_order["total"], updated_order["replacements"]) == ("110.00", [])


def test_replacement_cannot_be_answered_through_another_order(propose_replacement, answer_replacement):
    order, line = create_order()
    propose_replacement(order, line)
    other_order, _ = create_order()

    assert answer_replacement(other_order, line, True)["code"] == "replacement_unavailable"


@pytest.mark.parametrize(("elapsed_seconds", "expected_total"), [(299, "210.00"), (300, "110.00")])
def test_no_answer_in_five_minutes_removes_the_line(
    propose_replacement, run_task, get_order, time_machine, elapsed_seconds, expected_total
):
    time_machine.move_to(datetime(2027, 1, 14, 12, tzinfo=UTC), tick=False)
    order, line = create_order()
    propose_replacement(order, line)
    time_machine.shift(timedelta(seconds=elapsed_seconds))

    run_task("orders.expire_replacements")

    assert get_order(order)["total"] == expected_total


def test_no_answer_about_any_line_cancels_the_order(propose_replacement, run_task, get_order, time_machine):
    time_machine.move_to(datetime(2027, 1, 14, 12, tzinfo=UTC), tick=False)
    order, _ = create_order()
    for line in order.lines:
        propose_replacement(order, line)
    time_machine.shift(timedelta(minutes=5))

    run_task("orders.expire_replacements")

    assert get_order(order)["status"] == "cancelled"


def test_order_is_not_ready_while_a_replacement_is_open(propose_replacement, update_status):
    order, line = create_order()
    propose_replacement(order, line)

    assert update_status(order, Role.STORE_OPERATOR, "ready").json["code"] == "replacement_pending"


def test_cancellation_withdraws_the_replacement(propose_replacement, answer_replacement, update_status):
    order, line = create_order()
    propose_replacement(order, line)

    update_status(order, Role.STORE_OPERATOR, "cancelled", reason="too_busy")

    assert answer_replacement(order, line, True)["code"] == "replacement_unavailable"


def test_report_does_not_deadlock_with_a_catalog_import(report_missing):
    order, line = create_order()

    updated_order = run_during_transaction(
        "UPDATE items SET price = 1",
        lambda: report_missing(order, line, markOutOfStock=True),
        "UPDATE stores SET catalog_version = catalog_version + 1",
    )

    assert updated_order["total"] == "110.00"
