"""Session tokens. A token names a session row, so deleting the row revokes it immediately."""

from collections.abc import Iterable
from datetime import timedelta
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import ARRAY, Uuid, any_, bindparam, select

from ataba.domain.clock import get_current_time
from ataba.domain.enums import Role
from ataba.models.accounts.sign_in import UserSession
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.schemas.base import ResponseModel
from ataba.services.accounts.users import IS_APPROVED
from ataba.services.core.context import get_adapters, get_settings
from ataba.services.core.raw_rows import fetch_raw_rows
from ataba.services.core.transactions import publish_after_commit, run_after_commit

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"
MAX_CACHED_TOKEN_COUNT = 10_000

IS_UNEXPIRED = UserSession.expires_at > bindparam("now")
SELECT_SESSION_ACCOUNT = (
    select(User, IS_APPROVED).join(UserSession).where(UserSession.id == bindparam("session_id"), IS_UNEXPIRED)
)
SELECT_SESSION_IDENTITIES = (
    select(UserSession.id, User.id, User.role, IS_APPROVED)
    .join_from(UserSession, User)
    .where(
        UserSession.id == any_(bindparam("session_ids", type_=ARRAY(Uuid))),
        IS_UNEXPIRED,
    )
)


class Account(NamedTuple):
    user: User
    is_approved: bool


class Identity(NamedTuple):
    """What a socket needs of an Account, without the cost of loading an entity."""

    user_id: UUID
    role: Role
    is_approved: bool


def create_session(user: User) -> str:
    """Add a session for `user` and return its token."""
    user_session = UserSession(id=uuid4(), user_id=user.id, expires_at=get_current_time() + SESSION_LIFETIME)
    db_session.add(user_session)
    claims = {"sid": str(user_session.id), "exp": user_session.expires_at}
    return jwt.encode(claims, _load_signing_key(get_settings().secret_key), TOKEN_ALGORITHM)


def decode_session_id(token: str) -> UUID | None:
    try:
        return _verify_token(token, get_settings().secret_key)
    except jwt.InvalidTokenError:
        return None


def find_session_account(session_id: UUID | None) -> Account | None:
    if session_id is None:
        return None
    parameters = {"session_id": session_id, "now": get_current_time()}
    row = db_session.execute(SELECT_SESSION_ACCOUNT, parameters).first()
    return Account(*row) if row else None


def fetch_session_identities(session_ids: Iterable[UUID]) -> dict[UUID, Identity]:
    """Return the identities by session id. Sessions that have expired or were revoked are absent."""
    parameters = {"session_ids": list(session_ids), "now": get_current_time()}
    return {
        session_id: Identity(user_id, Role(role), is_approved)
        for session_id, user_id, role, is_approved in fetch_raw_rows(SELECT_SESSION_IDENTITIES, parameters)
    }


def announce_account_change(user_id: UUID) -> None:
    """Tell the user's devices to reload the account, and require their sockets to authenticate again.

    Call it whenever a session, role or approval status changes.
    """
    publish_after_commit("account.changed", ResponseModel(), [user_id])
    run_after_commit(lambda: get_adapters().event_publisher.unsubscribe_user(user_id))


@lru_cache(MAX_CACHED_TOKEN_COUNT)
def _verify_token(token: str, secret_key: SecretStr) -> UUID:
    """Return the session id. Caching extends no access: every request reads the session's row and expiry."""
    return UUID(jwt.decode(token, _load_signing_key(secret_key), [TOKEN_ALGORITHM])["sid"])


def _load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)
