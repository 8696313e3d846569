"""Authentication, validation and acknowledgement of the socket events that clients send."""

from collections.abc import Callable, Collection
from typing import Any, TypeVar
from uuid import UUID

import structlog
from flask import session
from flask_socketio import SocketIO
from pydantic import BaseModel, ValidationError

from ataba.domain.enums import Role
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.middleware.errors import DATABASE_OUTAGE_ERRORS, report_database_outage, serialize_refusal
from ataba.middleware.identities import authorize_session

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
            user_id = authorize_session(session.get("session_id"), roles)
            result = handler(user_id, _parse_payload(payload_model, payload))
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


def _parse_payload(payload_model: type[PayloadT], payload: object) -> PayloadT:
    try:
        return payload_model.model_validate(payload)
    except ValidationError as error:
        fields = {".".join(map(str, detail["loc"])): [detail["msg"]] for detail in error.errors()}
        raise RefusalError(ReasonCode.VALIDATION_FAILED, "payload is invalid", {"fields": fields}) from error
