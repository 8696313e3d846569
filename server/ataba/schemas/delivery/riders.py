from pydantic import Field

from ataba.schemas.base import RequestModel, ResponseModel
from ataba.schemas.fields import Money


class AvailabilityUpdate(RequestModel):
    is_available: bool


class RiderStatusResponse(ResponseModel):
    is_available: bool
    has_missed_offers: bool = Field(description="Consecutive expired offers set the rider unavailable.")
    currency: str
    today_earnings: Money
    today_delivery_count: int
    unpaid_earnings: Money
    cash_balance: Money = Field(description="Cash collected and not yet deposited.")
    cash_limit: Money
    is_over_cash_limit: bool
