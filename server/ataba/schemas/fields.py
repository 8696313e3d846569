"""Field types that request and response models share."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, StringConstraints, WithJsonSchema

from ataba.domain.money import MAX_AMOUNT
from ataba.domain.text import normalize_digits

MIN_YEAR = 2000
MAX_YEAR = 2200
MIN_NONZERO_DEGREES = 1e-12


def normalize_numeric_input(value: object) -> object:
    return normalize_digits(value) if isinstance(value, str) else value


def normalize_decimal(value: Decimal) -> Decimal:
    """Drop the sign of "-0" and any trailing zeros. PostgreSQL refuses a spelling such as "0e-99999"."""
    return Decimal(f"{abs(value).normalize():f}")


def round_tiny_coordinate(degrees: float) -> float:
    """PostgreSQL raises an underflow error in the distance formula for a value such as 1e-300."""
    return 0.0 if abs(degrees) < MIN_NONZERO_DEGREES else degrees


def convert_to_utc(instant: datetime) -> datetime:
    if not MIN_YEAR <= instant.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {instant.year}")
    return instant.astimezone(UTC)


# PostgreSQL cannot store the NUL character. Each use sets its own max_length.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$")]
Digits = Annotated[str, StringConstraints(pattern=r"^[0-9]*$"), BeforeValidator(normalize_numeric_input)]
Latitude = Annotated[float, Field(ge=-90, le=90), AfterValidator(round_tiny_coordinate)]
Longitude = Annotated[float, Field(ge=-180, le=180), AfterValidator(round_tiny_coordinate)]
DateInput = Annotated[date, Field(ge=date(MIN_YEAR, 1, 1), le=date(MAX_YEAR, 12, 31))]
InstantInput = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]

# A service checks the decimal places against the currency with validate_precision.
MoneyInput = Annotated[
    Decimal,
    Field(ge=0, le=MAX_AMOUNT, decimal_places=3),
    BeforeValidator(normalize_numeric_input),
    AfterValidator(normalize_decimal),
    WithJsonSchema({"type": "string", "format": "decimal", "pattern": r"^[0-9]{1,9}(\.[0-9]{1,3})?$"}),
]

# The result of format_money.
Money = Annotated[str, WithJsonSchema({"type": "string", "pattern": r"^-?[0-9]+(\.[0-9]+)?$"})]
