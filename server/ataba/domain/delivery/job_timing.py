"""How long a job takes, for planning a rider's next one."""

from ataba.domain.clock import MINUTE
from ataba.domain.geo import calculate_travel_time

MINUTES_PER_KM = calculate_travel_time(1) / MINUTE
# At each stop, this long passes before the handover and again after it.
HANDOVER_MINUTES = 2


def estimate_delivery_minutes(dropoff_km: float) -> float:
    """Return the time until a rider who carries an order is free."""
    return dropoff_km * MINUTES_PER_KM + 2 * HANDOVER_MINUTES


def estimate_job_minutes(pickup_km: float, ready_minutes: float, dropoff_km: float) -> float:
    """Return the time until a rider who is `pickup_km` from the pickup is free."""
    pickup_minutes = max(pickup_km * MINUTES_PER_KM + HANDOVER_MINUTES, ready_minutes)
    return pickup_minutes + HANDOVER_MINUTES + estimate_delivery_minutes(dropoff_km)
