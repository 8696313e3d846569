import socket
from unittest.mock import Mock
from uuid import uuid4

import pytest
import redis
from kombu.exceptions import OperationalError as BrokerError

from ataba.adapters import redis_outages
from ataba.adapters.redis_outages import RETRY_INTERVAL_SECONDS, CircuitBreaker
from ataba.adapters.registry import build_default_adapters


@pytest.fixture
def clock(monkeypatch):
    fake_time = Mock(**{"monotonic.return_value": 0})
    monkeypatch.setattr(redis_outages, "time", fake_time)
    return fake_time.monotonic


@pytest.fixture
def open_breaker(clock):
    breaker = CircuitBreaker()
    with pytest.raises(redis.TimeoutError):
        breaker.call_redis(Mock(side_effect=redis.TimeoutError))
    return breaker


@pytest.fixture
def unresponsive_adapters(settings):
    """Adapters whose Redis accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        redis_url = f"redis://127.0.0.1:{listener.getsockname()[1]}"
        yield build_default_adapters(settings.model_copy(update={"redis_url": redis_url}))


def test_call_after_a_failure_is_dropped(open_breaker):
    call = Mock()

    open_breaker.call_redis(call)

    call.assert_not_called()


def test_calls_resume_after_the_retry_interval(open_breaker, clock):
    call = Mock()
    clock.return_value = RETRY_INTERVAL_SECONDS

    open_breaker.call_redis(call)
    open_breaker.call_redis(call)

    assert call.call_count == 2


def test_call_during_a_retry_is_dropped(open_breaker, clock):
    concurrent_call = Mock()
    clock.return_value = RETRY_INTERVAL_SECONDS

    open_breaker.call_redis(lambda: open_breaker.call_redis(concurrent_call))

    concurrent_call.assert_not_called()


def test_publishing_times_out_when_redis_hangs(unresponsive_adapters):
    with pytest.raises(redis.TimeoutError):
        unresponsive_adapters.event_publisher.publish_event("order.status", {}, [uuid4()])


def test_enqueueing_times_out_when_redis_hangs(unresponsive_adapters):
    with pytest.raises(BrokerError):
        unresponsive_adapters.task_queue.enqueue_task("payments.run_due_operations")
