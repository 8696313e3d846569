from datetime import datetime
from uuid import UUID

from pydantic import Field

from ataba.domain.deals import DealStatus
from ataba.schemas.base import Page, RequestModel, ResponseModel
from ataba.schemas.catalog.stores import StoreSummary
from ataba.schemas.fields import InstantInput, Money, MoneyInput

MAX_STOCK_CAP = 1_000_000


class FlashSaleUpdate(RequestModel):
    sale_price: MoneyInput
    stock_cap: int = Field(ge=1, le=MAX_STOCK_CAP)
    starts_at: InstantInput
    ends_at: InstantInput


class FlashSaleInput(FlashSaleUpdate):
    item_id: UUID


class FlashSaleItem(ResponseModel):
    id: UUID
    name_en: str
    name_ar: str
    photo_url: str | None
    price: Money


class LiveFlashSaleResponse(ResponseModel):
    id: UUID
    store: StoreSummary
    item: FlashSaleItem
    currency: str
    sale_price: Money
    stock_cap: int
    sold_count: int
    ends_at: datetime


class ManagedFlashSaleResponse(LiveFlashSaleResponse):
    status: DealStatus
    starts_at: datetime
    reimbursed_price: Money


class LiveFlashSalePage(Page[LiveFlashSaleResponse]):
    pass


class ManagedFlashSalePage(Page[ManagedFlashSaleResponse]):
    pass
