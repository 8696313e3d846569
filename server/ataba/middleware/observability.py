"""A log line and a latency metric for each request. Both name the route pattern, never the URL."""

import os
import re
import time
from functools import cache

import structlog
from flask import Flask, Response, g, request
from prometheus_client import REGISTRY, CollectorRegistry, Histogram, generate_latest, multiprocess

REQUEST_ID_PATTERN = re.compile(r"[\w-]{8,64}", re.ASCII)
REQUEST_DURATION = Histogram(
    "ataba_http_request_duration_seconds", "Time to answer an HTTP request", ["method", "route", "status"]
)

get_duration_metric = cache(REQUEST_DURATION.labels)
logger = structlog.get_logger()


def start_request() -> None:
    supplied_id = request.environ.get("HTTP_X_REQUEST_ID", "")
    request_id = supplied_id if REQUEST_ID_PATTERN.fullmatch(supplied_id) else os.urandom(16).hex()
    g.request_trace = (request_id, time.perf_counter())
    structlog.contextvars.bind_contextvars(request_id=request_id)


def record_request(response: Response) -> Response:
    request_id, start_time = g.request_trace
    duration_seconds = time.perf_counter() - start_time
    url_rule, status = request.url_rule, response.status_code
    # An unmatched request may carry any method, which must not become a metric label.
    method, route = (request.method, url_rule.rule) if url_rule else ("", "unmatched")
    get_duration_metric(method, route, status).observe(duration_seconds)
    logger.info(
        "request", method=method, route=route, status=status, duration_ms=round(duration_seconds * 1000, 1)
    )
    response.headers.add("X-Request-Id", request_id)
    return response


def render_metrics() -> bytes:
    """Return the Prometheus exposition, summed over all workers when gunicorn.conf.py is in use."""
    if "PROMETHEUS_MULTIPROC_DIR" not in os.environ:
        return generate_latest(REGISTRY)
    registry = CollectorRegistry()
    multiprocess.MultiProcessCollector(registry)  # type: ignore[no-untyped-call]  # The library has no annotation here.
    return generate_latest(registry)


def register_observability(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(record_request)
