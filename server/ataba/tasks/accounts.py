from celery import Celery

from ataba.services.accounts.deletion_requests import process_deletion_requests
from ataba.services.accounts.expiry import (
    delete_expired_codes,
    delete_expired_locations,
    delete_expired_sessions,
)
from ataba.services.accounts.sign_in import retry_unsent_codes
from ataba.tasks import register_task


def register_tasks(celery: Celery) -> None:
    register_task(celery, "accounts.retry_unsent_codes", retry_unsent_codes, interval_seconds=15)
    register_task(
        celery, "accounts.process_deletion_requests", process_deletion_requests, interval_seconds=600
    )
    register_task(celery, "accounts.delete_expired_codes", delete_expired_codes, interval_seconds=600)
    register_task(celery, "accounts.delete_expired_sessions", delete_expired_sessions, interval_seconds=600)
    register_task(celery, "accounts.delete_expired_locations", delete_expired_locations, interval_seconds=600)
