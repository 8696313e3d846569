from dataclasses import dataclass

from ataba.adapters.code_sender import CodeSender
from ataba.adapters.events import EventPublisher
from ataba.adapters.payment_gateway import PaymentGateway
from ataba.adapters.photo_storage import DiskPhotoStorage
from ataba.adapters.push_sender import PushSender
from ataba.adapters.redis_events import RedisClientManager
from ataba.adapters.redis_outages import CircuitBreaker
from ataba.adapters.smtp import SmtpCodeSender
from ataba.adapters.task_queue import CeleryTaskQueue, TaskQueue
from ataba.config import Settings


@dataclass(frozen=True)
class Adapters:
    """Everything outside PostgreSQL that the server calls. A feature whose adapter is None is not offered."""

    email_code_sender: CodeSender
    photo_storage: DiskPhotoStorage
    event_publisher: EventPublisher
    task_queue: TaskQueue
    phone_code_sender: CodeSender | None = None
    push_sender: PushSender | None = None
    payment_gateway: PaymentGateway | None = None


def build_default_adapters(settings: Settings) -> Adapters:
    """Return the built-in adapters. Add an operator's own with `dataclasses.replace`."""
    circuit_breaker = CircuitBreaker()
    return Adapters(
        email_code_sender=SmtpCodeSender(settings),
        photo_storage=DiskPhotoStorage(settings.photo_directory),
        event_publisher=EventPublisher(RedisClientManager(settings, circuit_breaker)),
        task_queue=CeleryTaskQueue(settings, circuit_breaker),
    )
