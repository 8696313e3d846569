from datetime import datetime
from uuid import UUID

from pydantic import Field

from ataba.domain.enums import OrderKind, ParcelSize
from ataba.schemas.base import Page, ResponseModel
from ataba.schemas.fields import Money


class OfferResponse(ResponseModel):
    """It holds no customer address: a rider sees that only after accepting."""

    id: UUID
    order_id: UUID
    kind: OrderKind
    store_name_en: str | None
    store_name_ar: str | None
    pickup_line: str | None = Field(description="The store's address; null for a parcel.")
    pickup_distance_km: float
    dropoff_distance_km: float
    item_count: int
    parcel_size: ParcelSize | None
    currency: str
    pay: Money
    cash_to_collect: Money | None
    is_ready: bool
    ready_at: datetime
    created_at: datetime
    expires_at: datetime


class OfferPage(Page[OfferResponse]):
    pass
