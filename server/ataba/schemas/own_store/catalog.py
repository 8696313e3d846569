from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from ataba.domain.catalog.limits import (
    MAX_DESCRIPTION_LENGTH,
    MAX_NAME_LENGTH,
    MAX_SECTION_COUNT,
    MAX_SECTION_NAME_LENGTH,
    MAX_SKU_LENGTH,
)
from ataba.schemas.base import Page, RequestModel, ResponseModel
from ataba.schemas.catalog.items import ItemResponse, StoreItemsQuery
from ataba.schemas.fields import MoneyInput, Text

MAX_ADDON_GROUP_COUNT = 10
MAX_ADDON_OPTION_COUNT = 30

Description = Annotated[Text, Field(max_length=MAX_DESCRIPTION_LENGTH)]


class NamedInput(RequestModel):
    name_en: Text = Field(default="", max_length=MAX_SECTION_NAME_LENGTH)
    name_ar: Text = Field(default="", max_length=MAX_SECTION_NAME_LENGTH)

    @model_validator(mode="after")
    def validate_names(self) -> Self:
        if not (self.name_en or self.name_ar):
            raise ValueError("nameEn or nameAr must not be empty")
        return self


class SectionInput(NamedInput):
    pass


class SectionOrderInput(RequestModel):
    section_ids: list[UUID] = Field(max_length=MAX_SECTION_COUNT)


class OwnSectionResponse(ResponseModel):
    id: UUID
    name_en: str
    name_ar: str
    item_count: int = 0


class OwnSectionPage(Page[OwnSectionResponse]):
    pass


class AddonOptionInput(NamedInput):
    id: UUID | None = Field(default=None, description="Omitted for a new option.")
    price: MoneyInput


class AddonGroupInput(NamedInput):
    id: UUID | None = Field(default=None, description="Omitted for a new group.")
    min: int = Field(ge=0, le=MAX_ADDON_OPTION_COUNT)
    max: int = Field(ge=1, le=MAX_ADDON_OPTION_COUNT)
    options: list[AddonOptionInput] = Field(min_length=1, max_length=MAX_ADDON_OPTION_COUNT)

    @model_validator(mode="after")
    def validate_choice_range(self) -> Self:
        if not self.min <= self.max <= len(self.options):
            raise ValueError(
                f"min <= max <= {len(self.options)} options must hold, got min={self.min}, max={self.max}"
            )
        return self


class ItemInput(NamedInput):
    section_id: UUID
    name_en: Text = Field(default="", max_length=MAX_NAME_LENGTH)
    name_ar: Text = Field(default="", max_length=MAX_NAME_LENGTH)
    description_en: Description = ""
    description_ar: Description = ""
    price: MoneyInput
    sku: Text = Field(default="", max_length=MAX_SKU_LENGTH)
    photo_id: UUID | None = None
    in_stock: bool = True
    addon_groups: list[AddonGroupInput] = Field(default=[], max_length=MAX_ADDON_GROUP_COUNT)


class StockInput(RequestModel):
    in_stock: bool


class OwnItemQuery(StoreItemsQuery):
    sold_out: bool = Field(
        default=False, description="Lists all sold-out items, whatever q and sectionId are."
    )


class OwnItemResponse(ItemResponse):
    sku: str | None
    photo_id: UUID | None


class OwnItemPage(Page[OwnItemResponse]):
    pass
