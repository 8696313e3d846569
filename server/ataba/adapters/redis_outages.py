"""Limits how long a request waits for a Redis server that is down or does not answer."""

import time
from collections.abc import Callable
from typing import TypeVar

from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError

REDIS_TIMEOUT_SECONDS = 2
REDIS_TIMEOUT_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}
RETRY_INTERVAL_SECONDS = 2

ResultT = TypeVar("ResultT")


class CircuitBreaker:
    """Drops calls to Redis for RETRY_INTERVAL_SECONDS after one has failed, then lets one call try again."""

    def __init__(self) -> None:
        self.retry_time: float | None = None

    def call_redis(self, call: Callable[[], ResultT]) -> ResultT | None:
        """Return the result of `call`, or None if it was dropped."""
        if self.retry_time is not None:
            if time.monotonic() < self.retry_time:
                return None
            # Concurrent calls are still dropped while this one waits for its answer.
            self._open_circuit()
        try:
            result = call()
        except (RedisError, BrokerError):
            self._open_circuit()
            raise
        self.retry_time = None
        return result

    def _open_circuit(self) -> None:
        self.retry_time = time.monotonic() + RETRY_INTERVAL_SECONDS
