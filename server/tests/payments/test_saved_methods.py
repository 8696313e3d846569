import pytest

from ataba.services.payments.methods import MAX_PAYMENT_METHOD_COUNT
from tests.concurrency import run_during_transaction
from tests.factories.checkout import PaymentMethodFactory
from tests.factories.core import UserFactory

SETUP_INPUT = {"type": "card", "returnUrl": "ataba://payment-setup"}


@pytest.fixture
def user(app):
    return UserFactory()


@pytest.fixture
def user_client(create_client, user):
    return create_client(user.id)


@pytest.fixture
def setup(user_client, payment_gateway):
    return user_client.post("/payment-setups", json=SETUP_INPUT).json


@pytest.fixture
def completed_setup(setup, payment_gateway):
    payment_gateway.complete_setup(setup["url"].rpartition("/")[2], "Mastercard", "4444")
    return setup


def save_method(client, setup):
    return client.post("/payment-methods", json={"type": "card", "setupToken": setup["setupToken"]}).json


def test_saved_card_is_listed_without_its_token(user_client, completed_setup):
    method_id = save_method(user_client, completed_setup)["id"]

    assert user_client.get("/payment-methods").json["items"] == [
        {"id": method_id, "type": "card", "brand": "Mastercard", "lastDigits": "4444"}
    ]


def test_repeated_save_returns_the_same_method(user_client, completed_setup):
    assert save_method(user_client, completed_setup)["id"] == save_method(user_client, completed_setup)["id"]


def test_incomplete_setup_is_refused(user_client, setup):
    assert save_method(user_client, setup)["code"] == "payment_setup_incomplete"


def test_setup_of_another_user_is_refused(create_client, completed_setup):
    assert save_method(create_client(UserFactory().id), completed_setup)["code"] == "payment_setup_incomplete"


def test_setup_is_refused_without_a_gateway(user_client):
    assert user_client.post("/payment-setups", json=SETUP_INPUT).json["code"] == "pay_method_unavailable"


@pytest.mark.usefixtures("payment_gateway")
def test_setup_is_refused_at_the_method_limit(user, user_client):
    PaymentMethodFactory.create_batch(MAX_PAYMENT_METHOD_COUNT, user_id=user.id)

    assert user_client.post("/payment-setups", json=SETUP_INPUT).json["code"] == "limit_reached"


def test_removed_method_is_not_listed(user, user_client):
    user_client.delete(f"/payment-methods/{PaymentMethodFactory(user_id=user.id).id}")

    assert user_client.get("/payment-methods").json["items"] == []


def test_method_of_another_user_cannot_be_removed(user_client):
    method = PaymentMethodFactory(user_id=UserFactory().id)

    assert user_client.delete(f"/payment-methods/{method.id}").status_code == 404


def test_method_is_not_saved_for_a_user_deleted_meanwhile(user_client, completed_setup):
    refusal = run_during_transaction(
        "SELECT FROM users FOR UPDATE",
        lambda: save_method(user_client, completed_setup),
        "UPDATE users SET deleted_at = now()",
    )

    assert refusal["code"] == "unauthorized"
