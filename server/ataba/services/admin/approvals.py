"""Approving, declining, suspending and restoring stores and riders."""

from uuid import UUID

from sqlalchemy import select

from ataba.domain.approvals import ApprovalDecision, get_approval_decision
from ataba.domain.enums import ApprovalStatus, OrderStatus
from ataba.domain.errors import NotFoundError, ReasonCode, RefusalError
from ataba.domain.orders.reasons import SystemReason
from ataba.domain.orders.transitions import Actor
from ataba.models.accounts.user import User
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.models.delivery.rider import Rider
from ataba.models.operations.audit_entry import AuditAction
from ataba.models.orders.order import Order
from ataba.schemas.admin.partners import ApprovalUpdate
from ataba.services.accounts.sessions import announce_account_change
from ataba.services.admin.audit import record_admin_action, record_order_action
from ataba.services.admin.orders.rider_assignment import remove_rider
from ataba.services.core.transactions import commit_transaction, get_row, lock_row
from ataba.services.delivery.eligibility import SELECT_ACTIVE_JOB, find_active_job
from ataba.services.delivery.offers import set_rider_unavailable
from ataba.services.orders.lifecycle import apply_transition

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
        admin,
        STORE_AUDIT_ACTIONS[decision],
        store.name_en,
        store.name_ar,
        subject_user_id=store.owner_id,
        reason=store.status_reason,
    )
    commit_transaction()
    if decision is ApprovalDecision.SUSPEND:
        _cancel_unprepared_orders(admin, store)
    return store


def update_rider_status(admin: User, rider_id: UUID, update: ApprovalUpdate) -> Rider:
    if update.status is ApprovalStatus.SUSPENDED:
        _remove_rider_from_dispatch(admin, rider_id)
    rider = lock_row(Rider, rider_id)
    decision = _apply_update(rider, rider_id, update)
    record_admin_action(
        admin, RIDER_AUDIT_ACTIONS[decision], subject_user_id=rider_id, reason=rider.status_reason
    )
    commit_transaction()
    return rider


def _apply_update(partner: Store | Rider, user_id: UUID, update: ApprovalUpdate) -> ApprovalDecision:
    if get_row(User, user_id).deleted_at is not None:
        raise NotFoundError("User", user_id)
    decision = get_approval_decision(partner.status, update.status, update.reason)
    partner.status = update.status
    partner.status_reason = None if update.status is ApprovalStatus.APPROVED else update.reason
    announce_account_change(user_id)
    return decision


def _cancel_unprepared_orders(admin: User, store: Store) -> None:
    """Cancel the orders that only the store could advance, one per transaction to respect the lock order."""
    statement = (
        select(Order)
        .where(
            Order.store_id == store.id,
            Order.finished_at.is_(None),
            Order.confirmed_at.is_not(None),
            Order.status.not_in([OrderStatus.READY, OrderStatus.PICKED_UP]),
        )
        .limit(1)
        .with_for_update(key_share=True)
    )
    while order := db_session.scalar(statement):
        apply_transition(
            order,
            OrderStatus.CANCELLED,
            actor=Actor.ADMIN,
            actor_id=admin.id,
            reason=SystemReason.STORE_SUSPENDED,
        )
        record_order_action(admin, AuditAction.ORDER_CANCELLED, order, reason=SystemReason.STORE_SUSPENDED)
        commit_transaction()


def _remove_rider_from_dispatch(admin: User, rider_id: UUID) -> None:
    """Pass the rider's job and offers to others. A job that is picked up cannot be passed on."""
    job = db_session.scalar(SELECT_ACTIVE_JOB.with_for_update(key_share=True), {"rider_id": rider_id})
    rider = lock_row(Rider, rider_id)
    if job is not None and job.status is not OrderStatus.PICKED_UP:
        remove_rider(admin, job)
    if find_active_job(rider_id) is not None:
        raise RefusalError(ReasonCode.ACTIVE_ORDERS_EXIST, f"rider {rider_id} is delivering an order")
    set_rider_unavailable(rider)
