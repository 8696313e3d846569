"""The limit on sign-in requests per client address, behind one trusted proxy."""

from threading import Barrier
from uuid import uuid4

import pytest
import redis

from ataba.adapters.rate_limiter import RateLimiter
from ataba.config import Settings
from tests.concurrency import run_concurrently

ADDRESS, OTHER_ADDRESS = "192.0.2.1", "192.0.2.2"


@pytest.fixture(autouse=True)
def limit_each_address_to_one_request(app, settings, monkeypatch):
    app.extensions["settings"] = settings.model_copy(update={"sign_in_rate_limit_per_ip": "1/hour"})
    monkeypatch.setattr(app.wsgi_app, "x_for", 1)
    rate_limiter = RateLimiter(settings.model_copy(update={"redis_key_prefix": uuid4().hex}))
    monkeypatch.setitem(app.extensions, "rate_limiter", rate_limiter)


@pytest.fixture
def request_code(app):
    """Return a function that requests a code for a new recipient, by X-Forwarded-For header."""

    def post_request(forwarded_for):
        body = {"email": f"{uuid4().hex}@example.org"}
        headers = {"X-Forwarded-For": forwarded_for}
        return app.test_client().post("/auth/request", json=body, headers=headers).status_code

    return post_request


@pytest.fixture
def disconnect_redis(app, monkeypatch):
    """Return a function that makes the limiter's Redis calls fail, once `call_count` are in progress."""

    def patch_storage(call_count=1):
        barrier = Barrier(call_count)

        def raise_connection_error(*_arguments, **_options):
            barrier.wait(timeout=10)
            raise redis.ConnectionError

        monkeypatch.setattr(app.extensions["rate_limiter"].shared_limiter, "hit", raise_connection_error)

    return patch_storage


def test_each_forwarded_address_has_its_own_limit(request_code):
    assert [request_code(address) for address in (ADDRESS, ADDRESS, OTHER_ADDRESS)] == [202, 429, 202]


def test_address_that_the_client_prepends_is_ignored(request_code):
    request_code(ADDRESS)

    assert request_code(f"{OTHER_ADDRESS}, {ADDRESS}") == 429


def test_ipv6_addresses_of_one_subscriber_share_a_limit(request_code):
    addresses = ("2001:db8:0:1::1", "2001:db8:0:1::2", "2001:db8:0:2::1")

    assert [request_code(address) for address in addresses] == [202, 429, 202]


def test_ipv4_mapped_addresses_have_separate_limits(request_code):
    assert [request_code(f"::ffff:{address}") for address in (ADDRESS, OTHER_ADDRESS)] == [202, 202]


def test_default_limit_admits_a_hundred_subscribers_of_one_carrier_address(app, settings, request_code):
    default_limit = Settings.model_fields["sign_in_rate_limit_per_ip"].default
    app.extensions["settings"] = settings.model_copy(update={"sign_in_rate_limit_per_ip": default_limit})

    assert {request_code(ADDRESS) for _ in range(100)} == {202}


def test_limited_address_can_still_browse(client, request_code):
    request_code(ADDRESS)

    assert client.get("/cities", headers={"X-Forwarded-For": ADDRESS}).status_code == 200


def test_limit_applies_while_redis_is_down(request_code, disconnect_redis):
    disconnect_redis()

    assert [request_code(address) for address in (ADDRESS, ADDRESS, OTHER_ADDRESS)] == [202, 429, 202]


def test_requests_in_progress_when_redis_fails_succeed(request_code, disconnect_redis):
    disconnect_redis(call_count=2)

    assert run_concurrently([lambda: request_code(ADDRESS), lambda: request_code(OTHER_ADDRESS)]) == [
        202,
        202,
    ]
