"""Creation of admin accounts, which only the command line offers."""

from sqlalchemy import select

from ataba.domain.enums import Role
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.domain.text import normalize_email, normalize_phone
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.services.core.transactions import commit_transaction


def create_admin(identity: str, name: str) -> User:
    """Create an admin who signs in with `identity`, an e-mail address or an international phone number.

    An existing admin is only renamed. Another role's account is refused, since it may own orders or a store.
    """
    email = normalize_email(identity) if "@" in identity else None
    phone = None if email else normalize_phone(identity, country=None)
    user = db_session.scalar(select(User).where(User.email == email if email else User.phone == phone))
    if user is None:
        user = User(role=Role.ADMIN, email=email, phone=phone)
        db_session.add(user)
    if user.role is not Role.ADMIN:
        raise RefusalError(ReasonCode.ROLE_LOCKED, f"{identity} already has an account with role={user.role}")
    user.name = name
    commit_transaction()
    return user
