from functools import partial

from flask import request, session
from flask_socketio import SocketIO, join_room
from gevent.lock import BoundedSemaphore
from socketio import PubSubManager
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from ataba.adapters.events import get_user_room
from ataba.domain.errors import ReasonCode
from ataba.middleware.errors import DATABASE_OUTAGE_ERRORS, report_database_outage
from ataba.middleware.read_only import start_read_only_access
from ataba.middleware.socket_sessions import SocketSessionMonitor
from ataba.services.accounts.sessions import decode_session_id, fetch_session_identities

# After a restart all clients reconnect, and each refetches once admitted. Admitting one at a time keeps
# those requests from exhausting the connection pool, which checkouts and rider locations need too.
authentication_lock = BoundedSemaphore(1)


def authenticate_socket(monitor: SocketSessionMonitor, auth: object = None) -> None:
    """Admit a client whose `auth` is `{token}` with a valid session token, and subscribe it to its events."""
    token = auth.get("token") if isinstance(auth, dict) else None
    session_id = decode_session_id(token) if isinstance(token, str) and token.isascii() else None
    start_read_only_access()
    try:
        with authentication_lock:
            identity = fetch_session_identities([session_id]).get(session_id) if session_id else None
    except DATABASE_OUTAGE_ERRORS as error:
        raise SocketRefusedError(report_database_outage(error).code) from error
    if session_id is None or identity is None:
        raise SocketRefusedError(ReasonCode.UNAUTHORIZED)
    session["session_id"] = session_id
    join_room(get_user_room(identity.user_id))
    monitor.add_socket(get_socket_id(), session_id)
    # Only a revocation that travels between processes can be lost.
    if isinstance(monitor.server.manager, PubSubManager):
        monitor.start_checks(request.environ["flask.app"])


def get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]  # Flask-SocketIO adds `sid` to the request.


def register_handlers(socket_server: SocketIO) -> None:
    monitor = SocketSessionMonitor(socket_server.server)  # type: ignore[attr-defined]  # The stubs omit `server`.
    socket_server.on_event("connect", partial(authenticate_socket, monitor))
    socket_server.on_event("disconnect", lambda _reason: monitor.remove_socket(get_socket_id()))
