"""Approving, declining, suspending and restoring stores and riders."""

from uuid import UUID

from ataba.domain.approvals import ApprovalDecision, get_approval_decision
from ataba.domain.enums import ApprovalStatus
from ataba.models.accounts.user import User
from ataba.models.catalog.store import Store
from ataba.models.delivery.rider import Rider
from ataba.models.operations.audit_entry import AuditAction
from ataba.schemas.admin.partners import ApprovalUpdate
from ataba.services.accounts.sessions import announce_account_change
from ataba.services.admin.audit import record_admin_action
from ataba.services.core.transactions import commit_transaction, lock_row

STORE_AUDIT_ACTIONS = {
    ApprovalDecision.APPROVE: AuditAction.STORE_APPROVED,
    ApprovalDecision.DECLINE: AuditAction.STORE_DECLINED,
    ApprovalDecision.SUSPEND: AuditAction.STORE_SUSPENDED,
    ApprovalDecision.RESTORE: AuditAction.STORE_RESTORED,
}
RIDER_AUDIT_ACTIONS = {
    ApprovalDecision.APPROVE: AuditAction.RIDER_APPROVED,
    ApprovalDecision.DECLINE: AuditAction.RIDER_DECLINED,
    ApprovalDecision.SUSPEND: AuditAction.RIDER_SUSPENDED,
    ApprovalDecision.RESTORE: AuditAction.RIDER_RESTORED,
}


def update_store_status(admin: User, store_id: UUID, update: ApprovalUpdate) -> Store:
    store = lock_row(Store, store_id)
    decision = _apply_update(store, store.owner_id, update)
    record_admin_action(
        admin, STORE_AUDIT_ACTIONS[decision], store.name_en, store.name_ar, reason=store.status_reason
    )
    commit_transaction()
    return store


def update_rider_status(admin: User, rider_id: UUID, update: ApprovalUpdate) -> Rider:
    rider = lock_row(Rider, rider_id)
    decision = _apply_update(rider, rider_id, update)
    record_admin_action(
        admin, RIDER_AUDIT_ACTIONS[decision], subject_user_id=rider_id, reason=rider.status_reason
    )
    commit_transaction()
    return rider


def _apply_update(partner: Store | Rider, user_id: UUID, update: ApprovalUpdate) -> ApprovalDecision:
    decision = get_approval_decision(partner.status, update.status, update.reason)
    partner.status = update.status
    partner.status_reason = None if update.status is ApprovalStatus.APPROVED else update.reason
    announce_account_change(user_id)
    return decision
