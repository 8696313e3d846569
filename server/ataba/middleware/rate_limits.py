"""Limits per client IP address. Limits per recipient are in PostgreSQL; see services.accounts.sign_in."""

from ipaddress import AddressValueError, IPv6Address, IPv6Network

from flask import Flask, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from ataba.adapters.redis_outages import REDIS_TIMEOUT_OPTIONS
from ataba.config import Settings
from ataba.services.core.context import get_settings

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_key() -> str:
    """Return the client's IPv4 address, or its IPv6 network, in which it can choose any address."""
    try:
        address = IPv6Address(get_remote_address())
    except AddressValueError:
        return get_remote_address()
    return str(
        address.ipv4_mapped or IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    )


limiter = Limiter(get_client_key)

limit_sign_in = limiter.shared_limit(lambda: get_settings().sign_in_rate_limit_per_ip, scope="sign_in")


@limiter.request_filter
def is_exempt_request() -> bool:
    """Only sign-in is limited. Exempting other paths saves the limiter's search for a limit."""
    return not request.path.startswith("/auth/")


def register_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS=REDIS_TIMEOUT_OPTIONS,
        RATELIMIT_KEY_PREFIX=settings.redis_key_prefix,
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        # Only the first request that meets an outage falls back; concurrent ones would fail with 500.
        RATELIMIT_SWALLOW_ERRORS=True,
    )
    limiter.init_app(app)
