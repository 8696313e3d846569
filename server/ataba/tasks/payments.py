from celery import Celery

from ataba.services.checkout.confirmation import fail_abandoned_orders
from ataba.services.payments.execution import run_due_operations
from ataba.services.payments.operations import RUN_OPERATIONS_TASK
from ataba.tasks import register_task


def register_tasks(celery: Celery) -> None:
    register_task(celery, RUN_OPERATIONS_TASK, run_due_operations, interval_seconds=15)
    register_task(celery, "payments.fail_abandoned_orders", fail_abandoned_orders, interval_seconds=15)
