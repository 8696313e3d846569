from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from ataba.domain.settlement import SettlementKind, SettlementParty
from ataba.schemas.base import Page, PageQuery, RequestModel, ResponseModel
from ataba.schemas.fields import Money, MoneyInput, Text


class SettlementTotals(ResponseModel):
    currency: str
    store_payable: Money
    rider_payable: Money
    rider_cash: Money


class SettlementAccountQuery(PageQuery):
    party: SettlementParty
    q: Text = Field(default="", max_length=100, description="Part of a name.")


class SettlementAccount(ResponseModel):
    id: UUID = Field(description="A store's id or a rider's user id.")
    party: SettlementParty
    name_en: str
    name_ar: str
    phone: str | None
    is_deleted: bool = Field(description="The rider or the store's operator has had their data deleted.")
    currency: str
    payable: Money = Field(description="What the platform owes. Negative if the party owes the platform.")
    cash: Money = Field(description="Cash that a rider has collected and not yet deposited.")
    is_over_cash_limit: bool


class SettlementAccountPage(Page[SettlementAccount]):
    pass


class SettlementEntryResponse(ResponseModel):
    id: UUID
    kind: SettlementKind
    currency: str
    amount: Money
    order_number: int | None
    at: datetime


class SettlementEntryPage(Page[SettlementEntryResponse]):
    pass


class TransferInput(RequestModel):
    idempotency_key: UUID = Field(description="Requests with the same key record one transfer.")
    kind: Literal[SettlementKind.PAYOUT, SettlementKind.CASH_DEPOSIT]
    amount: MoneyInput
