from datetime import datetime

from ataba.models.accounts.deletion import DeletionStatus
from ataba.schemas.base import ResponseModel


class DeletionRequestResponse(ResponseModel):
    status: DeletionStatus
    created_at: datetime
    due_at: datetime
