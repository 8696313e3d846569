from decimal import Decimal

import pytest

from ataba.domain.catalog_import.errors import RowError
from ataba.domain.catalog_import.prices import PriceParser


def parse_price(text, currency, other_texts=()):
    """Return the price, or the cause of its refusal."""
    try:
        return PriceParser(currency, [text, *other_texts]).parse_price(text)
    except RowError as error:
        return error.cause


@pytest.mark.parametrize(
    ("text", "currency", "expected_price"),
    [
        ("12,5", "EGP", "12.5"),
        (".75", "EGP", "0.75"),
        ("12.5000", "EGP", "12.5"),
        ("1,250.50", "EGP", "1250.5"),
        ("1.250,50", "EGP", "1250.5"),
        ("1\u00a0250", "EGP", "1250"),
        ("1,250,000", "EGP", "1250000"),
        ("١٬٢٥٠", "EGP", "1250"),
        ("EGP 45", "EGP", "45"),
        ("45 L.E.", "EGP", "45"),
        ("٤٥ ج.م", "EGP", "45"),
        ("1.250", "KWD", "1.25"),
        ("١٫٢٥٠", "KWD", "1.25"),
        ("0,750", "KWD", "0.75"),
    ],
)
def test_price_is_parsed(text, currency, expected_price):
    assert parse_price(text, currency) == Decimal(expected_price)


@pytest.mark.parametrize(
    ("text", "currency", "expected_cause"),
    [
        ("", "EGP", "missing_price"),
        ("5/8", "EGP", "several_prices"),
        ("10 - 12", "EGP", "several_prices"),
        ("1,250", "EGP", "ambiguous_price"),
        ("1.250", "EGP", "ambiguous_price"),
        ("1,250", "KWD", "ambiguous_price"),
        ("0.125", "EGP", "too_many_decimals"),
        ("-5", "EGP", "invalid_price"),
        ("NaN", "EGP", "invalid_price"),
        ("$5", "EGP", "invalid_price"),
        ("SAR 5", "EGP", "invalid_price"),
        ("L.E.50", "EGP", "invalid_price"),
        ("1.2.3", "EGP", "invalid_price"),
        ("6221031490019", "EGP", "invalid_price"),
    ],
)
def test_price_is_refused(text, currency, expected_cause):
    assert parse_price(text, currency) == expected_cause


def test_decimal_comma_elsewhere_in_the_column_resolves_a_three_digit_price():
    assert parse_price("1,250", "KWD", ["0,750"]) == Decimal("1.25")


def test_mixed_separators_leave_a_three_digit_price_ambiguous():
    assert parse_price("1.250", "KWD", ["0,750", "0.500"]) == "ambiguous_price"
