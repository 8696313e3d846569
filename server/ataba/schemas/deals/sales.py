from datetime import date
from uuid import UUID

from pydantic import Field

from ataba.schemas.base import PageQuery, RequestModel, ResponseModel
from ataba.schemas.fields import DateInput, Money
from ataba.schemas.files import SpreadsheetQuery


class SalesPeriod(RequestModel):
    """Dates are in the city's time zone, and both are included."""

    start_date: DateInput
    end_date: DateInput


class StatementEntryQuery(SalesPeriod, PageQuery):
    pass


class StatementExportQuery(SalesPeriod, SpreadsheetQuery):
    pass


class SalesDay(ResponseModel):
    date: date
    order_count: int
    amount: Money


class TopItem(ResponseModel):
    id: UUID
    name_en: str
    name_ar: str
    photo_url: str | None
    qty: int
    amount: Money


class SalesSummary(ResponseModel):
    """Delivered orders, by delivery date and at the store's own prices."""

    currency: str
    order_count: int
    amount: Money
    average_amount: Money
    days: list[SalesDay]
    top_items: list[TopItem]
    payable: Money = Field(description="What the platform owes the store now, whatever the period.")


class StatementResponse(ResponseModel):
    """Amounts are signed, so that the others add up to `closingBalance`."""

    currency: str
    opening_balance: Money
    items_amount: Money
    coupon_amount: Money
    commission_amount: Money
    refund_amount: Money
    payout_amount: Money
    closing_balance: Money
