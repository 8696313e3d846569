"""Bearer authentication.

`auth_required(bearer_auth)` admits any signed-in user. With `roles=[...]` it admits only those roles, and a
rider or store operator only while approved.
"""

from typing import cast
from uuid import UUID

from apiflask import HTTPTokenAuth
from flask import g, request

from ataba.domain.enums import Role
from ataba.models.accounts.user import User
from ataba.services.accounts.sessions import decode_session_id, find_session_account


def authenticate_token(token: str) -> User | None:
    g.session_id = decode_session_id(token) if token else None
    g.account = find_session_account(g.session_id)
    return g.account.user if g.account else None


def list_effective_roles(user: User) -> list[Role]:
    return [user.role] if g.account.is_approved else []


bearer_auth = HTTPTokenAuth()
bearer_auth.verify_token(authenticate_token)
bearer_auth.get_user_roles(list_effective_roles)


def get_current_user() -> User:
    return cast(User, bearer_auth.current_user)


def get_current_session_id() -> UUID:
    return cast(UUID, g.session_id)


def find_optional_user() -> User | None:
    """Return the signed-in user on a route that guests may call too."""
    credentials = request.authorization
    return authenticate_token(credentials.token or "") if credentials else None
