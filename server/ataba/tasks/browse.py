from uuid import UUID

from celery import Celery

from ataba.services.browse.recommendations import (
    REFRESH_CITY_STATISTICS_TASK,
    enqueue_statistics_refreshes,
    refresh_city_statistics,
)
from ataba.tasks import register_task


def run_statistics_refresh(city_id: str) -> None:
    refresh_city_statistics(UUID(city_id))


def register_tasks(celery: Celery) -> None:
    register_task(
        celery, "browse.enqueue_statistics_refreshes", enqueue_statistics_refreshes, interval_seconds=3600
    )
    register_task(celery, REFRESH_CITY_STATISTICS_TASK, run_statistics_refresh)
