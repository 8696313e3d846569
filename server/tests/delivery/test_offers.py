from datetime import timedelta
from decimal import Decimal
from functools import partial

import pytest

from ataba.domain.clock import get_current_time
from ataba.domain.enums import OrderStatus
from tests.concurrency import run_concurrently
from tests.factories.core import RiderFactory, UserFactory, calculate_latitude
from tests.factories.delivery import JobFactory, OfferFactory
from tests.factories.orders import OrderFactory, OrderLineFactory


@pytest.fixture
def accept_offer(create_client):
    return lambda offer: create_client(offer.rider_id).post(f"/rider/offers/{offer.id}/accept")


def test_offer_shows_pickup_distance_pay_and_cash(list_offers):
    offer = OfferFactory(pickup_distance_km=0.9)
    OrderLineFactory(order=offer.order, qty=3)
    expected = {
        "pickupLine": "26 July St",
        "pickupDistanceKm": 0.9,
        "dropoffDistanceKm": 2,
        "pay": "30.00",
        "cashToCollect": "110.00",
        "itemCount": 3,
    }

    assert list_offers(offer.rider_id)[0].items() >= expected.items()


def test_parcel_offer_reveals_neither_address(list_offers):
    offer = OfferFactory(
        order=OrderFactory(parcel=True, pickup_line="1 Private St", dropoff_line="2 Private St")
    )

    (response,) = list_offers(offer.rider_id)

    assert "Private" not in str(response)


def test_customer_cannot_list_offers(create_client):
    assert create_client(UserFactory().id).get("/rider/offers").status_code == 403


def test_accepting_gives_the_job_at_the_offered_pay(accept_offer):
    job = accept_offer(OfferFactory(pay=Decimal("38.5"))).json

    assert (job["riderPay"], job["dropoff"]["line"]) == ("38.50", "14 Brazil St, Zamalek")


def test_accepting_a_parcel_moves_it_to_accepted(accept_offer):
    assert accept_offer(OfferFactory(order=OrderFactory(parcel=True))).json["status"] == "accepted"


def test_accepting_tells_the_customer(accept_offer, adapters):
    offer = OfferFactory()

    accept_offer(offer)

    assert len(adapters.event_publisher.list_payloads("order.status", offer.order.customer_id)) == 1


def test_repeated_acceptance_returns_the_same_job(clock, accept_offer):
    offer = OfferFactory()

    first_response, second_response = accept_offer(offer), accept_offer(offer)

    assert (second_response.status_code, second_response.json) == (200, first_response.json)


def test_accepting_withdraws_the_other_offers(accept_offer, count_offers):
    rider = RiderFactory()
    offer, _ = OfferFactory.create_batch(2, rider=rider)

    accept_offer(offer)

    assert count_offers(rider) == [0]


def test_concurrent_acceptances_give_a_rider_one_job(create_client):
    rider = RiderFactory()
    requests = [
        partial(create_client(rider.user_id).post, f"/rider/offers/{offer.id}/accept")
        for offer in OfferFactory.create_batch(3, rider=rider)
    ]

    assert sorted(response.status_code for response in run_concurrently(requests)) == [200, 409, 409]


def test_offer_cannot_be_accepted_after_45_seconds(clock, accept_offer):
    offer = OfferFactory()

    clock.shift(timedelta(seconds=45))

    assert accept_offer(offer).json["code"] == "offer_unavailable"


def test_accepting_requires_a_recent_location(accept_offer):
    offer = OfferFactory(rider=RiderFactory(located_at=get_current_time() - timedelta(minutes=3)))

    assert accept_offer(offer).json["code"] == "location_required"


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_offer_of_another_rider_is_not_found(create_client, action):
    response = create_client(RiderFactory().user_id).post(f"/rider/offers/{OfferFactory().id}/{action}")

    assert response.status_code == 404


def test_offer_of_a_cancelled_order_disappears_and_cannot_be_accepted(
    create_client, list_offers, accept_offer
):
    offer = OfferFactory(order=OrderFactory(parcel=True))

    create_client(offer.order.customer_id).patch(
        f"/orders/{offer.order_id}/status", json={"status": "cancelled"}
    )

    assert list_offers(offer.rider_id) == []
    assert accept_offer(offer).json["code"] == "offer_unavailable"


def test_declined_order_goes_to_the_next_rider(create_client, run_enqueued_tasks, count_offers):
    near_rider, far_rider = RiderFactory(), RiderFactory(lat=calculate_latitude(3))
    offer = OfferFactory(rider=near_rider)

    create_client(near_rider.user_id).post(f"/rider/offers/{offer.id}/decline")
    run_enqueued_tasks()

    assert count_offers(near_rider, far_rider) == [0, 1]


def test_going_offline_passes_the_offer_to_another_rider(create_client, run_enqueued_tasks, count_offers):
    rider, other_rider = RiderFactory.create_batch(2)
    OfferFactory(rider=rider)

    create_client(rider.user_id).put("/rider/availability", json={"isAvailable": False})
    run_enqueued_tasks()

    assert count_offers(rider, other_rider) == [0, 1]


def test_pending_deletion_blocks_going_online(create_client):
    rider = RiderFactory(is_available=False, user__is_deletion_pending=True)

    response = create_client(rider.user_id).put("/rider/availability", json={"isAvailable": True})

    assert response.json["code"] == "deletion_pending"


def test_unassigned_job_goes_to_another_rider(accept_offer, create_client, run_enqueued_tasks, count_offers):
    near_rider, far_rider = RiderFactory(), RiderFactory(lat=calculate_latitude(3))
    job = accept_offer(OfferFactory(rider=near_rider)).json

    create_client(near_rider.user_id).delete(f"/rider/jobs/{job['id']}")
    run_enqueued_tasks()

    assert count_offers(near_rider, far_rider) == [0, 1]


def test_unassigned_rider_loses_access_to_the_order(create_client):
    job = JobFactory()
    rider_client = create_client(job.rider_id)

    rider_client.delete(f"/rider/jobs/{job.id}")

    assert rider_client.get(f"/orders/{job.id}").status_code == 404


def test_unassigned_parcel_returns_to_placed(create_client):
    job = JobFactory(parcel=True, status=OrderStatus.ACCEPTED)

    create_client(job.rider_id).delete(f"/rider/jobs/{job.id}")

    order = create_client(job.customer_id).get(f"/orders/{job.id}").json
    assert (order["status"], order["rider"]) == ("placed", None)


def test_rider_cannot_unassign_after_pickup(create_client):
    job = JobFactory(status=OrderStatus.PICKED_UP)

    assert create_client(job.rider_id).delete(f"/rider/jobs/{job.id}").json["code"] == "invalid_transition"


def test_rider_cannot_unassign_another_rider(create_client):
    assert create_client(RiderFactory().user_id).delete(f"/rider/jobs/{JobFactory().id}").status_code == 404
