from collections.abc import Callable
from typing import TypeVar

from gevent import get_hub
from gevent.util import wrap_errors

from ataba.domain.errors import RefusalError

ResultT = TypeVar("ResultT")


def run_in_thread(function: Callable[[], ResultT]) -> ResultT:
    """Run the CPU-bound `function` in a native thread, so that the worker keeps serving other requests.

    `function` has no application context and no database session.
    """
    # The hub logs an exception that escapes its thread pool, and a refusal is not a fault.
    result = get_hub().threadpool.apply(wrap_errors((RefusalError,), function))
    if isinstance(result, RefusalError):
        raise result
    return result
