from typing import Literal
from uuid import UUID

from pydantic import Field

from ataba.domain.enums import OrderStatus
from ataba.schemas.base import PageQuery, RequestModel
from ataba.schemas.fields import Digits, Text


class OrderListQuery(PageQuery):
    scope: Literal["active", "past"] | None = Field(
        default=None, description="Active orders are listed earliest due first, all others newest first."
    )


class OrderStatusUpdate(RequestModel):
    status: OrderStatus
    reason: Text | None = Field(
        default=None, max_length=200, description="Required when a store or admin rejects or cancels."
    )
    cash_collected: bool = False
    pin: Digits | None = Field(default=None, max_length=4)


class MissingItemReport(RequestModel):
    replacement_item_id: UUID | None = Field(
        default=None, description="Allowed only if the order's missingItemPolicy is replace_item."
    )
    mark_out_of_stock: bool = False


class ReplacementAnswer(RequestModel):
    is_accepted: bool
