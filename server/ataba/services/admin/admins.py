"""Creation and removal of admin accounts, which only the command line offers."""

from sqlalchemy import select

from ataba.domain.enums import Role
from ataba.domain.errors import NotFoundError, ReasonCode, RefusalError
from ataba.domain.text import normalize_email, normalize_phone
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.services.accounts.erasure import close_account
from ataba.services.core.transactions import commit_transaction


def create_admin(identity: str, name: str) -> User:
    """Create an admin who signs in with `identity`, an e-mail address or an international phone number.

    An existing admin is only renamed. Another role's account is refused, since it may own orders or a store.
    """
    identity_fields = _parse_identity(identity)
    user = db_session.scalar(select(User).filter_by(**identity_fields))
    if user is None:
        user = User(role=Role.ADMIN, **identity_fields)
        db_session.add(user)
    if user.role is not Role.ADMIN:
        raise RefusalError(ReasonCode.ROLE_LOCKED, f"{identity} already has an account with role={user.role}")
    user.name = name
    commit_transaction()
    return user


def remove_admin(identity: str) -> User:
    """Close the account of the admin who signs in with `identity`. The audit log keeps the admin's name."""
    admin = db_session.scalar(select(User).filter_by(role=Role.ADMIN, **_parse_identity(identity)))
    if admin is None:
        raise NotFoundError("Admin", identity)
    close_account(admin)
    commit_transaction()
    return admin


def _parse_identity(identity: str) -> dict[str, str]:
    if "@" in identity:
        return {"email": normalize_email(identity)}
    return {"phone": normalize_phone(identity, country=None)}
