"""A customer's saved cards and wallets."""

import hmac
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import bindparam, select

from ataba.adapters.payment_gateway import GatewayDeclineError, GatewayTimeoutError, PaymentGateway
from ataba.domain.enums import PayMethod
from ataba.domain.errors import NotFoundError, ReasonCode, RefusalError, validate_below_limit
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.models.payments.payment_method import PaymentMethod
from ataba.schemas.checkout.payment_methods import PaymentMethodInput, PaymentSetupInput, PaymentSetupResponse
from ataba.services.accounts.users import (
    lock_user,
)
from ataba.services.core.capabilities import list_pay_methods
from ataba.services.core.hashing import compute_keyed_hash
from ataba.services.core.raw_rows import fetch_raw_rows
from ataba.services.core.transactions import commit_transaction, get_row
from ataba.services.payments.gateway import get_payment_gateway

MAX_PAYMENT_METHOD_COUNT = 10

SELECT_PAYMENT_METHODS = (
    select(PaymentMethod)
    .where(PaymentMethod.user_id == bindparam("user_id"))
    .order_by(PaymentMethod.created_at.desc(), PaymentMethod.id)
)
SELECT_TOKENS = SELECT_PAYMENT_METHODS.with_only_columns(PaymentMethod.id, PaymentMethod.token).where(
    PaymentMethod.type == bindparam("type")
)


def list_saved_methods(customer: User) -> Sequence[PaymentMethod]:
    """Return the newest first."""
    return db_session.scalars(SELECT_PAYMENT_METHODS, {"user_id": customer.id}).all()


def get_saved_token(customer: User, pay_method: PayMethod, payment_method_id: UUID | None) -> str:
    """Return the token of `payment_method_id`, or of the newest method of that type if it is None."""
    if pay_method in list_pay_methods():
        for method_id, token in fetch_raw_rows(SELECT_TOKENS, {"user_id": customer.id, "type": pay_method}):
            if payment_method_id in (None, method_id):
                return token
    raise RefusalError(
        ReasonCode.PAY_METHOD_UNAVAILABLE, f"no usable {pay_method} with paymentMethodId={payment_method_id}"
    )


def start_payment_setup(customer: User, setup_input: PaymentSetupInput) -> PaymentSetupResponse:
    """Return the gateway's page, and a signed token that ties its session to `customer`."""
    _validate_method_count(list_saved_methods(customer))
    with _call_gateway() as gateway:
        session = gateway.create_setup_session(customer.id, setup_input.type, setup_input.return_url)
    setup_token = _sign_session_id(session.id, customer, setup_input.type)
    return PaymentSetupResponse(setup_token=setup_token, url=session.url)


def save_payment_method(customer: User, method_input: PaymentMethodInput) -> PaymentMethod:
    """Save what the customer entered on the gateway's page. A repeated call returns the same method."""
    session_id = method_input.setup_token.rpartition(".")[0]
    expected_token = _sign_session_id(session_id, customer, method_input.type)
    if not hmac.compare_digest(method_input.setup_token.encode(), expected_token.encode()):
        raise RefusalError(
            ReasonCode.PAYMENT_SETUP_INCOMPLETE, "setupToken is not valid for this user and type"
        )
    with _call_gateway() as gateway:
        payment_token = gateway.get_payment_token(session_id)
    if payment_token is None:
        raise RefusalError(ReasonCode.PAYMENT_SETUP_INCOMPLETE, "the gateway's page was not completed")

    lock_user(customer)
    saved_methods = list_saved_methods(customer)
    for method in saved_methods:
        if method.token == payment_token.token:
            return method
    _validate_method_count(saved_methods)
    method = PaymentMethod(user_id=customer.id, type=method_input.type, **vars(payment_token))
    db_session.add(method)
    commit_transaction()
    return method


def remove_payment_method(customer: User, payment_method_id: UUID) -> None:
    lock_user(customer)
    method = get_row(PaymentMethod, payment_method_id)
    if method.user_id != customer.id:
        raise NotFoundError("PaymentMethod", payment_method_id)
    db_session.delete(method)
    commit_transaction()


@contextmanager
def _call_gateway() -> Iterator[PaymentGateway]:
    # Ending the transaction returns its connection to the pool for the duration of the call.
    commit_transaction()
    try:
        yield get_payment_gateway()
    except GatewayTimeoutError as error:
        raise RefusalError(ReasonCode.PAYMENT_TIMEOUT, "the gateway did not answer the setup call") from error
    except GatewayDeclineError as error:
        raise RefusalError(ReasonCode.PAYMENT_SETUP_INCOMPLETE, str(error)) from error


def _sign_session_id(session_id: str, customer: User, pay_method: PayMethod) -> str:
    signature = compute_keyed_hash(f"payment_setup:{customer.id}:{pay_method}:{session_id}")
    return f"{session_id}.{signature}"


def _validate_method_count(saved_methods: Sequence[PaymentMethod]) -> None:
    validate_below_limit(len(saved_methods), MAX_PAYMENT_METHOD_COUNT, "payment methods per user")
