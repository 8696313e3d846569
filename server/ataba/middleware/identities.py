"""Authorization in batches, for socket events and rider locations, which are the most frequent calls."""

from collections.abc import Callable, Collection, Sequence
from functools import wraps
from typing import TypeVar
from uuid import UUID

from flask import request

from ataba.domain.enums import Role
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.middleware.read_only import start_read_only_access
from ataba.services.accounts.sessions import Identity, decode_session_id, fetch_session_identities
from ataba.services.core.batching import Batcher

ResponseT = TypeVar("ResponseT")


def authorize_session(session_id: UUID | None, allowed_roles: Collection[Role]) -> UUID:
    """Return the id of the session's user, who must be approved in one of `allowed_roles`."""
    identity = _identity_batcher.process_input(session_id) if session_id else None
    if identity is None:
        raise RefusalError(ReasonCode.UNAUTHORIZED, "session is missing, has expired or was revoked")
    if identity.role not in allowed_roles or not identity.is_approved:
        raise RefusalError(
            ReasonCode.FORBIDDEN, f"user must have an approved role in: {', '.join(allowed_roles)}"
        )
    return identity.user_id


def require_rider(view: Callable[..., ResponseT]) -> Callable[..., ResponseT]:
    """Use it in place of `auth_required`. The view receives `rider_id`."""

    @wraps(view)
    def call_view(**arguments: object) -> ResponseT:
        credentials = request.authorization
        token = credentials.token if credentials and credentials.type == "bearer" else None
        session_id = decode_session_id(token) if token else None
        return view(rider_id=authorize_session(session_id, [Role.RIDER]), **arguments)

    return call_view


def _fetch_identities(session_ids: Sequence[UUID]) -> list[Identity | None]:
    start_read_only_access()
    identities = fetch_session_identities(session_ids)
    return [identities.get(session_id) for session_id in session_ids]


_identity_batcher = Batcher(_fetch_identities)
