from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from ataba.domain.enums import OrderKind
from ataba.domain.settlement import SettlementKind
from ataba.schemas.base import Page, PageQuery, RequestModel, ResponseModel
from ataba.schemas.fields import DateInput, Money


class EarningsWeekQuery(RequestModel):
    weeks_ago: int = Field(default=0, ge=0, le=1000, description="0 is the seven days that end today.")


class EarningsDayResponse(ResponseModel):
    date: date
    amount: Money
    delivery_count: int


class EarningsWeekResponse(ResponseModel):
    currency: str
    time_zone: str
    amount: Money
    delivery_count: int
    days: list[EarningsDayResponse]


class EarningEntryQuery(PageQuery):
    first_date: DateInput
    day_count: int = Field(default=1, ge=1, le=7)


class EarningEntryResponse(ResponseModel):
    id: UUID
    kind: SettlementKind
    amount: Money = Field(description="Negative for a refund that the rider bears.")
    currency: str
    created_at: datetime
    order_id: UUID
    order_kind: OrderKind
    store_name_en: str | None
    store_name_ar: str | None
    distance_km: float


class EarningEntryPage(Page[EarningEntryResponse]):
    pass
