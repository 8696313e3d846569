"""Development entry of the Celery worker and beat."""

from ataba.celery_app import create_celery_app
from dev.app import app as flask_app

celery = create_celery_app(flask_app)
