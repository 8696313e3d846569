"""JSON logs on standard output, for our own events and for those of libraries."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger


def redact_exception(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Log an exception's type and stack but not its message, which may quote a row or a request."""
    exc_info = event.pop("exc_info", None)
    if not exc_info:
        return event
    error = sys.exception() if exc_info is True else exc_info[1] if isinstance(exc_info, tuple) else exc_info
    event["error_type"] = type(error).__name__
    event["stack"] = "".join(traceback.format_tb(getattr(error, "__traceback__", None)))
    if record := event.get("_record"):
        # Libraries such as Celery interpolate the exception's message into their own.
        event["event"] = record.msg if isinstance(record.msg, str) else "exception"
    return event


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        redact_exception,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
