"""Keeps the rating totals of stores and riders equal to their visible reviews."""

from ataba.models.catalog.store import Store
from ataba.models.delivery.rider import Rider
from ataba.models.orders.review import Review
from ataba.services.core.transactions import lock_row


def set_review_hidden(review: Review, is_hidden: bool) -> None:
    lock_row(Review, review.id)
    subtract_from_ratings(review)
    review.is_hidden = is_hidden
    add_to_ratings(review)


def add_to_ratings(review: Review) -> None:
    _adjust_ratings(review, sign=1)


def subtract_from_ratings(review: Review) -> None:
    _adjust_ratings(review, sign=-1)


def _adjust_ratings(review: Review, sign: int) -> None:
    if review.is_hidden:
        return
    if review.store_id is not None and review.store_stars is not None:
        store = lock_row(Store, review.store_id)
        store.rating_sum += sign * review.store_stars
        store.rating_count += sign
    if review.rider_id is not None:
        rider = lock_row(Rider, review.rider_id)
        rider.rating_sum += sign * review.delivery_stars
        rider.rating_count += sign
