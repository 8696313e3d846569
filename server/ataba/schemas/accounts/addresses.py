from uuid import UUID

from pydantic import Field

from ataba.schemas.base import Page, PointInput, ResponseModel
from ataba.schemas.cities import CityResponse
from ataba.schemas.fields import Text


class AddressInput(PointInput):
    label: Text = Field(min_length=1, max_length=40)
    line: Text = Field(min_length=1, max_length=200)
    notes: Text | None = Field(default=None, max_length=200)


class AddressResponse(ResponseModel):
    id: UUID
    label: str
    line: str
    notes: str | None
    lat: float
    lng: float
    city_id: UUID
    city: CityResponse


class AddressPage(Page[AddressResponse]):
    pass
