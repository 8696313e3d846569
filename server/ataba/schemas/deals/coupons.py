from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from ataba.domain.deals import DealStatus, Season, normalize_code
from ataba.schemas.base import Page, RequestModel, ResponseModel
from ataba.schemas.catalog.stores import StoreSummary
from ataba.schemas.fields import InstantInput, Money, MoneyInput, Text

MAX_TITLE_LENGTH = 60
MAX_USE_COUNT = 10_000_000

CouponCode = Annotated[
    str, StringConstraints(max_length=20, pattern=r"^[A-Za-z0-9]{3,}$"), AfterValidator(normalize_code)
]


class CouponInput(RequestModel):
    """Needs one title at least, and exactly one of `percent` and `fixed`. A null limit means no limit."""

    store_id: UUID | None = Field(default=None, description="Admins only. Null means the whole city.")
    code: CouponCode | None = Field(default=None, description="Null makes it a promotion.")
    title_en: Text = Field(default="", max_length=MAX_TITLE_LENGTH)
    title_ar: Text = Field(default="", max_length=MAX_TITLE_LENGTH)
    season: Season | None = None
    percent: int | None = Field(default=None, ge=1, le=100)
    fixed: MoneyInput | None = None
    max_discount: MoneyInput | None = Field(default=None, description="Only with percent.")
    min_subtotal: MoneyInput | None = None
    starts_at: InstantInput
    ends_at: InstantInput
    max_uses: int | None = Field(default=None, ge=1, le=MAX_USE_COUNT)
    per_user_uses: int | None = Field(default=None, ge=1, le=MAX_USE_COUNT)


class LiveCouponResponse(ResponseModel):
    id: UUID
    store: StoreSummary | None
    code: str | None
    title_en: str
    title_ar: str
    season: Season | None
    currency: str
    percent: int | None
    fixed: Money | None
    max_discount: Money | None
    min_subtotal: Money
    per_user_uses: int | None
    ends_at: datetime


class ManagedCouponResponse(LiveCouponResponse):
    status: DealStatus
    starts_at: datetime
    max_uses: int | None
    used_count: int


class LiveCouponPage(Page[LiveCouponResponse]):
    pass


class ManagedCouponPage(Page[ManagedCouponResponse]):
    pass
