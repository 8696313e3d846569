"""Straight-line distances between many points at once."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from scipy.spatial.distance import cdist

from ataba.domain.geo import EARTH_RADIUS_KM, Point


def calculate_distance_matrix_km(
    origins: Sequence[Point], destinations: Sequence[Point]
) -> NDArray[np.float64]:
    """Return one row per origin. Up to 90 km, these chords are within 1 m of great-circle distance."""
    return cdist(_convert_to_cartesian_km(origins), _convert_to_cartesian_km(destinations))


def _convert_to_cartesian_km(points: Sequence[Point]) -> NDArray[np.float64]:
    lat, lng = np.radians(points).T
    axis_distances_km = EARTH_RADIUS_KM * np.cos(lat)
    return np.column_stack(
        (axis_distances_km * np.cos(lng), axis_distances_km * np.sin(lng), EARTH_RADIUS_KM * np.sin(lat))
    )
