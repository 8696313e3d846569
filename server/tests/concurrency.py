import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import text

from ataba.models.database import db_session

IS_BLOCKING_ANOTHER_SESSION = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


def run_concurrently(functions):
    """Start every function at the same moment, each in its own thread, and return their results in order."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))


def run_during_transaction(locking_sql, function, final_sql):
    """Hold the locks of `locking_sql` until `function` waits for them, then commit `final_sql`.

    Return the result of `function`.
    """
    with ThreadPoolExecutor(1) as executor, db_session.get_bind().begin() as connection:
        connection.execute(text(locking_sql))
        future = executor.submit(function)
        while not (future.done() or connection.scalar(IS_BLOCKING_ANOTHER_SESSION)):
            time.sleep(0.01)
        connection.execute(text(final_sql))
    return future.result()
