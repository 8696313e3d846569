"""Authentication, validation and acknowledgement of the socket events that clients send."""

from collections.abc import Callable, Collection, Sequence
from typing import Any, TypeVar
from uuid import UUID

import structlog
from flask import session
from flask_socketio import SocketIO
from pydantic import BaseModel, ValidationError

from ataba.domain.enums import Role
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.middleware.errors import DATABASE_OUTAGE_ERRORS, report_database_outage, serialize_refusal
from ataba.middleware.read_only import start_read_only_access
from ataba.services.accounts.sessions import Identity, fetch_session_identities
from ataba.services.core.batching import Batcher

PayloadT = TypeVar("PayloadT", bound=BaseModel)

logger = structlog.get_logger()


def register_event(
    socket_server: SocketIO,
    event_name: str,
    payload_model: type[PayloadT],
    handler: Callable[[UUID, PayloadT], BaseModel | None],
    roles: Collection[Role],
) -> None:
    """Call `handler` with the sender's user id, and acknowledge with `{data}` or a refusal as `{error}`."""

    def handle_event(payload: object = None, *_extra_arguments: object) -> dict[str, Any]:
        try:
            result = handler(_authorize_sender(roles), _parse_payload(payload_model, payload))
        except RefusalError as error:
            return {"error": serialize_refusal(error)}
        except DATABASE_OUTAGE_ERRORS as error:
            return {"error": serialize_refusal(report_database_outage(error))}
        except Exception:
            # Otherwise gevent would print the exception's message, which may quote the payload.
            logger.exception("socket_event_failed", event_name=event_name)
            return {
                "error": serialize_refusal(RefusalError(ReasonCode.INTERNAL_ERROR, "event handler failed"))
            }
        return {"data": None if result is None else result.model_dump(mode="json")}

    socket_server.on_event(event_name, handle_event)


def _fetch_senders(session_ids: Sequence[UUID]) -> list[Identity | None]:
    start_read_only_access()
    identities = fetch_session_identities(session_ids)
    return [identities.get(session_id) for session_id in session_ids]


_sender_batcher = Batcher(_fetch_senders)


def _authorize_sender(roles: Collection[Role]) -> UUID:
    """Return the sender's user id."""
    sender = _sender_batcher.process_input(session["session_id"]) if "session_id" in session else None
    if sender is None:
        raise RefusalError(ReasonCode.UNAUTHORIZED, "session has expired or was revoked")
    if sender.role not in roles or not sender.is_approved:
        raise RefusalError(ReasonCode.FORBIDDEN, f"event requires an approved role in: {', '.join(roles)}")
    return sender.user_id


def _parse_payload(payload_model: type[PayloadT], payload: object) -> PayloadT:
    try:
        return payload_model.model_validate(payload)
    except ValidationError as error:
        fields = {".".join(map(str, detail["loc"])): [detail["msg"]] for detail in error.errors()}
        raise RefusalError(ReasonCode.VALIDATION_FAILED, "payload is invalid", {"fields": fields}) from error
