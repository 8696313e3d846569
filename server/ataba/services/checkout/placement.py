"""Places an order of either kind, once per idempotency key."""

import secrets
import time
from collections.abc import Callable
from datetime import timedelta

from sqlalchemy import bindparam, select

from ataba.domain.clock import get_current_time
from ataba.domain.enums import OrderStatus, PaymentStatus, PayMethod
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.domain.geo import calculate_travel_time
from ataba.domain.orders.transitions import Actor
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.models.orders.order import Order
from ataba.models.orders.order_event import OrderEvent
from ataba.models.orders.order_line import OrderLine
from ataba.schemas.checkout.inputs import PlacementInput
from ataba.services.checkout.confirmation import authorize_order, build_payment_refusal, confirm_order
from ataba.services.checkout.quotes import OrderDraft, Quote, build_quote_response
from ataba.services.checkout.reservations import ReservationConflictError, reserve_order_deals
from ataba.services.core.bulk_insert import insert_objects
from ataba.services.core.hashing import compute_keyed_hash
from ataba.services.core.raw_rows import fetch_raw_rows
from ataba.services.core.transactions import commit_transaction, roll_back_transaction
from ataba.services.payments.methods import get_saved_token

PIN_DIGIT_COUNT = 4
PENDING_POLL_INTERVAL_SECONDS = 0.1
MAX_PENDING_POLL_COUNT = 80

LOCK_CUSTOMER = (
    select(User.is_deletion_pending)
    .where(User.id == bindparam("customer_id"))
    .with_for_update(key_share=True)
)
SELECT_ORDER_ID_BY_KEY = select(Order.id).where(
    Order.customer_id == bindparam("customer_id"), Order.idempotency_key == bindparam("idempotency_key")
)


def place_order(
    order_input: PlacementInput, customer: User, idempotency_key: str, draft_order: Callable[[], OrderDraft]
) -> Order:
    """Return the confirmed order. `draft_order` prices it from the current rows each time it is called."""
    request_hash = compute_keyed_hash(order_input.model_dump_json())
    # This lock serializes one customer's checkouts, for the idempotency key and per-customer coupon limits.
    [(is_deletion_pending,)] = fetch_raw_rows(LOCK_CUSTOMER, {"customer_id": customer.id})
    parameters = {"customer_id": customer.id, "idempotency_key": idempotency_key}
    if rows := fetch_raw_rows(SELECT_ORDER_ID_BY_KEY, parameters):
        [(existing_order_id,)] = rows
        return _replay_result(db_session.get_one(Order, existing_order_id), request_hash)
    if is_deletion_pending:
        raise RefusalError(ReasonCode.DELETION_PENDING, f"user {customer.id} has a pending deletion request")

    quote, order = draft_order()
    if order.total != order_input.expected_total:
        raise _build_price_refusal(quote, order_input)
    needs_authorization = order_input.pay_method is not PayMethod.CASH and order.total > 0
    token = (
        get_saved_token(customer, order_input.pay_method, order_input.payment_method_id)
        if needs_authorization
        else None
    )
    order.idempotency_key, order.request_hash = idempotency_key, request_hash
    _insert_pending_order(order, order_input, customer)
    try:
        reserve_order_deals(order)
    except ReservationConflictError as error:
        roll_back_transaction()
        raise _build_price_refusal(draft_order().quote, order_input) from error

    if token is None:
        confirm_order(order)
    commit_transaction()
    if token is not None:
        authorize_order(order, token)
    return order


def _insert_pending_order(order: Order, order_input: PlacementInput, customer: User) -> None:
    prep_time = timedelta(minutes=order.prep_minutes)
    order.customer, order.customer_id = customer, customer.id
    order.status = OrderStatus.SCHEDULED if order.scheduled_for else OrderStatus.PLACED
    order.placed_at = order.scheduled_for - prep_time if order.scheduled_for else get_current_time()
    order.ready_at = order.placed_at + prep_time
    order.promised_at = order.eta_at = order.ready_at + calculate_travel_time(order.distance_km)
    order.pay_method = order_input.pay_method
    order.payment_status = PaymentStatus.PENDING
    if order_input.require_pin:
        order.delivery_pin = str(secrets.randbelow(10**PIN_DIGIT_COUNT)).zfill(PIN_DIGIT_COUNT)
    insert_objects(Order, [order])
    for line in order.lines:
        line.order_id = order.id
    insert_objects(OrderLine, order.lines)
    order.events = [
        OrderEvent(order_id=order.id, status=order.status, actor=Actor.CUSTOMER, actor_id=customer.id)
    ]
    insert_objects(OrderEvent, order.events)


def _replay_result(order: Order, request_hash: str) -> Order:
    """Give a repeated request the result of the first one, waiting for it if its payment is pending."""
    if order.request_hash != request_hash:
        raise RefusalError(
            ReasonCode.IDEMPOTENCY_KEY_REUSED, "Idempotency-Key was used with a different body"
        )
    for _ in range(MAX_PENDING_POLL_COUNT):
        if order.confirmed_at is not None:
            return order
        if order.payment_status is PaymentStatus.FAILED:
            raise build_payment_refusal(order)
        # The rollback releases the lock and the connection, and expires `order` so that it is read again.
        roll_back_transaction()
        time.sleep(PENDING_POLL_INTERVAL_SECONDS)
    raise RefusalError(
        ReasonCode.PAYMENT_IN_PROGRESS, "the payment for this Idempotency-Key is still pending"
    )


def _build_price_refusal(quote: Quote, order_input: PlacementInput) -> RefusalError:
    response = build_quote_response(quote)
    return RefusalError(
        ReasonCode.PRICE_CHANGED,
        f"total is {response.total}, got expectedTotal={order_input.expected_total}",
        {"quote": response.model_dump(mode="json")},
    )
