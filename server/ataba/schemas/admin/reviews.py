from uuid import UUID

from pydantic import Field

from ataba.schemas.base import Page, PageQuery, RequestModel, ResponseModel
from ataba.schemas.orders.reviews import ReviewResponse


class AdminReviewQuery(PageQuery):
    store_id: UUID | None = None
    is_hidden: bool = False


class ReviewVisibility(RequestModel):
    is_hidden: bool


class ReviewedStore(ResponseModel):
    name_en: str
    name_ar: str


class AdminReviewResponse(ReviewResponse):
    order_id: UUID
    store: ReviewedStore | None = Field(description="Null for a parcel.")
    is_hidden: bool


class AdminReviewPage(Page[AdminReviewResponse]):
    pass
