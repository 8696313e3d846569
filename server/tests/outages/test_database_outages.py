import os
import socket
from unittest.mock import Mock
from uuid import uuid4

import pytest
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from ataba.models.database import create_database_engine, db_session
from tests.factories.core import UserFactory


def break_connection(driver_connection):
    """Give the next read an EOF, as a restart of PostgreSQL does."""
    with socket.socket(fileno=os.dup(driver_connection.fileno())) as duplicate:
        duplicate.shutdown(socket.SHUT_RDWR)


@pytest.fixture
def engine(settings):
    single_connection_engine = create_database_engine(settings.database_url, pool_size=1)
    yield single_connection_engine
    single_connection_engine.dispose()


@pytest.fixture
def start_outage(engines, monkeypatch):
    refuse_connection = Mock(side_effect=OperationalError(None, None, ConnectionRefusedError()))

    def refuse_connections():
        for application_engine in engines:
            monkeypatch.setattr(application_engine.pool, "connect", refuse_connection)

    return refuse_connections


def test_pool_replaces_a_connection_that_closed_while_idle(engine):
    with engine.connect() as connection:
        driver_connection = connection.connection.driver_connection
    break_connection(driver_connection)

    with engine.connect() as connection:
        assert connection.scalar(select(1)) == 1


def test_connection_lost_after_the_last_statement_does_not_fail_the_request(app):
    with app.app_context():
        db_session.execute(select(1))
        break_connection(db_session.connection().connection.driver_connection)

    with app.app_context():
        assert db_session.scalar(select(1)) == 1


def test_request_is_refused_with_503(client, start_outage):
    start_outage()

    response = client.get("/ready")

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


def test_socket_event_is_refused_as_unavailable(connect_socket, start_outage):
    socket_client = connect_socket(UserFactory().id)
    message = {"orderId": str(uuid4()), "clientId": str(uuid4()), "text": "Floor 3"}
    start_outage()

    acknowledgement = socket_client.emit("chat.send", message, callback=True)

    assert acknowledgement["error"]["code"] == "service_unavailable"


def test_socket_connection_is_refused(app, create_token, start_outage):
    token = create_token(UserFactory().id)
    start_outage()

    assert not app.extensions["socketio"].test_client(app, auth={"token": token}).is_connected()
