from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from ataba.domain.catalog.cuisines import Cuisine
from ataba.domain.enums import StoreType
from ataba.schemas.base import Page, PageQuery, RequestModel, ResponseModel
from ataba.schemas.fields import Latitude, Longitude, Money, Text

MAX_SEARCH_TEXT_LENGTH = 100

SearchInput = Annotated[Text, Field(max_length=MAX_SEARCH_TEXT_LENGTH)]


class StoreSort(StrEnum):
    DISTANCE = auto()
    RATING = auto()


class OptionalPointQuery(RequestModel):
    """Where the customer is. Without a point, distances are measured from the city center."""

    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def validate_point(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self


class CityPointQuery(OptionalPointQuery):
    city_id: UUID


class StoreFilters(CityPointQuery):
    category: StoreType | None = None
    cuisine: Cuisine | None = None
    min_rating: float = Field(default=0, ge=0, le=5)
    max_km: float | None = Field(default=None, ge=0, le=20_000)


class StoreListQuery(StoreFilters, PageQuery):
    q: SearchInput = ""
    sort: StoreSort = StoreSort.DISTANCE
    open_first: bool = False


class StoreDeal(ResponseModel):
    """A live coupon of one store. One without a `code` applies automatically."""

    id: UUID
    code: str | None
    title_en: str
    title_ar: str
    percent: int | None
    fixed: Money | None
    min_subtotal: Money


class StoreSummary(ResponseModel):
    id: UUID
    type: StoreType
    name_en: str
    name_ar: str
    photo_url: str | None


class StoreResponse(ResponseModel):
    id: UUID
    city_id: UUID
    type: StoreType
    name_en: str
    name_ar: str
    cuisines: list[Cuisine]
    photo_url: str | None
    lat: float
    lng: float
    rating_avg: float
    rating_count: int
    currency: str
    time_zone: str
    delivery_fee: Money
    min_order: Money
    prep_minutes: int
    open: bool
    opens_at: datetime | None
    closes_at: datetime | None
    deals: list[StoreDeal]
    has_flash_sale: bool
    delivery_radius_km: float
    distance_km: float
    eta_minutes: int
    delivers_to_point: bool


class StorePage(Page[StoreResponse]):
    pass


class StoreSection(ResponseModel):
    id: UUID
    name_en: str
    name_ar: str
    sort: int
    item_count: int


class OpeningInterval(ResponseModel):
    open: str
    close: str


class WeeklyOpeningInterval(OpeningInterval):
    day: int = Field(description="ISO weekday: 1 is Monday, 7 is Sunday")


class SpecialOpeningHours(ResponseModel):
    label: str
    starts_on: date
    ends_on: date
    intervals: list[OpeningInterval]


class StoreDetailResponse(StoreResponse):
    address_line: str
    phone: str | None
    hours: list[WeeklyOpeningInterval]
    hours_overrides: list[SpecialOpeningHours]
    sections: list[StoreSection]
    item_count: int
    popular_item_ids: list[UUID]
