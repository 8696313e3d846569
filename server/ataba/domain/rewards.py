"""What an order earns, and the kinds of entries in the reward ledger."""

from decimal import Decimal
from enum import StrEnum, auto
from typing import NamedTuple

from ataba.domain.errors import FieldError
from ataba.domain.money import ZERO, calculate_percentage, round_money


class LedgerKind(StrEnum):
    """A `*_return` entry undoes a spend, and a `*_reversal` entry undoes an earning."""

    POINTS_EARN = auto()
    POINTS_SPEND = auto()
    POINTS_RETURN = auto()
    POINTS_REVERSAL = auto()
    CASHBACK_EARN = auto()
    CASHBACK_SPEND = auto()
    CASHBACK_RETURN = auto()
    CASHBACK_REVERSAL = auto()
    CASHBACK_REFUND = auto()
    REFERRAL = auto()


POINTS_KINDS = (
    LedgerKind.POINTS_EARN,
    LedgerKind.POINTS_SPEND,
    LedgerKind.POINTS_RETURN,
    LedgerKind.POINTS_REVERSAL,
)
DEBIT_KINDS = (
    LedgerKind.POINTS_SPEND,
    LedgerKind.POINTS_REVERSAL,
    LedgerKind.CASHBACK_SPEND,
    LedgerKind.CASHBACK_REVERSAL,
)


class ReferralStatus(StrEnum):
    """`open`: a code can be entered. `pending`: the bonus awaits the first delivery. `closed`: neither."""

    OPEN = auto()
    PENDING = auto()
    CLOSED = auto()


class Rewards(NamedTuple):
    points: int
    cashback: Decimal


def calculate_earned_rewards(
    total: Decimal, points_per_unit: Decimal, cashback_percent: Decimal, currency: str
) -> Rewards:
    return Rewards(int(total * points_per_unit), calculate_percentage(total, cashback_percent, currency))


def prorate_rewards(earned: Rewards, amount: Decimal, total: Decimal, currency: str) -> Rewards:
    """Return the part of `earned` that corresponds to `amount` out of `total`."""
    if total == 0:
        return Rewards(0, ZERO)
    return Rewards(
        int(earned.points * amount // total), round_money(earned.cashback * amount / total, currency)
    )


def validate_reward_rates(points_per_unit: Decimal, point_value: Decimal, cashback_percent: Decimal) -> None:
    """Raise FieldError if an order would earn more than its total."""
    reward_percent = points_per_unit * point_value * 100 + cashback_percent
    if reward_percent > 100:
        raise FieldError(
            "cashbackPercent" if cashback_percent > 100 else "pointValue",
            f"points and cashback must be worth at most 100% of the total, got {reward_percent}%",
        )
