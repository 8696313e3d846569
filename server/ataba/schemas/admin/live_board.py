from datetime import datetime
from uuid import UUID

from pydantic import Field

from ataba.schemas.admin.orders import FlagResponse
from ataba.schemas.admin.partners import StoreNames
from ataba.schemas.base import PointResponse, ResponseModel


class HourlyOrderCount(ResponseModel):
    starts_at: datetime
    order_count: int


class LiveRider(PointResponse):
    id: UUID
    name: str
    is_busy: bool


class FlaggedOrder(ResponseModel):
    id: UUID
    number: int
    store: StoreNames | None = Field(description="Null for a parcel.")
    flags: list[FlagResponse] = Field(description="The most urgent first.")
    declined_offer_count: int = Field(description="Offers that were declined or expired.")
    store_phone: str | None
    rider_phone: str | None


class LiveBoardResponse(ResponseModel):
    active_order_count: int
    today_order_count: int
    average_delivery_minutes: int | None = Field(description="Over today's unscheduled, delivered orders.")
    hourly_order_counts: list[HourlyOrderCount]
    online_rider_count: int
    busy_rider_count: int
    riders: list[LiveRider] = Field(description="A bounded sample of the online riders.")
    flagged_order_count: int
    flagged_orders: list[FlaggedOrder] = Field(description="The most urgent ones, in order.")
