from datetime import datetime
from uuid import UUID

from ataba.schemas.base import Page, PageQuery, ResponseModel
from ataba.schemas.catalog.stores import SearchInput, StoreFilters, StoreResponse
from ataba.schemas.fields import Money


class AddonOptionResponse(ResponseModel):
    id: str
    name_en: str
    name_ar: str
    price: Money


class AddonGroupResponse(ResponseModel):
    id: str
    name_en: str
    name_ar: str
    min: int
    max: int
    options: list[AddonOptionResponse]


class ItemFlashSale(ResponseModel):
    sale_price: Money
    ends_at: datetime
    remaining_count: int


class ItemResponse(ResponseModel):
    id: UUID
    store_id: UUID
    section_id: UUID
    name_en: str
    name_ar: str
    description_en: str
    description_ar: str
    photo_url: str | None
    currency: str
    price: Money
    in_stock: bool
    addon_groups: list[AddonGroupResponse]
    flash_sale: ItemFlashSale | None


class ItemPage(Page[ItemResponse]):
    pass


class StoreItemsQuery(PageQuery):
    section_id: UUID | None = None
    q: SearchInput = ""


class ItemSearchQuery(StoreFilters, PageQuery):
    q: SearchInput


class ItemSearchResult(ItemResponse):
    store: StoreResponse


class ItemSearchPage(Page[ItemSearchResult]):
    pass
