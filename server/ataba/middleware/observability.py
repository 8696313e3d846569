"""A log line and a latency metric for each request. Both name the route pattern, never the URL."""

import os
import re
import time
from collections.abc import Iterable
from functools import cache
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

import structlog
from flask import Request
from prometheus_client import REGISTRY, CollectorRegistry, Histogram, generate_latest, multiprocess

REQUEST_ID_PATTERN = re.compile(r"[\w-]{8,64}", re.ASCII)
REQUEST_DURATION = Histogram(
    "ataba_http_request_duration_seconds", "Time to answer an HTTP request", ["method", "route", "status"]
)

get_duration_metric = cache(REQUEST_DURATION.labels)
logger = structlog.get_logger()


class ObservabilityMiddleware:
    def __init__(self, wsgi_app: WSGIApplication) -> None:
        self.wsgi_app = wsgi_app

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        start_time = time.perf_counter()
        supplied_id = environ.get("HTTP_X_REQUEST_ID", "")
        request_id = supplied_id if REQUEST_ID_PATTERN.fullmatch(supplied_id) else os.urandom(16).hex()
        structlog.contextvars.bind_contextvars(request_id=request_id)

        def start_recorded_response(status: str, headers: list[tuple[str, str]], exc_info: Any = None) -> Any:
            record_request(environ["werkzeug.request"], int(status[:3]), time.perf_counter() - start_time)
            return start_response(status, [*headers, ("X-Request-Id", request_id)], exc_info)

        return self.wsgi_app(environ, start_recorded_response)


def record_request(request: Request, status: int, duration_seconds: float) -> None:
    # An unmatched request may carry any method, which must not become a metric label.
    method, route = (request.method, request.url_rule.rule) if request.url_rule else ("", "unmatched")
    get_duration_metric(method, route, status).observe(duration_seconds)
    logger.info(
        "request", method=method, route=route, status=status, duration_ms=round(duration_seconds * 1000, 1)
    )


def render_metrics() -> bytes:
    """Return the Prometheus exposition, summed over all workers when gunicorn.conf.py is in use."""
    if "PROMETHEUS_MULTIPROC_DIR" not in os.environ:
        return generate_latest(REGISTRY)
    registry = CollectorRegistry()
    multiprocess.MultiProcessCollector(registry)  # type: ignore[no-untyped-call]  # The library has no annotation here.
    return generate_latest(registry)
