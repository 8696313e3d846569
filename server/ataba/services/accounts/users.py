"""The signed-in user's own account."""

from sqlalchemy import case, exists, select

from ataba.domain.enums import ApprovalStatus, Role
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.domain.text import normalize_phone
from ataba.models.accounts.user import User
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.models.delivery.rider import Rider
from ataba.models.orders.order import Order
from ataba.schemas.accounts.users import UserResponse, UserUpdate
from ataba.services.core.transactions import commit_transaction, lock_row

APPROVAL_STATEMENTS = {
    Role.RIDER: select(Rider.status, Rider.status_reason).where(Rider.user_id == User.id),
    Role.STORE_OPERATOR: select(Store.status, Store.status_reason).where(Store.owner_id == User.id),
}
# A condition on User. Roles without an application need no approval.
IS_APPROVED = case(
    *(
        (User.role == role, statement.filter_by(status=ApprovalStatus.APPROVED).exists())
        for role, statement in APPROVAL_STATEMENTS.items()
    ),
    else_=True,
)


def lock_user(user: User) -> None:
    """Lock and reload `user`. A request that waited for the user's deletion must not store new data."""
    if lock_row(User, user.id).deleted_at is not None:
        raise RefusalError(ReasonCode.UNAUTHORIZED, f"user {user.id} has been deleted")


def lock_rider_profile(user: User) -> Rider | None:
    return db_session.scalar(select(Rider).filter_by(user_id=user.id).with_for_update(key_share=True))


def lock_owned_store(user: User) -> Store | None:
    return db_session.scalar(select(Store).filter_by(owner_id=user.id).with_for_update(key_share=True))


def validate_no_pending_deletion(user: User) -> None:
    if user.is_deletion_pending:
        raise RefusalError(ReasonCode.DELETION_PENDING, f"user {user.id} has a pending deletion request")


def validate_applicant_role(user: User, role: Role) -> None:
    # An application's route cannot declare the role, because a declared role admits approved users only.
    if user.role is not role:
        raise RefusalError(ReasonCode.FORBIDDEN, f"role must be {role}, got {user.role}")


def get_approval(user: User) -> tuple[ApprovalStatus | None, str | None]:
    """Return the status of the user's application and the admin's reason. Other roles need no approval."""
    statement = APPROVAL_STATEMENTS.get(user.role)
    if statement is None:
        return ApprovalStatus.APPROVED, None
    application = db_session.execute(statement.where(User.id == user.id)).first()
    return (application.status, application.status_reason) if application else (None, None)


def build_user_response(user: User) -> UserResponse:
    response = UserResponse.model_validate(user)
    response.approval_status, response.approval_reason = get_approval(user)
    return response


def update_user(user: User, user_update: UserUpdate) -> UserResponse:
    lock_user(user)
    changes = user_update.model_dump(exclude_none=True, exclude={"country"})
    if user_update.role not in (None, user.role):
        _validate_role_change(user)
    if user_update.contact_phone == "":
        changes["contact_phone"] = None
    elif user_update.contact_phone is not None:
        changes["contact_phone"] = normalize_phone(user_update.contact_phone, user_update.country)
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    response = build_user_response(user)
    commit_transaction()
    return response


def _validate_role_change(user: User) -> None:
    """A role is fixed once it has been used: by a first order, or by an application that is not declined."""
    if user.role is Role.CUSTOMER:
        is_locked = db_session.scalar(select(exists().where(Order.customer_id == user.id)))
    else:
        approval_status, _ = get_approval(user)
        is_locked = approval_status not in (None, ApprovalStatus.DECLINED)
    if is_locked:
        raise RefusalError(ReasonCode.ROLE_LOCKED, f"role={user.role} is in use and cannot be changed")
