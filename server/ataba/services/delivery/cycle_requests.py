from uuid import UUID

from ataba.domain.clock import get_current_time
from ataba.services.core.context import get_adapters
from ataba.services.core.transactions import run_after_commit

RUN_CYCLE_TASK = "delivery.run_dispatch_cycle"


def request_dispatch_cycle(city_id: UUID) -> None:
    """Have a worker run a cycle that sees the current transaction's changes."""

    def enqueue_cycle() -> None:
        # Read after the commit, so that any cycle which starts later satisfies this request.
        requested_at = get_current_time()
        get_adapters().task_queue.enqueue_task(RUN_CYCLE_TASK, str(city_id), requested_at.isoformat())

    run_after_commit(enqueue_cycle)
