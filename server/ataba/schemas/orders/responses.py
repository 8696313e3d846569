from datetime import datetime
from uuid import UUID

from pydantic import Field

from ataba.domain.enums import (
    MissingItemPolicy,
    OrderKind,
    OrderStatus,
    ParcelSize,
    PaymentStatus,
    PayMethod,
    VehicleType,
)
from ataba.domain.orders.transitions import Actor
from ataba.schemas.base import Page, PointResponse, ResponseModel
from ataba.schemas.catalog.items import AddonOptionResponse
from ataba.schemas.catalog.stores import StoreSummary
from ataba.schemas.fields import Money
from ataba.schemas.orders.reviews import OwnReviewResponse


class OrderLineResponse(ResponseModel):
    id: UUID
    item_id: UUID
    name_en: str
    name_ar: str
    qty: int
    addons: list[AddonOptionResponse]
    note: str
    unit_price: Money = Field(description="The price of the first unit, with add-ons and any flash sale.")
    line_total: Money = Field(description="For the store, at its own prices.")
    is_removed: bool = Field(description="The item was missing, and the line counts toward no total.")


class OrderEventResponse(ResponseModel):
    status: OrderStatus
    actor: Actor
    reason: str | None = Field(description="A preset key that the app translates, or typed text.")
    created_at: datetime


class OrderStopResponse(PointResponse):
    label: str | None = None
    line: str
    notes: str | None
    phone: str | None


class OrderParcelResponse(ResponseModel):
    size: ParcelSize
    description: str | None
    recipient_name: str | None


class OrderRiderResponse(ResponseModel):
    name: str
    rating_avg: float
    rating_count: int
    vehicle_type: VehicleType
    plate_number: str | None


class OrderRiderLocationResponse(PointResponse):
    heading: float | None
    at: datetime


class ReplacementResponse(ResponseModel):
    line_id: UUID
    name_en: str
    name_ar: str
    photo_url: str | None
    line_total: Money = Field(description="What the line costs if the customer accepts.")
    expires_at: datetime


class OrderResponse(ResponseModel):
    """A field with a default is null or empty for the viewers who do not need it."""

    id: UUID
    number: int
    version: int
    kind: OrderKind
    status: OrderStatus
    allowed_transitions: list[OrderStatus]
    events: list[OrderEventResponse]
    store_id: UUID | None
    store: StoreSummary | None
    distance_km: float
    currency: str
    subtotal: Money = Field(description="For the store, at its own prices.")
    total: Money
    pay_method: PayMethod
    payment_status: PaymentStatus
    time_zone: str
    prep_minutes: int
    created_at: datetime
    scheduled_for: datetime | None
    placed_at: datetime
    ready_at: datetime
    promised_at: datetime
    eta_at: datetime | None
    finished_at: datetime | None

    # Everyone but a rider who no longer holds the job.
    lines: list[OrderLineResponse] = Field(default_factory=list)
    customer_name: str | None = None

    # The customer, an admin, and the rider while holding the job.
    pickup: OrderStopResponse | None = None
    dropoff: OrderStopResponse | None = None
    parcel: OrderParcelResponse | None = None

    # The customer and an admin.
    address_id: UUID | None = None
    delivery_fee: Money | None = None
    discount: Money | None = None
    coupon_code: str | None = None
    points_used: int | None = None
    points_amount: Money | None = None
    cashback_used: Money | None = None
    refunded_amount: Money | None = None
    points_earned: int | None = None
    cashback_earned: Money | None = None
    rider_location: OrderRiderLocationResponse | None = Field(
        default=None, description="For the customer, only while the order is picked up."
    )

    # The customer, the store and an admin.
    rider_id: UUID | None = None
    rider: OrderRiderResponse | None = None
    missing_item_policy: MissingItemPolicy | None = None
    answer_by: datetime | None = Field(default=None, description="When an unanswered order is rejected.")

    # The rider and an admin.
    rider_pay: Money | None = None
    is_pin_required: bool | None = None
    remaining_pin_attempts: int | None = None

    # The customer and the store.
    replacements: list[ReplacementResponse] = Field(default_factory=list)

    # The customer.
    delivery_pin: str | None = None
    review: OwnReviewResponse | None = None


class OrderPage(Page[OrderResponse]):
    pass


class DailyOrderSummary(ResponseModel):
    """The orders placed today in the city's time zone, except rejected and cancelled ones."""

    order_count: int
    items_amount: Money
    currency: str


class OrderStatusEvent(ResponseModel):
    """The payload of the `order.status` socket event."""

    order_id: UUID
    number: int
    kind: OrderKind
    status: OrderStatus
    version: int
    actor: Actor | None = Field(description="Who changed the status; null if something else changed.")
