from celery import Celery

from ataba.services.accounts.sign_in import retry_unsent_codes
from ataba.tasks import register_task


def register_tasks(celery: Celery) -> None:
    register_task(celery, "accounts.retry_unsent_codes", retry_unsent_codes, interval_seconds=15)
