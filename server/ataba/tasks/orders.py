from celery import Celery

from ataba.services.orders.deadlines import reject_unanswered_orders, release_scheduled_orders
from ataba.services.orders.missing_items import expire_replacements
from ataba.tasks import register_task


def register_tasks(celery: Celery) -> None:
    register_task(celery, "orders.reject_unanswered", reject_unanswered_orders, interval_seconds=10)
    register_task(celery, "orders.release_scheduled", release_scheduled_orders, interval_seconds=10)
    register_task(celery, "orders.expire_replacements", expire_replacements, interval_seconds=10)
