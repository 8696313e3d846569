from datetime import timedelta
from decimal import Decimal

import pytest

from ataba.domain.clock import get_current_time
from ataba.domain.enums import ApprovalStatus, OrderStatus, PaymentStatus, PayMethod
from ataba.models.delivery.offer import Offer, OfferStatus
from ataba.services.delivery.cycle_requests import RUN_CYCLE_TASK
from tests.concurrency import run_concurrently
from tests.factories.core import CityFactory, RiderFactory, calculate_latitude
from tests.factories.delivery import JobFactory, OfferFactory, ReadyOrderFactory
from tests.factories.orders import OrderFactory


def test_ready_order_is_offered_to_the_nearest_rider(run_dispatch, count_offers):
    far_rider, near_rider = RiderFactory(lat=calculate_latitude(3)), RiderFactory(lat=calculate_latitude(1))
    ReadyOrderFactory()

    run_dispatch()

    assert count_offers(near_rider, far_rider) == [1, 0]


def test_placed_parcel_is_offered(run_dispatch, count_offers):
    rider = RiderFactory()
    OrderFactory(parcel=True)

    run_dispatch()

    assert count_offers(rider) == [1]


@pytest.mark.parametrize(
    "order_fields",
    [{"prep_minutes": 0}, {"parcel": True, "confirmed_at": None}],
    ids=["unanswered", "unpaid"],
)
def test_order_is_not_offered_before_it_is_confirmed_and_accepted(run_dispatch, count_offers, order_fields):
    rider = RiderFactory()
    OrderFactory(**order_fields)

    run_dispatch()

    assert count_offers(rider) == [0]


@pytest.mark.parametrize(("prep_minutes", "expected_count"), [(20, 0), (5, 1)])
def test_offer_waits_until_the_rider_must_depart(run_dispatch, count_offers, prep_minutes, expected_count):
    rider = RiderFactory(lat=calculate_latitude(1))
    OrderFactory(status=OrderStatus.ACCEPTED, prep_minutes=prep_minutes)

    run_dispatch()

    assert count_offers(rider) == [expected_count]


@pytest.mark.parametrize(
    "rider_fields",
    [
        {"is_available": False},
        {"status": ApprovalStatus.SUSPENDED},
        {"user__is_deletion_pending": True},
        {"lat": None, "lng": None, "located_at": None},
    ],
)
def test_rider_who_cannot_work_gets_no_offer(run_dispatch, database, rider_fields):
    RiderFactory(**rider_fields)
    ReadyOrderFactory()

    run_dispatch()

    assert database.query(Offer).count() == 0


def test_rider_with_a_stale_location_gets_no_offer(run_dispatch, count_offers):
    rider = RiderFactory(located_at=get_current_time() - timedelta(minutes=3))
    ReadyOrderFactory()

    run_dispatch()

    assert count_offers(rider) == [0]


def test_rider_of_another_city_gets_no_offer(run_dispatch, count_offers):
    rider = RiderFactory(city=CityFactory(kuwait=True))
    ReadyOrderFactory()

    run_dispatch()

    assert count_offers(rider) == [0]


@pytest.mark.parametrize("status", [OrderStatus.READY, OrderStatus.PICKED_UP])
def test_rider_with_a_job_gets_no_offer(run_dispatch, count_offers, status):
    job = JobFactory(status=status)
    ReadyOrderFactory()

    run_dispatch()

    assert count_offers(job.rider) == [0]


@pytest.mark.parametrize(("job_age_minutes", "expected_count"), [(5, 0), (30, 1)], ids=["on time", "overdue"])
def test_order_waits_for_a_nearer_busy_rider_unless_that_job_is_overdue(
    run_dispatch, count_offers, job_age_minutes, expected_count
):
    accepted_at = get_current_time() - timedelta(minutes=job_age_minutes)
    job = JobFactory(status=OrderStatus.PICKED_UP, ready_at=accepted_at, rider__lat=calculate_latitude(2))
    OfferFactory(order=job, rider=job.rider, status=OfferStatus.ACCEPTED, closed_at=accepted_at)
    far_rider = RiderFactory(lat=calculate_latitude(-5))
    ReadyOrderFactory(pickup_lat=calculate_latitude(2))

    run_dispatch()

    assert count_offers(far_rider) == [expected_count]


def test_rider_over_the_cash_limit_gets_only_prepaid_orders(run_dispatch, list_offers):
    rider = RiderFactory(cash_balance=Decimal("2000.01"))
    ReadyOrderFactory()
    card_order = ReadyOrderFactory(pay_method=PayMethod.CARD, payment_status=PaymentStatus.AUTHORIZED)

    run_dispatch()
    run_dispatch()

    assert [offer["orderId"] for offer in list_offers(rider.user_id)] == [str(card_order.id)]


def test_rider_gets_at_most_three_offers_when_orders_outnumber_riders(run_dispatch, count_offers):
    rider = RiderFactory()
    ReadyOrderFactory.create_batch(5)

    for _ in range(5):
        run_dispatch()

    assert count_offers(rider) == [3]


def test_rider_gets_one_offer_when_there_are_enough_riders(run_dispatch, count_offers):
    near_rider, far_rider = RiderFactory(), RiderFactory(lat=calculate_latitude(4))

    for _ in range(2):
        ReadyOrderFactory()
        run_dispatch()

    assert count_offers(near_rider, far_rider) == [1, 1]


@pytest.mark.parametrize(("pickup_km", "expected_pay"), [(1, "35.00"), (9, "55.00")])
def test_pay_covers_both_legs_with_pickup_capped_at_5_km(run_dispatch, list_offers, pickup_km, expected_pay):
    rider = RiderFactory(lat=calculate_latitude(pickup_km))
    ReadyOrderFactory(distance_km=2)

    run_dispatch()

    assert list_offers(rider.user_id)[0]["pay"] == expected_pay


def test_becoming_available_triggers_a_cycle(create_client, run_enqueued_tasks, count_offers):
    rider = RiderFactory(is_available=False)
    ReadyOrderFactory()

    create_client(rider.user_id).put("/rider/availability", json={"isAvailable": True})
    run_enqueued_tasks()

    assert count_offers(rider) == [1]


def test_first_location_triggers_a_cycle(create_client, run_enqueued_tasks, count_offers):
    rider = RiderFactory(lat=None, lng=None, located_at=None)
    ReadyOrderFactory()

    create_client(rider.user_id).post("/rider/location", json={"lat": 30.05, "lng": 31.24})
    run_enqueued_tasks()

    assert count_offers(rider) == [1]


def test_store_acceptance_triggers_a_cycle(create_client, run_enqueued_tasks, count_offers):
    rider = RiderFactory()
    order = OrderFactory(prep_minutes=1)

    create_client(order.store.owner_id).patch(f"/orders/{order.id}/status", json={"status": "accepted"})
    run_enqueued_tasks()

    assert count_offers(rider) == [1]


def test_concurrent_cycles_offer_each_order_once(run_task, database):
    RiderFactory.create_batch(6)
    orders = ReadyOrderFactory.create_batch(3)

    run_concurrently(
        [lambda: run_task(RUN_CYCLE_TASK, str(orders[0].city_id), get_current_time().isoformat())] * 4
    )

    assert sorted(offer.order_id for offer in database.query(Offer)) == sorted(order.id for order in orders)


def test_cycle_is_skipped_when_another_started_after_its_request(clock, run_task, count_offers):
    rider = RiderFactory()
    arguments = (str(rider.city_id), get_current_time().isoformat())
    clock.shift(timedelta(seconds=1))
    run_task(RUN_CYCLE_TASK, *arguments)
    ReadyOrderFactory()

    run_task(RUN_CYCLE_TASK, *arguments)

    assert count_offers(rider) == [0]


def test_cycle_statement_count_does_not_grow_with_orders(run_task, record_statements):
    statement_counts = []
    for order_count in (1, 5):
        RiderFactory.create_batch(order_count)
        orders = ReadyOrderFactory.create_batch(order_count)
        with record_statements() as statements:
            run_task(RUN_CYCLE_TASK, str(orders[0].city_id), get_current_time().isoformat())
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
