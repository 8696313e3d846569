"""Carries Socket.IO events between processes."""

import json
import time
from collections.abc import Iterator
from typing import Any

import socketio
import structlog
from redis import Redis, RedisError

from ataba.adapters.redis_outages import REDIS_TIMEOUT_OPTIONS, RETRY_INTERVAL_SECONDS, CircuitBreaker
from ataba.config import Settings

logger = structlog.get_logger()


class RedisClientManager(socketio.PubSubManager):  # type: ignore[misc]  # python-socketio has no annotations.
    """Replaces socketio.RedisManager, which waits for Redis on every event and resubscribes 60 s late."""

    def __init__(self, settings: Settings, circuit_breaker: CircuitBreaker) -> None:
        super().__init__(channel=f"{settings.redis_key_prefix}:events")
        self.redis = Redis.from_url(settings.redis_url, socket_keepalive=True, **REDIS_TIMEOUT_OPTIONS)
        self.circuit_breaker = circuit_breaker

    def _publish(self, data: dict[str, Any]) -> None:
        self.circuit_breaker.call_redis(lambda: self.redis.publish(self.channel, json.dumps(data)))

    def _listen(self) -> Iterator[bytes]:
        while True:
            try:
                with self.redis.pubsub(ignore_subscribe_messages=True) as subscription:
                    subscription.subscribe(self.channel)
                    for message in subscription.listen():  # type: ignore[no-untyped-call]  # redis-py has no annotation here.
                        yield message["data"]
            except RedisError as error:
                logger.warning("event_subscription_lost", error_type=type(error).__name__)
            time.sleep(RETRY_INTERVAL_SECONDS)
