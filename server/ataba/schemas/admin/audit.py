from datetime import datetime
from uuid import UUID

from pydantic import Field

from ataba.models.operations.audit_entry import AuditAction
from ataba.schemas.base import Page, ResponseModel
from ataba.schemas.fields import Money


class AuditEntryResponse(ResponseModel):
    id: int
    action: AuditAction
    admin_name: str
    subject_en: str = Field(description="The order's number if orderId is set.")
    subject_ar: str
    subject_user_name: str | None
    order_id: UUID | None
    reason: str | None
    amount: Money | None
    currency: str | None
    created_at: datetime


class AuditEntryPage(Page[AuditEntryResponse]):
    pass
