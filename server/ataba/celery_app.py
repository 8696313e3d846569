from typing import Any

from celery import Celery, Task
from flask import Flask

from ataba.adapters.task_queue import create_celery_client
from ataba.module_loading import import_package_modules


def create_celery_app(app: Flask) -> Celery:
    """Return the Celery application for workers and beat. Its tasks run in the context of `app`."""

    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its type stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = create_celery_client(app.extensions["settings"], task_cls=AppContextTask)
    for module in import_package_modules("ataba.tasks"):
        module.register_tasks(celery)
    return celery
