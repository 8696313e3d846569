"""gunicorn settings of the API. WEB_CONCURRENCY sets the number of workers."""

import gc
import os
import shutil
import tempfile

bind = os.environ.get("API_BIND", "127.0.0.1:8000")
worker_class = "ataba.gunicorn_worker.DrainingWorker"
# Each open socket counts, and HTTP requests hang once the limit is reached.
worker_connections = 10_000
# Longer than nginx's upstream keepalive_timeout, so that nginx is the side that closes.
keepalive = 75
graceful_timeout = 20
control_socket_disable = True
# Preloading would import psycopg before gevent patches the process, and queries would block the worker.
preload_app = False


def on_starting(_arbiter: object) -> None:
    os.environ["PROMETHEUS_MULTIPROC_DIR"] = tempfile.mkdtemp(prefix="ataba-metrics-")


def post_worker_init(_worker: object) -> None:
    # By default the garbage collector runs several times a request, and now and then over every module.
    gc.collect()
    gc.freeze()
    gc.set_threshold(20_000)


def on_exit(_arbiter: object) -> None:
    shutil.rmtree(os.environ["PROMETHEUS_MULTIPROC_DIR"])
