"""What the platform owes stores and riders, and what riders owe it in collected cash."""

from decimal import Decimal
from enum import StrEnum, auto
from typing import NamedTuple

from ataba.domain.money import ZERO, calculate_percentage


class SettlementParty(StrEnum):
    STORE = auto()
    RIDER = auto()


class SettlementKind(StrEnum):
    SALE = auto()
    DELIVERY_PAY = auto()
    CANCELLATION_PAY = auto()
    REFUND_CHARGE = auto()
    PAYOUT = auto()
    CASH_COLLECTION = auto()
    CASH_DEPOSIT = auto()


# These kinds change a rider's cash balance. All others change the party's payable balance.
CASH_KINDS = (SettlementKind.CASH_COLLECTION, SettlementKind.CASH_DEPOSIT)


class StoreProceeds(NamedTuple):
    items_amount: Decimal
    coupon_amount: Decimal
    commission_amount: Decimal

    @property
    def net_amount(self) -> Decimal:
        return self.items_amount - self.coupon_amount - self.commission_amount


def calculate_store_proceeds(
    items_amount: Decimal, coupon_amount: Decimal, commission_percent: Decimal, currency: str
) -> StoreProceeds:
    """Commission applies to `items_amount` less `coupon_amount`, the discount that the store funds."""
    commission_base = max(items_amount - coupon_amount, ZERO)
    return StoreProceeds(
        items_amount, coupon_amount, calculate_percentage(commission_base, commission_percent, currency)
    )
