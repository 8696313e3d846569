"""What the server relies on from a PaymentGateway.

These tests run against the fake. To run them against another adapter's sandbox, set
PAYMENT_GATEWAY_FACTORY to `module:function`, and the token variables below to its test tokens.
"""

import os
from contextlib import suppress
from decimal import Decimal
from pkgutil import resolve_name
from uuid import uuid4

import pytest

from ataba.adapters.payment_gateway import GatewayDeclineError
from ataba.domain.enums import PayMethod

VALID_TOKEN = os.environ.get("PAYMENT_VALID_TOKEN", "token")
DECLINED_TOKEN = os.environ.get("PAYMENT_DECLINED_TOKEN", "token:declined")
CURRENCY = os.environ.get("PAYMENT_CURRENCY", "EGP")


def generate_key():
    return str(uuid4())


@pytest.fixture
def gateway(request):
    factory_name = os.environ.get("PAYMENT_GATEWAY_FACTORY")
    return resolve_name(factory_name)() if factory_name else request.getfixturevalue("payment_gateway")


@pytest.fixture
def authorization_key(gateway):
    """The key of an authorization of 100."""
    key = generate_key()
    gateway.authorize(key, VALID_TOKEN, Decimal(100), CURRENCY)
    return key


@pytest.fixture
def captured_key(gateway, authorization_key):
    """The key of an authorization of 100, of which 60 is captured."""
    gateway.capture(generate_key(), authorization_key, Decimal(60), CURRENCY)
    return authorization_key


@pytest.mark.parametrize("pay_method", [PayMethod.CARD, PayMethod.WALLET])
def test_setup_session_has_no_token_until_its_page_is_completed(gateway, pay_method):
    session = gateway.create_setup_session(uuid4(), pay_method, "ataba://payment-setup")

    assert session.url.startswith("https://")
    assert gateway.get_payment_token(session.id) is None


def test_repeated_authorization_returns_the_first_reference(gateway):
    arguments = (generate_key(), VALID_TOKEN, Decimal(100), CURRENCY)

    assert gateway.authorize(*arguments) == gateway.authorize(*arguments)


def test_declined_token_raises_a_decline(gateway):
    with pytest.raises(GatewayDeclineError):
        gateway.authorize(generate_key(), DECLINED_TOKEN, Decimal(100), CURRENCY)


def test_capture_above_the_authorization_is_declined(gateway, authorization_key):
    with pytest.raises(GatewayDeclineError):
        gateway.capture(generate_key(), authorization_key, Decimal(101), CURRENCY)


def test_repeated_capture_collects_once(gateway, authorization_key):
    arguments = (generate_key(), authorization_key, Decimal(40), CURRENCY)
    gateway.capture(*arguments)
    gateway.capture(*arguments)

    with pytest.raises(GatewayDeclineError):
        gateway.refund(generate_key(), authorization_key, Decimal(41), CURRENCY)


def test_void_can_be_repeated_with_any_key_and_prevents_capture(gateway, authorization_key):
    void_key = generate_key()
    for key in (void_key, void_key, generate_key()):
        gateway.void(key, authorization_key)

    with pytest.raises(GatewayDeclineError):
        gateway.capture(generate_key(), authorization_key, Decimal(100), CURRENCY)


def test_authorization_that_arrives_after_its_void_reserves_nothing(gateway):
    authorization_key = generate_key()
    gateway.void(generate_key(), authorization_key)
    with suppress(GatewayDeclineError):
        gateway.authorize(authorization_key, VALID_TOKEN, Decimal(100), CURRENCY)

    with pytest.raises(GatewayDeclineError):
        gateway.capture(generate_key(), authorization_key, Decimal(100), CURRENCY)


def test_repeated_refund_counts_once_toward_the_captured_amount(gateway, captured_key):
    refund_key = generate_key()
    for key in (refund_key, refund_key, generate_key()):
        gateway.refund(key, captured_key, Decimal(30), CURRENCY)

    with pytest.raises(GatewayDeclineError):
        gateway.refund(generate_key(), captured_key, Decimal(1), CURRENCY)
