from typing import Literal
from uuid import UUID

from ataba.schemas.base import ResponseModel


class OrderNoticeEvent(ResponseModel):
    """The payload of the `order.notice` socket event: a change other than the status that needs a banner."""

    order_id: UUID
    number: int
    notice: Literal["replacement_proposed", "unassigned"]
