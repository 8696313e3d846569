"""Deadlines and arrival estimates of an order."""

from datetime import datetime, timedelta

from ataba.domain.clock import MINUTE
from ataba.domain.geo import Point, calculate_distance_km, calculate_travel_time

ANSWER_TIMEOUT = timedelta(minutes=10)
REPLACEMENT_TIMEOUT = timedelta(minutes=5)
REVIEW_EDIT_PERIOD = timedelta(days=7)


def estimate_arrival(
    ready_at: datetime, distance_km: float, waiting_since: datetime, now: datetime
) -> datetime:
    """Return the ETA before pickup: `ready_at` plus travel, plus each whole minute after `waiting_since`."""
    delay = max(0, (now - waiting_since) // MINUTE) * MINUTE
    return ready_at + delay + calculate_travel_time(distance_km)


def estimate_rider_arrival(location: Point, located_at: datetime, dropoff: Point) -> datetime:
    return located_at + calculate_travel_time(calculate_distance_km(location, dropoff))
