from pydantic import Field

from ataba.domain.enums import ApprovalStatus
from ataba.schemas.base import RequestModel, ResponseModel
from ataba.schemas.fields import Text


class ApprovalUpdate(RequestModel):
    status: ApprovalStatus
    reason: Text | None = Field(default=None, max_length=200, description="Required to decline or suspend.")


class ApprovalResponse(ResponseModel):
    status: ApprovalStatus
    status_reason: str | None
