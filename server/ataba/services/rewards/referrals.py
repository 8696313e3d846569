"""Entering a referral code. `services.rewards.earning` pays the bonus."""

from uuid import UUID

from sqlalchemy import exists, func, select

from ataba.domain.deals import normalize_code
from ataba.domain.enums import Role
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.domain.rewards import ReferralStatus
from ataba.models.accounts.deletion import DeletedIdentity
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.models.orders.order import Order
from ataba.services.accounts.users import (
    lock_user,
)
from ataba.services.core.hashing import compute_keyed_hash
from ataba.services.core.transactions import commit_transaction


def get_referral_status(user: User) -> ReferralStatus:
    if user.referred_by_id is not None:
        return ReferralStatus.PENDING if user.referral_settled_at is None else ReferralStatus.CLOSED
    has_order = exists().where(Order.customer_id == user.id, Order.confirmed_at.is_not(None))
    return ReferralStatus.CLOSED if db_session.scalar(select(has_order)) else ReferralStatus.OPEN


def apply_referral_code(user: User, code: str) -> None:
    """Make the owner of `code` the referrer of `user`. Repeating the same code has no effect."""
    # Referrals are applied one at a time, because concurrent ones could form a cycle that neither sees.
    db_session.execute(select(func.pg_advisory_xact_lock(func.hashtext("referrals"))))
    lock_user(user)
    referrer_id = db_session.scalar(
        select(User.id).where(
            User.referral_code == normalize_code(code), User.role == Role.CUSTOMER, User.deleted_at.is_(None)
        )
    )
    if referrer_id is None:
        raise RefusalError(ReasonCode.REFERRAL_CODE_NOT_FOUND, "code belongs to no customer")
    if referrer_id == user.referred_by_id:
        return
    if get_referral_status(user) is not ReferralStatus.OPEN:
        raise RefusalError(ReasonCode.REFERRAL_CLOSED, f"user {user.id} already has a referrer or an order")
    if _creates_cycle(user.id, referrer_id) or _has_deleted_identity(user):
        raise RefusalError(ReasonCode.REFERRAL_NOT_ALLOWED, f"code cannot refer user {user.id}")
    user.referred_by_id = referrer_id
    commit_transaction()


def _creates_cycle(user_id: UUID, referrer_id: UUID) -> bool:
    """Return whether `user_id` is `referrer_id` or one of its direct or indirect referrers."""
    links = select(User.id, User.referred_by_id)
    chain = links.where(User.id == referrer_id).cte(recursive=True)
    chain = chain.union(links.join(chain, chain.c.referred_by_id == User.id))
    return bool(db_session.scalar(select(exists().where(chain.c.id == user_id))))


def _has_deleted_identity(user: User) -> bool:
    hashes = [compute_keyed_hash(identity) for identity in (user.phone, user.email) if identity]
    return bool(db_session.scalar(select(exists().where(DeletedIdentity.identity_hash.in_(hashes)))))
