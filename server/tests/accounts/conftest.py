from datetime import timedelta

import pytest

from ataba.domain.clock import get_current_time


@pytest.fixture
def delete_user(create_client, run_task, time_machine):
    def request_and_process_deletion(user_id):
        create_client(user_id).post("/deletion-requests")
        time_machine.move_to(get_current_time() + timedelta(days=7))
        run_task("accounts.process_deletion_requests")

    return request_and_process_deletion
