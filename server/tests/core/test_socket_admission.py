import gevent

from ataba.services.accounts.sessions import Account
from ataba.sockets import connection
from tests.factories.core import UserFactory


def test_concurrent_sockets_are_authenticated_one_at_a_time(app, create_token, monkeypatch):
    user = UserFactory()
    auth = {"token": create_token(user.id)}
    query_events = []

    def find_account_slowly(_session_id):
        query_events.append("start")
        gevent.sleep(0.01)
        query_events.append("end")
        return Account(user, is_approved=True)

    monkeypatch.setattr(connection, "find_session_account", find_account_slowly)

    greenlets = [gevent.spawn(app.extensions["socketio"].test_client, app, auth=auth) for _ in range(2)]
    gevent.joinall(greenlets, raise_error=True)

    assert query_events == ["start", "end", "start", "end"]
