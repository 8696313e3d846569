import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from ataba.domain.delivery.distances import calculate_distance_matrix_km
from ataba.domain.delivery.policy import DispatchProblem, choose_offers
from ataba.domain.geo import Point, calculate_distance_km
from benchmarks.dispatch.instances import Instance
from benchmarks.dispatch.simulation import simulate_day


def build_problem(approach_minutes, **fields):
    """By default every order is ready, and every rider is idle and eligible."""
    order_count, rider_count = np.shape(approach_minutes)
    defaults = {
        "approach_minutes": approach_minutes,
        "is_eligible": np.ones((order_count, rider_count), bool),
        **dict.fromkeys(("ready_minutes", "delivery_minutes"), np.zeros(order_count)),
        **dict.fromkeys(("busy_minutes", "remoteness_minutes", "open_offer_counts"), np.zeros(rider_count)),
    }
    return DispatchProblem(
        **{name: np.array(value) for name, value in (defaults | fields).items()}, lead_minutes=1
    )


def test_assignment_minimizes_the_total_rather_than_each_order():
    assert choose_offers(build_problem([[1, 2], [2, 20]])) == [(0, 1), (1, 0)]


def test_order_waits_for_a_busy_rider_who_would_arrive_sooner():
    assert choose_offers(build_problem([[2, 15]], busy_minutes=[3, 0])) == []


def test_remote_rider_takes_an_order_that_leaves_time_to_arrive():
    assert choose_offers(build_problem([[3, 12]], ready_minutes=[12], remoteness_minutes=[3, 12])) == [(0, 1)]


def test_ineligible_pair_is_not_offered_even_without_an_alternative():
    assert choose_offers(build_problem([[1]], is_eligible=[[False]])) == []


def test_shorter_delivery_goes_first_when_riders_are_scarce():
    assert choose_offers(build_problem([[3], [3]], delivery_minutes=[20, 5])) == [(1, 0)]


def test_long_waiting_order_has_priority_over_a_shorter_delivery():
    assert choose_offers(build_problem([[3], [3]], delivery_minutes=[20, 5], ready_minutes=[-30, 0])) == [
        (0, 0)
    ]


@given(st.floats(-80, 80), st.floats(-180, 180), st.floats(-0.5, 0.5), st.floats(-0.5, 0.5))
def test_distance_matrix_is_within_a_meter_of_the_great_circle(lat, lng, lat_offset, lng_offset):
    origin, destination = Point(lat, lng), Point(lat + lat_offset, lng + lng_offset)

    distances_km = calculate_distance_matrix_km([origin], [destination])

    assert distances_km[0, 0] == pytest.approx(calculate_distance_km(origin, destination), abs=0.001)


def test_simulation_rounds_travel_up_and_adds_service_times():
    instance = Instance(
        meters_per_minute=100,
        pickup_service_minutes=4,
        dropoff_service_minutes=4,
        pickup_points=np.array([[250.0, 0]]),
        dropoff_points=np.array([[250.0, 410]]),
        placement_times=np.array([10.0]),
        ready_times=np.array([11.0]),
        start_points=np.zeros((1, 2)),
        shift_starts=np.zeros(1),
        shift_ends=np.array([60.0]),
    )

    assert simulate_day(instance, choose_offers).click_to_door_minutes.tolist() == [3 + 2 + 2 + 5 + 2]
