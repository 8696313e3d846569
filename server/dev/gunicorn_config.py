"""gunicorn settings of the development API."""

import os

worker_class = "gevent"
graceful_timeout = 1
keepalive = 75
control_socket_disable = True
loglevel = "warning"


def worker_int(_worker: object) -> None:
    """Exit at once on Ctrl-C, where gevent would print gunicorn's SystemExit as a traceback."""
    os._exit(0)
