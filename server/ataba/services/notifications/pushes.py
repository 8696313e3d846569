"""Requests for push notifications. A worker sends them, so a slow or failing sender delays no request."""

from collections.abc import Collection
from uuid import UUID

from ataba.domain.orders.transitions import Actor
from ataba.models.orders.order import Order
from ataba.schemas.delivery.notices import OrderNoticeEvent
from ataba.services.core.context import get_adapters
from ataba.services.core.transactions import enqueue_after_commit, publish_after_commit

ORDER_PUSH_TASK = "notifications.send_order_pushes"
REPLACEMENT_PUSH_TASK = "notifications.send_replacement_push"
OFFER_PUSH_TASK = "notifications.send_offer_pushes"
MISSED_OFFERS_PUSH_TASK = "notifications.send_missed_offers_push"
MESSAGE_PUSH_TASK = "notifications.send_message_push"
UNASSIGNMENT_PUSH_TASK = "notifications.send_unassignment_push"


def notify_order_change(order: Order, actor: Actor) -> None:
    """Notify the parties to `order`, other than `actor`, of its new or initial status."""
    _enqueue_push(ORDER_PUSH_TASK, str(order.id), order.status.value, actor.value)


def notify_replacement_proposed(order: Order) -> None:
    event = OrderNoticeEvent(order_id=order.id, number=order.number, notice="replacement_proposed")
    publish_after_commit("order.notice", event, [order.customer_id])
    _enqueue_push(REPLACEMENT_PUSH_TASK, str(order.id))


def notify_unassignment(order: Order, rider_id: UUID) -> None:
    event = OrderNoticeEvent(order_id=order.id, number=order.number, notice="unassigned")
    publish_after_commit("order.notice", event, [rider_id])
    _enqueue_push(UNASSIGNMENT_PUSH_TASK, str(order.id), str(rider_id))


def notify_offers(offer_ids: Collection[UUID]) -> None:
    _enqueue_push(OFFER_PUSH_TASK, [str(offer_id) for offer_id in offer_ids])


def notify_missed_offers(rider_id: UUID) -> None:
    _enqueue_push(MISSED_OFFERS_PUSH_TASK, str(rider_id))


def notify_message(message_id: UUID) -> None:
    _enqueue_push(MESSAGE_PUSH_TASK, str(message_id))


def _enqueue_push(task_name: str, *arguments: object) -> None:
    if get_adapters().push_sender is not None:
        enqueue_after_commit(task_name, *arguments)
