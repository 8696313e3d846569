from uuid import UUID

from pydantic import Field

from ataba.schemas.admin.partners import StoreNames
from ataba.schemas.base import Page, PageQuery, RequestModel
from ataba.schemas.orders.reviews import ReviewResponse


class AdminReviewQuery(PageQuery):
    store_id: UUID | None = None
    is_hidden: bool = False


class ReviewVisibility(RequestModel):
    is_hidden: bool


class AdminReviewResponse(ReviewResponse):
    order_id: UUID
    store: StoreNames | None = Field(description="Null for a parcel.")
    is_hidden: bool


class AdminReviewPage(Page[AdminReviewResponse]):
    pass
