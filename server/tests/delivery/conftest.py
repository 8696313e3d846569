from datetime import UTC, datetime
from uuid import uuid4

import pytest

START_TIME = datetime(2027, 1, 9, 10, tzinfo=UTC)


@pytest.fixture
def clock(time_machine):
    """Freezes the time at 12:00 on Saturday 2027-01-09 in Cairo. Advance it with `clock.shift`."""
    time_machine.move_to(START_TIME, tick=False)
    return time_machine


@pytest.fixture
def run_dispatch(run_task, run_enqueued_tasks):
    def run_periodic_dispatch():
        run_task("delivery.advance_dispatch")
        run_enqueued_tasks()

    return run_periodic_dispatch


@pytest.fixture
def list_offers(create_client):
    return lambda rider_id: create_client(rider_id).get("/rider/offers").json["items"]


@pytest.fixture
def count_offers(list_offers):
    """Return a function that gives the number of open offers of each rider."""
    return lambda *riders: [len(list_offers(rider.user_id)) for rider in riders]


@pytest.fixture
def send_message(connect_socket):
    """Return a function that emits `chat.send` as a user and gives the acknowledgement."""

    def emit_message(sender_id, order, **fields):
        payload = {"orderId": str(order.id), "clientId": str(uuid4()), "text": "Hello", **fields}
        return connect_socket(sender_id).emit("chat.send", payload, callback=True)

    return emit_message
