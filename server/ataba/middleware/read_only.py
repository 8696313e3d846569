"""Sends requests that write nothing to the read-only engine."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from flask import current_app, request

from ataba.models.database import use_read_only_engine

SAFE_METHODS = ("GET", "HEAD")

ViewParameters = ParamSpec("ViewParameters")
ResponseT = TypeVar("ResponseT")


def start_read_only_access() -> None:
    """Call it before the first statement of a request or socket event."""
    use_read_only_engine(current_app.extensions["read_only_engine"])


def route_safe_request() -> None:
    if request.method in SAFE_METHODS:
        start_read_only_access()


def run_read_only(view: Callable[ViewParameters, ResponseT]) -> Callable[ViewParameters, ResponseT]:
    """Decorate a POST view that only reads. It goes above `auth_required`, which runs the first statement."""

    @wraps(view)
    def call_view(*args: ViewParameters.args, **kwargs: ViewParameters.kwargs) -> ResponseT:
        start_read_only_access()
        return view(*args, **kwargs)

    return call_view
