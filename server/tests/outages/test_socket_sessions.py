from unittest.mock import Mock

import pytest
from sqlalchemy import delete, update

from ataba.domain.clock import get_current_time
from ataba.middleware.socket_sessions import SocketSessionMonitor
from ataba.models.accounts.sign_in import UserSession
from tests.factories.core import UserFactory


@pytest.fixture
def list_disconnected_sockets(app, create_token, database):
    """Return a function that runs one check of a signed-in socket with the id `socket-1`."""
    create_token(UserFactory().id)
    server = Mock()
    monitor = SocketSessionMonitor(server)
    monitor.add_socket("socket-1", database.query(UserSession).one().id)

    def run_check():
        with app.app_context():
            monitor.disconnect_revoked_sockets()
        return [call.args[0] for call in server.disconnect.call_args_list]

    return run_check


def test_socket_with_a_valid_session_stays_connected(list_disconnected_sockets):
    assert list_disconnected_sockets() == []


def test_socket_with_a_deleted_session_is_disconnected(list_disconnected_sockets, database):
    database.execute(delete(UserSession))

    assert list_disconnected_sockets() == ["socket-1"]


def test_socket_with_an_expired_session_is_disconnected(list_disconnected_sockets, database):
    database.execute(update(UserSession).values(expires_at=get_current_time()))

    assert list_disconnected_sockets() == ["socket-1"]
