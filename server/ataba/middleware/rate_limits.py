"""Limits per client IP address. Limits per recipient are in PostgreSQL; see services.accounts.sign_in."""

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from ataba.adapters.redis_outages import REDIS_TIMEOUT_OPTIONS
from ataba.config import Settings
from ataba.services.core.context import get_settings

limiter = Limiter(get_remote_address)

limit_sign_in = limiter.shared_limit(lambda: get_settings().sign_in_rate_limit_per_ip, scope="sign_in")


def register_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS=REDIS_TIMEOUT_OPTIONS,
        RATELIMIT_KEY_PREFIX=settings.redis_key_prefix,
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)
