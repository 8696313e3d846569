"""Chat between an order's customer and its current rider."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select, update

from ataba.domain.clock import get_current_time
from ataba.domain.enums import ApprovalStatus
from ataba.domain.errors import ReasonCode, RefusalError, validate_below_limit
from ataba.domain.orders.names import get_first_name
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.models.delivery.message import Message
from ataba.models.orders.order import Order
from ataba.schemas.base import PageQuery
from ataba.schemas.delivery.chat import MessageInput, MessagePage, MessageResponse, ReadEvent, ReadInput
from ataba.services.core.pagination import fetch_page
from ataba.services.core.transactions import commit_transaction, get_row, publish_after_commit
from ataba.services.notifications.pushes import notify_message
from ataba.services.orders.access import get_order_for_viewer

# Measured from delivery or cancellation.
READ_ONLY_DELAY = timedelta(hours=24)
MAX_MESSAGES_PER_SENDER = 200


def list_messages(user: User, order_id: UUID, page_query: PageQuery) -> MessagePage:
    """Return the messages that `user` sent or received, newest first. A new rider sees no earlier ones."""
    order = get_order_for_viewer(order_id, user)
    peer = get_row(User, _get_peer_id(order, user))
    statement = select(Message).where(
        Message.order_id == order_id, or_(Message.sender_id == user.id, Message.recipient_id == user.id)
    )
    messages, next_cursor = fetch_page(statement, [Message.sequence_number], page_query, descending=True)
    return MessagePage(
        items=[MessageResponse.model_validate(message) for message in messages],
        next_cursor=next_cursor,
        peer_name=get_first_name(peer.name),
        unread_count=_count_messages(_build_unread_condition(order, user)),
        is_read_only=_is_read_only(order),
    )


def send_message(sender_id: UUID, message_input: MessageInput) -> MessageResponse:
    """Store and deliver the message. A repeated `client_id` only returns the stored message."""
    user = get_row(User, sender_id)
    # The order's lock also makes sequence numbers commit in ascending order.
    order = get_order_for_viewer(message_input.order_id, user, lock=True)
    message = db_session.scalar(
        select(Message).filter_by(sender_id=user.id, order_id=order.id, client_id=message_input.client_id)
    )
    response = MessageResponse.model_validate(message or _create_message(order, user, message_input))
    commit_transaction()
    return response


def mark_messages_read(reader_id: UUID, read_input: ReadInput) -> None:
    user = get_row(User, reader_id)
    order = get_order_for_viewer(read_input.order_id, user, lock=True)
    read_at = get_current_time()
    sender_ids = db_session.scalars(
        update(Message)
        .where(_build_unread_condition(order, user), Message.sequence_number <= read_input.sequence_number)
        .values(read_at=read_at)
        .returning(Message.sender_id)
    ).all()
    if sender_ids:
        event = ReadEvent(
            order_id=order.id, reader_id=user.id, sequence_number=read_input.sequence_number, read_at=read_at
        )
        publish_after_commit("chat.read", event, [user.id, _get_peer_id(order, user)])
    commit_transaction()


def _create_message(order: Order, sender: User, message_input: MessageInput) -> Message:
    recipient_id = _get_peer_id(order, sender)
    if _is_read_only(order):
        raise RefusalError(ReasonCode.CHAT_READ_ONLY, f"order finished at {order.finished_at}")
    sent_count = _count_messages(and_(Message.order_id == order.id, Message.sender_id == sender.id))
    validate_below_limit(sent_count, MAX_MESSAGES_PER_SENDER, "messages per sender and order")
    message = Message(sender_id=sender.id, recipient_id=recipient_id, **message_input.model_dump())
    db_session.add(message)
    db_session.flush()
    publish_after_commit("chat.message", MessageResponse.model_validate(message), [sender.id, recipient_id])
    notify_message(message.id)
    return message


def _get_peer_id(order: Order, user: User) -> UUID:
    if order.rider_id is None:
        raise RefusalError(ReasonCode.CHAT_UNAVAILABLE, f"order {order.id} has no rider")
    return order.rider_id if user.id == order.customer_id else order.customer_id


def _is_read_only(order: Order) -> bool:
    if order.finished_at is None:
        return False
    return (
        get_current_time() >= order.finished_at + READ_ONLY_DELAY
        or order.customer.deleted_at is not None
        or (order.rider is not None and order.rider.status is not ApprovalStatus.APPROVED)
    )


def _build_unread_condition(order: Order, user: User) -> ColumnElement[bool]:
    return and_(Message.order_id == order.id, Message.recipient_id == user.id, Message.read_at.is_(None))


def _count_messages(condition: ColumnElement[bool]) -> int:
    return db_session.execute(select(func.count()).where(condition)).scalar_one()
