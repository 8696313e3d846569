from unittest.mock import Mock

import gevent
import pytest
from gevent.event import AsyncResult
from gevent.util import wrap_errors

from ataba.services.core import batching
from ataba.services.core.batching import Batcher


@pytest.fixture(autouse=True)
def use_gevent_primitives(monkeypatch):
    """Greenlets switch only where they wait, which makes the batches deterministic."""
    monkeypatch.setattr(batching.time, "sleep", gevent.sleep)
    monkeypatch.setattr(batching, "Future", AsyncResult)


def process_concurrently(batcher, values):
    process_input = wrap_errors(ConnectionError, batcher.process_input)
    greenlets = [gevent.spawn(process_input, value) for value in values]
    return [greenlet.get() for greenlet in greenlets]


def negate_values(values):
    return [-value for value in values]


def test_concurrent_inputs_share_one_batch():
    process_batch = Mock(side_effect=negate_values)

    process_concurrently(Batcher(process_batch), [1, 2, 3])

    process_batch.assert_called_once_with([1, 2, 3])


def test_each_caller_receives_its_own_result():
    assert process_concurrently(Batcher(negate_values), [1, 2, 3]) == [-1, -2, -3]


def test_exception_of_a_batch_reaches_every_caller():
    error = ConnectionError()

    assert process_concurrently(Batcher(Mock(side_effect=error)), [1, 2]) == [error, error]


def test_batch_after_a_failed_one_succeeds():
    batcher = Batcher(Mock(side_effect=[ConnectionError(), [-2]]))
    process_concurrently(batcher, [1])

    assert batcher.process_input(2) == -2
