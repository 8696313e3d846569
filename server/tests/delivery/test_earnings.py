from datetime import datetime
from decimal import Decimal

import pytest

from ataba.domain.enums import OrderStatus
from ataba.domain.settlement import SettlementKind
from ataba.models.deals.settlement import SettlementEntry
from tests.factories.core import RiderFactory
from tests.factories.delivery import JobFactory

ENTRIES_PATH = "/rider/earnings/entries?firstDate=2027-01-09"


@pytest.fixture
def rider(clock, app):
    return RiderFactory()


@pytest.fixture
def rider_client(rider, create_client):
    return create_client(rider.user_id)


@pytest.fixture
def add_entry(rider, database):
    def insert_entry(amount, created_at="2027-01-09T08:00Z", kind=SettlementKind.DELIVERY_PAY, payee=rider):
        job = JobFactory(rider=payee, status=OrderStatus.DELIVERED)
        database.add(
            SettlementEntry(
                party_id=payee.user_id,
                kind=kind,
                amount=Decimal(amount),
                order_id=job.id,
                created_at=datetime.fromisoformat(created_at),
            )
        )
        database.commit()

    return insert_entry


def test_cash_delivery_updates_the_status_figures(rider, rider_client):
    job = JobFactory(rider=rider, status=OrderStatus.PICKED_UP)
    expected = {
        "todayEarnings": "30.00",
        "todayDeliveryCount": 1,
        "unpaidEarnings": "30.00",
        "cashBalance": "110.00",
    }

    rider_client.patch(f"/orders/{job.id}/status", json={"status": "delivered", "cashCollected": True})

    assert rider_client.get("/rider/status").json.items() >= expected.items()


def test_days_split_at_local_midnight(rider_client, add_entry):
    add_entry(10, "2027-01-08T21:59Z")
    add_entry(20, "2027-01-08T22:00Z")

    days = rider_client.get("/rider/earnings").json["days"]

    assert [(day["date"], day["amount"]) for day in days[-2:]] == [
        ("2027-01-08", "10.00"),
        ("2027-01-09", "20.00"),
    ]


def test_week_total_deducts_refunds_and_ignores_cash_and_payouts(rider_client, add_entry):
    add_entry(30)
    add_entry(-5, kind=SettlementKind.REFUND_CHARGE)
    add_entry(110, kind=SettlementKind.CASH_COLLECTION)
    add_entry(-20, kind=SettlementKind.PAYOUT)

    week = rider_client.get("/rider/earnings").json

    assert (week["amount"], week["deliveryCount"]) == ("25.00", 1)


def test_previous_week_ends_seven_days_ago(rider_client):
    days = rider_client.get("/rider/earnings?weeksAgo=1").json["days"]

    assert (days[0]["date"], days[-1]["date"]) == ("2026-12-27", "2027-01-02")


def test_entries_cover_only_the_rider_and_the_period(rider_client, add_entry):
    add_entry(10, "2027-01-08T08:00Z")
    add_entry(20)
    add_entry(40, payee=RiderFactory())

    assert [entry["amount"] for entry in rider_client.get(ENTRIES_PATH).json["items"]] == ["20.00"]


def test_entry_statement_count_does_not_grow_with_the_list(rider_client, add_entry, record_statements):
    statement_counts = set()
    for _ in range(3):
        add_entry(10)
        with record_statements() as statements:
            rider_client.get(ENTRIES_PATH)
        statement_counts.add(len(statements))

    assert len(statement_counts) == 1


def test_day_on_which_daylight_saving_ends_has_25_hours(clock, rider, create_client, add_entry):
    add_entry(10, "2027-10-27T21:00Z")
    add_entry(20, "2027-10-28T21:59Z")
    add_entry(40, "2027-10-28T22:00Z")
    clock.move_to(datetime.fromisoformat("2027-10-29T10:00Z"))

    days = create_client(rider.user_id).get("/rider/earnings").json["days"]

    assert [day["amount"] for day in days[-2:]] == ["30.00", "40.00"]
