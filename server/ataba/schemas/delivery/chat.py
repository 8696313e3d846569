from datetime import datetime
from uuid import UUID

from pydantic import Field

from ataba.schemas.base import Page, RequestModel, ResponseModel
from ataba.schemas.fields import Text


class MessageInput(RequestModel):
    """The payload of the `chat.send` socket event."""

    order_id: UUID
    client_id: UUID
    text: Text = Field(min_length=1, max_length=1000)


class ReadInput(RequestModel):
    """The payload of `chat.read` from a client: it has shown every message up to `sequence_number`."""

    order_id: UUID
    sequence_number: int = Field(ge=0, lt=2**63)


class ReadEvent(ResponseModel):
    """The payload of `chat.read` from the server."""

    order_id: UUID
    reader_id: UUID
    sequence_number: int
    read_at: datetime


class MessageResponse(ResponseModel):
    """Also the payload of `chat.message` and the acknowledgement of `chat.send`."""

    id: UUID
    client_id: UUID
    sequence_number: int
    order_id: UUID
    sender_id: UUID
    text: str
    sent_at: datetime
    read_at: datetime | None


class MessagePage(Page[MessageResponse]):
    peer_name: str
    unread_count: int
    is_read_only: bool
