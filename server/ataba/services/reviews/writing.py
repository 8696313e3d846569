"""A customer's review of a delivered order."""

from uuid import UUID

from sqlalchemy import exists, select

from ataba.domain.clock import get_current_time
from ataba.domain.enums import OrderStatus
from ataba.domain.errors import FieldError, NotFoundError, ReasonCode, RefusalError
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.models.orders.review import Review
from ataba.schemas.orders.reviews import ReviewCreation, ReviewUpdate
from ataba.services.core.transactions import commit_transaction, lock_row
from ataba.services.orders.access import get_order_for_viewer
from ataba.services.reviews.ratings import add_to_ratings, subtract_from_ratings


def create_review(creation: ReviewCreation, customer: User) -> Review:
    order = get_order_for_viewer(creation.order_id, customer, lock=True)
    if order.status is not OrderStatus.DELIVERED:
        raise RefusalError(ReasonCode.ORDER_NOT_DELIVERED, f"status must be delivered, got {order.status}")
    if db_session.scalar(select(exists().where(Review.order_id == order.id))):
        raise RefusalError(ReasonCode.REVIEW_EXISTS, f"order {order.id} already has a review")
    review = Review(order_id=order.id, store_id=order.store_id, rider_id=order.rider_id, user_id=customer.id)
    _set_content(review, creation)
    db_session.add(review)
    add_to_ratings(review)
    commit_transaction()
    return review


def update_review(review_id: UUID, content: ReviewUpdate, customer: User) -> Review:
    review = lock_row(Review, review_id)
    if review.user_id != customer.id:
        raise NotFoundError("Review", review_id)
    if get_current_time() >= review.editable_until:
        raise RefusalError(ReasonCode.REVIEW_LOCKED, f"review was editable until {review.editable_until}")
    subtract_from_ratings(review)
    _set_content(review, content)
    add_to_ratings(review)
    commit_transaction()
    return review


def _set_content(review: Review, content: ReviewUpdate) -> None:
    for field_name, stars in (("storeStars", content.store_stars), ("qualityStars", content.quality_stars)):
        if (stars is None) != (review.store_id is None):
            raise FieldError(field_name, f"{field_name} is required for goods and not allowed for a parcel")
    review.store_stars = content.store_stars
    review.quality_stars = content.quality_stars
    review.delivery_stars = content.delivery_stars
    review.text = content.text or None
