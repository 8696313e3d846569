"""The dispatch policy: one minimum-cost assignment of waiting orders to riders. All times are in minutes."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy.optimize import linear_sum_assignment

from ataba.domain.delivery.rules import MAX_OPEN_OFFERS_PER_RIDER

Minutes = NDArray[np.float64]

APPROACH_WEIGHT = 0.3
OPEN_OFFER_COST = 1e4
FORBIDDEN_COST = 1e8


@dataclass(frozen=True)
class DispatchProblem:
    # One value per order. `ready_minutes` is negative for an order that is already waiting.
    ready_minutes: Minutes
    delivery_minutes: Minutes
    # One value per rider. `busy_minutes` is 0 for a rider with no job.
    busy_minutes: Minutes
    open_offer_counts: NDArray[np.int64]
    # One row per order and one column per rider.
    approach_minutes: Minutes
    is_eligible: NDArray[np.bool_]
    # How long before a rider must depart the offer is made.
    lead_minutes: float


def choose_offers(problem: DispatchProblem) -> list[tuple[int, int]]:
    """Return the (order index, rider index) pairs to offer now."""
    order_count, rider_count = problem.approach_minutes.shape
    ready_minutes = problem.ready_minutes[:, np.newaxis]
    lateness_minutes = problem.busy_minutes + problem.approach_minutes - ready_minutes
    pickup_minutes = ready_minutes + np.maximum(lateness_minutes, 0)
    costs = (
        pickup_minutes
        + APPROACH_WEIGHT * problem.approach_minutes
        + OPEN_OFFER_COST * problem.open_offer_counts
    )

    has_rider_shortage = order_count + problem.open_offer_counts.sum() > rider_count
    max_offer_count = MAX_OPEN_OFFERS_PER_RIDER if has_rider_shortage else 1
    is_allowed = problem.is_eligible & (problem.open_offer_counts < max_offer_count)
    is_allowed &= (ready_minutes > 0) | (problem.busy_minutes == 0)
    order_indexes, rider_indexes = linear_sum_assignment(np.where(is_allowed, costs, FORBIDDEN_COST))

    is_due = is_allowed & (problem.busy_minutes == 0) & (lateness_minutes > -problem.lead_minutes)
    pairs = zip(order_indexes.tolist(), rider_indexes.tolist(), strict=True)
    return [pair for pair in pairs if is_due[pair]]
