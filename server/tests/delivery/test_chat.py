from datetime import timedelta
from uuid import uuid4

import pytest

from ataba.domain.clock import get_current_time
from ataba.domain.enums import ApprovalStatus, OrderStatus
from ataba.services.delivery import chat
from tests.factories.core import UserFactory
from tests.factories.delivery import JobFactory, OfferFactory, ReadyOrderFactory


@pytest.fixture
def get_thread(create_client):
    return lambda user_id, order, **query: (
        create_client(user_id).get(f"/orders/{order.id}/messages", query_string=query).json
    )


@pytest.fixture
def mark_read(connect_socket):
    def emit_read(user_id, message):
        connect_socket(user_id).emit(
            "chat.read", {"orderId": message["orderId"], "sequenceNumber": message["sequenceNumber"]}
        )

    return emit_read


def test_recipient_receives_the_acknowledged_message(send_message, connect_socket):
    job = JobFactory()
    rider_socket = connect_socket(job.rider_id)

    message = send_message(job.customer_id, job)["data"]

    assert [(event["name"], event["args"]) for event in rider_socket.get_received()] == [
        ("chat.message", [message])
    ]


def test_resent_message_is_delivered_once(send_message, adapters):
    job, client_id = JobFactory(), str(uuid4())

    acknowledgements = [send_message(job.customer_id, job, clientId=client_id) for _ in range(2)]

    assert acknowledgements[0] == acknowledgements[1]
    assert len(adapters.event_publisher.list_payloads("chat.message", job.rider_id)) == 1


def test_thread_is_paged_newest_first(send_message, get_thread):
    job = JobFactory()
    for text in "123":
        send_message(job.customer_id, job, text=text)

    first_page = get_thread(job.rider_id, job, limit=2)
    second_page = get_thread(job.rider_id, job, limit=2, cursor=first_page["nextCursor"])

    assert [message["text"] for message in first_page["items"] + second_page["items"]] == ["3", "2", "1"]


def test_unread_count_covers_only_received_messages(send_message, get_thread):
    job = JobFactory()

    send_message(job.customer_id, job)

    assert [get_thread(user_id, job)["unreadCount"] for user_id in (job.rider_id, job.customer_id)] == [1, 0]


def test_read_mark_leaves_later_messages_unread(send_message, get_thread, mark_read):
    job = JobFactory()
    first_message = send_message(job.customer_id, job)["data"]
    send_message(job.customer_id, job)

    mark_read(job.rider_id, first_message)

    assert get_thread(job.rider_id, job)["unreadCount"] == 1


def test_read_mark_reaches_the_sender(send_message, mark_read, adapters):
    job = JobFactory()

    mark_read(job.rider_id, send_message(job.customer_id, job)["data"])

    (event,) = adapters.event_publisher.list_payloads("chat.read", job.customer_id)
    assert event["readerId"] == str(job.rider_id)


def test_chat_is_unavailable_without_a_rider(send_message):
    order = ReadyOrderFactory()

    assert send_message(order.customer_id, order)["error"]["code"] == "chat_unavailable"


def test_chat_stays_open_for_24_hours_after_delivery(clock, send_message):
    job = JobFactory(status=OrderStatus.DELIVERED)

    clock.shift(timedelta(hours=23, minutes=59))

    assert send_message(job.rider_id, job, text="Thanks")["data"]["text"] == "Thanks"


@pytest.mark.parametrize("status", [OrderStatus.DELIVERED, OrderStatus.CANCELLED])
def test_chat_is_read_only_24_hours_after_the_order_ends(clock, send_message, get_thread, status):
    job = JobFactory(status=status)

    clock.shift(timedelta(hours=24))

    assert send_message(job.customer_id, job)["error"]["code"] == "chat_read_only"
    assert get_thread(job.customer_id, job)["isReadOnly"]


def test_chat_with_a_deleted_customer_is_read_only(send_message):
    job = JobFactory(status=OrderStatus.DELIVERED, customer__deleted_at=get_current_time())

    assert send_message(job.rider_id, job)["error"]["code"] == "chat_read_only"


def test_chat_with_a_suspended_rider_is_read_only(send_message):
    job = JobFactory(status=OrderStatus.DELIVERED, rider__status=ApprovalStatus.SUSPENDED)

    assert send_message(job.customer_id, job)["error"]["code"] == "chat_read_only"


def test_replaced_rider_loses_the_chat(create_client, send_message, get_thread):
    job = JobFactory()

    create_client(job.rider_id).delete(f"/rider/jobs/{job.id}")

    assert send_message(job.rider_id, job)["error"]["code"] == "not_found"
    assert get_thread(job.rider_id, job)["code"] == "not_found"


def test_new_rider_does_not_see_messages_to_the_previous_rider(create_client, send_message, get_thread):
    job = JobFactory()
    send_message(job.customer_id, job)
    create_client(job.rider_id).delete(f"/rider/jobs/{job.id}")
    offer = OfferFactory(order=job)

    create_client(offer.rider_id).post(f"/rider/offers/{offer.id}/accept")

    assert get_thread(offer.rider_id, job)["items"] == []


def test_another_customer_cannot_use_the_chat(send_message, get_thread):
    job, other_customer = JobFactory(), UserFactory()

    assert send_message(other_customer.id, job)["error"]["code"] == "not_found"
    assert get_thread(other_customer.id, job)["code"] == "not_found"


def test_store_operator_cannot_read_the_chat(get_thread):
    job = JobFactory()

    assert get_thread(job.store.owner_id, job)["code"] == "forbidden"


@pytest.mark.parametrize("text", ["  ", "a" * 1001, "a\x00", 5], ids=["blank", "long", "nul", "number"])
def test_invalid_text_is_refused(send_message, text):
    job = JobFactory()

    assert send_message(job.customer_id, job, text=text)["error"]["code"] == "validation_failed"


def test_messages_per_order_are_limited(send_message, monkeypatch):
    monkeypatch.setattr(chat, "MAX_MESSAGES_PER_SENDER", 1)
    job = JobFactory()
    send_message(job.customer_id, job)

    assert send_message(job.customer_id, job)["error"]["code"] == "limit_reached"
