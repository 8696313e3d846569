"""Currency-aware rounding and formatting."""

from decimal import ROUND_HALF_UP, Decimal
from functools import cache

from babel.numbers import get_currency_precision

from ataba.domain.errors import FieldError

ZERO = Decimal(0)
MAX_AMOUNT = Decimal(999_999_999)


@cache
def get_minor_unit(currency: str) -> Decimal:
    """Return the smallest amount of the ISO 4217 `currency`: 0.01 for EGP, 0.001 for KWD."""
    return Decimal(1).scaleb(-get_currency_precision(currency))


def round_money(amount: Decimal, currency: str) -> Decimal:
    return amount.quantize(get_minor_unit(currency), ROUND_HALF_UP)


def format_money(amount: Decimal, currency: str) -> str:
    """Return `amount` as the API writes it: a decimal string with the digits of `currency`."""
    return str(round_money(amount, currency))


def calculate_percentage(amount: Decimal, percent: Decimal | int, currency: str) -> Decimal:
    return round_money(amount * percent / 100, currency)


def validate_precision(amount: Decimal, currency: str, field_name: str) -> None:
    """Raise FieldError if the entered `amount` has more decimal places than `currency`."""
    if amount != round_money(amount, currency):
        raise FieldError(
            field_name,
            f"{field_name} must be a multiple of {get_minor_unit(currency)} {currency}, got {amount}",
        )
