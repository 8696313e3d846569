from typing import Any, Protocol

from celery import Celery

from ataba.adapters.redis_outages import REDIS_TIMEOUT_OPTIONS, CircuitBreaker
from ataba.config import Settings

# These wait for a provider or take seconds. A worker of their own keeps them from delaying dispatch.
SLOW_TASK_PATTERNS = [
    "payments.run_due_operations",
    "notifications.*",
    "accounts.retry_unsent_codes",
    "catalog.process_import",
    "browse.refresh_city_statistics",
]


class TaskQueue(Protocol):
    def enqueue_task(self, task_name: str, *arguments: object) -> None:
        """Request that a worker runs `task_name` with JSON-serializable `arguments`."""


def create_celery_client(settings: Settings, **options: Any) -> Celery:
    celery = Celery("ataba", broker=settings.redis_url, set_as_current=False, **options)
    celery.conf.update(
        task_ignore_result=True,
        # A worker started without --queues consumes both.
        task_queues={"default": {"routing_key": "default"}, "slow": {"routing_key": "slow"}},
        task_default_queue="default",
        task_routes={pattern: {"queue": "slow"} for pattern in SLOW_TASK_PATTERNS},
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            # With it, kombu crashes a worker that holds a task when Redis dies. Sweeps redo lost tasks.
            "ack_emulation": False,
            **REDIS_TIMEOUT_OPTIONS,
        },
    )
    return celery


class CeleryTaskQueue:
    def __init__(self, settings: Settings, circuit_breaker: CircuitBreaker) -> None:
        self.circuit_breaker = circuit_breaker
        self.celery = create_celery_client(settings)
        # A request must not wait for Redis to return: periodic tasks pick up whatever was not enqueued.
        self.celery.conf.broker_transport_options.update(max_retries=0)

    def enqueue_task(self, task_name: str, *arguments: object) -> None:
        self.circuit_breaker.call_redis(lambda: self.celery.send_task(task_name, arguments, retry=False))
