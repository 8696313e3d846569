"""Lets concurrent requests share their SQL statements."""

import time
from collections.abc import Callable, Sequence
from concurrent.futures import Future
from threading import Lock
from typing import Generic, TypeVar

from ataba.models.database import close_session

MIN_BATCH_INTERVAL_SECONDS = 0.05

InputT = TypeVar("InputT")
ResultT = TypeVar("ResultT")


class Batcher(Generic[InputT, ResultT]):
    """Passes concurrent inputs to one call of `process_batch`, which returns a result for each, in order.

    The caller that adds the first input of a batch runs it. Batches start at least MIN_BATCH_INTERVAL_SECONDS
    apart, so they grow with the load, and an input to an idle process does not wait.
    """

    def __init__(self, process_batch: Callable[[Sequence[InputT]], Sequence[ResultT]]) -> None:
        self._process_batch = process_batch
        self._lock = Lock()
        self._inputs: list[InputT] = []
        self._future: Future[Sequence[ResultT]] = Future()
        self._next_start_time = 0.0

    def process_input(self, value: InputT) -> ResultT:
        """Return the result for `value`, or raise the batch's exception. The caller's session is closed."""
        # A waiting caller must not hold a connection that the batch needs.
        close_session()
        with self._lock:
            index, future = len(self._inputs), self._future
            self._inputs.append(value)
        if index == 0:
            self._run_batch()
        return future.result()[index]

    def _run_batch(self) -> None:
        time.sleep(max(0, self._next_start_time - time.monotonic()))
        with self._lock:
            inputs, future = self._inputs, self._future
            self._inputs, self._future = [], Future()
            self._next_start_time = time.monotonic() + MIN_BATCH_INTERVAL_SECONDS
        try:
            future.set_result(self._process_batch(inputs))
        except Exception as error:
            future.set_exception(error)
        finally:
            close_session()
