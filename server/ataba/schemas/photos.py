from uuid import UUID

from ataba.domain.catalog.photos import PhotoSize
from ataba.schemas.base import RequestModel, ResponseModel


class PhotoQuery(RequestModel):
    size: PhotoSize = PhotoSize.LIST


class PhotoResponse(ResponseModel):
    id: UUID
    url: str | None
