"""Limits per client IP address. Limits per recipient are in PostgreSQL; see services.accounts.sign_in."""

from collections.abc import Callable
from functools import wraps
from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import TypeVar

from flask import current_app, request

from ataba.domain.errors import ReasonCode, RefusalError
from ataba.services.core.context import get_settings

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

ResponseT = TypeVar("ResponseT")


def get_client_key() -> str:
    """Return the client's IPv4 address, or its IPv6 network, in which it can choose any address."""
    remote_address = request.remote_addr or ""
    try:
        address = IPv6Address(remote_address)
    except AddressValueError:
        return remote_address
    return str(
        address.ipv4_mapped or IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    )


def limit_sign_in(view: Callable[..., ResponseT]) -> Callable[..., ResponseT]:
    """The decorated views share one limit."""

    @wraps(view)
    def call_view(**arguments: object) -> ResponseT:
        limit_text = get_settings().sign_in_rate_limit_per_ip
        if not current_app.extensions["rate_limiter"].count_request(limit_text, get_client_key()):
            raise RefusalError(ReasonCode.RATE_LIMITED, f"sign-in requests are limited to {limit_text}")
        return view(**arguments)

    return call_view
