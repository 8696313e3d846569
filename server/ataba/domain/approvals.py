"""How an admin or an applicant can change a store's or rider's approval status."""

from enum import StrEnum, auto

from ataba.domain.enums import ApprovalStatus
from ataba.domain.errors import ReasonCode, RefusalError


class ApprovalDecision(StrEnum):
    APPROVE = auto()
    DECLINE = auto()
    SUSPEND = auto()
    RESTORE = auto()


DECISIONS_BY_STATUS_CHANGE = {
    (ApprovalStatus.PENDING, ApprovalStatus.APPROVED): ApprovalDecision.APPROVE,
    (ApprovalStatus.PENDING, ApprovalStatus.DECLINED): ApprovalDecision.DECLINE,
    (ApprovalStatus.APPROVED, ApprovalStatus.SUSPENDED): ApprovalDecision.SUSPEND,
    (ApprovalStatus.SUSPENDED, ApprovalStatus.APPROVED): ApprovalDecision.RESTORE,
}


def get_approval_decision(
    status: ApprovalStatus, target_status: ApprovalStatus, reason: str | None
) -> ApprovalDecision:
    """Return the decision that leads from `status` to `target_status`, or raise RefusalError."""
    decision = DECISIONS_BY_STATUS_CHANGE.get((status, target_status))
    if decision is None:
        raise RefusalError(
            ReasonCode.APPROVAL_STATUS_CHANGED,
            f"status cannot change from {status} to {target_status}",
            {"status": status},
        )
    if target_status is not ApprovalStatus.APPROVED and not reason:
        raise RefusalError(ReasonCode.REASON_REQUIRED, f"reason is required for status={target_status}")
    return decision


def validate_application_editable(status: ApprovalStatus) -> None:
    if status not in (ApprovalStatus.PENDING, ApprovalStatus.DECLINED):
        raise RefusalError(
            ReasonCode.APPLICATION_NOT_EDITABLE, f"an application with status={status} cannot be edited"
        )
