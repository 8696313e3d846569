from datetime import datetime
from uuid import UUID

from pydantic import Field

from ataba.schemas.base import PointInput, PointResponse, ResponseModel
from ataba.schemas.fields import InstantInput


class LocationReport(PointInput):
    heading: float | None = Field(default=None, ge=0, le=360, description="Degrees clockwise from north.")
    at: InstantInput | None = Field(default=None, description="The time of the fix; now if omitted.")


class LocationReportResponse(ResponseModel):
    is_tracking_required: bool = Field(description="False once the rider is unavailable and has no job.")


class RiderLocationEvent(PointResponse):
    """The payload of the `rider.location` socket event to the customer."""

    order_id: UUID
    heading: float | None
    at: datetime
    eta_at: datetime
    version: int
