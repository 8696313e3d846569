import gevent

from ataba.services.accounts.sessions import Identity
from ataba.sockets import connection
from tests.factories.core import UserFactory


def test_concurrent_sockets_are_authenticated_one_at_a_time(app, create_token, monkeypatch):
    user = UserFactory()
    auth = {"token": create_token(user.id)}
    query_events = []

    def fetch_identities_slowly(session_ids):
        query_events.append("start")
        gevent.sleep(0.01)
        query_events.append("end")
        return dict.fromkeys(session_ids, Identity(user.id, user.role, is_approved=True))

    monkeypatch.setattr(connection, "fetch_session_identities", fetch_identities_slowly)

    greenlets = [gevent.spawn(app.extensions["socketio"].test_client, app, auth=auth) for _ in range(2)]
    gevent.joinall(greenlets, raise_error=True)

    assert query_events == ["start", "end", "start", "end"]
