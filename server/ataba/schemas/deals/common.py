"""Models that coupons and flash sales share."""

from enum import StrEnum, auto
from uuid import UUID

from ataba.schemas.base import PageQuery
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
