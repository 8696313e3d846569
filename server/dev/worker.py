"""Development entry of the Celery worker and beat."""

import warnings

from celery.exceptions import SecurityWarning

from ataba.celery_app import create_celery_app
from dev.app import app as flask_app

# CI containers run as root. --uid would cost the worker its PostgreSQL peer login and access to var/.
warnings.filterwarnings("ignore", "You're running the worker with superuser privileges", SecurityWarning)

celery = create_celery_app(flask_app)
