"""Sends push notifications in each recipient's language, subject to the recipient's toggles."""

from typing import NamedTuple
from uuid import UUID

import structlog
from babel.numbers import format_currency
from sqlalchemy import select

from ataba.domain import push_texts
from ataba.domain.enums import OrderStatus
from ataba.domain.orders.names import get_first_name
from ataba.domain.orders.transitions import Actor
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.models.delivery.message import Message
from ataba.models.delivery.offer import Offer
from ataba.models.orders.order import Order
from ataba.services.core.context import get_adapters
from ataba.services.core.transactions import commit_transaction, get_row

logger = structlog.get_logger()


class Push(NamedTuple):
    user_id: UUID
    title: str
    body: str
    data: dict[str, str]


def send_order_pushes(order_id: str, status: str, actor: str) -> None:
    order = get_row(Order, UUID(order_id))
    user_ids = {
        Actor.CUSTOMER: order.customer_id,
        Actor.STORE_OPERATOR: order.store.owner_id if order.store else None,
        Actor.RIDER: order.rider_id,
    }
    bodies_by_party = push_texts.ORDER_BODIES[order.kind].get(OrderStatus(status), {})
    for party, body in bodies_by_party.items():
        user_id = user_ids[party]
        if party != actor and user_id is not None:
            _send_order_push(order, user_id, body)


def send_replacement_push(order_id: str) -> None:
    order = get_row(Order, UUID(order_id))
    _send_order_push(order, order.customer_id, push_texts.REPLACEMENT_BODY)


def send_unassignment_push(order_id: str, rider_id: str) -> None:
    _send_order_push(get_row(Order, UUID(order_id)), UUID(rider_id), push_texts.UNASSIGNMENT_BODY)


def send_offer_pushes(offer_ids: list[str]) -> None:
    offers = db_session.execute(
        select(Offer.rider_id, Offer.order_id, Offer.pay, Order.currency, User.language)
        .join(Offer.order)
        .join(User, User.id == Offer.rider_id)
        .where(Offer.id.in_(map(UUID, offer_ids)), Offer.closed_at.is_(None), User.notify_offers)
    ).all()
    for rider_id, order_id, pay, currency, language in offers:
        title = push_texts.OFFER_TITLE.render_text(language)
        body = push_texts.OFFER_BODY.render_text(
            language, pay=format_currency(pay, currency, locale=language)
        )
        _send_push(Push(rider_id, title, body, {"type": "offer", "orderId": str(order_id)}))


def send_missed_offers_push(rider_id: str) -> None:
    user = get_row(User, UUID(rider_id))
    if user.notify_offers:
        title = push_texts.MISSED_OFFERS_TITLE.render_text(user.language)
        body = push_texts.MISSED_OFFERS_BODY.render_text(user.language)
        _send_push(Push(user.id, title, body, {"type": "availability"}))


def send_message_push(message_id: str) -> None:
    message = db_session.get(Message, UUID(message_id))
    if message is None or message.read_at is not None:
        return
    if get_row(User, message.recipient_id).notify_chat:
        data = {"type": "chat", "orderId": str(message.order_id)}
        sender_name = get_first_name(get_row(User, message.sender_id).name)
        _send_push(Push(message.recipient_id, sender_name, message.text, data))


def _send_order_push(order: Order, user_id: UUID, body: push_texts.PushText) -> None:
    user = get_row(User, user_id)
    if user.notify_orders:
        title = push_texts.ORDER_TITLE.render_text(user.language, number=order.number)
        data = {"type": "order", "orderId": str(order.id)}
        _send_push(Push(user_id, title, body.render_text(user.language), data))


def _send_push(push: Push) -> None:
    push_sender = get_adapters().push_sender
    if push_sender is None:
        return
    # Releases the database connection, which must not be held during the sender's network call.
    commit_transaction()
    try:
        push_sender.send(*push)
    except Exception as error:
        # The exception's message may quote the notification's text.
        logger.warning("push_dropped", error_type=type(error).__name__)
