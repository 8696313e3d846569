from pydantic import Field

from ataba.domain.browse.recommendations import RecommendationReason
from ataba.domain.catalog.cuisines import Cuisine
from ataba.schemas.base import Page
from ataba.schemas.catalog.stores import StoreResponse


class RecommendedStore(StoreResponse):
    reason: RecommendationReason
    order_count: int = Field(description="How many of the customer's recent orders came from this store")
    preferred_cuisine: Cuisine | None


class RecommendedStorePage(Page[RecommendedStore]):
    pass
