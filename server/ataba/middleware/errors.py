"""Turns every failure into a `{code, message, details}` response."""

from http import HTTPStatus
from typing import Any

import psycopg
import structlog
from apiflask import APIFlask, HTTPError
from flask import Response, make_response, request
from sqlalchemy import exc as sqlalchemy_errors

from ataba.domain.errors import ReasonCode, RefusalError
from ataba.schemas.base import Refusal

ErrorResponse = tuple[dict[str, Any], int]

# The code of an error that Flask, APIFlask or an extension raises.
CODES_BY_STATUS: dict[int, ReasonCode] = {
    HTTPStatus.BAD_REQUEST: ReasonCode.MALFORMED_REQUEST,
    HTTPStatus.UNAUTHORIZED: ReasonCode.UNAUTHORIZED,
    HTTPStatus.FORBIDDEN: ReasonCode.FORBIDDEN,
    HTTPStatus.NOT_FOUND: ReasonCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ReasonCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ReasonCode.REQUEST_TOO_LARGE,
    HTTPStatus.UNPROCESSABLE_ENTITY: ReasonCode.VALIDATION_FAILED,
    HTTPStatus.TOO_MANY_REQUESTS: ReasonCode.RATE_LIMITED,
    HTTPStatus.INTERNAL_SERVER_ERROR: ReasonCode.INTERNAL_ERROR,
    HTTPStatus.SERVICE_UNAVAILABLE: ReasonCode.SERVICE_UNAVAILABLE,
}

# The status of a RefusalError. A code that is not listed is a business rule and gives 409.
STATUSES_BY_CODE: dict[ReasonCode, int] = {
    **{code: status for status, code in CODES_BY_STATUS.items()},
    ReasonCode.INVALID_PHONE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ReasonCode.INVALID_EMAIL: HTTPStatus.UNPROCESSABLE_ENTITY,
    ReasonCode.PHOTO_UNREADABLE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ReasonCode.FILE_UNREADABLE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ReasonCode.PHOTO_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ReasonCode.FILE_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ReasonCode.RESEND_TOO_SOON: HTTPStatus.TOO_MANY_REQUESTS,
    ReasonCode.SIGN_IN_LOCKED: HTTPStatus.TOO_MANY_REQUESTS,
    ReasonCode.PAYMENT_DECLINED: HTTPStatus.PAYMENT_REQUIRED,
}

DATABASE_OUTAGE_ERRORS = (
    sqlalchemy_errors.OperationalError,
    sqlalchemy_errors.TimeoutError,
    psycopg.OperationalError,
)

logger = structlog.get_logger()


def serialize_refusal(error: RefusalError) -> dict[str, Any]:
    return Refusal.model_validate(error).model_dump(mode="json")


def handle_refusal(error: RefusalError) -> ErrorResponse:
    return serialize_refusal(error), STATUSES_BY_CODE.get(error.code, HTTPStatus.CONFLICT)


def handle_http_error(error: HTTPError) -> Response:
    code = CODES_BY_STATUS.get(error.status_code, ReasonCode.MALFORMED_REQUEST)
    message = str(error.message)
    details: dict[str, Any] = {}
    if code is ReasonCode.VALIDATION_FAILED:
        # APIFlask nests the field errors under their location, such as "json" or "query".
        (details["fields"],) = error.detail.values()
    elif code is ReasonCode.REQUEST_TOO_LARGE:
        message = f"request body must be at most {request.max_content_length} bytes"
        details["maxBytes"] = request.max_content_length
    return make_response(
        serialize_refusal(RefusalError(code, message, details)), error.status_code, error.headers
    )


def report_database_outage(error: Exception) -> RefusalError:
    """Log `error` and return the refusal that tells the client to try again."""
    # No stack: formatting one costs more CPU than most requests, which would keep an overload going.
    logger.error("database_unavailable", error_type=type(error.__cause__ or error).__name__)
    return RefusalError(ReasonCode.SERVICE_UNAVAILABLE, "database is unavailable or overloaded")


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(handle_http_error)
    app.register_error_handler(RefusalError, handle_refusal)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_class, lambda error: handle_refusal(report_database_outage(error)))
