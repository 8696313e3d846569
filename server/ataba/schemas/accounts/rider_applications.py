from uuid import UUID

from pydantic import Field

from ataba.domain.enums import ApprovalStatus, VehicleType
from ataba.schemas.base import RequestModel, ResponseModel
from ataba.schemas.fields import Text


class RiderApplicationInput(RequestModel):
    city_id: UUID
    vehicle_type: VehicleType
    plate_number: Text | None = Field(
        default=None, min_length=1, max_length=20, description="Required unless vehicleType is bicycle."
    )


class RiderApplicationResponse(ResponseModel):
    city_id: UUID
    vehicle_type: VehicleType
    plate_number: str | None
    status: ApprovalStatus
