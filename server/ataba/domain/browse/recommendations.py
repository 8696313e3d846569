"""Store recommendations: statistics over a city's orders, and the ranking for one customer."""

from collections import Counter, defaultdict
from collections.abc import Collection, Hashable, Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from heapq import nlargest
from math import sqrt
from operator import itemgetter
from typing import NamedTuple

MAX_STATISTICS_ORDER_COUNT = 100_000
MAX_HISTORY_ORDER_COUNT = 100
MAX_SIMILAR_STORE_COUNT = 50

# An order counts half as much toward popularity once this many orders per store are newer than it.
POPULARITY_HALF_LIFE_PER_STORE = 20
# 0.5 would be the plain cosine. A higher value discounts stores that share customers with every other.
SIMILARITY_ASYMMETRY = 0.7
# Similarity is multiplied by this power of popularity, which discounts stores that customers have left.
SIMILARITY_POPULARITY_EXPONENT = 0.1
# Each of a customer's orders counts this much relative to their next one.
HISTORY_DECAY = 0.9
# A rating is averaged with this many neutral ones, so that a single five-star review ranks low.
PRIOR_RATING_COUNT = 10
PRIOR_RATING = 4.0
MAX_RATING = 5
TOP_RATING = 4.5
# The similarity or popularity, from 0 to 1, at which it is given as the reason.
MIN_SCORE_FOR_REASON = 0.25

ORDERED_WEIGHT = 1.0
FAVORITE_WEIGHT = 1.0
SIMILARITY_WEIGHT = 1.0
CUISINE_WEIGHT = 0.6
POPULARITY_WEIGHT = 0.5
RATING_WEIGHT = 0.2


class RecommendationReason(StrEnum):
    ORDERED_BEFORE = auto()
    FAVORITE = auto()
    PREFERRED_CUISINE = auto()
    SIMILAR_CUSTOMERS = auto()
    POPULAR = auto()
    TOP_RATED = auto()
    NEARBY = auto()


class OrderStatistics(NamedTuple):
    popularity: float
    similarities: dict[str, float]


class Candidate(NamedTuple):
    store_id: str
    cuisines: Sequence[str]
    rating_sum: float
    rating_count: int
    popularity: float


@dataclass(frozen=True)
class CustomerProfile:
    """`ordered_store_ids` has one entry for each order, newest first. A guest has the empty profile."""

    ordered_store_ids: Sequence[str] = ()
    favorite_store_ids: Collection[str] = ()
    preferred_cuisines: Collection[str] = ()


class Recommendation(NamedTuple):
    store_id: str
    reason: RecommendationReason
    order_count: int
    preferred_cuisine: str | None


def calculate_order_statistics(orders: Sequence[tuple[Hashable, str]]) -> dict[str, OrderStatistics]:
    """Return statistics by store id. `orders` holds (customer id, store id) pairs, newest first.

    The similarity of two stores is the asymmetric cosine of their sets of customers.
    """
    half_life = POPULARITY_HALF_LIFE_PER_STORE * len({store_id for _, store_id in orders})
    weighted_order_counts: defaultdict[str, float] = defaultdict(float)
    store_ids_by_customer: defaultdict[Hashable, set[str]] = defaultdict(set)
    for index, (customer_id, store_id) in enumerate(orders):
        weighted_order_counts[store_id] += 0.5 ** (index / half_life)
        store_ids_by_customer[customer_id].add(store_id)

    shared_customer_counts: defaultdict[str, Counter[str]] = defaultdict(Counter)
    for store_ids in store_ids_by_customer.values():
        for store_id in store_ids:
            shared_customer_counts[store_id].update(store_ids)

    customer_counts = {store_id: counts.pop(store_id) for store_id, counts in shared_customer_counts.items()}
    statistics = {}
    for store_id, popularity in _scale_to_maximum(weighted_order_counts).items():
        similarities = [
            (other_id, _calculate_similarity(count, customer_counts[store_id], customer_counts[other_id]))
            for other_id, count in shared_customer_counts[store_id].items()
        ]
        most_similar = nlargest(MAX_SIMILAR_STORE_COUNT, similarities, key=itemgetter(1, 0))
        statistics[store_id] = OrderStatistics(popularity, dict(most_similar))
    return statistics


def rank_stores(
    candidates: Sequence[Candidate],
    profile: CustomerProfile,
    similarities: Mapping[str, Mapping[str, float]],
    limit: int,
) -> list[Recommendation]:
    """Return the best `limit` candidates. Equal scores keep the order of `candidates`.

    `similarities` needs entries only for the stores in `profile`.
    """
    history_weights: defaultdict[str, float] = defaultdict(float)
    for index, store_id in enumerate(profile.ordered_store_ids):
        history_weights[store_id] += HISTORY_DECAY**index
    interest_weights = dict.fromkeys(profile.favorite_store_ids, 1.0) | history_weights
    similarity_scores = _calculate_similarity_scores(interest_weights, similarities)

    def calculate_score(candidate: Candidate) -> float:
        recency_factor: float = candidate.popularity**SIMILARITY_POPULARITY_EXPONENT
        return (
            ORDERED_WEIGHT * sqrt(history_weights.get(candidate.store_id, 0))
            + FAVORITE_WEIGHT * (candidate.store_id in profile.favorite_store_ids)
            + SIMILARITY_WEIGHT * similarity_scores.get(candidate.store_id, 0) * recency_factor
            + CUISINE_WEIGHT * (_find_preferred_cuisine(candidate, profile) is not None)
            + POPULARITY_WEIGHT * sqrt(candidate.popularity)
            + RATING_WEIGHT * _calculate_smoothed_rating(candidate) / MAX_RATING
        )

    return [
        _explain_recommendation(candidate, profile, similarity_scores.get(candidate.store_id, 0))
        for candidate in nlargest(limit, candidates, key=calculate_score)
    ]


def _calculate_similarity(shared_count: int, customer_count: int, other_customer_count: int) -> float:
    norm: float = customer_count ** (1 - SIMILARITY_ASYMMETRY) * other_customer_count**SIMILARITY_ASYMMETRY
    return shared_count / norm


def _calculate_similarity_scores(
    interest_weights: Mapping[str, float], similarities: Mapping[str, Mapping[str, float]]
) -> dict[str, float]:
    scores: defaultdict[str, float] = defaultdict(float)
    for store_id, weight in interest_weights.items():
        for other_id, similarity in similarities.get(store_id, {}).items():
            scores[other_id] += sqrt(weight) * similarity
    return _scale_to_maximum(scores)


def _scale_to_maximum(values: Mapping[str, float]) -> dict[str, float]:
    maximum = max(values.values(), default=1)
    return {key: value / maximum for key, value in values.items()}


def _find_preferred_cuisine(candidate: Candidate, profile: CustomerProfile) -> str | None:
    return next((cuisine for cuisine in profile.preferred_cuisines if cuisine in candidate.cuisines), None)


def _calculate_smoothed_rating(candidate: Candidate) -> float:
    rating_sum = candidate.rating_sum + PRIOR_RATING * PRIOR_RATING_COUNT
    return rating_sum / (candidate.rating_count + PRIOR_RATING_COUNT)


def _explain_recommendation(
    candidate: Candidate, profile: CustomerProfile, similarity_score: float
) -> Recommendation:
    """Give the most personal reason that is true."""
    order_count = profile.ordered_store_ids.count(candidate.store_id)
    preferred_cuisine = _find_preferred_cuisine(candidate, profile)
    conditions = {
        RecommendationReason.ORDERED_BEFORE: order_count > 0,
        RecommendationReason.FAVORITE: candidate.store_id in profile.favorite_store_ids,
        RecommendationReason.PREFERRED_CUISINE: preferred_cuisine is not None,
        RecommendationReason.SIMILAR_CUSTOMERS: similarity_score >= MIN_SCORE_FOR_REASON,
        RecommendationReason.POPULAR: candidate.popularity >= MIN_SCORE_FOR_REASON,
        RecommendationReason.TOP_RATED: _calculate_smoothed_rating(candidate) >= TOP_RATING,
    }
    reason = next((reason for reason, is_true in conditions.items() if is_true), RecommendationReason.NEARBY)
    return Recommendation(candidate.store_id, reason, order_count, preferred_cuisine)
