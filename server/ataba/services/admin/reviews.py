"""Moderation of reviews."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from ataba.models.accounts.user import User
from ataba.models.operations.audit_entry import AuditAction
from ataba.models.orders.order import Order
from ataba.models.orders.review import Review
from ataba.schemas.admin.reviews import AdminReviewPage, AdminReviewQuery, AdminReviewResponse
from ataba.schemas.orders.reviews import ReviewContent
from ataba.services.admin.audit import record_order_action
from ataba.services.core.pagination import fetch_page
from ataba.services.core.transactions import commit_transaction, get_row, lock_row
from ataba.services.reviews.ratings import set_review_hidden


def list_reviews(query: AdminReviewQuery) -> AdminReviewPage:
    statement = (
        select(Review)
        .where(Review.is_hidden if query.is_hidden else ~Review.is_hidden)
        .options(joinedload(Review.store), joinedload(Review.user))
    )
    if query.store_id:
        statement = statement.where(Review.store_id == query.store_id)
    reviews, next_cursor = fetch_page(statement, [Review.created_at, Review.id], query, descending=True)
    return AdminReviewPage(items=[_build_response(review) for review in reviews], next_cursor=next_cursor)


def update_review_visibility(admin: User, review_id: UUID, is_hidden: bool) -> None:
    review = lock_row(Review, review_id)
    if review.is_hidden == is_hidden:
        return
    set_review_hidden(review, is_hidden)
    action = AuditAction.REVIEW_HIDDEN if is_hidden else AuditAction.REVIEW_RESTORED
    record_order_action(admin, action, get_row(Order, review.order_id))
    commit_transaction()


def _build_response(review: Review) -> AdminReviewResponse:
    return AdminReviewResponse(
        **dict(ReviewContent.model_validate(review)),
        author_name=review.user.name if review.user else None,
        order_id=review.order_id,
        store=review.store,
        is_hidden=review.is_hidden,
    )
