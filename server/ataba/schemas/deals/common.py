"""Models that coupons and flash sales share."""

from enum import StrEnum, auto
from uuid import UUID

from ataba.domain.enums import StoreType
from ataba.schemas.base import PageQuery, ResponseModel
from ataba.schemas.fields import Latitude, Longitude


class DealScope(StrEnum):
    CURRENT = auto()
    ENDED = auto()


class ManagedDealQuery(PageQuery):
    scope: DealScope = DealScope.CURRENT


class LiveDealQuery(PageQuery):
    """Stores must deliver to `lat` and `lng`, which default to the city center."""

    city_id: UUID
    lat: Latitude | None = None
    lng: Longitude | None = None


class DealStore(ResponseModel):
    id: UUID
    type: StoreType
    name_en: str
    name_ar: str
    photo_url: str | None
