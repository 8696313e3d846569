from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ataba.schemas.base import Page, RequestModel, ResponseModel
from ataba.schemas.fields import Text

Stars = Annotated[int, Field(ge=1, le=5)]


class ReviewUpdate(RequestModel):
    store_stars: Stars | None = Field(default=None, description="Required for goods, absent for a parcel.")
    quality_stars: Stars | None = Field(default=None, description="Required for goods, absent for a parcel.")
    delivery_stars: Stars
    text: Text | None = Field(default=None, max_length=500)


class ReviewCreation(ReviewUpdate):
    order_id: UUID


class ReviewContent(ResponseModel):
    id: UUID
    store_stars: int | None
    quality_stars: int | None
    delivery_stars: int
    text: str | None
    created_at: datetime


class OwnReviewResponse(ReviewContent):
    order_id: UUID
    editable_until: datetime


class ReviewResponse(ReviewContent):
    author_name: str | None = Field(
        default=None, description="The first name; null once the author's data is deleted."
    )


class RatingSummary(ResponseModel):
    rating_avg: float
    quality_avg: float
    delivery_avg: float
    rating_count: int
    star_counts: list[int] = Field(description="The number of reviews with 1, 2, 3, 4 and 5 store stars.")


class StoreReviewPage(Page[ReviewResponse]):
    summary: RatingSummary | None = Field(description="Only on the first page.")
