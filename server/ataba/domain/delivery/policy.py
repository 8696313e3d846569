"""The dispatch policy: one minimum-cost assignment of waiting orders to riders.

A pair's cost is its expected pickup time plus the weighted terms below. All times are in minutes from now.
"""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy.optimize import linear_sum_assignment

from ataba.domain.delivery.rules import MAX_OPEN_OFFERS_PER_RIDER

Minutes = NDArray[np.float64]

# Travel to a pickup uses rider time even when it delays nothing.
APPROACH_WEIGHT = 0.1
# When orders outnumber riders, a short delivery frees its rider sooner.
DELIVERY_WEIGHT = 0.3
# Each minute that a ready order waits beyond this lowers its cost by a minute, so that no order starves.
AGING_THRESHOLD_MINUTES = 15
# Credits that keep idle, central riders available for future orders with a short preparation time.
BUSY_CREDIT = 0.05
REMOTENESS_CREDIT = 0.2
# Limits how far a rider is sent for the sake of that credit.
MAX_CREDITED_REMOTENESS_MINUTES = 20
# The pickups of this many of the latest orders predict where future orders will be.
RECENT_ORDER_COUNT = 50

OPEN_OFFER_COST = 1e4
FORBIDDEN_COST = 1e8


@dataclass(frozen=True)
class DispatchProblem:
    # One value per order. `ready_minutes` is negative for an order that is already waiting.
    ready_minutes: Minutes
    delivery_minutes: Minutes
    # One value per rider. `busy_minutes` is 0 for a rider with no job. `remoteness_minutes` is the mean
    # travel time to the pickups of recent orders. A busy rider's travel starts at the current drop-off.
    busy_minutes: Minutes
    remoteness_minutes: Minutes
    open_offer_counts: NDArray[np.int64]
    # One row per order and one column per rider. `approach_minutes` runs from departure to handover.
    approach_minutes: Minutes
    is_eligible: NDArray[np.bool_]
    # How long before a rider must depart the offer is made.
    lead_minutes: float


def choose_offers(problem: DispatchProblem) -> list[tuple[int, int]]:
    """Return the (order index, rider index) pairs to offer now.

    A pair whose rider is busy or need not depart yet is left out, so that a later cycle can improve on it.
    """
    ready_minutes = problem.ready_minutes[:, np.newaxis]
    arrival_minutes = problem.busy_minutes + problem.approach_minutes
    costs = (
        np.maximum(arrival_minutes, ready_minutes)
        + APPROACH_WEIGHT * problem.approach_minutes
        + _calculate_order_costs(problem)[:, np.newaxis]
        + _calculate_rider_costs(problem)
    )
    is_allowed = problem.is_eligible & (problem.open_offer_counts < _get_offer_limit(problem))
    order_indexes, rider_indexes = linear_sum_assignment(np.where(is_allowed, costs, FORBIDDEN_COST))

    is_due = (
        is_allowed & (problem.busy_minutes == 0) & (arrival_minutes + problem.lead_minutes > ready_minutes)
    )
    pairs = zip(order_indexes.tolist(), rider_indexes.tolist(), strict=True)
    return [pair for pair in pairs if is_due[pair]]


def _calculate_order_costs(problem: DispatchProblem) -> Minutes:
    overdue_minutes = np.maximum(-problem.ready_minutes - AGING_THRESHOLD_MINUTES, 0)
    return DELIVERY_WEIGHT * problem.delivery_minutes - overdue_minutes


def _calculate_rider_costs(problem: DispatchProblem) -> Minutes:
    return (
        OPEN_OFFER_COST * problem.open_offer_counts
        - BUSY_CREDIT * problem.busy_minutes
        - REMOTENESS_CREDIT * np.minimum(problem.remoteness_minutes, MAX_CREDITED_REMOTENESS_MINUTES)
    )


def _get_offer_limit(problem: DispatchProblem) -> int:
    order_count, rider_count = problem.approach_minutes.shape
    has_rider_shortage = order_count + problem.open_offer_counts.sum() > rider_count
    return MAX_OPEN_OFFERS_PER_RIDER if has_rider_shortage else 1
