"""A store's public reviews."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from ataba.domain.enums import ApprovalStatus
from ataba.domain.errors import NotFoundError
from ataba.domain.orders.names import get_first_name
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.models.orders.review import Review
from ataba.schemas.base import PageQuery
from ataba.schemas.orders.reviews import RatingSummary, ReviewResponse, StoreReviewPage
from ataba.services.core.pagination import fetch_page
from ataba.services.core.transactions import get_row


def list_visible_reviews(store_id: UUID, page_query: PageQuery) -> StoreReviewPage:
    store = get_row(Store, store_id)
    if store.status is not ApprovalStatus.APPROVED:
        raise NotFoundError("Store", store_id)
    statement = select(Review).where(Review.store_id == store.id, ~Review.is_hidden)
    reviews, next_cursor = fetch_page(
        statement.options(joinedload(Review.user)),
        [Review.created_at, Review.id],
        page_query,
        descending=True,
    )
    return StoreReviewPage(
        items=[build_review_response(review) for review in reviews],
        next_cursor=next_cursor,
        summary=None if page_query.cursor else _summarize_ratings(store),
    )


def build_review_response(review: Review) -> ReviewResponse:
    response = ReviewResponse.model_validate(review)
    if review.user is not None and review.user.name:
        response.author_name = get_first_name(review.user.name)
    return response


def _summarize_ratings(store: Store) -> RatingSummary:
    quality_avg, delivery_avg, *star_counts = db_session.execute(
        select(
            func.round(func.avg(Review.quality_stars), 1),
            func.round(func.avg(Review.delivery_stars), 1),
            *(func.count().filter(Review.store_stars == stars) for stars in range(1, 6)),
        ).where(Review.store_id == store.id, ~Review.is_hidden)
    ).one()
    return RatingSummary(
        rating_avg=store.rating_avg,
        quality_avg=quality_avg or 0,
        delivery_avg=delivery_avg or 0,
        rating_count=store.rating_count,
        star_counts=star_counts,
    )
