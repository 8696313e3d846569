from functools import partial

import pytest

from ataba.domain.enums import OrderStatus
from tests.concurrency import run_concurrently, run_during_transaction
from tests.factories.core import CityFactory, RiderFactory, UserFactory, calculate_latitude
from tests.factories.delivery import JobFactory

REPORT = {"lat": calculate_latitude(1), "lng": CityFactory.lng, "heading": 90}


def list_location_events(adapters):
    return [event for event in adapters.event_publisher.events if event.name == "rider.location"]


def test_location_after_pickup_reaches_only_the_customer(create_client, adapters):
    job = JobFactory(status=OrderStatus.PICKED_UP)

    create_client(job.rider_id).post("/rider/location", json=REPORT)

    (event,) = list_location_events(adapters)
    assert event.user_ids == {job.customer_id}
    assert event.payload.items() >= REPORT.items()


@pytest.mark.parametrize("status", [OrderStatus.READY, OrderStatus.DELIVERED])
def test_location_is_private_unless_the_order_is_picked_up(create_client, adapters, status):
    create_client(JobFactory(status=status).rider_id).post("/rider/location", json=REPORT)

    assert list_location_events(adapters) == []


def test_location_sets_the_eta_at_20_kmh(clock, create_client):
    job = JobFactory(status=OrderStatus.PICKED_UP)

    create_client(job.rider_id).post("/rider/location", json=REPORT)

    assert (
        create_client(job.customer_id)
        .get(f"/orders/{job.id}")
        .json["etaAt"]
        .startswith("2027-01-09T10:03:00")
    )


def test_location_from_before_the_pickup_does_not_set_the_eta(clock, create_client):
    job = JobFactory(distance_km=2)
    clock.shift(300)

    order = create_client(job.rider_id).patch(f"/orders/{job.id}/status", json={"status": "picked_up"}).json

    assert order["etaAt"].startswith("2027-01-09T10:11:00")


def test_concurrent_reports_each_reach_their_own_customer(create_client, adapters):
    jobs_by_heading = {heading: JobFactory(status=OrderStatus.PICKED_UP) for heading in range(5)}

    run_concurrently(
        [
            partial(create_client(job.rider_id).post, "/rider/location", json={**REPORT, "heading": heading})
            for heading, job in jobs_by_heading.items()
        ]
    )

    assert {event.payload["heading"]: event.user_ids for event in list_location_events(adapters)} == {
        heading: {job.customer_id} for heading, job in jobs_by_heading.items()
    }


def test_report_of_a_locked_rider_is_stored_after_the_lock_is_released(create_client, database):
    rider = RiderFactory()
    post_report = partial(create_client(rider.user_id).post, "/rider/location", json=REPORT)

    run_during_transaction("SELECT FROM riders FOR UPDATE", post_report, "SELECT")

    database.refresh(rider)
    assert rider.lat == REPORT["lat"]


def test_socket_report_reaches_the_customer(connect_socket):
    job = JobFactory(status=OrderStatus.PICKED_UP)
    customer_socket = connect_socket(job.customer_id)

    connect_socket(job.rider_id).emit("rider.location", REPORT)

    assert [event["name"] for event in customer_socket.get_received()] == ["rider.location"]


def test_customer_cannot_report_a_location(connect_socket):
    acknowledgement = connect_socket(UserFactory().id).emit("rider.location", REPORT, callback=True)

    assert acknowledgement["error"]["code"] == "forbidden"


def test_older_report_is_ignored(clock, create_client, database):
    rider = RiderFactory()

    create_client(rider.user_id).post("/rider/location", json={**REPORT, "at": "2027-01-09T09:59:50Z"})

    database.refresh(rider)
    assert rider.lat == CityFactory.lat


def test_report_from_the_future_does_not_block_later_reports(create_client, database):
    rider = RiderFactory()
    rider_client = create_client(rider.user_id)
    rider_client.post("/rider/location", json={"lat": 0, "lng": 0, "at": "2100-01-01T00:00:00Z"})

    rider_client.post("/rider/location", json=REPORT)

    database.refresh(rider)
    assert rider.lat == REPORT["lat"]


def test_tracking_stops_for_an_unavailable_rider_with_no_job(create_client):
    response = create_client(RiderFactory(is_available=False).user_id).post("/rider/location", json=REPORT)

    assert response.json == {"isTrackingRequired": False}


def test_tracking_continues_for_an_unavailable_rider_with_a_job(create_client):
    response = create_client(JobFactory(rider__is_available=False).rider_id).post(
        "/rider/location", json=REPORT
    )

    assert response.json == {"isTrackingRequired": True}


@pytest.mark.parametrize("fields", [{"lat": 91}, {"heading": -1}, {"lng": "NaN"}, {"at": "yesterday"}])
def test_invalid_report_is_refused(create_client, fields):
    response = create_client(RiderFactory().user_id).post("/rider/location", json=REPORT | fields)

    assert response.json["details"]["fields"].keys() == fields.keys()
