from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from ataba.domain.enums import OrderKind
from ataba.domain.errors import ReasonCode
from ataba.schemas.base import Page, Refusal, ResponseModel
from ataba.schemas.fields import Money


class QuoteResponse(ResponseModel):
    kind: OrderKind
    currency: str
    subtotal: Money
    delivery_fee: Money
    discount: Money
    coupon_code: str | None
    points_used: int
    points_amount: Money
    cashback_used: Money
    total: Money
    points_earned: int
    cashback_earned: Money
    points_balance: int
    cashback_balance: Money
    time_zone: str
    distance_km: float | None = Field(description="Null for a cart without an address")
    eta_minutes: int | None = Field(description="Preparation plus travel; null without an address")


class CartLinePriceResponse(ResponseModel):
    unit_price: Money
    flash_qty: int
    flash_unit_price: Money | None
    regular_total: Money = Field(description="The line without its flash sale")
    line_total: Money


class CartLineResponse(ResponseModel):
    """Exactly one of `price` and `problem` is set."""

    item_id: UUID
    photo_url: str | None
    price: CartLinePriceResponse | None
    problem: ReasonCode | None


class AppliedDealResponse(ResponseModel):
    title_en: str
    title_ar: str


class CartPreviewResponse(ResponseModel):
    quote: QuoteResponse = Field(description="Of the lines that have no problem")
    lines: list[CartLineResponse] = Field(description="In the order of the request")
    min_order: Money
    deal: AppliedDealResponse | None
    coupon_problem: Refusal | None
    problems: list[ReasonCode] = Field(description="Every reason why an order would be refused")


class SlotResponse(ResponseModel):
    starts_at: datetime
    ends_at: datetime
    local_date: date
    local_hour: int


class SlotPage(Page[SlotResponse]):
    time_zone: str
    open: bool = Field(description="Whether the store takes an unscheduled order now")
