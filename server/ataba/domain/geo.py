"""Straight-line distance and travel time."""

from datetime import timedelta
from math import asin, ceil, cos, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0088
TRAVEL_SPEED_KMH = 20


class Point(NamedTuple):
    lat: float
    lng: float


def calculate_distance_km(origin: Point, destination: Point) -> float:
    """Return the great-circle distance by the haversine formula."""
    haversine = (
        sin(radians(destination.lat - origin.lat) / 2) ** 2
        + cos(radians(origin.lat))
        * cos(radians(destination.lat))
        * sin(radians(destination.lng - origin.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * asin(min(1, sqrt(haversine)))


def calculate_travel_time(distance_km: float) -> timedelta:
    return timedelta(hours=distance_km / TRAVEL_SPEED_KMH)


def calculate_travel_minutes(distance_km: float) -> int:
    """Return the travel time rounded up to whole minutes."""
    return ceil(distance_km * 60 / TRAVEL_SPEED_KMH)
