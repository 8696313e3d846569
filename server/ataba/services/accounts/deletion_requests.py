"""Requests for data deletion, which can be withdrawn until they are processed."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select

from ataba.domain.clock import get_current_time
from ataba.domain.enums import Role
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.models.accounts.deletion import DeletionRequest, DeletionStatus
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.models.orders.order import Order
from ataba.services.accounts.erasure import erase_user_data
from ataba.services.accounts.order_erasure import select_owned_store_id
from ataba.services.accounts.sessions import announce_account_change
from ataba.services.accounts.users import lock_owned_store, lock_rider_profile, lock_user
from ataba.services.core.sweeps import sweep_rows
from ataba.services.core.transactions import commit_transaction, get_row, lock_row
from ataba.services.delivery.offers import set_rider_unavailable

WITHDRAWAL_PERIOD = timedelta(days=7)
# An unfinished order postpones deletion, but not past this age, which leaves a day before the 30-day limit.
MAX_REQUEST_AGE = timedelta(days=29)


def get_deletion_request(user: User) -> DeletionRequest:
    return get_row(DeletionRequest, user.id)


def request_deletion(user: User) -> DeletionRequest:
    """Schedule the deletion and stop new orders and jobs. A repeated request keeps the first due date."""
    if user.role is Role.ADMIN:
        raise RefusalError(ReasonCode.FORBIDDEN, "a user with role=admin cannot request deletion")
    lock_user(user)
    deletion_request = db_session.get(DeletionRequest, user.id)
    if deletion_request is None:
        now = get_current_time()
        deletion_request = DeletionRequest(user_id=user.id, created_at=now, due_at=now + WITHDRAWAL_PERIOD)
        db_session.add(deletion_request)
    user.is_deletion_pending = True
    if store := lock_owned_store(user):
        store.is_accepting_orders = False
    if rider := lock_rider_profile(user):
        set_rider_unavailable(rider)
    announce_account_change(user.id)
    commit_transaction()
    return deletion_request


def withdraw_deletion(user: User) -> None:
    lock_user(user)
    db_session.execute(delete(DeletionRequest).filter_by(user_id=user.id))
    user.is_deletion_pending = False
    announce_account_change(user.id)
    commit_transaction()


def process_deletion_requests() -> None:
    """Erase the data of every user whose request is due."""
    now = get_current_time()
    due_requests = select(DeletionRequest).where(
        DeletionRequest.status == DeletionStatus.RECEIVED, DeletionRequest.due_at <= now
    )

    def process_request(user_id: UUID) -> None:
        user = lock_row(User, user_id)
        # Read again under the lock: the request may have been withdrawn or processed by another worker.
        deletion_request = db_session.scalar(due_requests.filter_by(user_id=user_id))
        if deletion_request and (
            now >= deletion_request.created_at + MAX_REQUEST_AGE or not _has_unfinished_order(user)
        ):
            erase_user_data(user)
            deletion_request.status = DeletionStatus.DONE

    user_ids = due_requests.with_only_columns(DeletionRequest.user_id).order_by(DeletionRequest.due_at)
    sweep_rows(user_ids, process_request)


def _has_unfinished_order(user: User) -> bool:
    participation_conditions = [
        Order.customer_id == user.id,
        Order.rider_id == user.id,
        Order.store_id == select_owned_store_id(user),
    ]
    return any(
        db_session.scalar(select(exists().where(condition, Order.finished_at.is_(None))))
        for condition in participation_conditions
    )
