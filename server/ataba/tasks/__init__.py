"""Celery tasks. Each module defines `register_tasks(celery)`. Every task is safe to run twice."""

from collections.abc import Callable

from celery import Celery


def register_task(
    celery: Celery, task_name: str, function: Callable[..., object], interval_seconds: float | None = None
) -> None:
    """Register `function` as `task_name`, and have beat run it every `interval_seconds` if that is given."""
    celery.task(name=task_name, shared=False)(function)
    if interval_seconds is not None:
        celery.conf.beat_schedule[task_name] = {
            "task": task_name,
            "schedule": interval_seconds,
            # Runs that queued up while no worker was available are superseded by the next one.
            "options": {"expires": max(interval_seconds, 60)},
        }
