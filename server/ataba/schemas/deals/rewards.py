from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field, WithJsonSchema

from ataba.domain.rewards import LedgerKind, ReferralStatus
from ataba.schemas.base import Page, RequestModel, ResponseModel
from ataba.schemas.fields import Money, MoneyInput, Text, normalize_decimal, normalize_numeric_input

RewardRateInput = Annotated[
    Decimal,
    Field(ge=0, lt=10_000, decimal_places=6),
    BeforeValidator(normalize_numeric_input),
    AfterValidator(normalize_decimal),
    WithJsonSchema({"type": "string", "format": "decimal", "pattern": r"^[0-9]{1,4}(\.[0-9]{1,6})?$"}),
]


class RewardRuleInput(RequestModel):
    points_per_unit: RewardRateInput
    point_value: RewardRateInput
    cashback_percent: RewardRateInput
    referral_bonus: MoneyInput


class RewardRuleResponse(ResponseModel):
    """Rates are decimal strings without trailing zeros."""

    currency: str
    points_per_unit: str
    point_value: str
    cashback_percent: str
    referral_bonus: Money


class WalletQuery(RequestModel):
    city_id: UUID


class RewardBalanceResponse(ResponseModel):
    currency: str
    points: int
    cashback: Money


class WalletResponse(RewardBalanceResponse):
    """The balances are those in the city's currency."""

    points_amount: Money = Field(description="What the points are worth in this city.")
    other_balances: list[RewardBalanceResponse]
    referral_bonus: Money
    referral_code: str
    referral_status: ReferralStatus


class LedgerEntryResponse(ResponseModel):
    id: UUID
    kind: LedgerKind
    currency: str
    amount: Money = Field(description="A point count for the points_* kinds. Negative for a debit.")
    order_number: int | None
    store_name_en: str | None
    store_name_ar: str | None
    at: datetime


class LedgerEntryPage(Page[LedgerEntryResponse]):
    pass


class ReferralCodeInput(RequestModel):
    code: Text = Field(min_length=1, max_length=20)
