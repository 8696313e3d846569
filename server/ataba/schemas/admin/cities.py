from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints, WithJsonSchema

from ataba.schemas.base import Page, PointInput, PointResponse, RequestModel, ResponseModel
from ataba.schemas.cities import CityResponse
from ataba.schemas.fields import (
    CountryCode,
    Money,
    MoneyInput,
    Text,
    normalize_decimal,
    normalize_numeric_input,
)

MAX_RADIUS_KM = 200

CommissionPercent = Annotated[
    Decimal,
    Field(ge=0, le=100, decimal_places=2),
    BeforeValidator(normalize_numeric_input),
    AfterValidator(normalize_decimal),
    WithJsonSchema({"type": "number", "minimum": 0, "maximum": 100}),
]


class CityTariffsInput(RequestModel):
    rider_base_pay: MoneyInput
    rider_pay_per_km: MoneyInput
    rider_cash_limit: MoneyInput
    parcel_base_fee: MoneyInput
    parcel_fee_per_km: MoneyInput
    parcel_medium_surcharge: MoneyInput
    parcel_large_surcharge: MoneyInput


class CityInput(CityTariffsInput):
    name_en: Text = Field(min_length=1, max_length=60)
    name_ar: Text = Field(min_length=1, max_length=60)
    country: CountryCode
    currency: Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
    time_zone: Text = Field(min_length=1, max_length=64)
    center: PointInput
    radius_km: float = Field(ge=1, le=MAX_RADIUS_KM)
    commission_percent: CommissionPercent


class CityActivation(RequestModel):
    active: bool


class PartnerCounts(ResponseModel):
    """The number of stores or riders in each approval status."""

    pending: int = 0
    approved: int = 0
    declined: int = 0
    suspended: int = 0


class AdminCityResponse(CityResponse):
    commission_percent: float
    rider_base_pay: Money
    rider_pay_per_km: Money
    rider_cash_limit: Money
    parcel_base_fee: Money
    parcel_fee_per_km: Money
    parcel_medium_surcharge: Money
    parcel_large_surcharge: Money
    is_currency_locked: bool
    store_counts: PartnerCounts
    rider_counts: PartnerCounts


class AdminCityPage(Page[AdminCityResponse]):
    pass


class CurrencyOption(ResponseModel):
    code: str
    name_en: str
    name_ar: str


class TimeZoneOption(ResponseModel):
    id: str
    name_en: str
    name_ar: str
    center: PointResponse = Field(description="The location of the city that the zone is named after.")


class CountryOption(ResponseModel):
    code: str
    name_en: str
    name_ar: str
    currency: CurrencyOption
    time_zones: list[TimeZoneOption]


class CountryOptionPage(Page[CountryOption]):
    pass
