from datetime import timedelta

import pytest

from ataba.domain.enums import OrderStatus
from tests.factories.core import RiderFactory, calculate_latitude
from tests.factories.delivery import JobFactory, OfferFactory, ReadyOrderFactory
from tests.factories.orders import OrderFactory


def test_expired_offer_goes_to_the_next_rider(clock, run_dispatch, count_offers):
    near_rider, far_rider = RiderFactory(), RiderFactory(lat=calculate_latitude(3))
    OfferFactory(rider=near_rider)

    clock.shift(timedelta(seconds=45))
    run_dispatch()

    assert count_offers(near_rider, far_rider) == [0, 1]


def test_only_rider_is_asked_again_a_minute_after_expiry(clock, run_dispatch, count_offers):
    rider = RiderFactory()
    OfferFactory(rider=rider)

    clock.shift(timedelta(seconds=45 + 60))
    run_dispatch()

    assert count_offers(rider) == [1]


@pytest.mark.parametrize(("previous_count", "expected_availability"), [(1, True), (2, False)])
def test_third_consecutive_expiry_sets_the_rider_unavailable(
    clock, run_dispatch, database, previous_count, expected_availability
):
    rider = RiderFactory(consecutive_expired_offer_count=previous_count)
    OfferFactory(rider=rider)

    clock.shift(timedelta(seconds=45))
    run_dispatch()
    run_dispatch()

    database.refresh(rider)
    assert rider.is_available is expected_availability


def test_status_tells_why_the_rider_became_unavailable(clock, run_dispatch, create_client):
    rider = RiderFactory(consecutive_expired_offer_count=2)
    OfferFactory(rider=rider)

    clock.shift(timedelta(seconds=45))
    run_dispatch()

    assert create_client(rider.user_id).get("/rider/status").json["hasMissedOffers"] is True


def test_becoming_available_resets_the_expiry_count(create_client, database):
    rider = RiderFactory(is_available=False, consecutive_expired_offer_count=3)

    create_client(rider.user_id).put("/rider/availability", json={"isAvailable": True})

    database.refresh(rider)
    assert rider.consecutive_expired_offer_count == 0


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_answering_resets_the_expiry_count(create_client, database, action):
    rider = RiderFactory(consecutive_expired_offer_count=2)

    create_client(rider.user_id).post(f"/rider/offers/{OfferFactory(rider=rider).id}/{action}")

    database.refresh(rider)
    assert rider.consecutive_expired_offer_count == 0


@pytest.mark.parametrize(
    ("minutes", "expected_status"), [(44, OrderStatus.READY), (45, OrderStatus.CANCELLED)]
)
def test_order_without_a_rider_is_cancelled_45_minutes_after_ready(
    clock, run_task, database, minutes, expected_status
):
    order = ReadyOrderFactory()

    clock.shift(timedelta(minutes=minutes))
    run_task("delivery.cancel_orders_without_rider")

    database.refresh(order)
    assert order.status is expected_status


def test_parcel_without_a_rider_is_cancelled_once(clock, run_task, database):
    order = OrderFactory(parcel=True)

    clock.shift(timedelta(minutes=45))
    run_task("delivery.cancel_orders_without_rider")
    run_task("delivery.cancel_orders_without_rider")

    database.refresh(order)
    assert [(event.status, event.reason) for event in order.events] == [(OrderStatus.CANCELLED, "no_rider")]


def test_order_with_a_rider_is_not_cancelled(clock, run_task, database):
    job = JobFactory()

    clock.shift(timedelta(hours=1))
    run_task("delivery.cancel_orders_without_rider")

    database.refresh(job)
    assert job.status is OrderStatus.READY


def test_order_in_preparation_is_not_cancelled_for_lack_of_a_rider(clock, run_task, database):
    order = OrderFactory(status=OrderStatus.PREPARING)
    clock.shift(timedelta(hours=2))

    run_task("delivery.cancel_orders_without_rider")

    database.refresh(order)
    assert order.status is OrderStatus.PREPARING
