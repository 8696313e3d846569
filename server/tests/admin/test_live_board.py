from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from ataba.domain.enums import OrderStatus
from tests.factories.admin import ProblemReportFactory
from tests.factories.core import CityFactory, RiderFactory, get_default_city
from tests.factories.orders import OrderFactory

# 02:30 in Cairo.
NOW = datetime(2027, 1, 14, 0, 30, tzinfo=UTC)


def subtract_minutes(minutes):
    return NOW - timedelta(minutes=minutes)


@pytest.fixture(autouse=True)
def freeze_time():
    with time_machine.travel(NOW, tick=False):
        yield


@pytest.fixture
def get_board(admin_client):
    return lambda: admin_client.get(f"/admin/cities/{get_default_city().id}/live-board").json


def test_active_count_holds_only_orders_in_progress_in_the_city(get_board):
    OrderFactory(status=OrderStatus.PREPARING)
    OrderFactory(status=OrderStatus.SCHEDULED)
    OrderFactory(status=OrderStatus.DELIVERED)
    OrderFactory(confirmed_at=None)
    OrderFactory(city=CityFactory(kuwait=True))

    assert get_board()["activeOrderCount"] == 1


def test_today_starts_at_local_midnight(get_board):
    OrderFactory(created_at=subtract_minutes(150))
    OrderFactory(created_at=subtract_minutes(151))

    assert get_board()["todayOrderCount"] == 1


def test_chart_ends_with_the_current_hour(get_board):
    OrderFactory.create_batch(2, created_at=subtract_minutes(30))
    OrderFactory(created_at=subtract_minutes(31))

    assert [hour["orderCount"] for hour in get_board()["hourlyOrderCounts"]] == [0] * 10 + [1, 2]


def test_delivery_time_averages_delivered_orders(get_board):
    for minutes in (20, 30):
        OrderFactory(status=OrderStatus.DELIVERED, created_at=subtract_minutes(minutes), finished_at=NOW)
    OrderFactory(status=OrderStatus.CANCELLED)

    assert get_board()["averageDeliveryMinutes"] == 25


def test_map_shows_available_riders_and_those_on_a_job(get_board):
    idle_rider = RiderFactory()
    busy_rider = OrderFactory(status=OrderStatus.PICKED_UP, rider=RiderFactory(is_available=False)).rider
    RiderFactory(is_available=False)
    RiderFactory(located_at=subtract_minutes(10))

    is_busy_by_id = {rider["id"]: rider["isBusy"] for rider in get_board()["riders"]}

    assert is_busy_by_id == {str(idle_rider.user_id): False, str(busy_rider.user_id): True}


def test_flagged_orders_are_sorted_by_urgency(get_board):
    ProblemReportFactory(order__status=OrderStatus.DELIVERED)
    OrderFactory(created_at=subtract_minutes(7))
    OrderFactory(status=OrderStatus.READY, ready_at=subtract_minutes(30))

    flag_kinds = [[flag["kind"] for flag in entry["flags"]] for entry in get_board()["flaggedOrders"]]

    assert flag_kinds == [["no_rider", "late"], ["unanswered"], ["problem_reported"]]


def test_flagged_order_counts_its_declined_offers(get_board, admin_client, create_client):
    order, rider = OrderFactory(parcel=True, created_at=subtract_minutes(11)), RiderFactory()
    admin_client.post(f"/admin/orders/{order.id}/offers", json={"riderId": str(rider.user_id)})
    rider_client = create_client(rider.user_id)
    (offer,) = rider_client.get("/rider/offers").json["items"]

    rider_client.post(f"/rider/offers/{offer['id']}/decline")

    assert get_board()["flaggedOrders"][0]["declinedOfferCount"] == 1


def test_flagged_order_has_the_phone_of_its_silent_rider(get_board):
    order = OrderFactory(status=OrderStatus.PICKED_UP, rider=RiderFactory(located_at=subtract_minutes(6)))

    assert get_board()["flaggedOrders"][0]["riderPhone"] == order.rider.user.contact_phone


def test_resolved_problem_is_not_flagged(get_board):
    ProblemReportFactory(resolved_at=NOW)

    assert get_board()["flaggedOrderCount"] == 0


def test_unconfirmed_order_is_not_flagged(get_board):
    OrderFactory(created_at=subtract_minutes(7), confirmed_at=None)

    assert get_board()["flaggedOrderCount"] == 0
