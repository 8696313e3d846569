from typing import Annotated
from uuid import UUID

from pydantic import Field

from ataba.domain.enums import MissingItemPolicy, ParcelSize, PayMethod
from ataba.schemas.base import RequestModel
from ataba.schemas.fields import InstantInput, MoneyInput, Text

MAX_LINE_COUNT = 200
MAX_QUANTITY = 99


class CartLineInput(RequestModel):
    item_id: UUID
    qty: int = Field(ge=1, le=MAX_QUANTITY)
    addons: list[Annotated[Text, Field(max_length=64)]] = Field(default=[], max_length=100)
    note: Text = Field(default="", max_length=200)


class CartInput(RequestModel):
    store_id: UUID
    address_id: UUID | None = None
    lines: list[CartLineInput] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    coupon_code: Text | None = Field(default=None, max_length=40)
    use_points: bool = False
    use_cashback: bool = False
    scheduled_for: InstantInput | None = None


class CouponApplication(CartInput):
    coupon_code: Text = Field(min_length=1, max_length=40)


class GoodsQuoteInput(CartInput):
    address_id: UUID


class ParcelQuoteInput(RequestModel):
    pickup_address_id: UUID
    dropoff_address_id: UUID
    size: ParcelSize
    use_cashback: bool = False
    recipient_phone: Text | None = Field(default=None, max_length=32, description="Validated if present")


class PlacementInput(RequestModel):
    pay_method: PayMethod
    payment_method_id: UUID | None = Field(
        default=None, description="A saved card or wallet; defaults to the newest one of payMethod"
    )
    expected_total: MoneyInput
    require_pin: bool = False


class GoodsOrderInput(GoodsQuoteInput, PlacementInput):
    missing_item_policy: MissingItemPolicy = MissingItemPolicy.REPLACE_ITEM


class ParcelOrderInput(ParcelQuoteInput, PlacementInput):
    description: Text = Field(min_length=1, max_length=200)
    recipient_name: Text = Field(min_length=1, max_length=80)
    recipient_phone: Text = Field(min_length=1, max_length=32)


class PlacementHeaders(RequestModel):
    idempotency_key: Text = Field(alias="Idempotency-Key", min_length=1, max_length=128)
