from celery import Celery

from ataba.services.photos.files import delete_unused_photos
from ataba.tasks import register_task


def register_tasks(celery: Celery) -> None:
    register_task(celery, "catalog.delete_unused_photos", delete_unused_photos, interval_seconds=3600)
