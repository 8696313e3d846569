"""A token that has been verified, and therefore cached, gets no more access than a new one."""

from uuid import uuid4

import pytest
from pydantic import SecretStr

from ataba.domain.clock import get_current_time
from ataba.services.accounts.sessions import SESSION_LIFETIME
from tests.factories.core import UserFactory


@pytest.fixture
def verified_client(create_client):
    client = create_client(UserFactory().id)
    assert client.get("/me").status_code == 200
    return client


def test_verified_token_expires_with_its_session(verified_client, time_machine):
    time_machine.move_to(get_current_time() + SESSION_LIFETIME)

    assert verified_client.get("/me").status_code == 401


def test_verified_token_is_refused_under_another_secret_key(verified_client, app, settings):
    app.extensions["settings"] = settings.model_copy(update={"secret_key": SecretStr(uuid4().hex)})

    assert verified_client.get("/me").status_code == 401
