from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from ataba.domain.attention import FlagKind
from ataba.domain.enums import CostBearer, VehicleType
from ataba.domain.settlement import SettlementParty
from ataba.models.delivery.offer import OfferStatus
from ataba.schemas.admin.audit import AuditEntryResponse
from ataba.schemas.admin.partners import ContactResponse
from ataba.schemas.base import Page, PageQuery, RequestModel, ResponseModel
from ataba.schemas.fields import Money, MoneyInput, Text
from ataba.schemas.orders.responses import OrderResponse
from ataba.schemas.problems import ProblemResponse


class AdminOrderAction(StrEnum):
    ASSIGN_RIDER = auto()
    RETRY_PAYMENT = auto()
    REFUND = auto()
    UNASSIGN_RIDER = auto()
    WAIVE_PIN = auto()
    CANCEL = auto()


class AdminOrderQuery(PageQuery):
    city_id: UUID = Field(description="With `q`, it only gives the country of a national phone number.")
    q: Text = Field(default="", max_length=100, description="An order number or a customer's phone number.")
    only_active: bool = False


class RiderChoice(RequestModel):
    rider_id: UUID


class CancellationPayApproval(RequestModel):
    party: SettlementParty


class RefundInput(RequestModel):
    idempotency_key: UUID
    amount: MoneyInput
    bearer: CostBearer
    reason: Text | None = Field(default=None, max_length=200)


class FlagResponse(ResponseModel):
    kind: FlagKind
    since: datetime


class OfferHistoryEntry(ResponseModel):
    id: UUID
    rider_name: str
    status: OfferStatus
    created_at: datetime


class CancellationPayResponse(ResponseModel):
    party: SettlementParty
    amount: Money
    is_approved: bool


class AdminOrderResponse(ResponseModel):
    order: OrderResponse
    flags: list[FlagResponse]
    allowed_actions: list[AdminOrderAction]
    refundable_amount: Money
    customer: ContactResponse
    store_phone: str | None
    rider: ContactResponse | None
    problems: list[ProblemResponse]
    offers: list[OfferHistoryEntry]
    audit_entries: list[AuditEntryResponse]
    cancellation_pays: list[CancellationPayResponse]


class RiderCandidate(ResponseModel):
    id: UUID
    name: str
    vehicle_type: VehicleType
    distance_km: float = Field(description="To the pickup.")
    is_over_cash_limit: bool = Field(description="True only if the order is paid in cash.")


class RiderCandidatePage(Page[RiderCandidate]):
    pass
