from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from ataba.domain.enums import ApprovalStatus, StoreType, VehicleType
from ataba.schemas.base import Page, PageQuery, PointResponse, RequestModel, ResponseModel
from ataba.schemas.catalog.stores import WeeklyOpeningInterval
from ataba.schemas.fields import Text


class ApprovalUpdate(RequestModel):
    status: ApprovalStatus
    reason: Text | None = Field(default=None, max_length=200, description="Required to decline or suspend.")


class ApprovalResponse(ResponseModel):
    status: ApprovalStatus
    status_reason: str | None


class PartnerQuery(PageQuery):
    city_id: UUID | None = None
    status: ApprovalStatus | None = None
    q: Text = Field(default="", max_length=100, description="Requires cityId, since it uses no index.")

    @model_validator(mode="after")
    def validate_search_scope(self) -> Self:
        if self.q and self.city_id is None:
            raise ValueError("q requires cityId")
        return self


class StoreNames(ResponseModel):
    name_en: str
    name_ar: str


class ContactResponse(ResponseModel):
    name: str = Field(description="Empty once the user's data is deleted.")
    phone: str | None
    email: str | None


class PartnerResponse(ApprovalResponse):
    id: UUID = Field(description="A store's id or a rider's user id.")
    city_id: UUID
    contact: ContactResponse
    submitted_at: datetime
    rating_avg: float
    rating_count: int


class AdminStoreResponse(PartnerResponse):
    type: StoreType
    name_en: str
    name_ar: str
    photo_url: str | None
    phone: str | None
    address_line: str
    location: PointResponse
    hours: list[WeeklyOpeningInterval]


class AdminStorePage(Page[AdminStoreResponse]):
    pass


class AdminRiderResponse(PartnerResponse):
    vehicle_type: VehicleType
    plate_number: str | None


class AdminRiderPage(Page[AdminRiderResponse]):
    pass
