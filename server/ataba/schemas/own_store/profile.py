from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ataba.domain.catalog.cuisines import Cuisine
from ataba.domain.enums import ApprovalStatus, StoreType
from ataba.schemas.base import PointInput, RequestModel, ResponseModel
from ataba.schemas.catalog.stores import SpecialOpeningHours, WeeklyOpeningInterval
from ataba.schemas.cities import CityResponse
from ataba.schemas.fields import Money, MoneyInput, Text
from ataba.schemas.own_store.hours import HoursOverrideInput, WeeklyHoursInput

MAX_TIMED_MINUTES = 24 * 60

StoreName = Annotated[Text, Field(min_length=1, max_length=60)]
AddressLine = Annotated[Text, Field(min_length=1, max_length=200)]
StorePhone = Annotated[
    Text, Field(max_length=32, description="National to the store's city, or international. May be empty.")
]


class StoreApplication(PointInput):
    type: StoreType
    name_en: StoreName
    name_ar: StoreName
    address_line: AddressLine
    phone: StorePhone = ""
    hours: WeeklyHoursInput


class BusyModeInput(RequestModel):
    extra_minutes: int = Field(ge=0, le=120, description="0 ends busy mode.")
    duration_minutes: int = Field(ge=0, le=MAX_TIMED_MINUTES)


class OwnStoreUpdate(RequestModel):
    """Omitted and null fields keep their value, except that a null photoId removes the cover photo."""

    name_en: StoreName | None = None
    name_ar: StoreName | None = None
    cuisines: list[Cuisine] | None = Field(default=None, max_length=4)
    photo_id: UUID | None = None
    phone: StorePhone | None = None
    address_line: AddressLine | None = None
    location: PointInput | None = None
    delivery_radius_km: float | None = Field(default=None, ge=0.5, le=50)
    delivery_fee: MoneyInput | None = None
    min_order: MoneyInput | None = None
    prep_minutes: int | None = Field(default=None, ge=1, le=240)
    hours: WeeklyHoursInput | None = None
    hours_overrides: list[HoursOverrideInput] | None = Field(default=None, max_length=30)
    is_accepting_orders: bool | None = Field(default=None, description="Either value ends a timed pause.")
    pause_minutes: int | None = Field(default=None, ge=1, le=MAX_TIMED_MINUTES)
    busy_mode: BusyModeInput | None = None


class OwnStoreResponse(ResponseModel):
    id: UUID
    city: CityResponse
    currency: str
    type: StoreType
    name_en: str
    name_ar: str
    cuisines: list[Cuisine]
    photo_url: str | None
    phone: str | None
    address_line: str
    lat: float
    lng: float
    delivery_radius_km: float
    delivery_fee: Money
    min_order: Money
    prep_minutes: int = Field(description="Without busyExtraMinutes.")
    status: ApprovalStatus
    status_reason: str | None
    hours: list[WeeklyOpeningInterval]
    hours_overrides: list[SpecialOpeningHours]
    is_accepting_orders: bool = Field(description="The operator's switch.")
    paused_until: datetime | None = Field(description="Null unless the store is paused now.")
    busy_until: datetime | None = Field(description="Null unless busy mode is on now.")
    busy_extra_minutes: int = Field(description="0 unless busy mode is on now.")
    open: bool = Field(description="The effective state that customers see.")
    open_changes_at: datetime | None
    rating_avg: float
    rating_count: int
