"""Counts requests with `limits` itself, because Flask-Limiter's hooks run on every request."""

from contextlib import suppress

from limits import parse
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import ConnectionPool, RedisError

from ataba.adapters.redis_outages import REDIS_TIMEOUT_OPTIONS, CircuitBreaker
from ataba.config import Settings


class RateLimiter:
    """Counts in Redis, and in this process while Redis is down."""

    def __init__(self, settings: Settings) -> None:
        pool = ConnectionPool.from_url(settings.redis_url, **REDIS_TIMEOUT_OPTIONS)
        redis_storage = RedisStorage(settings.redis_url, pool, key_prefix=settings.redis_key_prefix)
        self.shared_limiter = FixedWindowRateLimiter(redis_storage)
        self.local_limiter = FixedWindowRateLimiter(MemoryStorage())
        self.circuit_breaker = CircuitBreaker()

    def count_request(self, limit_text: str, key: str) -> bool:
        """Return whether `key` is still within `limit_text`, such as "300/minute"."""
        limit = parse(limit_text)
        is_within_limit = None
        with suppress(RedisError):
            is_within_limit = self.circuit_breaker.call_redis(lambda: self.shared_limiter.hit(limit, key))
        return self.local_limiter.hit(limit, key) if is_within_limit is None else is_within_limit
