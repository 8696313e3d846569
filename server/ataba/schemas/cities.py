from uuid import UUID

from ataba.schemas.base import Page, PointResponse, ResponseModel


class CityResponse(ResponseModel):
    id: UUID
    name_en: str
    name_ar: str
    country: str
    currency: str
    time_zone: str
    active: bool
    center: PointResponse
    radius_km: float


class CityPage(Page[CityResponse]):
    pass
