from celery import Celery

from ataba.services.catalog_import.processing import process_import, sweep_imports
from ataba.services.catalog_import.requests import PROCESS_IMPORT_TASK
from ataba.services.photos.files import delete_unused_photos
from ataba.tasks import register_task


def register_tasks(celery: Celery) -> None:
    register_task(celery, PROCESS_IMPORT_TASK, process_import)
    register_task(celery, "catalog.sweep_imports", sweep_imports, interval_seconds=30)
    register_task(celery, "catalog.delete_unused_photos", delete_unused_photos, interval_seconds=3600)
