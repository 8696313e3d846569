from datetime import timedelta

import pytest

from ataba.domain.enums import Language, OrderStatus, Role
from ataba.models.delivery.offer import OfferStatus
from tests.factories.core import RiderFactory, UserFactory
from tests.factories.delivery import JobFactory, OfferFactory, ReadyOrderFactory
from tests.factories.orders import OrderFactory


@pytest.fixture
def pushes(adapters):
    return adapters.push_sender.pushes


@pytest.fixture
def transition_as_store(create_client, run_enqueued_tasks):
    def send_transition(order, status, **fields):
        create_client(order.store.owner_id).patch(
            f"/orders/{order.id}/status", json={"status": status, **fields}
        )
        run_enqueued_tasks()

    return send_transition


@pytest.mark.parametrize(
    ("language", "expected_body"),
    [(Language.EN, "The store accepted your order."), (Language.AR, "قبِل المتجر طلبك.")],
)
def test_order_push_is_in_the_language_of_the_recipient(transition_as_store, pushes, language, expected_body):
    transition_as_store(OrderFactory(customer__language=language), "accepted")

    assert [push.body for push in pushes] == [expected_body]


def test_cancellation_is_pushed_to_everyone_but_its_actor(transition_as_store, pushes):
    job = JobFactory(status=OrderStatus.PREPARING)

    transition_as_store(job, "cancelled", reason="Oven failure")

    assert {push.user_id for push in pushes} == {job.customer_id, job.rider_id}


def test_order_toggle_suppresses_order_pushes(transition_as_store, pushes):
    transition_as_store(OrderFactory(customer__notify_orders=False), "accepted")

    assert pushes == []


def test_sender_failure_drops_only_the_push(transition_as_store, adapters, database):
    adapters.push_sender.error = ConnectionError()
    order = OrderFactory()

    transition_as_store(order, "accepted")

    database.refresh(order)
    assert order.status is OrderStatus.ACCEPTED


@pytest.mark.parametrize(("notify_offers", "expected_types"), [(True, ["offer"]), (False, [])])
def test_offer_push_obeys_its_toggle(run_dispatch, pushes, notify_offers, expected_types):
    RiderFactory(user__notify_offers=notify_offers)
    ReadyOrderFactory()

    run_dispatch()

    assert [push.data["type"] for push in pushes] == expected_types


def test_rider_is_told_when_missed_offers_end_availability(clock, run_dispatch, pushes):
    OfferFactory(rider=RiderFactory(consecutive_expired_offer_count=2))

    clock.shift(timedelta(seconds=45))
    run_dispatch()

    assert [push.title for push in pushes] == ["You’re off duty"]


@pytest.mark.parametrize(("notify_chat", "expected_pushes"), [(True, [("Mona", "Floor {3}")]), (False, [])])
def test_chat_push_obeys_its_toggle(send_message, run_enqueued_tasks, pushes, notify_chat, expected_pushes):
    job = JobFactory(customer__name="Mona Adel", rider__user__notify_chat=notify_chat)

    send_message(job.customer_id, job, text="Floor {3}")
    run_enqueued_tasks()

    assert [(push.title, push.body) for push in pushes] == expected_pushes


def test_unassignment_by_an_admin_notifies_the_rider(create_client, run_enqueued_tasks, adapters, pushes):
    job = JobFactory()
    OfferFactory(order=job, rider=job.rider, status=OfferStatus.ACCEPTED, closed_at=job.created_at)

    create_client(UserFactory(role=Role.ADMIN).id).delete(f"/admin/orders/{job.id}/rider")
    run_enqueued_tasks()

    (event,) = adapters.event_publisher.list_payloads("order.notice", job.rider_id)
    assert (event["notice"], [push.user_id for push in pushes]) == ("unassigned", [job.rider_id])
