from contextlib import suppress
from queue import Empty

import pytest
from kombu.common import ignore_errors
from redis import RedisError

from ataba.adapters.task_queue import create_celery_client
from benchmarks.faults.datastores import RedisServer


@pytest.fixture
def redis_server(tmp_path):
    server = RedisServer(tmp_path)
    server.start()
    yield server
    server.client.close()
    server.kill()


def test_worker_connection_closes_when_redis_dies_before_an_acknowledgement(settings, redis_server):
    celery = create_celery_client(settings.model_copy(update={"redis_url": redis_server.url}))
    connection = celery.connection_for_read()
    queue = connection.SimpleQueue("default")
    queue.put("task")
    message = queue.get(timeout=30)
    # A second channel with a BRPOP in progress fails to close, which leaves the first one open.
    with suppress(Empty):
        connection.SimpleQueue("slow", channel=connection.channel()).get(timeout=0.01)
    redis_server.kill()

    # These are the steps of a Celery worker, which exits if the last one raises.
    with suppress(RedisError):
        message.ack()
    connection.collect()
    ignore_errors(connection, connection.close)

    assert not connection.connected
