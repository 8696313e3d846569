from celery import Celery

from ataba.services.delivery.cycle_requests import RUN_CYCLE_TASK
from ataba.services.delivery.dispatch import run_dispatch_cycle
from ataba.services.delivery.timeouts import advance_dispatch, cancel_orders_without_rider
from ataba.tasks import register_task


def register_tasks(celery: Celery) -> None:
    register_task(celery, RUN_CYCLE_TASK, run_dispatch_cycle)
    register_task(celery, "delivery.advance_dispatch", advance_dispatch, interval_seconds=3)
    register_task(
        celery, "delivery.cancel_orders_without_rider", cancel_orders_without_rider, interval_seconds=30
    )
