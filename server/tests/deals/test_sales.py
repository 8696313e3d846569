import csv
from datetime import UTC, datetime
from decimal import Decimal

import pytest
import time_machine

from ataba.domain.enums import CostBearer
from tests.factories.checkout import build_line
from tests.factories.core import ItemFactory, StoreFactory
from tests.factories.deals import CouponFactory

PERIOD = {"startDate": "2027-01-10", "endDate": "2027-01-12"}


def build_instant(day, hour=10):
    """Return an instant in January 2027, when Cairo is two hours ahead of UTC."""
    return datetime(2027, 1, day, hour, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(build_instant(9)) as traveller:
        yield traveller


@pytest.fixture
def order_in_period(clock, deliver_order, refund_order, record_transfer, store):
    """A discounted sale, a refund and a payout in PERIOD, with one sale before and one after it."""
    deliver_order()
    clock.move_to(build_instant(11))
    order = deliver_order(couponCode=CouponFactory(store=store, funded_by=CostBearer.STORE).code)
    clock.move_to(build_instant(11, hour=11))
    refund_order(order, "20", "store")
    clock.move_to(build_instant(12))
    record_transfer(store.id, "payout", "100")
    clock.move_to(build_instant(13))
    deliver_order()
    return order


def export_rows(store_client):
    response = store_client.get("/my-store/statement/export", query_string=PERIOD | {"format": "csv"})
    return list(csv.reader(response.data.decode("utf-8-sig").splitlines()))


def test_sales_are_grouped_by_local_date(clock, deliver_order, store_client):
    for hour in (21, 22, 23):
        clock.move_to(build_instant(10, hour))
        deliver_order()

    assert store_client.get("/my-store/sales", query_string=PERIOD).json["days"] == [
        {"date": "2027-01-10", "orderCount": 1, "amount": "100.00"},
        {"date": "2027-01-11", "orderCount": 2, "amount": "200.00"},
        {"date": "2027-01-12", "orderCount": 0, "amount": "0.00"},
    ]


def test_summary_gives_the_total_and_the_average(clock, deliver_order, store_client, item):
    clock.move_to(build_instant(11))
    deliver_order()
    deliver_order(lines=[build_line(item, qty=2)])

    summary = store_client.get("/my-store/sales", query_string=PERIOD).json

    assert (summary["orderCount"], summary["amount"], summary["averageAmount"]) == (2, "300.00", "150.00")


def test_top_items_are_ranked_by_amount(clock, deliver_order, store_client, item):
    clock.move_to(build_instant(11))
    side_item = ItemFactory(store=item.store, price=Decimal(30))
    deliver_order(lines=[build_line(item), build_line(side_item, qty=2)])
    deliver_order(lines=[build_line(side_item, qty=2)])

    top_items = store_client.get("/my-store/sales", query_string=PERIOD).json["topItems"]

    assert [(top_item["qty"], top_item["amount"]) for top_item in top_items] == [(4, "120.00"), (1, "100.00")]


def test_operator_sees_no_sales_of_another_store(order_in_period, create_client):
    summary = create_client(StoreFactory().owner_id).get("/my-store/sales", query_string=PERIOD).json

    assert (summary["orderCount"], summary["payable"], summary["topItems"]) == (0, "0.00", [])


@pytest.mark.parametrize("end_date", ["2027-01-09", "2027-12-31", "9999-12-31"])
def test_invalid_period_is_refused(store_client, end_date):
    response = store_client.get("/my-store/sales", query_string=PERIOD | {"endDate": end_date})

    assert list(response.json["details"]["fields"]) == ["endDate"]


def test_statement_leads_from_the_opening_to_the_closing_balance(order_in_period, store_client):
    assert store_client.get("/my-store/statement", query_string=PERIOD).json == {
        "currency": "EGP",
        "openingBalance": "85.00",
        "itemsAmount": "100.00",
        "couponAmount": "-10.00",
        "commissionAmount": "-13.50",
        "refundAmount": "-20.00",
        "payoutAmount": "-100.00",
        "closingBalance": "41.50",
    }


def test_statement_lists_only_the_entries_of_the_period(order_in_period, store_client):
    entries = store_client.get("/my-store/statement/entries", query_string=PERIOD).json["items"]

    assert [entry["kind"] for entry in entries] == ["payout", "refund_charge", "sale"]


def test_export_has_local_times_and_a_running_balance(order_in_period, store_client):
    number = str(order_in_period["number"])

    assert export_rows(store_client)[1:] == [
        ["2027-01-10", "Opening balance", "", "", "", "", "", "85.00", "EGP"],
        ["2027-01-11 12:00", "Sale", number, "100.00", "-10.00", "-13.50", "76.50", "161.50", "EGP"],
        ["2027-01-11 13:00", "Refund to a customer", number, "", "", "", "-20.00", "141.50", "EGP"],
        ["2027-01-12 12:00", "Payout", "", "", "", "", "-100.00", "41.50", "EGP"],
    ]


def test_export_is_in_the_language_of_the_operator(store_client):
    store_client.patch("/me", json={"language": "ar"})

    assert export_rows(store_client)[0][0] == "التاريخ"
