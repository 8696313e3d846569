"""Field types that request and response models share."""

from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, StringConstraints, WithJsonSchema

from ataba.domain.money import MAX_AMOUNT
from ataba.domain.text import normalize_digits

MIN_YEAR = 2000
MAX_YEAR = 2200


def normalize_numeric_input(value: object) -> object:
    return normalize_digits(value) if isinstance(value, str) else value


def convert_to_utc(instant: datetime) -> datetime:
    if not MIN_YEAR <= instant.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {instant.year}")
    return instant.astimezone(UTC)


# PostgreSQL cannot store the NUL character. Each use sets its own max_length.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$")]
Digits = Annotated[str, StringConstraints(pattern=r"^[0-9]*$"), BeforeValidator(normalize_numeric_input)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
InstantInput = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]

# A service checks the decimal places against the currency with validate_precision.
MoneyInput = Annotated[
    Decimal,
    Field(ge=0, le=MAX_AMOUNT, decimal_places=3),
    BeforeValidator(normalize_numeric_input),
    WithJsonSchema({"type": "string", "format": "decimal", "pattern": r"^[0-9]{1,9}(\.[0-9]{1,3})?$"}),
]

# The result of format_money.
Money = Annotated[str, WithJsonSchema({"type": "string", "pattern": r"^-?[0-9]+(\.[0-9]+)?$"})]
