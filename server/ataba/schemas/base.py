"""Base classes of request and response models. Fields are snake_case in Python and camelCase in JSON."""

from typing import Any, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from ataba.domain.errors import ReasonCode
from ataba.schemas.fields import Latitude, Longitude, Text

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 200

ItemT = TypeVar("ItemT")


class RequestModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, str_strip_whitespace=True, allow_inf_nan=False
    )


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class PageQuery(RequestModel):
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)
    cursor: Text | None = Field(default=None, max_length=500)


class Page(ResponseModel, Generic[ItemT]):
    """Subclass it to name the list in the OpenAPI file: `class OrderPage(Page[OrderResponse])`."""

    items: list[ItemT]
    next_cursor: str | None = None


class PointInput(RequestModel):
    lat: Latitude
    lng: Longitude


class PointResponse(ResponseModel):
    lat: float
    lng: float


class Refusal(ResponseModel):
    code: ReasonCode
    message: str
    details: dict[str, Any]
