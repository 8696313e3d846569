"""A provider that hangs occupies the processes of its queue, so time-critical tasks must be in another."""

import pytest


@pytest.fixture
def get_queue_name(celery):
    return lambda task_name: celery.amqp.router.route({}, celery.tasks[task_name].name)["queue"].name


@pytest.mark.parametrize(
    "task_name",
    [
        "payments.run_due_operations",
        "notifications.send_order_pushes",
        "accounts.retry_unsent_codes",
        "catalog.process_import",
    ],
)
def test_task_that_can_take_long_is_in_the_slow_queue(get_queue_name, task_name):
    assert get_queue_name(task_name) == "slow"


@pytest.mark.parametrize(
    "task_name",
    ["delivery.run_dispatch_cycle", "orders.reject_unanswered", "payments.fail_abandoned_orders"],
)
def test_time_critical_task_is_in_the_default_queue(get_queue_name, task_name):
    assert get_queue_name(task_name) == "default"
