from collections import Counter
from datetime import timedelta

import pytest

from ataba.domain.clock import get_current_time
from ataba.models.accounts.sign_in import SignInChallenge
from tests.concurrency import run_concurrently, run_during_transaction
from tests.factories.core import UserFactory

EMAIL = "mona@example.org"


@pytest.fixture
def request_code(client, adapters):
    def post_code_request(**identity):
        response = client.post("/auth/request", json=identity or {"email": EMAIL})
        return adapters.email_code_sender.codes_by_recipient[response.json["recipient"]]

    return post_code_request


def verify_code(client, code, **identity):
    return client.post("/auth/verify", json={**(identity or {"email": EMAIL}), "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_new_user_is_a_customer_without_a_name(client, request_code):
    user = verify_code(client, request_code()).json["user"]

    assert (user["role"], user["name"], user["email"]) == ("customer", "", EMAIL)


def test_token_authenticates_requests(client, request_code):
    token = verify_code(client, request_code()).json["token"]

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).json["email"] == EMAIL


def test_email_lookup_ignores_case(client, request_code):
    user = UserFactory(email=EMAIL)

    response = verify_code(client, request_code(email=" Mona@Example.ORG "))

    assert response.json["user"]["id"] == str(user.id)


@pytest.mark.parametrize("phone", ["01001234567", "+20 100 123 4567", "٠١٠٠١٢٣٤٥٦٧"])
def test_phone_spellings_reach_one_account(client, request_code, phone):
    user = UserFactory(phone="+201001234567")

    response = verify_code(client, request_code(phone=phone, country="EG"), phone=phone, country="EG")

    assert response.json["user"]["id"] == str(user.id)


def test_code_accepts_arabic_indic_digits(client, request_code):
    code = request_code().translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))

    assert verify_code(client, code).status_code == 200


def test_code_is_single_use(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert verify_code(client, code).json["code"] == "code_expired"


def test_code_expires_after_ten_minutes(client, request_code, time_machine):
    code = request_code()
    time_machine.move_to(get_current_time() + timedelta(minutes=10))

    assert verify_code(client, code).json["code"] == "code_expired"


def test_plain_code_is_not_stored(request_code, database):
    code = request_code()

    assert code not in vars(database.get_one(SignInChallenge, EMAIL)).values()


def test_twenty_concurrent_wrong_codes_are_compared_five_times(app, request_code):
    wrong_code = build_wrong_code(request_code())

    responses = run_concurrently([lambda: verify_code(app.test_client(), wrong_code)] * 20)

    assert Counter(response.json["code"] for response in responses) == {
        "code_incorrect": 4,
        "sign_in_locked": 16,
    }


def test_lockout_refuses_the_correct_code(client, request_code):
    code = request_code()
    for _ in range(5):
        verify_code(client, build_wrong_code(code))

    assert verify_code(client, code).json["code"] == "sign_in_locked"


def test_lockout_ends_after_fifteen_minutes(client, request_code, time_machine):
    wrong_code = build_wrong_code(request_code())
    for _ in range(5):
        verify_code(client, wrong_code)
    time_machine.move_to(get_current_time() + timedelta(minutes=15))

    assert verify_code(client, request_code()).status_code == 200


def test_new_code_keeps_the_attempt_count(client, request_code, time_machine):
    wrong_code = build_wrong_code(request_code())
    for _ in range(4):
        verify_code(client, wrong_code)
    time_machine.move_to(get_current_time() + timedelta(seconds=31))

    assert verify_code(client, build_wrong_code(request_code())).json["code"] == "sign_in_locked"


def test_resend_within_thirty_seconds_is_refused(client, request_code):
    request_code()

    assert client.post("/auth/request", json={"email": EMAIL}).json["code"] == "resend_too_soon"


def test_eleventh_request_in_an_hour_is_refused(client, request_code, time_machine):
    for _ in range(10):
        request_code()
        time_machine.move_to(get_current_time() + timedelta(seconds=31))

    assert client.post("/auth/request", json={"email": EMAIL}).json["code"] == "rate_limited"


def test_failed_send_is_retried_with_a_valid_code(client, adapters, run_task, time_machine):
    sender = adapters.email_code_sender
    sender.error = TimeoutError()
    client.post("/auth/request", json={"email": EMAIL})
    sender.error = None
    time_machine.move_to(get_current_time() + timedelta(minutes=1))

    run_task("accounts.retry_unsent_codes")

    assert verify_code(client, sender.codes_by_recipient[EMAIL]).status_code == 200


def test_phone_sign_in_is_refused_without_a_sender(client, replace_adapters):
    replace_adapters(phone_code_sender=None)

    assert client.post("/auth/request", json={"phone": "+201001234567"}).json["code"] == "channel_unavailable"


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({"email": "mona"}, "invalid_email"),
        ({"phone": "12", "country": "EG"}, "invalid_phone"),
        ({}, "validation_failed"),
        ({"email": "mona\x00@example.org"}, "validation_failed"),
    ],
)
def test_invalid_identity_is_refused(client, body, expected_code):
    assert client.post("/auth/request", json=body).json["code"] == expected_code


def test_code_can_be_requested_while_a_sign_in_consumes_the_previous_one(client, request_code):
    request_code()

    response = run_during_transaction(
        "SELECT FROM sign_in_challenges FOR UPDATE",
        lambda: client.post("/auth/request", json={"email": EMAIL}),
        "DELETE FROM sign_in_challenges",
    )

    assert response.status_code == 202
